import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { completeSetup } from "../../actions/settings";
import { BottomBar } from "../../components/BottomBar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ButtonField } from "../../components/fields/ButtonField";
import { FormField } from "../../components/fields/FormField";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { createSetupSchema } from "../../forms/settingsSchemas";
import { useValidatedForm } from "../../forms/useValidatedForm";
import { describeCurrency, isCountryCode } from "../../i18n/regionOptions";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { RestoreButton } from "../backup/RestoreButton";
import { CompanyFields } from "../settings/CompanyFields";
import { CurrencyModal } from "../settings/RegionModals";
import { TradeOptions } from "../settings/TradeOptions";
import { WelcomeCard } from "./WelcomeCard";

const EMPTY_SETUP = {
  tradeCode: null,
  currency: null,
  defaultVatPct: "",
  logoSourcePath: null,
  companyName: "",
  companyPhone: "",
  companyAddress: "",
};

// Leaves the last row of trades in view above the currency.
const SCROLL_CONTEXT_HEIGHT = 132;

function describeChoices(tradeCode, currency, t) {
  if (!tradeCode) return currency ? t("setup.chooseTrade") : t("setup.chooseBoth");
  const trade = t(`trades.${tradeCode}`);
  return currency ? `${trade} · ${currency}` : t("setup.chooseCurrency", { trade });
}

export function SetupScreen() {
  const app = useApp();
  const { services, format } = app;
  const { t } = format;
  const showModal = useShowModal();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const currencyOffset = useRef(0);
  const form = useValidatedForm(createSetupSchema(format), EMPTY_SETUP);
  const [tradeCode, currency] = useWatch({ control: form.control, name: ["tradeCode", "currency"] });

  function selectTrade(code) {
    form.setValue("tradeCode", code);
    // The currency is required too, and starts below the edge of the screen.
    if (!tradeCode && !currency) {
      scrollRef.current?.scrollTo({ y: currencyOffset.current - SCROLL_CONTEXT_HEIGHT, animated: !isMotionReduced });
    }
  }

  async function chooseCurrency() {
    const code = await showModal(CurrencyModal, { value: currency });
    if (code) form.setValue("currency", code);
  }

  // The navigator replaces this screen with Home once the trade is saved.
  const [saveForm, isSaving] = useAction(
    form.handleSubmit(async (values) => {
      const { regionCode } = services.device.getLocale();
      const { isSeeded } = await completeSetup(app, {
        ...values,
        countryCode: isCountryCode(regionCode) ? regionCode : null,
      });
      if (!isSeeded) showToast(t("setup.seedFailed"), { type: "error" });
    }),
  );

  const footer = (
    <BottomBar>
      <Text variant="secondary" isCentered aria-live="polite" maxFontSizeMultiplier={1.4}>
        {describeChoices(tradeCode, currency, t)}
      </Text>
      <Button label={t("common.save")} isDisabled={!tradeCode || !currency} isBusy={isSaving} onPress={saveForm} />
    </BottomBar>
  );

  return (
    <Screen footer={footer} scrollRef={scrollRef}>
      <WelcomeCard />
      <RestoreButton variant="plain" isSmall />
      <Section title={t("setup.tradeTitle")} description={t("setup.tradeHint")}>
        <TradeOptions value={tradeCode} onChange={selectTrade} />
      </Section>
      <View onLayout={(event) => (currencyOffset.current = event.nativeEvent.layout.y)}>
        <Section title={t("setup.moneyTitle")}>
          <Card>
            <ButtonField
              label={t("settings.currency")}
              valueText={currency && describeCurrency(currency, format.language)}
              onPress={chooseCurrency}
            />
            <FormField
              form={form}
              name="defaultVatPct"
              nextName="companyName"
              label={t("settings.vat")}
              type="decimal"
              placeholder="0"
              suffix="%"
            />
          </Card>
        </Section>
      </View>
      <Section title={t("setup.companyTitle")} description={t("setup.companyHint")}>
        <Card>
          <CompanyFields form={form} />
        </Card>
      </Section>
    </Screen>
  );
}
