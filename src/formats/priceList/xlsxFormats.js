// read-excel-file returns values without their number formats. A format is all that tells 12 € from 12 ₺, or 5 %
// from 0.05, so this module reads the formats, and checks each sheet's extent before the library allocates it.
import { strFromU8 } from "fflate";
import { AppError } from "../../domain/appError";
import { yieldToEventLoop } from "../../domain/chunkedWork";
import { assertRowCount, MAX_LEADING_ROWS } from "./limits";
import { findCurrencyInText } from "./vocabulary";

const BUILT_IN_PERCENT_FORMAT_IDS = ["9", "10"];
const MAX_EXCEL_ROW_NUMBER = 1048576;
// The library pads every row to the widest one, so a single far cell could take gigabytes.
const MAX_GRID_CELLS = 5000000;
const TAGS_PER_STEP = 10000;

const ATTRIBUTE_PATTERNS = Object.fromEntries(
  ["r", "s", "state", "Id", "Target", "r:id", "numFmtId", "formatCode"].map((name) => [
    name,
    new RegExp(`\\s${name}=(["'])(.*?)\\1`),
  ]),
);

function getAttribute(tag, name) {
  return ATTRIBUTE_PATTERNS[name].exec(tag)?.[2];
}

function findTags(xml, tagName) {
  return xml.match(new RegExp(`<(\\w+:)?${tagName}\\s[^<>]*>`, "g")) ?? [];
}

function getPartText(parts, path) {
  return parts[path] ? strFromU8(parts[path]) : "";
}

function getFormatSymbol(formatCode) {
  const code = formatCode
    .replace(/&quot;/g, '"')
    .replace(/&#(\d{1,5});/g, (entity, digits) => String.fromCharCode(digits))
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, " $1 ")
    .replace(/_.|\\/g, "");
  if (code.replace(/"[^"]*"/g, "").includes("%")) return "%";
  // The dollar sign is kept, as it is resolved later against the user's currency.
  return code.includes("$") ? "$" : (findCurrencyInText(code) ?? "");
}

/** Returns the currency or percent symbol of each cell style, by style index. */
function readStyleSymbols(stylesXml) {
  const symbolsById = new Map(BUILT_IN_PERCENT_FORMAT_IDS.map((id) => [id, "%"]));
  // Conditional formats follow the cell styles, and have number formats of their own.
  const [definitionsXml, cellStylesXml = ""] = stylesXml.split(/<\/?(?:\w+:)?cellXfs/);
  for (const tag of findTags(definitionsXml, "numFmt")) {
    symbolsById.set(getAttribute(tag, "numFmtId"), getFormatSymbol(getAttribute(tag, "formatCode") ?? ""));
  }
  return findTags(cellStylesXml, "xf").map((tag) => symbolsById.get(getAttribute(tag, "numFmtId")));
}

function listSheets(parts) {
  const relationships = findTags(getPartText(parts, "xl/_rels/workbook.xml.rels"), "Relationship");
  const targetsById = new Map(relationships.map((tag) => [getAttribute(tag, "Id"), getAttribute(tag, "Target")]));
  return findTags(getPartText(parts, "xl/workbook.xml"), "sheet").map((tag) => {
    const target = targetsById.get(getAttribute(tag, "r:id"));
    return {
      path: target.startsWith("/") ? target.slice(1) : `xl/${target}`,
      isHidden: /hidden/i.test(getAttribute(tag, "state")),
    };
  });
}

function parseCellAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  const columnNumber = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
  return { rowNumber: Number(digits), columnNumber };
}

async function readSheetSymbols(sheetXml, styleSymbols) {
  const symbols = new Map();
  const extent = { rowCount: 0, rowNumber: 0, columnNumber: 0 };
  let tagCount = 0;
  for (const [tag, tagName] of sheetXml.matchAll(/<(?:\w+:)?(row|c)\s[^<>]*>/g)) {
    tagCount += 1;
    if (tagCount % TAGS_PER_STEP === 0) await yieldToEventLoop();
    const address = getAttribute(tag, "r");
    if (tagName === "row" && Number(address) > MAX_EXCEL_ROW_NUMBER) throw new Error(`Invalid row number ${address}`);
    if (tagName === "row" || tag.endsWith("/>")) continue;

    const { rowNumber, columnNumber } = parseCellAddress(address);
    if (rowNumber > extent.rowNumber) {
      extent.rowNumber = rowNumber;
      extent.rowCount += 1;
      assertRowCount(extent.rowCount, MAX_LEADING_ROWS);
    }
    extent.columnNumber = Math.max(extent.columnNumber, columnNumber);
    const symbol = styleSymbols[getAttribute(tag, "s")];
    if (symbol) symbols.set(`${rowNumber}:${columnNumber}`, symbol);
  }
  return { symbols, gridCellCount: extent.rowNumber * extent.columnNumber };
}

/** Resolves to `{ isHidden, getSymbol(rowNumber, columnNumber) }` for each sheet, in the workbook's order. */
export async function readSheetFormats(parts) {
  const styleSymbols = readStyleSymbols(getPartText(parts, "xl/styles.xml"));
  const sheetFormats = [];
  let totalCellCount = 0;
  for (const { path, isHidden } of listSheets(parts)) {
    const { symbols, gridCellCount } = await readSheetSymbols(getPartText(parts, path), styleSymbols);
    totalCellCount += gridCellCount;
    if (totalCellCount > MAX_GRID_CELLS) throw new AppError("priceImport.errors.workbookTooLarge");
    const getSymbol = (rowNumber, columnNumber) => symbols.get(`${rowNumber}:${columnNumber}`) ?? "";
    sheetFormats.push({ isHidden, getSymbol });
  }
  return sheetFormats;
}
