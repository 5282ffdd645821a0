import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const QuoteStoreContext = createContext(null);

/** Holds the ref of the list of lines. */
export const ListRefContext = createContext(null);

export function useQuoteStore() {
  return useContext(QuoteStoreContext);
}

export function useQuoteState(selector) {
  return useStore(useQuoteStore(), selector);
}

/** Returns only `fields` of the quote, so that a line edit, which changes its totals, does not render the caller. */
export function useQuoteFields(...fields) {
  return useQuoteState(useShallow(({ quote }) => Object.fromEntries(fields.map((field) => [field, quote?.[field]]))));
}

export function useIsDraft() {
  return useQuoteState(({ quote }) => quote?.status === "draft");
}

/** Returns a function that scrolls the line `lineId` to the top of the list, clear of the keyboard. */
export function useScrollToLine() {
  const store = useQuoteStore();
  const listRef = useContext(ListRefContext);
  return (lineId) => listRef.current?.scrollToIndex({ index: store.getState().lineIds.indexOf(lineId) });
}
