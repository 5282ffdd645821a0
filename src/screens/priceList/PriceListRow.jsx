import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { IconButton } from "../../components/IconButton";
import { Touchable } from "../../components/Touchable";
import { getItemPrice } from "../../domain/priceItem";
import { useFormat } from "../../state/appContext";
import { sizes, spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { PriceItemRow } from "./PriceItemRow";

/** A row that opens the item's editor. An active item without a price gets a second button, to enter one. */
export function PriceListRow({ item, currency, onEdit, onAddPrice }) {
  const { t } = useFormat();
  const { isStacked } = useLayout();
  const rowProps = { item, currency, onPress: onEdit };
  if (!item.active || getItemPrice(item, currency) !== null) return <PriceItemRow {...rowProps} />;

  const label = t("priceList.addPriceFor", { name: item.name });
  if (isStacked) {
    const iconButton = <IconButton icon="pencil" label={label} color="warning" isPlain onPress={onAddPrice} />;
    return <PriceItemRow {...rowProps} action={iconButton} />;
  }
  const addPriceButton = (
    <Touchable aria-label={label} onPress={onAddPrice} style={styles.button}>
      <Chip label={t("priceItem.noPrice")} icon="pencil" tone="warning" />
    </Touchable>
  );
  return <PriceItemRow {...rowProps} trailing={null} action={addPriceButton} />;
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});
