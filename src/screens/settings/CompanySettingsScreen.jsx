import { getLogoSourcePath, saveSettingsWithLogo } from "../../actions/companyLogo";
import { Card } from "../../components/Card";
import { FormField } from "../../components/fields/FormField";
import { FormScreen } from "../../components/FormScreen";
import { Text } from "../../components/Text";
import { createCompanySchema } from "../../forms/settingsSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { useApp, useSettings } from "../../state/appContext";
import { CompanyFields } from "./CompanyFields";

export function CompanySettingsScreen() {
  const app = useApp();
  const { t } = app.format;
  const settings = useSettings();
  const form = useValidatedForm(createCompanySchema(app.format), {
    logoSourcePath: getLogoSourcePath(settings),
    companyName: settings.companyName,
    companyPhone: settings.companyPhone,
    companyAddress: settings.companyAddress,
    companyEmail: settings.companyEmail,
    taxNumber: settings.taxNumber,
  });

  return (
    <FormScreen title={t("company.title")} form={form} onSave={(values) => saveSettingsWithLogo(app, values)}>
      <Text variant="secondary">{t("company.hint")}</Text>
      <Card>
        <CompanyFields form={form} />
        <FormField form={form} name="companyEmail" nextName="taxNumber" label={t("company.email")} type="email" />
        <FormField form={form} name="taxNumber" label={t("company.taxNumber")} type="name" />
      </Card>
    </FormScreen>
  );
}
