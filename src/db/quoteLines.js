import Big from "big.js";
import { AppError } from "../domain/appError";
import { MAX_QUOTE_LINES } from "../domain/limits";
import { isSection, summarizeLines } from "../domain/quoteTotals";
import { pickFields } from "./pickFields";
import { requireDraft, saveDraftChanges } from "./quotes";
import { createRowDecoder, insertRows, updateRow } from "./rows";

const EMPTY_LINE = {
  kind: "item",
  description: null,
  quantity: null,
  unit: null,
  unitPrice: null,
  wastePct: "0",
  isOptional: false,
  priceItemId: null,
  measurementId: null,
  measurementSource: null,
};
const EDITABLE_FIELDS = Object.keys(EMPTY_LINE).filter((field) => field !== "kind");

const decodeLine = createRowDecoder({ booleans: ["isOptional"], json: ["measurementSource"] });

export async function listQuoteLines(db, quoteId) {
  const rows = await db.getAll("SELECT * FROM quoteLines WHERE quoteId = ? ORDER BY position", [quoteId]);
  return rows.map(decodeLine);
}

async function requireLine(tx, lineId) {
  const line = decodeLine(await tx.getFirst("SELECT * FROM quoteLines WHERE id = ?", [lineId]));
  if (!line) throw new AppError("quoteErrors.lineMissing");
  return line;
}

/** Adjusts the stored subtotal instead of reading every line. Decimal addition is exact, so it cannot drift. */
function adjustDraftTotals(tx, draft, { removedLines = [], addedLines = [] }) {
  const removed = summarizeLines(removedLines);
  const added = summarizeLines(addedLines);
  return saveDraftChanges(tx, draft, {
    subtotal: new Big(draft.subtotal).minus(removed.subtotal).plus(added.subtotal).toFixed(),
    pricedLineCount: draft.pricedLineCount - removed.pricedLineCount + added.pricedLineCount,
    unpricedLineCount: draft.unpricedLineCount - removed.unpricedLineCount + added.unpricedLineCount,
  });
}

function buildLineRow(line, { id, quoteId, position }) {
  const fields = pickFields(line, isSection(line) ? ["kind", "description"] : EDITABLE_FIELDS);
  return { id, quoteId, lineageId: line.lineageId ?? id, position, ...EMPTY_LINE, ...fields };
}

/** Appends `lines` to a draft and returns them as stored. A line's lineageId identifies it across revisions. */
export async function insertQuoteLines(tx, quoteId, lines) {
  const draft = await requireDraft(tx, quoteId);
  const { lineCount, nextPosition } = await tx.getFirst(
    "SELECT count(*) AS lineCount, coalesce(max(position) + 1, 0) AS nextPosition FROM quoteLines WHERE quoteId = ?",
    [quoteId],
  );
  if (lineCount + lines.length > MAX_QUOTE_LINES) {
    throw new AppError("quoteErrors.tooManyLines", { max: MAX_QUOTE_LINES });
  }
  const rows = lines.map((line, index) =>
    buildLineRow(line, { id: tx.createId(), quoteId, position: nextPosition + index }),
  );
  await insertRows(tx, "quoteLines", rows);
  await adjustDraftTotals(tx, draft, { addedLines: rows });
  return rows;
}

/**
 * Appends lines that the user chose, records the use of their price items, and returns the lines as stored.
 *
 * @param lines `{ description, quantity, unit, unitPrice, wastePct?, isOptional?, priceItemId?, measurementId?,
 * measurementSource? }`, or `{ kind: "section", description }`
 */
export function addQuoteLines(db, quoteId, lines) {
  return db.runInTransaction(async (tx) => {
    const newLines = lines.map((line) => ({ ...line, lineageId: null }));
    const rows = await insertQuoteLines(tx, quoteId, newLines);
    for (const priceItemId of new Set(rows.map((row) => row.priceItemId).filter(Boolean))) {
      await updateRow(tx, "priceItems", priceItemId, { lastUsedAt: tx.getNow().getTime() });
    }
    return rows;
  });
}

/** Returns the updated line. The number of queries does not depend on the number of lines. */
export function updateQuoteLine(db, lineId, changes) {
  return db.runInTransaction(async (tx) => {
    const line = await requireLine(tx, lineId);
    const draft = await requireDraft(tx, line.quoteId);
    const fields = pickFields(changes, EDITABLE_FIELDS);
    const updatedLine = { ...line, ...fields };
    await updateRow(tx, "quoteLines", lineId, fields);
    await adjustDraftTotals(tx, draft, { removedLines: [line], addedLines: [updatedLine] });
    return updatedLine;
  });
}

/** Deleting a section removes only its title: its lines join the section above. */
export function deleteQuoteLine(db, lineId) {
  return db.runInTransaction(async (tx) => {
    const line = await requireLine(tx, lineId);
    const draft = await requireDraft(tx, line.quoteId);
    await tx.run("DELETE FROM quoteLines WHERE id = ?", [lineId]);
    await adjustDraftTotals(tx, draft, { removedLines: [line] });
  });
}

/** @param lineIds the id of every line of the quote, in the new order */
export function reorderQuoteLines(db, quoteId, lineIds) {
  return db.runInTransaction(async (tx) => {
    const draft = await requireDraft(tx, quoteId);
    const rows = await tx.getAll("SELECT id FROM quoteLines WHERE quoteId = ?", [quoteId]);
    const listedIds = new Set(lineIds);
    if (lineIds.length !== rows.length || !rows.every((row) => listedIds.has(row.id))) {
      throw new Error(`lineIds must list each of the ${rows.length} lines of quote ${quoteId} once`);
    }
    await tx.run(
      `UPDATE quoteLines SET position = item.key FROM json_each(?) AS item
       WHERE quoteLines.id = item.value AND position <> item.key`,
      [JSON.stringify(lineIds)],
    );
    await saveDraftChanges(tx, draft, {});
  });
}
