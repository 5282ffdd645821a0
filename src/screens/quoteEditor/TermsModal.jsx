import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { Sheet } from "../../components/modals/Sheet";
import { updateDraft } from "../../db/quotes";
import { calculateDeposit } from "../../domain/deposit";
import { createTermsSchema } from "../../forms/quoteSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { PortionField } from "./PortionField";

export function TermsModal({ quote, onClose }) {
  const { db, format } = useApp();
  const { t, formatInput, formatMoney } = format;
  const [depositType, setDepositType] = useState(quote.depositType);
  const schema = useMemo(() => createTermsSchema(format, depositType), [format, depositType]);
  const form = useValidatedForm(schema, {
    terms: quote.terms,
    depositValue: quote.depositValue === "0" ? "" : formatInput(quote.depositValue),
  });

  const [saveForm] = useAction(
    form.handleSubmit(async (values) => {
      await updateDraft(db, quote.id, { ...values, depositType });
      onClose();
    }),
  );

  const depositText = useWatch({ control: form.control, name: "depositValue" });
  const { data: depositValue } = schema.shape.depositValue.safeParse(depositText);
  const deposit = quote.totalAmount && calculateDeposit({ depositType, depositValue }, quote.totalAmount);
  const depositHint = deposit
    ? t("quoteEditor.depositSplit", {
        deposit: formatMoney(deposit.depositAmount, quote.currency),
        balance: formatMoney(deposit.balanceAmount, quote.currency),
      })
    : t("quoteEditor.depositHint");

  return (
    <Sheet
      title={t("quoteEditor.termsAndDeposit")}
      footer={<Button label={t("common.save")} onPress={saveForm} />}
      isTall
      hasUnsavedChanges={form.formState.isDirty || depositType !== quote.depositType}
      onClose={onClose}
    >
      <PortionField
        form={form}
        name="depositValue"
        label={t("quoteEditor.deposit")}
        hint={depositHint}
        currency={quote.currency}
        portionType={depositType}
        onChangeType={setDepositType}
        nextName="terms"
      />
      <FormField
        form={form}
        name="terms"
        type="multiline"
        label={t("quoteEditor.terms")}
        hint={t("quoteEditor.termsHint")}
      />
    </Sheet>
  );
}
