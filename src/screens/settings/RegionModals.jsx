import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { SearchField } from "../../components/fields/SearchField";
import { Sheet } from "../../components/modals/Sheet";
import { OptionRow } from "../../components/OptionRow";
import { NoResults, PagedList } from "../../components/PagedList";
import { filterOptions, listCountryOptions, listCurrencyOptions } from "../../i18n/regionOptions";
import { useApp, useFormat } from "../../state/appContext";

const COMMON_CURRENCIES = ["TRY", "GBP", "EUR", "USD"];

/** The options in `firstCodes` come first, in a card of their own. */
function RegionSheet({ title, subtitle, searchLabel, listOptions, firstCodes, value, onClose }) {
  const { language } = useFormat();
  const [searchText, setSearchText] = useState("");
  const [options] = useState(() => listOptions(language, firstCodes));
  const rows = useMemo(() => filterOptions(options, searchText), [options, searchText]);

  const renderRow = ({ code, name }) => (
    <OptionRow
      aria-label={`${code}, ${name}`}
      title={name}
      leading={<Chip label={code} tone={code === value ? "accent" : "neutral"} style={styles.code} />}
      isSelected={code === value}
      onPress={() => onClose(code)}
    />
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isTall
      isScrollable={false}
      toolbar={<SearchField label={searchLabel} onSearch={setSearchText} />}
      onClose={onClose}
    >
      <PagedList
        query={{ rows }}
        getRowKey={(option) => option.code}
        getGroupKey={(option) => firstCodes.includes(option.code)}
        renderRow={renderRow}
        emptyState={<NoResults searchText={searchText} />}
      />
    </Sheet>
  );
}

/** Closes with an ISO 4217 code. */
export function CurrencyModal({ value, onClose }) {
  const { services, format } = useApp();
  return (
    <RegionSheet
      title={format.t("settings.currency")}
      searchLabel={format.t("settings.searchCurrencies")}
      listOptions={listCurrencyOptions}
      firstCodes={[services.device.getLocale().currencyCode, value, ...COMMON_CURRENCIES]}
      value={value}
      onClose={onClose}
    />
  );
}

/** Closes with an ISO 3166 code. */
export function CountryModal({ value, onClose }) {
  const { services, format } = useApp();
  return (
    <RegionSheet
      title={format.t("settings.country")}
      subtitle={format.t("settings.countryHint")}
      searchLabel={format.t("settings.searchCountries")}
      listOptions={listCountryOptions}
      firstCodes={[services.device.getLocale().regionCode, value]}
      value={value}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 50, justifyContent: "center" },
});
