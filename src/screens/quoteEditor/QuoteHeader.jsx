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
  const { isNarrow, isStacked } = useLayout();
  const quote = useQuoteFields("number", "revision", "status", "superseded", "validUntil");
  const showQuoteMenu = useQuoteMenu();
  const validity = t("quoteEditor.validUntilDate", { date: formatShortDate(quote.validUntil) });

  // The number comes before the chip. Without one, the subtitle marks a draft and the banner names any other status.
  const isDraft = quote.status === "draft";
  const hasChip = !isNarrow || (isDraft && quote.revision === 1 && !isStacked);
  const subtitle = isDraft && !hasChip ? `${t("quoteStatus.draft")} · ${validity}` : validity;
  return (
    <Header title={formatQuoteNumber(quote)} subtitle={subtitle}>
      {hasChip && <QuoteStatusChip quote={quote} />}
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showQuoteMenu} />
    </Header>
  );
}
