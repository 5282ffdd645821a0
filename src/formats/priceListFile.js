import { AppError } from "../domain/appError";
import { getCellText } from "../domain/priceSheet";
import { readCsvRows } from "./priceList/csvRows";
import { findHeader } from "./priceList/header";
import { assertFileSize, assertRowCount } from "./priceList/limits";
import { readSheetItems } from "./priceList/sheetItems";
import { readXlsxSheets } from "./priceList/xlsxSheets";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Both an .xls workbook and a password-protected .xlsx are OLE compound files.
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

function splitAtHeader({ name, rows }) {
  const { headerIndex, fieldCount, columns } = findHeader(rows);
  const header = rows[headerIndex]?.cells.map(getCellText) ?? [];
  // Lists made for printing repeat the header on every page.
  const isRepeatedHeader = ({ cells }) => headerIndex >= 0 && header.every((title, index) => title === cells[index]);
  const itemRows = rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row));
  assertRowCount(itemRows.length);
  return { name, titleRows: rows.slice(0, Math.max(headerIndex, 0)), header, fieldCount, columns, rows: itemRows };
}

async function readRawSheets(bytes, { fileName, encoding, onProgress }) {
  if (bytes.length === 0) return { rawSheets: [] };
  if (hasSignature(bytes, OLE_SIGNATURE)) throw new AppError("priceImport.errors.legacyWorkbook");
  if (hasSignature(bytes, ZIP_SIGNATURE)) return { rawSheets: await readXlsxSheets(bytes, { onProgress }) };
  const csv = await readCsvRows(bytes, { encoding, onProgress });
  return { rawSheets: [{ name: fileName, rows: csv.rows }], encoding: csv.encoding };
}

/**
 * Reads a CSV, tab-separated or XLSX file, told apart by content. Resolves to its non-empty `sheets`, the `sheetIndex`
 * of the one with the best header, and the `encoding` of a text file, which `options.encoding` overrides.
 * A sheet is `{ name, titleRows, header, columns, rows }`. Rejects with an AppError when the file cannot be read.
 */
export async function readPriceSheets(bytes, options) {
  assertFileSize(bytes.length);
  const { rawSheets, encoding = null } = await readRawSheets(bytes, options);
  const sheets = rawSheets.map(splitAtHeader).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new AppError("priceImport.errors.empty");
  const fieldCounts = sheets.map(({ fieldCount }) => fieldCount);
  return { sheets, sheetIndex: fieldCounts.indexOf(Math.max(...fieldCounts)), encoding };
}

/**
 * Reads the items of a price list file with the columns that it recognises; see readSheetItems for the result.
 * A file means the same in every locale, so `options.locale` is not consulted: an ambiguous number is a row error.
 */
export async function parsePriceList(bytes, { fileName, currency } = {}) {
  const { sheets, sheetIndex } = await readPriceSheets(new Uint8Array(bytes), { fileName });
  const result = await readSheetItems(sheets[sheetIndex], { currency });
  const { rowNumber } = sheets[sheetIndex].rows[0];
  const columnErrors = result.missingFields.map((field) => ({ rowNumber, code: "missingColumn", text: field }));
  return { ...result, rowErrors: [...columnErrors, ...result.rowErrors] };
}
