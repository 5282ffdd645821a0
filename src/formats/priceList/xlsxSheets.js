import Big from "big.js";
import { zipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { AppError } from "../../domain/appError";
import { forEachChunk, scaleProgress } from "../../domain/chunkedWork";
import { cleanCellText, hasContent } from "./cells";
import { inflateWorkbook } from "./xlsxArchive";
import { readSheetFormats } from "./xlsxFormats";

// Excel shows 15 significant digits and stores 17, such as 5323.5400000000009.
const EXCEL_PRECISION = 15;

function convertValue(value, symbol) {
  if (value === null) return "";
  if (typeof value === "number") return { number: new Big(value.toPrecision(EXCEL_PRECISION)).toFixed(), symbol };
  return value instanceof Date ? value.toISOString().slice(0, 10) : cleanCellText(String(value));
}

async function convertRows(data, getSymbol) {
  const rows = [];
  let rowNumber = 0;
  function convertChunk(chunk) {
    for (const values of chunk) {
      rowNumber += 1;
      const cells = values.map((value, index) => convertValue(value, getSymbol(rowNumber, index + 1)));
      if (hasContent(cells)) rows.push({ rowNumber, cells });
    }
  }
  await forEachChunk(data, convertChunk);
  return rows;
}

async function readSheets(bytes, onProgress) {
  const parts = await inflateWorkbook(bytes, scaleProgress(onProgress, 0, 0.3));
  const sheetFormats = await readSheetFormats(parts);
  onProgress?.(0.5);
  // The library inflates large entries in a Worker, which Hermes lacks. Stored entries need no inflating.
  const workbook = await readXlsxFile(zipSync(parts, { level: 0 }));
  const sheets = [];
  for (const [index, { sheet, data = [] }] of workbook.entries()) {
    const { isHidden, getSymbol } = sheetFormats[index];
    // A hidden sheet often holds last year's prices or the supplier's costs, under the same header.
    if (!isHidden) sheets.push({ name: sheet, rows: await convertRows(data, getSymbol) });
  }
  return sheets;
}

/** Resolves to `[{ name, rows }]`, with each visible sheet's non-empty rows as `{ rowNumber, cells }`. */
export async function readXlsxSheets(bytes, { onProgress }) {
  try {
    return await readSheets(bytes, onProgress);
  } catch (error) {
    throw error instanceof AppError ? error : new AppError("priceImport.errors.unreadable", {}, { cause: error });
  }
}
