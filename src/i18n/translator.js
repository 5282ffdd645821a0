// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import en from "./en.json";
import tr from "./tr.json";

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React renders text as text, and the documents escape it themselves.
  interpolation: { escapeValue: false },
});

/** Returns a `t` function fixed to `language`, since a document's language can differ from the app's. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
