import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { pickLogo } from "../../actions/companyLogo";
import { Button } from "../../components/Button";
import { FormField } from "../../components/fields/FormField";
import { IconButton } from "../../components/IconButton";
import { useApp, useFormat } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { spacing } from "../../theme/tokens";
import { CompanyLogo } from "./CompanyLogo";

function LogoField({ form }) {
  const app = useApp();
  const { t } = app.format;
  const { value, onChange } = useController({ control: form.control, name: "logoSourcePath" }).field;
  const [chooseLogo, isChoosing] = useAction(async () => {
    const path = await pickLogo(app);
    if (path) onChange(path);
  });

  return (
    <View style={styles.logoField}>
      <CompanyLogo sourcePath={value} fallbackIcon="image-outline" />
      <Button
        variant="secondary"
        isSmall
        label={value ? t("company.changeLogo") : t("company.addLogo")}
        isBusy={isChoosing}
        onPress={chooseLogo}
        style={styles.logoButton}
      />
      {Boolean(value) && (
        <IconButton
          icon="trash-outline"
          color="danger"
          isPlain
          label={t("company.removeLogo")}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

/** The header fields that Setup and Settings share. */
export function CompanyFields({ form }) {
  const { t } = useFormat();
  return (
    <>
      <LogoField form={form} />
      <FormField form={form} name="companyName" nextName="companyPhone" label={t("company.name")} type="name" />
      <FormField form={form} name="companyPhone" nextName="companyAddress" label={t("company.phone")} type="phone" />
      <FormField form={form} name="companyAddress" label={t("company.address")} type="multiline" />
    </>
  );
}

const styles = StyleSheet.create({
  logoField: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  logoButton: { flex: 1 },
});
