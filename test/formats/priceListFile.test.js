import iconv from "iconv-lite";
import { parsePriceList, readPriceSheets } from "../../src/formats/priceListFile";
import { encodeLines, readPriceFixture } from "../support/priceFiles";

function parseBytes(bytes) {
  return parsePriceList(bytes, { fileName: "prices.csv", locale: "en-GB" });
}

const parseLines = (...lines) => parseBytes(encodeLines(...lines));
const buildNumberedLines = (lineCount) => Array.from({ length: lineCount }, (_, index) => `Item ${index},m,${index}`);

describe("sample files", () => {
  test.each([
    "clean.csv",
    "turkish-utf8-bom.csv",
    "turkish-utf16-tabs.txt",
    "turkish-windows-1254.csv",
    "turkish.xlsx",
  ])("%s gives the four sample items", async (fileName) => {
    const { items, rowErrors } = await parsePriceList(readPriceFixture(fileName), { fileName, locale: "tr-TR" });

    expect(rowErrors).toEqual([]);
    expect(items).toMatchObject([
      { name: "Işıklı küpeşte", kind: "material", unit: "m", unitPrice: "1250.5", wastePct: "5" },
      { name: "Temperli cam, 8 mm", kind: "material", unit: "m2", unitPrice: "5323.54", wastePct: "10" },
      { name: "Montaj işçiliği", kind: "labour", unit: "hour", unitPrice: "350", wastePct: "0" },
      { name: "Köşe bağlantısı", kind: "material", unit: "piece", unitPrice: null, wastePct: "0" },
    ]);
  });
});

describe("layout", () => {
  test.each([",", ";", "\t", "|"])("reads cells separated by %j below a title with commas", async (separator) => {
    const lines = ["Name Unit Price", "Rail m 12.5"].map((line) => line.replaceAll(" ", separator));
    const { items } = await parseLines("Smith, Jones, and Sons, Ltd", "", ...lines);
    expect(items).toMatchObject([{ name: "Rail", unit: "m", unitPrice: "12.5" }]);
  });

  test("finds columns in any order among unrelated ones", async () => {
    const { items } = await parseLines(
      "Stok kodu;KDV oranı;Birim fiyatı;Toplam fiyat;Ölçü birimi;Stok adı",
      "A-1;20;45,5;91;Adet;Menteşe",
    );
    expect(items).toMatchObject([{ name: "Menteşe", unit: "piece", unitPrice: "45.5" }]);
  });

  test("recognises the abbreviated titles of Turkish accounting software", async () => {
    const { items } = await parseLines("Sıra No;Malzemenin Adı;Ölçü Br.;B.Fiyat;Tutar", "1;Lama;Kg.;32,5;65");
    expect(items).toMatchObject([{ name: "Lama", unit: "kg", unitPrice: "32.5" }]);
  });

  test.each(["Minimum", "Minimum quantity", "Asgari miktar"])(
    "does not bill a supplier's minimum order, titled %s, per piece",
    async (title) => {
      const { items } = await parseLines(`Name,Unit,Price,${title}`, "Screw,each,0.04,500");
      expect(items).toMatchObject([{ minimumQuantity: null }]);
    },
  );

  test("does not choose between two price columns", async () => {
    const { rowErrors } = await parseLines("Ürün;Birim;Alış fiyatı;Satış fiyatı", "Cam;m2;10;15");
    expect(rowErrors).toEqual([{ rowNumber: 2, code: "missingColumn", text: "unitPrice" }]);
  });

  test("does not take a price per 100 for the unit price", async () => {
    const { rowErrors } = await parseLines("Product,Unit,Price per 100", "Screw,each,4.20");
    expect(rowErrors).toEqual([{ rowNumber: 2, code: "missingColumn", text: "unitPrice" }]);
  });

  test("skips a header that repeats further down", async () => {
    const { rowErrors } = await parseLines("Name,Unit,Price", "Rail,m,1", "Name,Unit,Price", "Pipe,m,2");
    expect(rowErrors).toEqual([]);
  });

  test("numbers a rejected row as a spreadsheet does, counting empty rows", async () => {
    const { rowErrors } = await parseLines("Title", "", "Name,Unit,Price", "", "Rail,m,soon");
    expect(rowErrors).toEqual([{ rowNumber: 5, name: "Rail", code: "invalidNumber", text: "soon" }]);
  });

  test("keeps an inch mark inside a name", async () => {
    const { items } = await parseLines("Name,Unit,Price", 'Pipe 1/2" PPR,m,4', "Rail,m,5");
    expect(items.map(({ name }) => name)).toEqual(['Pipe 1/2" PPR', "Rail"]);
  });

  test("keeps quoted line breaks intact across parsing chunks", async () => {
    const lines = Array.from({ length: 9000 }, (_, index) => `"Item\n${index}",m,1`);
    const { items } = await parseLines("Name,Unit,Price", ...lines);
    expect(items.map(({ name }) => name)).toEqual(lines.map((line, index) => `Item ${index}`));
  });
});

describe("encoding", () => {
  test("detects UTF-8 that starts after a long ASCII part", async () => {
    const { items } = await parseLines("Name,Unit,Price", ...buildNumberedLines(3000), "Işıklı küpeşte,m,1");
    expect(items.at(-1).name).toBe("Işıklı küpeşte");
  });

  test.each([
    ["windows-1254", "Işık bandı"],
    ["windows-1252", "Poignée de fenêtre Ø 42 – £"],
  ])("reads a short %s file under English titles", async (encoding, name) => {
    const { items } = await parseBytes(iconv.encode(`Name,Unit,Price\n${name},m,1`, encoding));
    expect(items).toMatchObject([{ name }]);
  });

  test("decodes with the encoding that the user chose", async () => {
    const bytes = iconv.encode("Name,Unit,Price\nÞil,m,1", "windows-1252");
    const { sheets } = await readPriceSheets(bytes, { encoding: "windows-1252" });
    expect(sheets[0].rows[0].cells[0]).toBe("Þil");
  });
});

describe("refused files", () => {
  test.each([
    ["an empty file", new Uint8Array(0), "empty"],
    ["a header without rows", encodeLines("Name,Unit,Price"), "empty"],
    ["an .xls workbook", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1), "legacyWorkbook"],
    ["binary data", encodeLines("%PDF-1.7 some text before the stream \0\0\0\0 and after"), "unreadable"],
    ["more than 20 MB", new Uint8Array(20 * 1024 * 1024 + 1), "fileTooLarge"],
  ])("refuses %s", async (description, bytes, cause) => {
    await expect(parseBytes(bytes)).rejects.toMatchObject({ messageKey: `priceImport.errors.${cause}` });
  });

  test("names the row of a quote that never closes", async () => {
    await expect(parseLines("Name,Unit,Price", "Rail,m,1", '"Pipe,m,2', "Bar,m,3")).rejects.toMatchObject({
      messageKey: "priceImport.errors.unclosedQuote",
      params: { row: 3 },
    });
  });

  test("accepts 50,000 rows", async () => {
    const { items } = await parseLines("Name,Unit,Price", buildNumberedLines(50000).join("\n"));
    expect(items).toHaveLength(50000);
  });

  test("refuses 50,001 rows", async () => {
    await expect(parseLines("Name,Unit,Price", buildNumberedLines(50001).join("\n"))).rejects.toMatchObject({
      messageKey: "priceImport.errors.tooManyRows",
    });
  });
});

test("reports progress while it reads a long file", async () => {
  const onProgress = jest.fn();
  await readPriceSheets(encodeLines("Name,Unit,Price", ...buildNumberedLines(12000)), { onProgress });
  expect(onProgress.mock.calls.map(([fraction]) => Math.floor(fraction * 10))).toEqual([3, 6, 9, 10]);
});
