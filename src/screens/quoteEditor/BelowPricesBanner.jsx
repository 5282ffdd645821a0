import { Banner } from "../../components/Banner";
import { calculateRemainingMargin, isBelowOwnPrices } from "../../domain/agreedTotal";
import { useFormat } from "../../state/appContext";

/** Warns when the discount in `totals` exceeds the margin. */
export function BelowPricesBanner({ totals, currency }) {
  const { t, formatMoney } = useFormat();
  if (!isBelowOwnPrices(totals)) return null;
  const amount = formatMoney(calculateRemainingMargin(totals).abs(), currency);
  return <Banner tone="danger" message={t("agreedTotal.belowOwnPrices", { amount })} />;
}
