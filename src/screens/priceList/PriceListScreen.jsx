import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { SearchField } from "../../components/fields/SearchField";
import { FilterChips } from "../../components/FilterChips";
import { useShowModal } from "../../components/modals/ModalProvider";
import { NoResults, PagedList } from "../../components/PagedList";
import { PendingScreen, Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/Section";
import { countPriceItems, listPriceItems } from "../../db/priceItemLists";
import { useApp, useFormat, useSettings } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { usePagedQuery } from "../../state/usePagedQuery";
import { spacing } from "../../theme/tokens";
import { PriceListHeader } from "./PriceListHeader";
import { SeedingNotice, UnpricedNotice } from "./PriceListNotices";
import { PriceListRow } from "./PriceListRow";
import { QuickPriceModal } from "./QuickPriceModal";

const FILTERS = ["active", "unpriced", "inactive"];

function Toolbar({ counts, filter, onChangeFilter, onSearch }) {
  const { t, formatDecimal } = useFormat();
  const options = FILTERS.filter((value) => value === "active" || value === filter || counts[value] > 0).map(
    (value) => ({ value, label: t(`priceList.filters.${value}`, { number: formatDecimal(counts[value]) }) }),
  );
  return (
    <View style={styles.toolbar}>
      <SearchField label={t("priceList.search")} onSearch={onSearch} />
      {options.length > 1 && (
        <FilterChips label={t("priceList.filter")} options={options} value={filter} onChange={onChangeFilter} />
      )}
    </View>
  );
}

function EmptyList({ hasItems, filter, searchText, navigation }) {
  const { t } = useFormat();
  if (searchText.trim()) return <NoResults searchText={searchText} />;
  if (hasItems) {
    return (
      <EmptyState
        icon={filter === "unpriced" ? "checkmark-done-outline" : "pricetags-outline"}
        tone={filter === "unpriced" ? "success" : "neutral"}
        title={t(`priceList.emptyFilters.${filter}`)}
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t("priceList.emptyTitle")}
      message={t("priceList.emptyMessage")}
      action={{
        label: t("priceImport.title"),
        icon: "download-outline",
        onPress: () => navigation.navigate("PriceImport"),
      }}
    />
  );
}

export function PriceListScreen({ navigation }) {
  const { db, format } = useApp();
  const { t } = format;
  const showModal = useShowModal();
  const currency = useSettings((settings) => settings.currency);
  const isSeeded = useSettings((settings) => settings.seeded);
  const [filter, setFilter] = useState("active");
  const [searchText, setSearchText] = useState("");
  const countQuery = useDatabaseQuery(countPriceItems, currency);
  const itemQuery = usePagedQuery(listPriceItems, { filter, currency, query: searchText });

  const askForPrices = (firstItem) => showModal(QuickPriceModal, { firstItem, currency, searchText });
  const [fillInPrices] = useAction(async () => {
    const [firstItem] = await listPriceItems(db, { filter: "unpriced", currency, limit: 1 });
    if (firstItem) await askForPrices(firstItem);
  });

  const counts = countQuery.data;
  if (!counts) return <PendingScreen title={t("priceList.title")} query={countQuery} />;
  const hasItems = counts.active + counts.inactive > 0;
  // Most users leave some trade items unpriced permanently, so the notice shows only until one has a price.
  const isListUnpriced = filter === "unpriced" || (filter === "active" && counts.unpriced === counts.active);
  const hasUnpricedNotice = counts.unpriced > 0 && isListUnpriced && searchText === "";
  const notices = (!isSeeded || hasUnpricedNotice) && (
    <>
      {!isSeeded && <SeedingNotice />}
      {hasUnpricedNotice && <UnpricedNotice itemCount={counts.unpriced} onFillIn={fillInPrices} />}
    </>
  );

  function addItem() {
    // A search that found nothing is most likely the name of the missing item.
    navigation.navigate("PriceItemEditor", { name: itemQuery.rows.length === 0 ? searchText.trim() : "" });
  }

  return (
    <Screen
      isScrollable={false}
      header={<PriceListHeader hasItems={hasItems} />}
      footer={
        <BottomBar>
          <Button label={t("priceList.addItem")} icon="add" onPress={addItem} />
        </BottomBar>
      }
    >
      {hasItems && <Toolbar counts={counts} filter={filter} onChangeFilter={setFilter} onSearch={setSearchText} />}
      <PagedList
        query={itemQuery}
        header={notices}
        getGroupKey={(item) => item.kind}
        renderGroupHeader={(item) => <SectionHeader title={t(`priceList.groups.${item.kind}`)} />}
        renderRow={(item) => (
          <PriceListRow
            item={item}
            currency={currency}
            onEdit={() => navigation.navigate("PriceItemEditor", { priceItemId: item.id })}
            onAddPrice={() => askForPrices(item)}
          />
        )}
        emptyState={<EmptyList hasItems={hasItems} filter={filter} searchText={searchText} navigation={navigation} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
