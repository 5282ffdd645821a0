import { Chip } from "../../components/Chip";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { getItemPrice } from "../../domain/priceItem";
import { useFormat } from "../../state/appContext";

/** "per m² · 10% waste · minimum 0.300 m²" */
export function describePriceItem({ unit, wastePct, minimumQuantity }, format) {
  const { t } = format;
  return [
    t("priceItem.perUnit", { unit: format.formatUnit(unit) }),
    wastePct !== "0" && t("priceItem.wasteSummary", { pct: format.formatPercent(wastePct) }),
    minimumQuantity && t("priceItem.minimumSummary", { quantity: format.formatQuantity(minimumQuantity, unit) }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** An item with its price in `currency`. Other props go to Row. */
export function PriceItemRow({ item, currency, ...props }) {
  const format = useFormat();
  const unitPrice = getItemPrice(item, currency);
  return (
    <Row
      title={item.name}
      titleColor={item.active ? "text" : "textSecondary"}
      subtitle={describePriceItem(item, format)}
      trailing={
        unitPrice === null ? (
          <Chip label={format.t("priceItem.noPrice")} tone="warning" />
        ) : (
          <Text variant="row" isFigure>
            {format.formatMoney(unitPrice, currency)}
          </Text>
        )
      }
      {...props}
    />
  );
}
