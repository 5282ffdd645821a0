import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { TextField } from "../../components/fields/TextField";
import { Sheet } from "../../components/modals/Sheet";
import { updateDraft } from "../../db/quotes";
import { calculateAgreedTotal, getAgreedTotalRange, isBelowOwnPrices } from "../../domain/agreedTotal";
import { createAgreedTotalRule } from "../../forms/quoteSchemas";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { spacing } from "../../theme/tokens";
import { BelowPricesBanner } from "./BelowPricesBanner";
import { TotalsRow } from "./TotalsRow";

/** Returns the result of calculateAgreedTotal for the typed `text`, or `{ message, errorCode }`. */
function evaluateInput(quote, text, format) {
  const { data: agreedTotal, error } = createAgreedTotalRule(format).safeParse(text);
  if (error) return { message: error.issues[0].message };
  const result = calculateAgreedTotal(quote, agreedTotal);
  if (!result.errorCode) return result;
  const limit = format.formatMoney(result.limit, quote.currency);
  return { message: format.t(`agreedTotal.errors.${result.errorCode}`, { limit }), errorCode: result.errorCode };
}

/** Sets the discount so that the total, VAT included, is the figure that the customer agreed to. */
export function AgreedTotalModal({ quote, onClose }) {
  const { db, format } = useApp();
  const { t, formatAmount, formatMoney } = format;
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { message, errorCode, changes, totals, remainingMargin } = evaluateInput(quote, text, format);

  const [saveForm] = useAction(async () => {
    setIsSubmitted(true);
    if (!changes) return;
    await updateDraft(db, quote.id, changes);
    onClose();
  });

  return (
    <Sheet
      title={t("agreedTotal.title")}
      footer={<Button label={t("agreedTotal.apply")} onPress={saveForm} />}
      hasUnsavedChanges={text !== ""}
      onClose={onClose}
    >
      <TextField
        type="decimal"
        label={t("agreedTotal.field")}
        suffix={quote.currency}
        hint={t("agreedTotal.hint", { total: formatMoney(getAgreedTotalRange(quote).maximumTotal, quote.currency) })}
        // A figure that is still too low may only be half typed.
        error={isSubmitted || errorCode === "aboveTotal" ? message : undefined}
        value={text}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => saveForm()}
      />
      {changes && <BelowPricesBanner totals={totals} currency={quote.currency} />}
      {changes && (
        <Card style={styles.result}>
          <TotalsRow label={t("quoteEditor.discount")} amount={formatAmount(totals.discountAmount.neg())} />
          <TotalsRow
            label={t("agreedTotal.remaining")}
            note={t("quoteEditor.marginNote")}
            amount={formatAmount(remainingMargin)}
            amountColor={isBelowOwnPrices(totals) ? "danger" : "success"}
          />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
