import { forEachChunk, scaleProgress } from "../../domain/chunkedWork";
import { getCellText } from "../../domain/priceSheet";
import { getStatedCurrency, NUMBER_LIMITS, readItemRow } from "./itemRow";
import { getProvenSeparator, parseNumberCell } from "./numberCells";
import { findCurrencyInText, selectCurrency } from "./vocabulary";

const REQUIRED_FIELDS = ["name", "unitPrice"];
const NUMBER_FIELDS = Object.keys(NUMBER_LIMITS);

/** Parses the number cells, and finds each column's decimal separator: the only one that its cells prove. */
async function parseNumberColumns(rows, columns, onProgress) {
  const parsedRows = [];
  const provenSeparators = Object.fromEntries(NUMBER_FIELDS.map((field) => [field, new Set()]));
  function parseRow(row) {
    const numbers = {};
    for (const field of NUMBER_FIELDS) {
      numbers[field] = parseNumberCell(row.cells[columns[field]]);
      const separator = getProvenSeparator(numbers[field]);
      if (separator) provenSeparators[field].add(separator);
    }
    parsedRows.push({ ...row, numbers });
  }
  await forEachChunk(rows, (chunk) => chunk.forEach(parseRow), onProgress);
  const entries = Object.entries(provenSeparators).filter(([, separators]) => separators.size === 1);
  return { parsedRows, separators: Object.fromEntries(entries.map(([field, [separator]]) => [field, separator])) };
}

/** A footnote, a group heading or a second header row has a single text, and no price. */
function isNoteRow({ cells, numbers }) {
  return !numbers.unitPrice?.readings && cells.filter((cell) => cell !== "").length === 1;
}

/** The price column's title outranks the title rows and notes. */
function findSheetCurrency({ header, titleRows }, parsedRows, { columns, currency }) {
  const noteCurrencies = [...titleRows, ...parsedRows.filter(isNoteRow)]
    .map(({ cells }) => findCurrencyInText(cells.map(getCellText).join(" "), currency))
    .filter(Boolean);
  return findCurrencyInText(header[columns.unitPrice] ?? "", currency) ?? selectCurrency(noteCurrencies, currency);
}

function findFirstCurrency(parsedRows, context) {
  const row = parsedRows.find((candidate) => getStatedCurrency(candidate, context));
  return row ? getStatedCurrency(row, context) : null;
}

/**
 * Reads the items of a sheet from readPriceSheets. `columns` maps fields to column indexes, and `answers` maps
 * question ids to the user's choices. Prices must be in `currency`, which defaults to the first that the sheet states.
 * Resolves to `{ items, rowErrors, questions, missingFields, currency }`; `questions` includes the answered ones.
 */
export async function readSheetItems(sheet, { columns = sheet.columns, answers = {}, currency, onProgress }) {
  const missingFields = REQUIRED_FIELDS.filter((field) => columns[field] === undefined);
  if (missingFields.length > 0) return { items: [], rowErrors: [], questions: [], missingFields, currency };

  const { parsedRows, separators } = await parseNumberColumns(sheet.rows, columns, scaleProgress(onProgress, 0, 0.4));
  const sheetCurrency = findSheetCurrency(sheet, parsedRows, { columns, currency });
  const context = { columns, answers, separators, currency, sheetCurrency, headerLength: sheet.header.length };
  context.currency ??= findFirstCurrency(parsedRows, context);

  const items = [];
  const rowErrors = [];
  const questionsById = new Map();
  function addRow(row) {
    const { item, error, questions } = readItemRow(row, context);
    if (item) items.push(item);
    else rowErrors.push(error);
    for (const question of questions) {
      if (!questionsById.has(question.id)) questionsById.set(question.id, { ...question, rowCount: 0 });
      questionsById.get(question.id).rowCount += 1;
    }
  }
  await forEachChunk(parsedRows, (chunk) => chunk.forEach(addRow), scaleProgress(onProgress, 0.4, 1));
  return { items, rowErrors, questions: [...questionsById.values()], missingFields, currency: context.currency };
}
