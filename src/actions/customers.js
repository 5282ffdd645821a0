import { countCustomerRecords, deleteCustomerRow, listCustomersByPhoneSuffix } from "../db/customers";
import { listCustomerJobs } from "../db/jobs";
import { listJobPhotoFiles } from "../db/photos";
import { getSettings } from "../db/settings";
import { AppError } from "../domain/appError";
import { formatWhatsAppNumber } from "../domain/phoneNumber";
import { deleteUnreferencedFiles } from "./mediaFiles";

/** Returns a customer other than `excludedId` who has the number `phone`, however it is written, or null. */
export async function findCustomerByPhone(db, phone, excludedId) {
  const candidates = await listCustomersByPhoneSuffix(db, phone);
  if (candidates.length === 0) return null;
  const { countryCode } = await getSettings(db);
  const normalizePhone = (text) => formatWhatsAppNumber(text, countryCode) ?? text.replace(/\D/g, "");
  const digits = normalizePhone(phone);
  return candidates.find((customer) => customer.id !== excludedId && normalizePhone(customer.phone) === digits) ?? null;
}

/** Deletes a customer who has no quotes, with their jobs, measurements, photos and photo files. */
export async function deleteCustomer(app, customerId) {
  const filePaths = await app.db.runInTransaction(async (tx) => {
    const { quoteCount } = await countCustomerRecords(tx, customerId);
    if (quoteCount > 0) throw new AppError("customer.deleteRefusedTitle");
    const photoFiles = [];
    for (const job of await listCustomerJobs(tx, customerId)) photoFiles.push(...(await listJobPhotoFiles(tx, job.id)));
    await deleteCustomerRow(tx, customerId);
    return photoFiles;
  });
  await deleteUnreferencedFiles(app, filePaths);
}

export async function callCustomer({ services }, { phone }) {
  try {
    await services.device.callPhone(phone);
  } catch (error) {
    throw new AppError("customer.callFailed", {}, { cause: error });
  }
}

export async function openCustomerChat({ db, services }, customer) {
  const { countryCode } = await getSettings(db);
  const phone = formatWhatsAppNumber(customer.phone, countryCode);
  if (phone === null) throw new AppError("customer.unreadablePhone");
  if (!(await services.sharing.openWhatsAppChat({ text: "", phone }))) throw new AppError("customer.noWhatsApp");
}
