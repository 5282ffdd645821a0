import { StyleSheet, View } from "react-native";
import { CardList } from "../../components/Card";
import { calculateDeposit } from "../../domain/deposit";
import { calculateTotalsFromSubtotal } from "../../domain/quoteTotals";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { PricingModal } from "./PricingModal";
import { useQuoteState } from "./quoteContext";
import { TotalsRow } from "./TotalsRow";
import { useShowQuoteModal } from "./useShowQuoteModal";

export function TotalsCard() {
  const { t, formatAmount, formatPercent } = useFormat();
  const showQuoteModal = useShowQuoteModal();
  const quote = useQuoteState((state) => state.quote);
  if (!quote) return null;

  const isDraft = quote.status === "draft";
  const totals = calculateTotalsFromSubtotal(quote.subtotal, quote);
  const deposit = calculateDeposit(quote, totals.totalAmount);
  const openPricing = (focusedName) => showQuoteModal(PricingModal, (state) => ({ quote: state.quote, focusedName }));
  const getPressHandler = (fieldName) => (isDraft ? () => openPricing(fieldName) : undefined);
  const formatRate = (type, value) => (type === "pct" ? formatPercent(value) : undefined);

  return (
    <CardList>
      <View style={styles.group}>
        <TotalsRow label={t("quoteEditor.subtotal")} amount={formatAmount(totals.subtotal)} />
        <TotalsRow
          label={t("quoteEditor.margin")}
          rate={formatPercent(quote.marginPct)}
          note={t("quoteEditor.marginNote")}
          amount={formatAmount(totals.marginAmount)}
          onPress={getPressHandler("marginPct")}
        />
        <TotalsRow
          label={t("quoteEditor.discount")}
          rate={formatRate(quote.discountType, quote.discountValue)}
          amount={formatAmount(totals.discountAmount.neg())}
          onPress={getPressHandler("discountValue")}
        />
        <TotalsRow
          label={t("quoteEditor.delivery")}
          rate={isDraft && quote.deliveryAmount === "0" ? t("common.add") : undefined}
          amount={formatAmount(quote.deliveryAmount)}
          onPress={getPressHandler("deliveryAmount")}
        />
      </View>
      <View style={styles.group}>
        <TotalsRow label={t("quoteEditor.net")} amount={formatAmount(totals.netAmount)} />
        <TotalsRow
          label={t("quoteEditor.vat")}
          rate={formatPercent(quote.vatPct)}
          amount={formatAmount(totals.vatAmount)}
          onPress={getPressHandler("vatPct")}
        />
      </View>
      {deposit && (
        <View style={styles.group}>
          <TotalsRow label={t("quoteEditor.total")} amount={formatAmount(totals.totalAmount)} isStrong />
          <TotalsRow
            label={t("quoteEditor.deposit")}
            rate={formatRate(quote.depositType, quote.depositValue)}
            amount={formatAmount(deposit.depositAmount)}
          />
          <TotalsRow label={t("quoteEditor.balance")} amount={formatAmount(deposit.balanceAmount)} />
        </View>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs },
});
