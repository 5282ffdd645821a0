import { useEffect } from "react";
import { translateSeedNames } from "../actions/seedLanguage";
import { useApp, useSettings } from "./appContext";

/** Keeps the seeded names in the app's language. Makes no query while they already are. */
export function useSeedLanguage() {
  const { db, format } = useApp();
  const seedLanguage = useSettings((settings) => settings.seedLanguage);

  useEffect(() => {
    if (seedLanguage === null || seedLanguage === format.language) return;
    // After a failure the names stay usable in `seedLanguage`, and the next start tries again.
    translateSeedNames(db, format.language).catch(() => {});
  }, [db, seedLanguage, format.language]);
}
