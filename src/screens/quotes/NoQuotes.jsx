import { EmptyState } from "../../components/EmptyState";
import { useFormat } from "../../state/appContext";
import { useNewQuote } from "./useNewQuote";

export function NoQuotes() {
  const { t } = useFormat();
  const openNewQuote = useNewQuote();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t("quotes.emptyTitle")}
      message={t("quotes.emptyMessage")}
      action={{ label: t("quotes.createFirst"), onPress: openNewQuote }}
    />
  );
}
