import { CardList } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { DatePickerModal } from "../../components/modals/DatePickerModal";
import { useShowModal } from "../../components/modals/ModalProvider";
import { Row } from "../../components/Row";
import { updateDraft } from "../../db/quotes";
import { toCalendarDate } from "../../domain/calendarDate";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { QuotePhotosModal } from "../photos/QuotePhotosModal";
import { DocumentOptionsModal } from "./DocumentOptionsModal";
import { useIsDraft, useQuoteFields, useQuoteState, useQuoteStore } from "./quoteContext";
import { TermsModal } from "./TermsModal";
import { useShowQuoteModal } from "./useShowQuoteModal";

function describeDocument({ isSummary, hasSignature, documentLanguage }, t) {
  const parts = [
    isSummary ? t("quoteEditor.summaryPdf") : t("quoteEditor.itemisedPdf"),
    hasSignature && t("quoteEditor.signature"),
    documentLanguage && t(`languageNames.${documentLanguage}`),
  ];
  return parts.filter(Boolean).join(" · ");
}

function DetailRow({ icon, onPress, ...props }) {
  const isDraft = useIsDraft();
  return (
    <Row
      leading={<IconTile icon={icon} size={34} />}
      hasChevron={isDraft}
      onPress={isDraft ? onPress : undefined}
      {...props}
    />
  );
}

/** The validity date and what else the PDF carries besides its lines. */
export function DetailsCard() {
  const { db, format, services } = useApp();
  const { t } = format;
  const showModal = useShowModal();
  const showQuoteModal = useShowQuoteModal();
  const store = useQuoteStore();
  const { quoteId } = store;
  const isDraft = useIsDraft();
  const quote = useQuoteFields("jobId", "validUntil", "terms", "isSummary", "hasSignature", "documentLanguage");
  const photoCount = useQuoteState((state) => state.chosenPhotoCount);

  const [pickValidUntil] = useAction(async () => {
    const minimumDate = toCalendarDate(services.clock.getNow());
    const title = t("quoteEditor.validUntil");
    const validUntil = await showModal(DatePickerModal, { title, value: quote.validUntil, minimumDate });
    if (validUntil) await updateDraft(db, quoteId, { validUntil });
  });

  return (
    <CardList>
      <DetailRow
        icon="calendar-outline"
        title={t("quoteEditor.validUntil")}
        subtitle={format.formatDate(quote.validUntil)}
        onPress={pickValidUntil}
      />
      <DetailRow
        icon="document-text-outline"
        title={t("quoteEditor.termsAndDeposit")}
        subtitle={quote.terms || t("quoteEditor.noTerms")}
        onPress={() => showQuoteModal(TermsModal, (state) => ({ quote: state.quote }))}
      />
      {isDraft && quote.jobId && (
        <DetailRow
          icon="images-outline"
          title={t("quoteEditor.photos")}
          subtitle={photoCount > 0 ? t("job.photoCount", { count: photoCount }) : t("quoteEditor.noPhotos")}
          onPress={() => showModal(QuotePhotosModal, { quoteId, jobId: quote.jobId })}
        />
      )}
      <DetailRow
        icon="options-outline"
        title={t("quoteEditor.pdfOptions")}
        subtitle={describeDocument(quote, t)}
        onPress={() => showModal(DocumentOptionsModal, { store })}
      />
    </CardList>
  );
}
