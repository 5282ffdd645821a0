import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { parseCalendarDate } from "../../domain/calendarDate";
import { getDisplayStatus } from "../../domain/quoteStatus";
import { useFormat } from "../../state/appContext";
import { useToday } from "../../state/useToday";
import { useQuoteLifecycle } from "../quotes/useQuoteLifecycle";
import { useQuoteFields, useQuoteStore } from "./quoteContext";

/** Says why a quote is read-only, and offers the next steps that the bottom bar does not. */
export function LockBanner() {
  const { t, formatDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const lifecycle = useQuoteLifecycle(useQuoteStore().quoteId);
  const quote = useQuoteFields("status", "superseded", "validUntil", "sentAt", "closedAt", "jobId");
  const status = getDisplayStatus(quote, parseCalendarDate(today));

  const reviseAction = { label: t("quoteEditor.newRevision"), onPress: lifecycle.createRevision };
  const markLostAction = { label: t("lifecycle.markLost"), onPress: lifecycle.markLost };
  const followUpAction = { label: t("followUp.action"), onPress: lifecycle.sendFollowUp };
  const workshopSheet = {
    label: t("workshop.title"),
    onPress: () => navigation.navigate("WorkshopSheet", { jobId: quote.jobId }),
  };
  const { date, ...appearance } = {
    sent: { tone: "info", date: quote.sentAt, actions: [followUpAction, reviseAction, markLostAction] },
    expired: { tone: "warning", date: quote.validUntil, actions: [followUpAction, reviseAction, markLostAction] },
    approved: { tone: "success", date: quote.closedAt, actions: quote.jobId ? [workshopSheet] : [] },
    lost: { tone: "danger", date: quote.closedAt },
    superseded: { tone: "neutral", date: quote.sentAt },
  }[status];

  return (
    <Banner
      icon="lock-closed-outline"
      title={t(`quoteEditor.lockTitle.${status}`, { date: formatDate(date) })}
      message={quote.superseded ? t("quoteEditor.supersededMessage") : t("quoteEditor.lockedMessage")}
      {...appearance}
    />
  );
}
