import { strToU8 } from "fflate";
import Papa from "papaparse";
import { forEachChunk } from "../../domain/chunkedWork";
import { getSeparators } from "../../domain/numberInput";
import { padAmbiguousDecimal, PRICE_FILE_FIELDS } from "../../domain/priceSheet";
import { FORMULA_START } from "./formulaEscape";

// Excel reads a CSV file as UTF-8 only after a byte order mark.
const BYTE_ORDER_MARK = "\ufeff";
const NEWLINE = "\r\n";

function formatNumber(value, format) {
  return padAmbiguousDecimal(format.formatInput(value));
}

function buildCells(item, format) {
  return [
    item.name,
    format.t(`priceItem.kinds.${item.kind}`),
    format.formatUnit(item.unit),
    formatNumber(item.unitPrice, format),
    item.currency ?? "",
    formatNumber(item.wastePct, format),
    formatNumber(item.minimumQuantity, format),
    item.active ? format.t("priceFile.yes") : format.t("priceFile.no"),
  ];
}

/** Resolves to the bytes of a CSV file in the language, decimal separator and list separator of `format`. */
export async function buildPriceListCsv(items, format) {
  const delimiter = getSeparators(format.locale).decimal === "," ? ";" : ",";
  const formatRows = (rows) => Papa.unparse(rows, { delimiter, newline: NEWLINE, escapeFormulae: FORMULA_START });
  const blocks = [formatRows([PRICE_FILE_FIELDS.map((field) => format.t(`priceFile.columns.${field}`))])];
  await forEachChunk(items, (chunk) => blocks.push(formatRows(chunk.map((item) => buildCells(item, format)))));
  return strToU8(BYTE_ORDER_MARK + blocks.join(NEWLINE) + NEWLINE);
}
