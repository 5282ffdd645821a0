import { StyleSheet } from "react-native";
import { getLogoSourcePath } from "../../actions/companyLogo";
import { CardList } from "../../components/Card";
import { Header } from "../../components/Header";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { describeCurrency, getCountryName } from "../../i18n/regionOptions";
import { useApp, useSettings } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { BackupRow } from "../backup/BackupRow";
import { CompanyLogo } from "./CompanyLogo";
import { ExpirySetting } from "./ExpirySetting";
import { getLanguageName } from "./LanguageModal";
import { useSettingChoices } from "./useSettingChoices";

function SettingRow({ icon, tone, ...props }) {
  return <Row leading={<IconTile icon={icon} tone={tone} />} hasChevron {...props} />;
}

export function SettingsScreen({ navigation }) {
  const { services, format } = useApp();
  const { t, language } = format;
  const settings = useSettings();
  const { chooseCurrency, chooseTrade, chooseCountry, chooseLanguage } = useSettingChoices(settings);

  const quoteDefaults = t("settings.quoteDefaultsSummary", {
    vat: format.formatPercent(settings.defaultVatPct),
    validity: format.formatQuantity(settings.defaultValidityDays, "day"),
    number: settings.nextQuoteSeq,
  });

  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <CardList>
        <Row
          title={settings.companyName || t("company.addName")}
          subtitle={t("company.summary")}
          leading={<CompanyLogo sourcePath={getLogoSourcePath(settings)} fallbackIcon="business-outline" />}
          hasChevron
          onPress={() => navigation.navigate("CompanySettings")}
        />
      </CardList>

      <Section title={t("settings.quotesSection")}>
        <CardList>
          <SettingRow
            icon="cash-outline"
            tone="success"
            title={t("settings.currency")}
            subtitle={describeCurrency(settings.currency, language)}
            onPress={chooseCurrency}
          />
          <SettingRow
            icon="options-outline"
            title={t("settings.quoteDefaults")}
            subtitle={quoteDefaults}
            onPress={() => navigation.navigate("QuoteDefaults")}
          />
          <SettingRow
            icon="document-text-outline"
            tone="info"
            title={t("settings.termsTitle")}
            subtitle={settings.defaultTerms || settings.bankDetails ? t("settings.termsSet") : t("settings.notSet")}
            onPress={() => navigation.navigate("TermsSettings")}
          />
          <ExpirySetting />
        </CardList>
      </Section>

      <Section title={t("settings.appSection")}>
        <CardList>
          <SettingRow
            icon="construct-outline"
            tone="purple"
            title={t("settings.trade")}
            subtitle={t(`trades.${settings.tradeCode}`)}
            onPress={chooseTrade}
          />
          <SettingRow
            icon="language-outline"
            tone="info"
            title={t("settings.language")}
            subtitle={getLanguageName(settings.language, t)}
            onPress={chooseLanguage}
          />
          <SettingRow
            icon="earth-outline"
            tone="teal"
            title={t("settings.country")}
            subtitle={getCountryName(settings.countryCode, language) ?? t("settings.notSet")}
            onPress={chooseCountry}
          />
          <BackupRow />
        </CardList>
      </Section>

      <Text variant="secondary" isCentered style={styles.about}>
        {t("settings.about", { version: services.device.getAppVersion() })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: spacing.sm },
});
