import { parseCalendarDate } from "../domain/calendarDate";
import { getDisplayStatus } from "../domain/quoteStatus";
import { useFormat } from "../state/appContext";
import { useToday } from "../state/useToday";
import { Chip } from "./Chip";

const TONES = {
  draft: "neutral",
  sent: "info",
  approved: "success",
  lost: "danger",
  expired: "warning",
  superseded: "neutral",
};

export function QuoteStatusChip({ quote }) {
  const { t } = useFormat();
  const status = getDisplayStatus(quote, parseCalendarDate(useToday()));
  return <Chip label={t(`quoteStatus.${status}`)} tone={TONES[status]} />;
}
