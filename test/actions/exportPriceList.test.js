import { Buffer } from "node:buffer";
import fc from "fast-check";
import { exportPriceList } from "../../src/actions/exportPriceList";
import { previewPriceImport, readPriceFile } from "../../src/actions/importPriceList";
import { UNITS } from "../../src/domain/units";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";

async function exportBytes(app) {
  await exportPriceList(app);
  return app.services.files.readBytes(app.services.sharing.shares.at(-1).path);
}

async function exportText(fields, deviceLocale) {
  const app = await createTestApp({ deviceLocale });
  await createTestItem(app.db, fields);
  return Buffer.from(await exportBytes(app)).toString();
}

async function previewBytes(app, bytes) {
  const { sheets } = await readPriceFile({ name: "prices.csv", bytes }, {});
  return previewPriceImport(app, sheets[0], { currency: "TRY" });
}

test("an English export has a byte order mark, commas and decimal points", async () => {
  expect(await exportText({ name: "Glass, 8 mm", unitPrice: "1250.5" }, "en-GB")).toBe(
    '\ufeffName,Kind,Unit,Unit price,Currency,Waste %,Minimum per piece,Active\r\n"Glass, 8 mm",Material,m²,1250.5,TRY,0,,Yes\r\n',
  );
});

test("a Turkish export has semicolons and decimal commas", async () => {
  expect(await exportText({ name: "Cam", unitPrice: "1250.5" }, "tr-TR")).toContain(
    "Cam;Malzeme;m²;1250,5;TRY;0;;Evet",
  );
});

test("a name that looks like a formula is exported as text", async () => {
  expect(await exportText({ name: "=1+1" }, "en-GB")).toContain(`"'=1+1",`);
});

describe.each(["en-GB", "tr-TR"])("in %s", (deviceLocale) => {
  const decimal = fc.integer({ min: 1, max: 999999 }).map((thousandths) => String(thousandths / 1000));
  const name = fc
    .string({ unit: fc.constantFrom(..."aİış=+-@'\";,1 "), minLength: 1, maxLength: 6 })
    .map((text) => text.trim().replace(/ +/g, " "))
    .filter(Boolean);
  const item = fc.record({
    name,
    kind: fc.constantFrom("material", "labour"),
    unit: fc.constantFrom(...UNITS),
    unitPrice: fc.option(decimal),
    wastePct: decimal,
    minimumQuantity: fc.option(decimal),
    active: fc.boolean(),
  });
  const options = { seed: 20270111, numRuns: 40 };

  test("an export imports back without a change", () => {
    const property = fc.asyncProperty(fc.array(item, { minLength: 1 }), async (items) => {
      const app = await createTestApp({ deviceLocale });
      for (const fields of items) await createTestItem(app.db, fields);
      const preview = await previewBytes(app, await exportBytes(app));
      expect(preview).toMatchObject({ unchangedCount: items.length, rowErrors: [], questions: [] });
    });
    return fc.assert(property, options);
  });

  test("an export recreates every field on an empty list", async () => {
    const emptyApp = await createTestApp();
    const property = fc.asyncProperty(item, async (fields) => {
      const app = await createTestApp({ deviceLocale });
      await createTestItem(app.db, fields);
      expect((await previewBytes(emptyApp, await exportBytes(app))).newItems).toMatchObject([fields]);
    });
    await fc.assert(property, options);
  });
});
