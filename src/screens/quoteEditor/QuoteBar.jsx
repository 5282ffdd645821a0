import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { BottomBar } from "../../components/BottomBar";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { canCloseQuote } from "../../domain/quoteStatus";
import { useFormat } from "../../state/appContext";
import { useQuoteSharing } from "../documents/useQuoteSharing";
import { useQuoteLifecycle } from "../quotes/useQuoteLifecycle";
import { useQuoteFields, useQuoteStore } from "./quoteContext";
import { TotalSummary } from "./TotalSummary";
import { useCompleteQuoteAction } from "./useCompleteQuoteAction";

// Larger labels would stack the buttons, and the bar would cover a third of a small screen.
const MAX_BUTTON_FONT_SCALE = 1.5;

function QuoteTotal() {
  const { t, formatMoney } = useFormat();
  const { totalAmount, currency, vatPct } = useQuoteFields("totalAmount", "currency", "vatPct");
  const isIncomplete = totalAmount === null;
  return (
    <TotalSummary
      label={vatPct === "0" ? t("quoteEditor.total") : t("quoteEditor.totalWithVat")}
      text={isIncomplete ? t("quoteEditor.incomplete") : formatMoney(totalAmount, currency)}
      isWarning={isIncomplete}
    />
  );
}

function MainButton() {
  const { t } = useFormat();
  const { quoteId } = useQuoteStore();
  const quote = useQuoteFields("status", "superseded");
  const lifecycle = useQuoteLifecycle(quoteId);
  const sharing = useQuoteSharing(quoteId);
  const [sendQuote] = useCompleteQuoteAction(sharing.sendToWhatsApp);

  function getButtonProps() {
    if (quote.status === "draft") {
      return { label: t("quoteEditor.send"), icon: "logo-whatsapp", isBusy: sharing.isBusy, onPress: sendQuote };
    }
    if (quote.superseded) return { label: t("revisions.title"), onPress: lifecycle.showRevisions };
    if (canCloseQuote(quote)) return { label: t("lifecycle.approve"), onPress: lifecycle.markApproved };
    return { label: t("quoteEditor.newRevision"), onPress: lifecycle.createRevision };
  }

  return <Button {...getButtonProps()} maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE} style={styles.mainButton} />;
}

export function QuoteBar() {
  const { t } = useFormat();
  const navigation = useNavigation();
  const { quoteId } = useQuoteStore();
  const [openPreview] = useCompleteQuoteAction(() => navigation.navigate("QuotePreview", { quoteId }));
  return (
    <BottomBar>
      <QuoteTotal />
      <ButtonRow>
        <Button
          label={t("quoteEditor.preview")}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
          variant="secondary"
          onPress={openPreview}
          style={BUTTON_GROW}
        />
        <MainButton />
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 4, flexShrink: 1 },
});
