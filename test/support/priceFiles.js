import { readFileSync } from "node:fs";
import { join } from "node:path";
import { strToU8, zipSync } from "fflate";

export function readPriceFixture(fileName) {
  return new Uint8Array(readFileSync(join(__dirname, "../fixtures/priceLists", fileName)));
}

export function encodeLines(...lines) {
  return strToU8(lines.join("\n"));
}

const RELATIONSHIP_TYPE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** A cell is a string, a number, or `{ number, styleIndex }`. */
function buildCellXml(cell, address) {
  if (typeof cell === "string") return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" s="${cell.styleIndex ?? 0}"><v>${cell.number ?? cell}</v></c>`;
}

export function buildRowsXml(rows) {
  const buildCells = (cells, rowNumber) => cells.map((cell, index) => buildCellXml(cell, "ABCDEF"[index] + rowNumber));
  return rows.map((cells, index) => `<row r="${index + 1}">${buildCells(cells, index + 1).join("")}</row>`).join("");
}

/** Builds an XLSX file of `sheets`, each `{ rowsXml, state }`. Style index n has the format `formatCodes[n - 1]`. */
export function buildWorkbookOfSheets(sheets, formatCodes = []) {
  const formats = formatCodes.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`);
  const styles = formatCodes.map((code, index) => `<xf numFmtId="${164 + index}"/>`);
  const sheetTags = sheets.map(
    ({ state = "visible" }, index) => `<sheet name="Sheet ${index}" state="${state}" r:id="r${index}"/>`,
  );
  const relationships = sheets.map(
    (sheet, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const sheetParts = sheets.map(({ rowsXml }, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  ]);
  return zipSync({
    "xl/workbook.xml": strToU8(`<workbook><sheets>${sheetTags.join("")}</sheets></workbook>`),
    "xl/_rels/workbook.xml.rels": strToU8(`<Relationships>${relationships.join("")}</Relationships>`),
    "xl/styles.xml": strToU8(
      `<styleSheet><numFmts>${formats.join("")}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join("")}</cellXfs></styleSheet>`,
    ),
    ...Object.fromEntries(sheetParts),
  });
}

export function buildWorkbook(rowsXml, formatCodes) {
  return buildWorkbookOfSheets([{ rowsXml }], formatCodes);
}
