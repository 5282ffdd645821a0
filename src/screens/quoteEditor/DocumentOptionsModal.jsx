import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { CardList } from "../../components/Card";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { Sheet } from "../../components/modals/Sheet";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Text } from "../../components/Text";
import { updateDraft } from "../../db/quotes";
import { LANGUAGES } from "../../i18n/locale";
import { useApp } from "../../state/appContext";
import { showErrorToast } from "../../state/toasts";

/** Each choice is saved as it is made. */
export function DocumentOptionsModal({ store, onClose }) {
  const { db, format } = useApp();
  const { t } = format;
  const quote = useStore(store, (state) => state.quote);
  if (!quote) return null;

  function saveChanges(changes) {
    updateDraft(db, quote.id, changes).catch((error) => showErrorToast(error, t));
  }

  return (
    <Sheet
      title={t("quoteEditor.pdfOptions")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <CardList>
        <SwitchRow
          title={t("quoteEditor.summaryPdf")}
          subtitle={t("quoteEditor.summaryPdfHint")}
          value={quote.isSummary}
          onChange={(isSummary) => saveChanges({ isSummary })}
        />
        <SwitchRow
          title={t("quoteEditor.signature")}
          subtitle={t("quoteEditor.signatureHint")}
          value={quote.hasSignature}
          onChange={(hasSignature) => saveChanges({ hasSignature })}
        />
      </CardList>
      <Text variant="secondary">{t("quoteEditor.pdfLanguage")}</Text>
      <SegmentedControl
        label={t("quoteEditor.pdfLanguage")}
        options={LANGUAGES.map((value) => ({ value, label: t(`languageNames.${value}`) }))}
        value={quote.documentLanguage ?? format.language}
        onChange={(documentLanguage) => saveChanges({ documentLanguage })}
      />
    </Sheet>
  );
}
