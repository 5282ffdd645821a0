import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { QuoteStatusChip } from "../../components/QuoteStatusChip";
import { formatQuoteNumber } from "../../domain/quoteNumber";
import { useFormat } from "../../state/appContext";
import { useLayout } from "../../theme/useLayout";
import { useQuoteFields } from "./quoteContext";
import { useQuoteMenu } from "./useQuoteMenu";

const MIN_WIDTH_FOR_CHIP = 375;

export function QuoteHeader() {
  const { t, formatShortDate } = useFormat();
  const { relativeWidth } = useLayout();
  const quote = useQuoteFields("number", "revision", "status", "superseded", "validUntil");
  const showQuoteMenu = useQuoteMenu();
  const validity = t("quoteEditor.validUntilDate", { date: formatShortDate(quote.validUntil) });

  // The chip must not truncate the number, and a revision's longer number leaves room only for the short draft chip.
  // Without a chip, the subtitle marks a draft and the banner names any other status.
  const isDraft = quote.status === "draft";
  const hasChip = relativeWidth >= MIN_WIDTH_FOR_CHIP && (isDraft || quote.revision === 1);
  const subtitle = isDraft && !hasChip ? `${t("quoteStatus.draft")} · ${validity}` : validity;
  return (
    <Header title={formatQuoteNumber(quote)} subtitle={subtitle}>
      {hasChip && <QuoteStatusChip quote={quote} />}
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={showQuoteMenu} />
    </Header>
  );
}
