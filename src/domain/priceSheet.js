import { truncateText } from "./truncateText";

// A sheet of a price list file has a `header` of titles and `rows` of `{ rowNumber, cells }`. A cell is a trimmed
// string, or `{ number, symbol }` for a number stored as such in a workbook: a decimal string, and the currency or
// percent sign of the cell's number format, or "".

/** The item fields that a file can hold, in the column order of an export. */
export const PRICE_FILE_FIELDS = [
  "name",
  "kind",
  "unit",
  "unitPrice",
  "currency",
  "wastePct",
  "minimumQuantity",
  "active",
];

const SAMPLE_ROW_COUNT = 50;
const MAX_OFFERED_COLUMNS = 100;
const MAX_LABEL_LENGTH = 40;
const LETTER_COUNT = 26;

export function getCellText(cell = "") {
  return typeof cell === "string" ? cell : cell.number;
}

function formatLabel(text) {
  return truncateText(text.replace(/\s+/g, " "), MAX_LABEL_LENGTH);
}

/** Returns the first text in the column `columnIndex`, or "". */
export function getColumnSample({ rows }, columnIndex) {
  const texts = rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => getCellText(cells[columnIndex]));
  return formatLabel(texts.find(Boolean) ?? "");
}

function getColumnLetters(columnIndex) {
  const prefix = columnIndex < LETTER_COUNT ? "" : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (columnIndex % LETTER_COUNT));
}

/** Returns the column's title or, without one, its spreadsheet letters and first text. */
export function getColumnTitle(sheet, columnIndex) {
  const title = sheet.header[columnIndex];
  return title ? formatLabel(title) : `${getColumnLetters(columnIndex)} (${getColumnSample(sheet, columnIndex)})`;
}

/** Returns the indexes of the columns that have a title or any text. */
export function listColumnIndexes(sheet) {
  const indexes = Array.from({ length: MAX_OFFERED_COLUMNS }, (_, index) => index);
  return indexes.filter((index) => sheet.header[index] || getColumnSample(sheet, index));
}

/** Writes 1.255 as 1.2550, which cannot be read as 1255. */
export function padAmbiguousDecimal(text) {
  return text.replace(/[.,]\d{3}$/, "$&0");
}
