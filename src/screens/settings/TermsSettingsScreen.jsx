import { Card } from "../../components/Card";
import { FormField } from "../../components/fields/FormField";
import { FormScreen } from "../../components/FormScreen";
import { updateSettings } from "../../db/settings";
import { createDefaultTermsSchema } from "../../forms/settingsSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useSettings } from "../../state/appContext";

export function TermsSettingsScreen() {
  const { db, format } = useApp();
  const { t } = format;
  const { defaultTerms, bankDetails } = useSettings();
  const form = useValidatedForm(createDefaultTermsSchema(format), { defaultTerms, bankDetails });

  return (
    <FormScreen title={t("settings.termsTitle")} form={form} onSave={(values) => updateSettings(db, values)}>
      <Card>
        <FormField
          form={form}
          name="defaultTerms"
          label={t("settings.terms")}
          type="multiline"
          rows={7}
          placeholder={t("settings.termsExample")}
          hint={t("settings.termsHint")}
        />
        <FormField
          form={form}
          name="bankDetails"
          label={t("settings.bankDetails")}
          type="multiline"
          autoCorrect={false}
          placeholder={t("settings.bankDetailsExample")}
          hint={t("settings.bankDetailsHint")}
        />
      </Card>
    </FormScreen>
  );
}
