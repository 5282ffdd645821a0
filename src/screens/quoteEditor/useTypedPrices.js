import { isUnpricedLine } from "../../domain/quoteTotals";
import { createUnitPriceRule } from "../../forms/fieldRules";
import { useFormat } from "../../state/appContext";
import { useQuoteStore } from "./quoteContext";

/** Returns the ids of the lines on which a price has been typed in place but not saved. */
export function listTypedPriceLineIds({ typedPrices, linesById }) {
  return Object.keys(typedPrices).filter(
    (lineId) => typedPrices[lineId].text?.trim() && linesById[lineId] && isUnpricedLine(linesById[lineId]),
  );
}

/** Returns a function that saves the prices typed in place, and resolves to false if one is not a valid price. */
export function useSaveTypedPrices() {
  const store = useQuoteStore();
  const format = useFormat();

  return async function saveTypedPrices() {
    const state = store.getState();
    let areAllValid = true;
    for (const lineId of listTypedPriceLineIds(state)) {
      const { text, shouldUpdateList } = state.typedPrices[lineId];
      const { success, data: unitPrice, error } = createUnitPriceRule(format).safeParse(text);
      if (success) await store.editLine(lineId, { unitPrice }, { shouldUpdateList });
      else store.setTypedPrice(lineId, { error: error.issues[0].message });
      areAllValid &&= success;
    }
    return areAllValid;
  };
}
