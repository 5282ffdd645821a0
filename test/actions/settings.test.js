import { changeCurrency, changeTrade, completeSetup, saveQuoteDefaults } from "../../src/actions/settings";
import { createPriceItem, getPriceItem } from "../../src/db/priceItems";
import { getQuote } from "../../src/db/quotes";
import { getSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture } from "../support/quoteFixtures";
import { fillStorage } from "../support/storageFull";

const SETUP_FIELDS = { tradeCode: "glass", currency: "TRY", logoSourcePath: null };
const FAIL_SEEDING_SQL = "CREATE TRIGGER failure BEFORE INSERT ON kits BEGIN SELECT RAISE(ABORT, 'injected'); END";

describe("completeSetup", () => {
  test("saves the settings when seeding fails", async () => {
    const app = await createTestApp({ settings: null });
    await app.db.exec(FAIL_SEEDING_SQL);
    expect(await completeSetup(app, SETUP_FIELDS)).toEqual({ isSeeded: false });
    expect(await getSettings(app.db)).toMatchObject({ tradeCode: "glass", currency: "TRY", seeded: false });
  });

  test("rejects when the settings cannot be saved", async () => {
    const app = await createTestApp({ settings: null });
    await fillStorage(app.db);
    await expect(completeSetup(app, SETUP_FIELDS)).rejects.toThrow("disk is full");
  });
});

test("changeTrade leaves the new trade marked as unseeded when seeding fails", async () => {
  const app = await createTestApp();
  await app.db.exec(FAIL_SEEDING_SQL);
  await changeTrade(app, "marble");
  expect(await getSettings(app.db)).toMatchObject({ tradeCode: "marble", seeded: false });
});

describe("changeCurrency", () => {
  const PRICED_ITEM = { name: "Glass", kind: "material", unit: "m2", unitPrice: "1000", currency: "TRY" };

  test.each([
    [true, { unitPrice: "1000", currency: "EUR" }],
    [false, { unitPrice: null, currency: null }],
  ])("with shouldKeepNumbers %s leaves an item at %j", async (shouldKeepNumbers, expectedPrice) => {
    const app = await createTestApp();
    const id = await createPriceItem(app.db, PRICED_ITEM);
    await changeCurrency(app, { currency: "EUR", shouldKeepNumbers });
    expect(await getPriceItem(app.db, id)).toMatchObject(expectedPrice);
  });

  test("clears nothing when the currency is the current one", async () => {
    const app = await createTestApp();
    const id = await createPriceItem(app.db, PRICED_ITEM);
    await changeCurrency(app, { currency: "TRY", shouldKeepNumbers: false });
    expect((await getPriceItem(app.db, id)).unitPrice).toBe("1000");
  });

  test("applies to new quotes only", async () => {
    const app = await createTestApp();
    const earlierId = await createDraftFixture(app);
    await changeCurrency(app, { currency: "EUR", shouldKeepNumbers: true });
    const laterId = await createDraftFixture(app);
    expect((await getQuote(app.db, earlierId)).currency).toBe("TRY");
    expect((await getQuote(app.db, laterId)).currency).toBe("EUR");
  });
});

describe("saveQuoteDefaults", () => {
  const DEFAULTS = { defaultVatPct: "20", defaultValidityDays: 30, nextQuoteSeq: 250 };

  test("sets the number, VAT and validity of the next quote", async () => {
    const app = await createTestApp();
    await saveQuoteDefaults(app, DEFAULTS);
    expect(await getQuote(app.db, await createDraftFixture(app))).toMatchObject({
      number: "Q-2026-0250",
      vatPct: "20",
      validUntil: "2026-04-14",
    });
  });

  test("refuses to lower the next number", async () => {
    const app = await createTestApp({ settings: { nextQuoteSeq: 251 } });
    await expect(saveQuoteDefaults(app, DEFAULTS)).rejects.toThrow("settings.nextNumberTooLow");
  });
});
