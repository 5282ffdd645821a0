import { createPriceItem, getPriceItem } from "../../src/db/priceItems";
import {
  addQuoteLines,
  deleteQuoteLine,
  listQuoteLines,
  reorderQuoteLines,
  updateQuoteLine,
} from "../../src/db/quoteLines";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";

let app;
let db;
let quoteId;
let glassLine;
let fittingLine;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  quoteId = await createDraftFixture(app, { lines: [] });
  [glassLine, fittingLine] = await addQuoteLines(db, quoteId, [GLASS_LINE, FITTING_LINE]);
});

const getTotalAmount = async () => (await getQuote(db, quoteId)).totalAmount;
const listDescriptions = async () => (await listQuoteLines(db, quoteId)).map((line) => line.description);

describe("addQuoteLines", () => {
  test("returns the lines as they are stored", async () => {
    expect(await listQuoteLines(db, quoteId)).toEqual([glassLine, fittingLine]);
  });

  test("stores the total", async () => {
    expect(await getTotalAmount()).toBe("12000");
  });

  test("appends after the last line, also after a deletion", async () => {
    await deleteQuoteLine(db, glassLine.id);

    await addQuoteLines(db, quoteId, [{ kind: "section", description: "Kitchen" }]);

    expect(await listDescriptions()).toEqual(["Fitting", "Kitchen"]);
  });

  test("a line without a price clears the stored total", async () => {
    await addQuoteLines(db, quoteId, [{ ...GLASS_LINE, unitPrice: null }]);

    expect(await getTotalAmount()).toBeNull();
  });

  test("records when the price item was used", async () => {
    const priceItemId = await createPriceItem(db, { name: "Glass panel", kind: "material", unit: "m2" });

    await addQuoteLines(db, quoteId, [{ ...GLASS_LINE, priceItemId }]);

    expect((await getPriceItem(db, priceItemId)).lastUsedAt).toBe(new Date(2026, 2, 15, 10, 0).getTime());
  });

  test("refuses the line after the 2,000th", async () => {
    await addQuoteLines(db, quoteId, Array(1998).fill(FITTING_LINE));

    await expect(addQuoteLines(db, quoteId, [FITTING_LINE])).rejects.toMatchObject({
      messageKey: "quoteErrors.tooManyLines",
      params: { max: 2000 },
    });
  });
});

describe("updateQuoteLine", () => {
  test.each([
    [{ quantity: "1.5", unitPrice: "10.03" }, "9915.045"],
    [{ isOptional: true }, "9900"],
    [{ unitPrice: "0" }, "9900"],
    [{ unitPrice: null }, null],
  ])("%j makes the stored total %s", async (changes, expected) => {
    await updateQuoteLine(db, fittingLine.id, changes);

    expect(await getTotalAmount()).toBe(expected);
  });

  test("pricing the last unpriced line restores the total", async () => {
    await updateQuoteLine(db, fittingLine.id, { unitPrice: null });

    await updateQuoteLine(db, fittingLine.id, { unitPrice: "100" });

    expect(await getTotalAmount()).toBe("10500");
  });

  test("reads no other line of the quote", async () => {
    const queries = app.services.sqlite.recordQueries();

    await updateQuoteLine(db, fittingLine.id, { quantity: "7" });

    expect(queries.map(({ sql }) => sql).filter((sql) => sql.includes("FROM quoteLines"))).toEqual([
      "SELECT * FROM quoteLines WHERE id = ?",
    ]);
  });

  test("refuses a deleted line", async () => {
    await deleteQuoteLine(db, fittingLine.id);

    await expect(updateQuoteLine(db, fittingLine.id, { quantity: "7" })).rejects.toMatchObject({
      messageKey: "quoteErrors.lineMissing",
    });
  });
});

test("deleteQuoteLine takes the line out of the stored total", async () => {
  await deleteQuoteLine(db, glassLine.id);

  expect(await getTotalAmount()).toBe("2100");
});

describe("reorderQuoteLines", () => {
  test("stores the new order", async () => {
    await reorderQuoteLines(db, quoteId, [fittingLine.id, glassLine.id]);

    expect(await listDescriptions()).toEqual(["Fitting", "Glass panel"]);
  });

  test("moves any number of lines with one statement", async () => {
    const queries = app.services.sqlite.recordQueries();

    await reorderQuoteLines(db, quoteId, [fittingLine.id, glassLine.id]);

    expect(queries.filter(({ sql }) => sql.startsWith("UPDATE quoteLines"))).toHaveLength(1);
  });

  test("refuses a list that repeats a line in place of another", async () => {
    await expect(reorderQuoteLines(db, quoteId, [glassLine.id, glassLine.id])).rejects.toThrow("lineIds must list");
  });
});
