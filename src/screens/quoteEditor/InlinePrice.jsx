import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { TextField } from "../../components/fields/TextField";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getPriceItem } from "../../db/priceItems";
import { getItemPrice } from "../../domain/priceItem";
import { useFormat, useSettings } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { sizes, spacing } from "../../theme/tokens";
import { useQuoteFields, useQuoteState, useQuoteStore, useScrollToLine } from "./quoteContext";
import { useSaveTypedPrices } from "./useTypedPrices";

function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon name={isChecked ? "checkbox" : "square-outline"} size={22} color="accent" />
      <Text variant="secondary" style={styles.checkboxLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The field in which a line's missing price is typed without opening the line. */
export function InlinePrice({ line }) {
  const { t, formatUnit, formatMoney } = useFormat();
  const store = useQuoteStore();
  const scrollToLine = useScrollToLine();
  const { currency } = useQuoteFields("currency");
  const listCurrency = useSettings((settings) => settings.currency);
  const typedPrice = useQuoteState((state) => state.typedPrices[line.id]);
  const { data: priceItem } = useDatabaseQuery(getPriceItem, line.priceItemId);
  const [saveTypedPrices] = useAction(useSaveTypedPrices());

  const hasListItem = priceItem?.unit === line.unit;
  const listPrice = hasListItem ? getItemPrice(priceItem, currency) : null;
  const [applyListPrice] = useAction(() => store.editLine(line.id, { unitPrice: listPrice }));
  // The typed price is saved to the price item only while the item's `unitPrice` is null.
  const canUpdateList = hasListItem && priceItem.unitPrice === null && currency === listCurrency;
  const shouldUpdateList = canUpdateList && (typedPrice?.shouldUpdateList ?? true);
  const text = typedPrice?.text ?? "";

  return (
    <View style={styles.container}>
      <TextField
        type="decimal"
        aria-label={t("quoteEditor.priceOf", { description: line.description })}
        placeholder={t("quoteEditor.pricePerUnit", { unit: formatUnit(line.unit) })}
        suffix={currency}
        value={text}
        error={typedPrice?.error}
        returnKeyType="done"
        onChangeText={(nextText) =>
          store.setTypedPrice(line.id, { text: nextText, shouldUpdateList, error: undefined })
        }
        onFocus={() => scrollToLine(line.id)}
        onBlur={saveTypedPrices}
        onSubmitEditing={() => saveTypedPrices()}
      />
      {canUpdateList && (
        <Checkbox
          label={t("quoteEditor.saveToList")}
          isChecked={shouldUpdateList}
          onChange={(isChecked) => store.setTypedPrice(line.id, { shouldUpdateList: isChecked })}
        />
      )}
      {listPrice !== null && (
        <Button
          label={t("quoteEditor.useListPrice", { price: formatMoney(listPrice, currency) })}
          variant="secondary"
          isSmall
          onPress={applyListPrice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  checkbox: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  checkboxLabel: { flex: 1 },
});
