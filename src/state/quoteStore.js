import { createStore } from "zustand";
import { getQuoteDetails, saveLineEdit } from "../db/quoteEditing";
import { reorderQuoteLines } from "../db/quoteLines";
import { groupLinesBySection, isUnpricedLine, summarizeLines } from "../domain/quoteTotals";
import { createQueryLoader } from "./queryLoader";
import { subscribeToWrites } from "./subscribeToWrites";

const INITIAL_STATE = {
  isLoading: true,
  error: undefined,
  quote: null,
  job: null,
  chosenPhotoCount: 0,
  lineIds: [],
  linesById: {},
  measurementsById: {},
  sectionIdsByLineId: {},
  sectionSubtotals: {},
  /** `{ text, shouldUpdateList, error }` for each line whose missing price is being typed in place. */
  typedPrices: {},
};

/** Returns `previous` if it equals `next`, so that a reload renders only what changed. */
function keepIfEqual(previous, next) {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

function indexById(records, previousIndex) {
  return Object.fromEntries(records.map((record) => [record.id, keepIfEqual(previousIndex[record.id], record)]));
}

function indexSections(lines) {
  const sectionIdsByLineId = {};
  const sectionSubtotals = {};
  for (const { section, lines: sectionLines, subtotal } of groupLinesBySection(lines)) {
    if (!section) continue;
    sectionSubtotals[section.id] = subtotal;
    for (const line of sectionLines) sectionIdsByLineId[line.id] = section.id;
  }
  return { sectionIdsByLineId, sectionSubtotals };
}

function applyDetails(state, details) {
  if (!details) return { quote: null };
  const { quote, job, chosenPhotoCount, lines, measurements } = details;
  const lineIds = lines.map((line) => line.id);
  return {
    quote: keepIfEqual(state.quote, quote),
    job: keepIfEqual(state.job, job),
    chosenPhotoCount,
    lineIds: keepIfEqual(state.lineIds, lineIds),
    linesById: indexById(lines, state.linesById),
    measurementsById: indexById(measurements, state.measurementsById),
    ...indexSections(lines),
  };
}

function applyLineEdit(state, { line, quote }) {
  const sectionId = state.sectionIdsByLineId[line.id];
  const difference = summarizeLines([line]).subtotal.minus(summarizeLines([state.linesById[line.id]]).subtotal);
  const { [line.id]: savedPrice, ...otherTypedPrices } = state.typedPrices;
  return {
    quote,
    typedPrices: isUnpricedLine(line) ? state.typedPrices : otherTypedPrices,
    linesById: { ...state.linesById, [line.id]: line },
    sectionSubtotals: sectionId
      ? { ...state.sectionSubtotals, [sectionId]: state.sectionSubtotals[sectionId].plus(difference) }
      : state.sectionSubtotals,
  };
}

/** The open quote. It reloads after every write, except that its own line edits are applied without reading lines. */
export function createQuoteStore(db, quoteId) {
  const store = createStore(() => INITIAL_STATE);
  let isLineEditCommitting = false;

  const loader = createQueryLoader(
    () => getQuoteDetails(db, quoteId),
    // A failed reload keeps the quote, which an open form still reads.
    ({ data, error }) =>
      store.setState((state) => ({ isLoading: false, error, ...(!error && applyDetails(state, data)) })),
  );

  /** Loads the quote and keeps it current. Returns the function that stops that. */
  function connect(navigation) {
    loader.request();
    return subscribeToWrites(db, navigation, () => {
      // A load in progress may have read the quote before the edit, and would overwrite its total.
      if (!isLineEditCommitting || loader.isLoading()) loader.request();
      isLineEditCommitting = false;
    });
  }

  async function editLine(lineId, changes, options) {
    try {
      const result = await db.runInTransaction(async (tx) => {
        const edit = await saveLineEdit(tx, lineId, changes, options);
        // Transactions are queued, so the next notification is this one's.
        isLineEditCommitting = true;
        return edit;
      });
      store.setState((state) => applyLineEdit(state, result));
    } finally {
      isLineEditCommitting = false;
    }
  }

  /** Shows the new order at once, since a dropped row would otherwise jump back until the write finishes. */
  async function reorderLines(lineIds) {
    const previousLineIds = store.getState().lineIds;
    store.setState({ lineIds });
    try {
      await reorderQuoteLines(db, quoteId, lineIds);
    } catch (error) {
      store.setState({ lineIds: previousLineIds });
      throw error;
    }
  }

  async function moveLine(lineId, offset) {
    const { lineIds } = store.getState();
    const targetIndex = lineIds.indexOf(lineId) + offset;
    if (targetIndex < 0 || targetIndex >= lineIds.length) return;
    const otherIds = lineIds.filter((id) => id !== lineId);
    await reorderLines([...otherIds.slice(0, targetIndex), lineId, ...otherIds.slice(targetIndex)]);
  }

  function setTypedPrice(lineId, changes) {
    store.setState(({ typedPrices }) => ({
      typedPrices: { ...typedPrices, [lineId]: { ...typedPrices[lineId], ...changes } },
    }));
  }

  return { ...store, quoteId, connect, reload: loader.request, editLine, reorderLines, moveLine, setTypedPrice };
}
