import { getSettings } from "../db/settings";
import { formatWhatsAppNumber } from "../domain/phoneNumber";
import { TEMP_DIRECTORY } from "../domain/storagePaths";

/** Prints `document` and returns the PDF's path. The same document replaces its file; cleanUpStorage deletes it. */
export async function createPdfFile({ services }, { html, fileName }) {
  const path = `${TEMP_DIRECTORY}/${fileName}`;
  await services.printing.createPdf(html, path);
  return path;
}

export async function openShareSheet({ services }, { path, title }) {
  await services.sharing.shareFile({ path, mimeType: "application/pdf", title });
}

/**
 * Hands a PDF to WhatsApp, or to the share sheet where that is not possible. An unreadable `phone` gives no recipient.
 * Returns the `{ text, phone }` of a chat to offer when WhatsApp is installed but did not get the message, or null.
 */
export async function sendPdfToWhatsApp({ db, services: { sharing } }, { path, message, phone }) {
  const { countryCode } = await getSettings(db);
  const chat = { text: message, phone: formatWhatsAppNumber(phone, countryCode) };
  const target = await sharing.sendToWhatsApp({ path, ...chat });
  return target === "shareSheet" && (await sharing.isWhatsAppInstalled()) ? chat : null;
}
