import { changeCurrency, changeTrade } from "../../actions/settings";
import { AlertModal } from "../../components/modals/AlertModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { countPricesInCurrency } from "../../db/priceItems";
import { updateSettings } from "../../db/settings";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { LanguageModal } from "./LanguageModal";
import { CountryModal, CurrencyModal } from "./RegionModals";
import { TradeModal } from "./TradeModal";

/** Returns the functions that let the user choose one of `settings` in a modal, and save the choice. */
export function useSettingChoices(settings) {
  const app = useApp();
  const { db, format } = app;
  const { t } = format;
  const showModal = useShowModal();

  /** Resolves to whether the prices keep their numbers in `currency`, or to undefined if the user cancels. */
  async function promptToKeepNumbers(currency) {
    const priceCount = await countPricesInCurrency(db, settings.currency);
    if (priceCount === 0) return true;
    return showModal(AlertModal, {
      icon: "swap-horizontal-outline",
      tone: "warning",
      title: t("settings.currencyChangeTitle", { currency }),
      message: t("settings.currencyChangeMessage", { count: priceCount, currency: settings.currency }),
      buttons: [
        { label: t("settings.keepNumbers"), value: true, variant: "secondary" },
        { label: t("settings.clearPrices"), value: false, variant: "dangerPlain" },
        { label: t("common.cancel"), variant: "plain" },
      ],
    });
  }

  const [chooseCurrency] = useAction(async () => {
    const currency = await showModal(CurrencyModal, { value: settings.currency });
    if (!currency || currency === settings.currency) return;
    const shouldKeepNumbers = await promptToKeepNumbers(currency);
    if (shouldKeepNumbers === undefined) return;
    await changeCurrency(app, { currency, shouldKeepNumbers });
    showToast(t("settings.currencyChanged", { currency }), { message: t("settings.currencyChangedHint") });
  });

  const [chooseTrade] = useAction(async () => {
    const tradeCode = await showModal(TradeModal, { value: settings.tradeCode });
    if (!tradeCode) return;
    const { isSeeded } = await changeTrade(app, tradeCode);
    if (isSeeded) showToast(t("settings.tradeChanged"));
    else showToast(t("setup.seedFailed"), { type: "error" });
  });

  const [chooseCountry] = useAction(async () => {
    const countryCode = await showModal(CountryModal, { value: settings.countryCode });
    if (countryCode) await updateSettings(db, { countryCode });
  });

  const [chooseLanguage] = useAction(async () => {
    const language = await showModal(LanguageModal, { value: settings.language });
    if (language !== undefined) await updateSettings(db, { language });
  });

  return { chooseCurrency, chooseTrade, chooseCountry, chooseLanguage };
}
