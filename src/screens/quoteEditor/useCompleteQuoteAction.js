import { requireQuote } from "../../db/quotes";
import { assertQuoteComplete, isUnpricedLine } from "../../domain/quoteTotals";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useQuoteStore, useScrollToLine } from "./quoteContext";
import { useSaveTypedPrices } from "./useTypedPrices";

/** Like useAction, but first saves pending edits and refuses an incomplete quote, scrolling to the missing price. */
export function useCompleteQuoteAction(action) {
  const { db } = useApp();
  const store = useQuoteStore();
  const scrollToLine = useScrollToLine();
  const saveTypedPrices = useSaveTypedPrices();

  return useAction(async () => {
    await saveTypedPrices();
    const { lineIds, linesById } = store.getState();
    const unpricedLineId = lineIds.find((lineId) => isUnpricedLine(linesById[lineId]));
    if (unpricedLineId) scrollToLine(unpricedLineId);
    // The read is queued behind any write in progress.
    assertQuoteComplete(await requireQuote(db, store.quoteId));
    return action();
  });
}
