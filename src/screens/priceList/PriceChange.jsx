import { StyleSheet } from "react-native";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";

/** The new price above the struck-through old one, which may be null. */
export function PriceChange({ oldPrice, newPrice, currency }) {
  const { t, formatMoney } = useFormat();
  const oldText = oldPrice === null ? t("priceItem.noPrice") : formatMoney(oldPrice, currency);
  return (
    <>
      <Text variant="row" color="accent" isFigure>
        {formatMoney(newPrice, currency)}
      </Text>
      <Text variant="secondary" isFigure aria-label={t("priceItem.oldPrice", { price: oldText })} style={styles.old}>
        {oldText}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: "line-through" },
});
