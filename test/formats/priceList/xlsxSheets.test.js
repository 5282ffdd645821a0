import { strToU8, zipSync } from "fflate";
import { parsePriceList } from "../../../src/formats/priceListFile";
import { buildRowsXml, buildWorkbook, buildWorkbookOfSheets, readPriceFixture } from "../../support/priceFiles";

const HEADER = ["Name", "Unit", "Price"];

function parseWorkbook(bytes) {
  return parsePriceList(bytes, { fileName: "prices.xlsx", currency: "TRY" });
}

function parsePriceCell(cell, formatCodes) {
  return parseWorkbook(buildWorkbook(buildRowsXml([HEADER, ["Rail", "m", cell]]), formatCodes));
}

function expectRefusal(bytes, cause) {
  return expect(parseWorkbook(bytes)).rejects.toMatchObject({ messageKey: `priceImport.errors.${cause}` });
}

test("a stored number with three decimals is not ambiguous", async () => {
  expect((await parsePriceCell(1.255)).items).toMatchObject([{ unitPrice: "1.255" }]);
});

test("floating-point error in a stored number is removed", async () => {
  expect((await parsePriceCell({ number: "5323.5400000000009" })).items).toMatchObject([{ unitPrice: "5323.54" }]);
});

test.each([
  ["#,##0.00\\ [$€-407]", "EUR"],
  ["&quot;$&quot;#,##0.00", "USD"],
  ["[$GBP]\\ 0.00", "GBP"],
])("the number format %s marks a price as %s", async (formatCode, expected) => {
  const { rowErrors } = await parsePriceCell({ number: 12, styleIndex: 1 }, [formatCode]);
  expect(rowErrors).toMatchObject([{ code: "otherCurrency", text: expected }]);
});

test.each(["[$₺-41F]#,##0.00", "[$-41F]#,##0.00;[Red]\\-#,##0.00"])(
  "the number format %s marks no other currency",
  async (formatCode) => {
    const { items } = await parsePriceCell({ number: 12, styleIndex: 1 }, [formatCode]);
    expect(items).toMatchObject([{ unitPrice: "12" }]);
  },
);

test.each(["hidden", "veryHidden"])("a %s sheet is not read", async (state) => {
  const workbook = buildWorkbookOfSheets([
    { rowsXml: buildRowsXml([HEADER, ["Rail", "m", 10]]), state },
    { rowsXml: buildRowsXml([HEADER, ["Rail", "m", 12]]) },
  ]);
  expect((await parseWorkbook(workbook)).items).toMatchObject([{ unitPrice: "12" }]);
});

test("a sheet above fflate's Worker threshold of 512 kB is read without a Worker", async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => [`Item ${index}`, "m", index]);
  expect((await parseWorkbook(buildWorkbook(buildRowsXml([HEADER, ...rows])))).items).toHaveLength(6000);
});

test("a small file that inflates past the limit is refused", () => {
  return expectRefusal(buildWorkbook(" ".repeat(65 * 1024 * 1024)), "workbookTooLarge");
});

test("a single cell in the far corner of the sheet is refused", () => {
  return expectRefusal(buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'), "workbookTooLarge");
});

test("a sheet with too many rows is refused", () => {
  return expectRefusal(buildWorkbook(buildRowsXml(Array.from({ length: 50051 }, () => [1]))), "tooManyRows");
});

test("a truncated workbook is refused", () => {
  return expectRefusal(readPriceFixture("turkish.xlsx").subarray(0, 1500), "unreadable");
});

test("a ZIP file that is no workbook is refused", () => {
  return expectRefusal(zipSync({ "notes.txt": strToU8("text") }), "unreadable");
});
