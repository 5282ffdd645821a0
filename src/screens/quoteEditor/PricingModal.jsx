import Big from "big.js";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { FieldRow } from "../../components/fields/FieldFrame";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { updateDraft } from "../../db/quotes";
import { roundMoney } from "../../domain/decimal";
import { MAX_INPUT_DECIMALS } from "../../domain/limits";
import { calculateTotalsFromSubtotal } from "../../domain/quoteTotals";
import { createPricingSchema } from "../../forms/quoteSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { PortionField } from "./PortionField";
import { TotalSummary } from "./TotalSummary";

/** An agreed total leaves a discount with more decimals than can be typed, which is shown rounded. */
function getShownDiscount({ discountValue }) {
  const isTypeable = new Big(discountValue).round(MAX_INPUT_DECIMALS).eq(discountValue);
  return isTypeable ? discountValue : roundMoney(discountValue).toFixed();
}

/** Edits margin, discount, delivery and VAT, with the resulting total shown live. */
export function PricingModal({ quote, focusedName, onClose }) {
  const { db, format } = useApp();
  const { t, formatInput, formatMoney } = format;
  const [discountType, setDiscountType] = useState(quote.discountType);
  const schema = useMemo(() => createPricingSchema(format, discountType), [format, discountType]);
  const form = useValidatedForm(schema, {
    marginPct: formatInput(quote.marginPct),
    discountValue: formatInput(getShownDiscount(quote)),
    deliveryAmount: formatInput(quote.deliveryAmount),
    vatPct: formatInput(quote.vatPct),
  });

  function getChanges(values) {
    const isDiscountUnchanged = discountType === quote.discountType && values.discountValue === getShownDiscount(quote);
    return { ...values, discountType, discountValue: isDiscountUnchanged ? quote.discountValue : values.discountValue };
  }

  const [saveForm] = useAction(
    form.handleSubmit(async (values) => {
      await updateDraft(db, quote.id, getChanges(values));
      onClose();
    }),
  );

  const { data: values } = schema.safeParse(useWatch({ control: form.control }));
  const totals = values && calculateTotalsFromSubtotal(quote.subtotal, getChanges(values));
  const isComplete = Boolean(totals) && quote.totalAmount !== null;
  const isDiscountCapped = totals && discountType === "amount" && totals.amountWithMargin.lt(values.discountValue);
  const getFieldProps = (name) => ({ form, name, type: "decimal", autoFocus: name === focusedName });

  const footer = (
    <>
      <TotalSummary
        label={t("quoteEditor.totalWithVat")}
        text={isComplete ? formatMoney(totals.totalAmount, quote.currency) : t("quoteEditor.incomplete")}
        isWarning={!isComplete}
      />
      <Button label={t("common.save")} onPress={saveForm} />
    </>
  );
  return (
    <Sheet
      title={t("quoteEditor.pricingTitle")}
      footer={footer}
      isTall
      hasUnsavedChanges={form.formState.isDirty || discountType !== quote.discountType}
      onClose={onClose}
    >
      <FormField
        {...getFieldProps("marginPct")}
        label={t("quoteEditor.margin")}
        suffix="%"
        hint={t("quoteEditor.marginHint")}
        nextName="discountValue"
      />
      <PortionField
        {...getFieldProps("discountValue")}
        label={t("quoteEditor.discount")}
        hint={
          isDiscountCapped &&
          t("quoteEditor.discountCapped", { amount: formatMoney(totals.discountAmount, quote.currency) })
        }
        currency={quote.currency}
        portionType={discountType}
        onChangeType={setDiscountType}
        nextName="deliveryAmount"
      />
      <FieldRow>
        <FormField
          {...getFieldProps("deliveryAmount")}
          label={t("quoteEditor.delivery")}
          suffix={quote.currency}
          nextName="vatPct"
        />
        <FormField {...getFieldProps("vatPct")} label={t("quoteEditor.vat")} suffix="%" onSubmit={saveForm} />
      </FieldRow>
    </Sheet>
  );
}
