import { seedTrade } from "../../actions/seedTrade";
import { Banner } from "../../components/Banner";
import { useApp, useSettings } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";

export function SeedingNotice() {
  const app = useApp();
  const { t } = app.format;
  const tradeCode = useSettings((settings) => settings.tradeCode);
  const [retrySeeding] = useAction(async () => {
    await seedTrade(app, tradeCode);
    showToast(t("priceList.seeded"));
  });
  return (
    <Banner
      tone="warning"
      message={t("priceList.notSeeded")}
      actions={[{ label: t("priceList.loadTradeItems"), onPress: retrySeeding }]}
    />
  );
}

export function UnpricedNotice({ itemCount, onFillIn }) {
  const { t, formatDecimal } = useApp().format;
  return (
    <Banner
      tone="warning"
      icon="pricetag-outline"
      message={t("priceList.unpricedNotice", { count: itemCount, number: formatDecimal(itemCount) })}
      actions={[{ label: t("priceList.fillInPrices"), onPress: onFillIn }]}
    />
  );
}
