import { toCalendarDate } from "../domain/calendarDate";

export function getPrintedCompany(settings) {
  return {
    name: settings.companyName,
    phone: settings.companyPhone,
    address: settings.companyAddress,
    email: settings.companyEmail,
    taxNumber: settings.taxNumber,
    bankDetails: settings.bankDetails,
    logoPath: settings.logoPath,
  };
}

/**
 * Copies everything that a quote prints and that lives outside its own rows. A draft builds it anew each time, and
 * marking the quote sent stores it.
 *
 * @param fields `job` may be null, `locale` is the result of resolveLocale, and `photos` are already annotated
 */
export function buildQuoteSnapshot({ settings, customer, job, locale, now, photos }) {
  return {
    company: getPrintedCompany(settings),
    customer: { name: customer.name, phone: customer.phone, address: customer.address },
    job: job && { title: job.title, siteAddress: job.siteAddress, reference: job.reference },
    language: locale.language,
    locale: locale.locale,
    issueDate: toCalendarDate(now),
    photos: photos.map(({ filePath, width, height }) => ({ filePath, width, height })),
  };
}
