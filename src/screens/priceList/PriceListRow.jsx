import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { Touchable } from "../../components/Touchable";
import { getItemPrice } from "../../domain/priceItem";
import { useFormat } from "../../state/appContext";
import { sizes, spacing } from "../../theme/tokens";
import { PriceItemRow } from "./PriceItemRow";

/** A row that opens the item's editor. An active item without a price gets a second button, to enter one. */
export function PriceListRow({ item, currency, onEdit, onAddPrice }) {
  const { t } = useFormat();
  if (!item.active || getItemPrice(item, currency) !== null) {
    return <PriceItemRow item={item} currency={currency} onPress={onEdit} />;
  }
  const addPriceButton = (
    <Touchable aria-label={t("priceList.addPriceFor", { name: item.name })} onPress={onAddPrice} style={styles.button}>
      <Chip label={t("priceItem.noPrice")} icon="pencil" tone="warning" />
    </Touchable>
  );
  return <PriceItemRow item={item} currency={currency} trailing={null} action={addPriceButton} onPress={onEdit} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    minHeight: sizes.touchTarget,
    maxWidth: "45%",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
