import { requireQuote } from "../db/quotes";
import { getQuoteSnapshot } from "../db/quoteSnapshots";
import { getSettings } from "../db/settings";
import { formatWhatsAppNumber } from "../domain/phoneNumber";
import { formatQuoteNumber } from "../domain/quoteNumber";
import { isQuoteExpired } from "../domain/quoteStatus";
import { createFormat } from "../i18n/format";

function buildFollowUpMessage(quote, format, now) {
  const values = {
    customerName: quote.customerName,
    number: formatQuoteNumber(quote),
    total: format.formatMoney(quote.totalAmount, quote.currency),
    date: format.formatDate(quote.validUntil),
  };
  return format.t(isQuoteExpired(quote, now) ? "followUp.expiredMessage" : "followUp.openMessage", values);
}

/**
 * Opens the customer's WhatsApp chat with a follow-up, in the language in which the quote was sent.
 * Returns `{ isOpened, customerPhone }`; `isOpened` is false when WhatsApp is not installed.
 */
export async function openFollowUpChat({ db, services }, quoteId) {
  const quote = await requireQuote(db, quoteId);
  const { language, locale } = await getQuoteSnapshot(db, quoteId);
  const { countryCode } = await getSettings(db);
  const isOpened = await services.sharing.openWhatsAppChat({
    text: buildFollowUpMessage(quote, createFormat({ language, locale }), services.clock.getNow()),
    phone: formatWhatsAppNumber(quote.customerPhone, countryCode),
  });
  return { isOpened, customerPhone: quote.customerPhone };
}
