import { requestExpiryPermission } from "../../actions/expiryNotifications";
import { createQuoteDocument, loadQuoteSource, requireCompleteQuote } from "../../actions/quoteDocument";
import { markSourceSent } from "../../actions/sendQuote";
import { createPdfFile, openShareSheet, sendPdfToWhatsApp } from "../../actions/shareDocument";
import { getDefaultValidUntil, updateDraft } from "../../db/quotes";
import { getSettings } from "../../db/settings";
import { toCalendarDate } from "../../domain/calendarDate";
import { useApp } from "../../state/appContext";
import { showToast } from "../../state/toasts";
import { useAction } from "../../state/useAction";
import { useRunWithProgress } from "./useRunWithProgress";
import { useSharingDialogs } from "./useSharingDialogs";

/** Returns the quote's send actions, each with its dialogs and error handling. Flush pending edits before one. */
export function useQuoteSharing(quoteId) {
  const app = useApp();
  const { db } = app;
  const dialogs = useSharingDialogs();
  const runWithProgress = useRunWithProgress();
  const [runExclusively, isBusy] = useAction((task) => task());

  /** Refuses an incomplete quote, and offers a draft a new date if its own has passed. Null means cancelled. */
  async function prepareQuote() {
    const quote = await requireCompleteQuote(db, quoteId);
    const now = db.getNow();
    if (quote.status !== "draft" || quote.validUntil >= toCalendarDate(now)) return quote;
    const validUntil = await dialogs.askValidityDate(quote, getDefaultValidUntil(await getSettings(db), now));
    if (!validUntil) return null;
    if (validUntil !== quote.validUntil) await updateDraft(db, quoteId, { validUntil });
    return quote;
  }

  async function lockDraft(source) {
    await markSourceSent(app, source);
    showToast(app.format.t("sharing.markedSent"));
    await requestExpiryPermission(app);
  }

  async function printQuote(progressOptions) {
    const document = await createQuoteDocument(app, quoteId, progressOptions);
    return { ...document, path: await createPdfFile(app, document) };
  }

  /** `sharePdf(app, pdf)` resolves to a chat to offer, if any. No platform reports whether the PDF was sent. */
  async function shareQuote(sharePdf) {
    const quote = await prepareQuote();
    const pdf = quote && (await runWithProgress(printQuote));
    if (!pdf) return;
    const chat = await sharePdf(app, { ...pdf, phone: quote.customerPhone });
    if (quote.status === "draft") {
      if (await dialogs.confirmMarkSent(quote, chat)) await lockDraft(pdf.source);
    } else if (chat) {
      await dialogs.offerChat(chat);
    }
  }

  async function markSentWithoutSharing() {
    const quote = await prepareQuote();
    if (!quote || !(await dialogs.confirmMarkSent(quote))) return;
    const source = await runWithProgress((progressOptions) => loadQuoteSource(app, quoteId, progressOptions));
    if (source) await lockDraft(source);
  }

  return {
    sendToWhatsApp: () => runExclusively(() => shareQuote(sendPdfToWhatsApp)),
    shareElsewhere: () => runExclusively(() => shareQuote(openShareSheet)),
    markSent: () => runExclusively(markSentWithoutSharing),
    isBusy,
  };
}
