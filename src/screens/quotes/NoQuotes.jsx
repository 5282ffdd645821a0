import { EmptyState } from "../../components/EmptyState";
import { useFormat } from "../../state/appContext";

/** It has no button of its own, because NewQuoteBar is below it. */
export function NoQuotes() {
  const { t } = useFormat();
  return <EmptyState icon="document-text-outline" title={t("quotes.emptyTitle")} message={t("quotes.emptyMessage")} />;
}
