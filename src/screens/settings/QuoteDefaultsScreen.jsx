import { saveQuoteDefaults } from "../../actions/settings";
import { Card } from "../../components/Card";
import { FormField } from "../../components/fields/FormField";
import { FormScreen } from "../../components/FormScreen";
import { useConfirm } from "../../components/modals/useConfirm";
import { Text } from "../../components/Text";
import { buildQuoteNumber } from "../../domain/quoteNumber";
import { createQuoteDefaultsSchema } from "../../forms/settingsSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useSettings } from "../../state/appContext";

export function QuoteDefaultsScreen() {
  const app = useApp();
  const { services, format } = app;
  const { t } = format;
  const confirm = useConfirm();
  const settings = useSettings();
  const form = useValidatedForm(createQuoteDefaultsSchema(format, settings.nextQuoteSeq), {
    defaultVatPct: format.formatInput(settings.defaultVatPct),
    defaultValidityDays: String(settings.defaultValidityDays),
    nextQuoteSeq: String(settings.nextQuoteSeq),
  });
  const getQuoteNumber = (sequence) => buildQuoteNumber(services.clock.getNow().getFullYear(), sequence);

  // A mistyped number cannot be lowered again.
  function confirmNumber(sequence) {
    return confirm({
      icon: "trending-up-outline",
      title: t("settings.raiseNumberTitle", { number: getQuoteNumber(sequence) }),
      message: t("settings.raiseNumberMessage"),
      confirmLabel: t("settings.raiseNumber"),
    });
  }

  async function saveDefaults(values) {
    if (values.nextQuoteSeq > settings.nextQuoteSeq && !(await confirmNumber(values.nextQuoteSeq))) return false;
    return saveQuoteDefaults(app, values);
  }

  return (
    <FormScreen title={t("settings.quoteDefaults")} form={form} onSave={saveDefaults}>
      <Text variant="secondary">{t("settings.quoteDefaultsHint")}</Text>
      <Card>
        <FormField
          form={form}
          name="defaultVatPct"
          nextName="defaultValidityDays"
          label={t("settings.vat")}
          type="decimal"
          suffix="%"
        />
        <FormField
          form={form}
          name="defaultValidityDays"
          nextName="nextQuoteSeq"
          label={t("settings.validity")}
          type="integer"
          suffix={t("units.day", { count: 2 })}
        />
        <FormField
          form={form}
          name="nextQuoteSeq"
          label={t("settings.nextNumber")}
          type="integer"
          hint={t("settings.nextNumberHint", { number: getQuoteNumber(settings.nextQuoteSeq) })}
        />
      </Card>
    </FormScreen>
  );
}
