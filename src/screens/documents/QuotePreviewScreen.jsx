import { createQuoteDocument } from "../../actions/quoteDocument";
import { Banner } from "../../components/Banner";
import { Header } from "../../components/Header";
import { QuoteStatusChip } from "../../components/QuoteStatusChip";
import { getQuote } from "../../db/quotes";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat, useSettings } from "../../state/appContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useLayout } from "../../theme/useLayout";
import { DocumentScreen } from "./DocumentScreen";
import { useDocumentQuery } from "./useDocumentQuery";
import { useQuoteSharing } from "./useQuoteSharing";

export function QuotePreviewScreen({ navigation, route }) {
  const { quoteId } = route.params;
  const { t } = useFormat();
  const { isNarrow } = useLayout();
  const { data: quote } = useDatabaseQuery(getQuote, quoteId);
  const hasCompanyName = useSettings((settings) => settings.companyName !== "");
  const query = useDocumentQuery(createQuoteDocument, quoteId);
  const { sendToWhatsApp, shareElsewhere } = useQuoteSharing(quoteId);

  const header = (
    <Header title={quote ? formatQuoteNumber(quote) : t("documents.quoteTitle")} subtitle={quote?.customerName}>
      {quote && !isNarrow && <QuoteStatusChip quote={quote} />}
    </Header>
  );
  return (
    <DocumentScreen header={header} query={query} onSendToWhatsApp={sendToWhatsApp} onShareElsewhere={shareElsewhere}>
      {quote?.superseded && <Banner tone="warning" message={t("sharing.superseded")} />}
      {quote?.status === "draft" && !hasCompanyName && (
        <Banner
          message={t("sharing.noCompanyName")}
          actions={[{ label: t("company.addName"), onPress: () => navigation.navigate("CompanySettings") }]}
        />
      )}
      {query.data?.hasMissingImage && <Banner tone="warning" message={t("sharing.missingImage")} />}
    </DocumentScreen>
  );
}
