import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { QuoteStatusChip } from "../../components/QuoteStatusChip";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat } from "../../state/appContext";
import { useLayout } from "../../theme/useLayout";
import { useQuoteFields } from "./quoteContext";
import { useQuoteMenu } from "./useQuoteMenu";

export function QuoteHeader() {
  const { t, formatShortDate } = useFormat();
  const { isNarrow } = useLayout();
  const quote = useQuoteFields("number", "revision", "status", "superseded", "validUntil");
  const showQuoteMenu = useQuoteMenu();
  const validity = t("quoteEditor.validUntilDate", { date: formatShortDate(quote.validUntil) });

  // A narrow header has room for the number or the chip. A locked quote's banner names its status anyway.
  const hasChip = !isNarrow || (quote.status === "draft" && quote.revision === 1);
  return (
    <Header title={formatQuoteNumber(quote)} subtitle={validity}>
      {hasChip && <QuoteStatusChip quote={quote} />}
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showQuoteMenu} />
    </Header>
  );
}
