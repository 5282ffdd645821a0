import { StyleSheet } from "react-native";
import { AmountText } from "../../components/AmountText";
import { useFormat } from "../../state/appContext";

/** The new price above the struck-through old one, which may be null. */
export function PriceChange({ oldPrice, newPrice, currency }) {
  const { t, formatMoney } = useFormat();
  const oldText = oldPrice === null ? t("priceItem.noPrice") : formatMoney(oldPrice, currency);
  return (
    <>
      <AmountText amount={formatMoney(newPrice, currency)} color="accent" />
      <AmountText
        amount={oldText}
        variant="secondary"
        aria-label={t("priceItem.oldPrice", { price: oldText })}
        style={styles.old}
      />
    </>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: "line-through" },
});
