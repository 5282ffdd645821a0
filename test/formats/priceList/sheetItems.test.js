import { readSheetItems } from "../../../src/formats/priceList/sheetItems";
import { readPriceSheets } from "../../../src/formats/priceListFile";
import { encodeLines } from "../../support/priceFiles";

async function readLines(lines, options) {
  const { sheets } = await readPriceSheets(encodeLines(...lines), {});
  return readSheetItems(sheets[0], { currency: "TRY", ...options });
}

function readPrices(prices, options) {
  return readLines(["Name;Unit;Price", ...prices.map((price, index) => `Item ${index};m;${price}`)], options);
}

const getPrices = ({ items }) => items.map(({ unitPrice }) => unitPrice);
const getErrorCodes = ({ rowErrors }) => rowErrors.map(({ code }) => code);

describe("numbers", () => {
  test.each([
    ["1.250,50", "1250.5"],
    ["1,250.50", "1250.5"],
    ["1\u00a0250,5", "1250.5"],
    ["1'250.50", "1250.5"],
    ["1.250.000", "1250000"],
    ["0,125", "0.125"],
    ["1.2505E+03", "1250.5"],
    ["₺350", "350"],
    ["350,- TL", "350"],
    ["350 TL + KDV", "350"],
    ["0", "0"],
    ["12.3456789", "12.345679"],
    ["-", null],
    ["POA", null],
    ["Sorunuz", null],
  ])("reads %s as %s", async (text, expected) => {
    expect(getPrices(await readPrices([text]))).toEqual([expected]);
  });

  test.each([
    ["12 to 15", "invalidNumber"],
    ["1.2.3", "invalidNumber"],
    ["about 12", "invalidNumber"],
    ["12%", "invalidNumber"],
    ["#DIV/0!", "invalidNumber"],
    ["-12", "negativeNumber"],
    ["(12)", "negativeNumber"],
    ["1000000000001", "numberTooLarge"],
  ])("rejects %s as %s", async (text, expected) => {
    expect(getErrorCodes(await readPrices([text]))).toEqual([expected]);
  });

  test("takes the decimal separator from the other cells of the column", async () => {
    expect(getPrices(await readPrices(["1.250", "12,5"]))).toEqual(["1250", "12.5"]);
  });

  test("asks about 1.250 when its column proves no separator", async () => {
    const { items, questions } = await readLines(["Name;Unit;Price;Waste", "Rail;m;1.250;2,5"]);
    expect(items).toEqual([]);
    expect(questions).toMatchObject([{ type: "separator", text: "1.250", readings: { ".": "1.25", ",": "1250" } }]);
  });

  test("asks about 1.250 when its column mixes both separators", async () => {
    expect(getErrorCodes(await readPrices(["1.250", "12,5", "12.5"]))).toEqual(["ambiguousNumber"]);
  });

  test("applies the chosen separator to every ambiguous cell", async () => {
    const result = await readPrices(["1.250", "3.000"], { answers: { "separator:unitPrice": "," } });
    expect(getPrices(result)).toEqual(["1250", "3000"]);
  });
});

describe("units", () => {
  const lines = ["Name;Unit;Price", "Sealant;Kutu;5", "Screws;KUTU.;7"];

  test.each([
    ["per m", "m"],
    ["Per hour", "hour"],
    ["nr", "piece"],
  ])("reads %s as %s", async (text, expected) => {
    expect((await readLines(["Name;Unit;Price", `Rail;${text};5`])).items).toMatchObject([{ unit: expected }]);
  });

  test("asks once about an unknown unit, however it is spelled", async () => {
    expect((await readLines(lines)).questions).toEqual([{ id: "unit:kutu", type: "unit", text: "Kutu", rowCount: 2 }]);
  });

  test("gives the rows the unit that the user chose", async () => {
    const { items } = await readLines(lines, { answers: { "unit:kutu": "piece" } });
    expect(items.map(({ unit }) => unit)).toEqual(["piece", "piece"]);
  });

  test("rejects the rows that the user left out", async () => {
    const result = await readLines(lines, { answers: { "unit:kutu": "skip" } });
    expect(getErrorCodes(result)).toEqual(["unknownUnit", "unknownUnit"]);
  });

  test("asks for the unit when the file has no unit column", async () => {
    expect((await readLines(["Name;Price", "Rail;5"])).questions).toMatchObject([{ type: "unit", text: "" }]);
  });
});

describe("currencies", () => {
  test.each([
    ["a sign in the cell", ["Name;Unit;Price", "Rail;m;12 €"]],
    ["a currency column", ["Name;Unit;Price;Döviz", "Rail;m;12;EURO"]],
    ["the header", ["Name;Unit;Price (EUR)", "Rail;m;12"]],
    ["the title", ["ALL PRICES IN €", "Name;Unit;Price", "Rail;m;12"]],
    ["a second header row", ["Name;Unit;Price", ";;(EUR)", "Rail;m;12"]],
    ["a footnote", ["Name;Unit;Price", "Rail;m;12", "Not: Fiyatlarımız EURO bazındadır.;;"]],
    ["a heading below a title in TL", ["Fiyatlar TL", "Name;Unit;Price", "İTHAL (EUR);;", "Rail;m;12"]],
    ["an untitled column beside it", ["Name;Unit;Price;", "Rail;m;12;EUR"]],
    ["a column with an unknown title beside it", ["Name;Unit;Price;Kur", "Rail;m;12;€"]],
    ["a column titled Döviz kodu", ["Döviz kodu;Name;Unit;Price", "EUR;Rail;m;12"]],
    ["a column titled Para Br.", ["Para Br.;Name;Unit;Price", "EUR;Rail;m;12"]],
  ])("rejects a price that %s marks as another currency", async (description, lines) => {
    const { rowErrors } = await readLines(lines);
    expect(rowErrors).toContainEqual(expect.objectContaining({ name: "Rail", code: "otherCurrency", text: "EUR" }));
  });

  test("rejects a selling price in another currency than the buying price", async () => {
    const lines = ["Ürün;Birim;Alış fiyatı;Döviz;Satış fiyatı;Döviz", "Rail;m;300;TL;12;EUR"];
    const { rowErrors } = await readLines(lines, { columns: { name: 0, unit: 1, currency: 3, unitPrice: 4 } });
    expect(rowErrors).toMatchObject([{ code: "otherCurrency", text: "EUR" }]);
  });

  test("the currency in the price's title outranks a footnote", async () => {
    expect(getPrices(await readLines(["Name;Unit;Price (TL)", "Rail;m;12", "1 EUR = 35 TL;;"]))).toEqual(["12"]);
  });

  test("does not take a currency from the name of an unpriced item", async () => {
    expect(getPrices(await readLines(["Name;Unit;Price", "Rail;m;12", "Euro hinge;piece;"]))).toEqual(["12", null]);
  });

  test("does not take the unit beside a price for a currency code", async () => {
    expect((await readLines(["Name;Price;Unit", "Tape;12;TOP"])).questions).toMatchObject([{ type: "unit" }]);
  });

  test.each([
    ["omitPrices", null],
    ["keepNumbers", "12"],
  ])("the answer %s gives the price %s", async (answer, expected) => {
    expect(getPrices(await readPrices(["12 €"], { answers: { "currency:EUR": answer } }))).toEqual([expected]);
  });

  test.each(["Ron's prices", "EGE PEN BAYİ LİSTESİ"])("finds no currency code in the title %s", async (title) => {
    expect((await readLines([title, "Name;Unit;Price", "Rail;m;12"])).rowErrors).toEqual([]);
  });

  test("reads a dollar sign as the user's own dollar", async () => {
    expect(getPrices(await readPrices(["$12"], { currency: "CAD" }))).toEqual(["12"]);
  });

  test("never mixes currencies when no currency is expected", async () => {
    expect(getErrorCodes(await readPrices(["12 TL", "$12"], { currency: undefined }))).toEqual(["otherCurrency"]);
  });
});

describe("rows", () => {
  test.each([
    ["a row without a name", ",m,5", "missingName"],
    ["a group heading", "PROFILES,,", "heading"],
    ["a row shifted by an unquoted comma", "Rail,m,12,50", "extraCells"],
    ["a name of 201 characters", `${"x".repeat(201)},m,5`, "nameTooLong"],
  ])("rejects %s", async (description, line, expected) => {
    expect(getErrorCodes(await readLines(["Name,Unit,Price", line]))).toEqual([expected]);
  });

  test("reads a file without a header through the columns that the user assigned", async () => {
    const { items } = await readLines(["5;Rail;m"], { columns: { unitPrice: 0, name: 1, unit: 2 } });
    expect(items).toMatchObject([{ name: "Rail", unit: "m", unitPrice: "5" }]);
  });
});
