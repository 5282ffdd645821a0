import { AmountText } from "../../components/AmountText";
import { Chip } from "../../components/Chip";
import { Row } from "../../components/Row";
import { getItemPrice } from "../../domain/priceItem";
import { useFormat } from "../../state/appContext";

// A longer price would leave the name too little room on a small phone.
const MAX_TRAILING_PRICE_LENGTH = 12;
// The no-break space keeps the dot from starting a line.
const SEPARATOR = "\u00A0· ";

/** "per m² · 10% waste · min. 0.300 m²" */
export function describePriceItem({ unit, wastePct, minimumQuantity }, format) {
  const { t } = format;
  return [
    t("priceItem.perUnit", { unit: format.formatUnit(unit) }),
    wastePct !== "0" && t("priceItem.wasteSummary", { pct: format.formatPercent(wastePct) }),
    minimumQuantity && t("priceItem.minimumSummary", { quantity: format.formatQuantity(minimumQuantity, unit) }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
}

/** An item with its price in `currency`, which `trailing` replaces if given. Other props go to Row. */
export function PriceItemRow({ item, currency, trailing, shouldStack, ...props }) {
  const format = useFormat();
  const unitPrice = getItemPrice(item, currency);
  const priceText = unitPrice === null ? "" : format.formatMoney(unitPrice, currency);
  const defaultPrice = priceText ? (
    <AmountText amount={priceText} />
  ) : (
    <Chip label={format.t("priceItem.noPrice")} tone="warning" />
  );
  return (
    <Row
      title={item.name}
      titleColor={item.active ? "text" : "textSecondary"}
      subtitle={describePriceItem(item, format)}
      trailing={trailing === undefined ? defaultPrice : trailing}
      shouldStack={shouldStack || priceText.length > MAX_TRAILING_PRICE_LENGTH}
      {...props}
    />
  );
}
