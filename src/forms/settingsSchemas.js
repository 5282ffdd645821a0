import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../domain/limits";
import { createIntegerRule, createTextRule, createVatRule } from "./fieldRules";

const MAX_VALIDITY_DAYS = 3650;
const MAX_QUOTE_SEQUENCE = 999999999;

function createHeaderRules(format) {
  return {
    logoSourcePath: z.string().nullable(),
    companyName: createTextRule(format),
    companyPhone: createTextRule(format),
    companyAddress: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
  };
}

export function createSetupSchema(format) {
  return z.object({
    tradeCode: z.string(),
    currency: z.string(),
    defaultVatPct: createVatRule(format),
    ...createHeaderRules(format),
  });
}

export function createCompanySchema(format) {
  // Only the structure is checked, since an address may contain letters such as ı and ş.
  const isEmailOrEmpty = (text) => text === "" || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text);
  return z.object({
    ...createHeaderRules(format),
    companyEmail: createTextRule(format).pipe(z.string().refine(isEmailOrEmpty, format.t("company.invalidEmail"))),
    taxNumber: createTextRule(format),
  });
}

/** `minQuoteSeq` is the stored `nextQuoteSeq`, which can only rise. */
export function createQuoteDefaultsSchema(format, minQuoteSeq) {
  const minMessage = format.t("settings.nextNumberTooLow", { min: minQuoteSeq });
  return z.object({
    defaultVatPct: createVatRule(format),
    defaultValidityDays: createIntegerRule(format, { min: 1, max: MAX_VALIDITY_DAYS }),
    nextQuoteSeq: createIntegerRule(format, { min: 1, max: MAX_QUOTE_SEQUENCE }).pipe(
      z.number().min(minQuoteSeq, minMessage),
    ),
  });
}

export function createDefaultTermsSchema(format) {
  return z.object({
    defaultTerms: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
    bankDetails: createTextRule(format, { maxLength: MAX_TEXT_LENGTH }),
  });
}
