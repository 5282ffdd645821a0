import { CardList } from "../../components/Card";
import { Sheet } from "../../components/modals/Sheet";
import { OptionRow } from "../../components/OptionRow";
import { LANGUAGES } from "../../i18n/locale";
import { useFormat } from "../../state/appContext";

export function getLanguageName(language, t) {
  return language === null ? t("settings.phoneLanguage") : t(`languageNames.${language}`);
}

/** Closes with a language code, or with null to follow the phone. */
export function LanguageModal({ value, onClose }) {
  const { t } = useFormat();
  return (
    <Sheet title={t("settings.language")} onClose={onClose}>
      <CardList>
        {[null, ...LANGUAGES].map((language) => (
          <OptionRow
            key={String(language)}
            title={getLanguageName(language, t)}
            isSelected={language === value}
            onPress={() => onClose(language)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
