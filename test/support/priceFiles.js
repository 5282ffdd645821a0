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

/** Builds a one-sheet XLSX file. Style index n has the number format `formatCodes[n - 1]`. */
export function buildWorkbook(rowsXml, formatCodes = []) {
  const formats = formatCodes.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`);
  const styles = formatCodes.map((code, index) => `<xf numFmtId="${164 + index}"/>`);
  return zipSync({
    "xl/workbook.xml": strToU8(`<workbook><sheets><sheet name="Prices" sheetId="1" r:id="r1"/></sheets></workbook>`),
    "xl/_rels/workbook.xml.rels": strToU8(
      `<Relationships><Relationship Id="r1" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    "xl/styles.xml": strToU8(
      `<styleSheet><numFmts>${formats.join("")}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join("")}</cellXfs></styleSheet>`,
    ),
    "xl/worksheets/sheet1.xml": strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });
}
