import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** Returns the digits of `text` with the dialling prefix, or null if it is not a phone number in `regionCode`. */
export function formatWhatsAppNumber(text, regionCode) {
  const phoneNumber = parsePhoneNumberFromString(text ?? "", regionCode ?? undefined);
  return phoneNumber?.isValid() ? phoneNumber.number.slice(1) : null;
}
