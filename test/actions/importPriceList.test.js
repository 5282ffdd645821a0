import { applyPriceImport, pickPriceFile, previewPriceImport, readPriceFile } from "../../src/actions/importPriceList";
import { listAllPriceItems } from "../../src/db/priceItemLists";
import { createTestApp } from "../support/createTestApp";
import { encodeLines } from "../support/priceFiles";
import { createTestItem, getPricesByName } from "../support/priceItems";

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function previewLines(...lines) {
  const { sheets } = await readPriceFile({ name: "prices.csv", bytes: encodeLines("Name,Unit,Price", ...lines) }, {});
  return previewPriceImport(app, sheets[0], { currency: "TRY" });
}

async function importLines(...lines) {
  await applyPriceImport(app, await previewLines(...lines));
}

describe("picking a file", () => {
  test("refuses a file over 20 MB without copying it", async () => {
    const copyTo = jest.fn();
    app.services.files.pickFile = async () => ({ name: "prices.csv", size: 20 * 1024 * 1024 + 1, copyTo });
    await expect(pickPriceFile(app)).rejects.toMatchObject({ messageKey: "priceImport.errors.fileTooLarge" });
    expect(copyTo).not.toHaveBeenCalled();
  });

  test("leaves no copy behind", async () => {
    app.services.files.queueFile({ name: "prices.csv", bytes: encodeLines("Name") });
    await pickPriceFile(app);
    expect(await app.services.files.listDirectory("cache/temp")).toEqual([]);
  });
});

describe("matching", () => {
  test("an item is matched by name and unit, ignoring case and accents", async () => {
    await createTestItem(app.db, { name: "Işıklı küpeşte", unit: "m", unitPrice: "10" });
    await importLines("ISIKLI KUPESTE,m,12");
    expect(await getPricesByName(app.db)).toEqual({ "Işıklı küpeşte": "12" });
  });

  test("names that differ only in an accent keep their own prices", async () => {
    await createTestItem(app.db, { name: "Cam", unit: "m2", unitPrice: "1" });
    await createTestItem(app.db, { name: "Çam", unit: "m2", unitPrice: "2" });
    await importLines("ÇAM,m2,400", "CAM,m2,900");
    expect(await getPricesByName(app.db)).toEqual({ Cam: "900", Çam: "400" });
  });

  test("a row does not take the item that a later row spells exactly", async () => {
    await createTestItem(app.db, { name: "Cam", unit: "m2", unitPrice: "1" });
    await importLines("Çam,m2,400", "Cam,m2,900");
    expect(await getPricesByName(app.db)).toEqual({ Cam: "900", Çam: "400" });
  });

  test("the same name in another unit is a new item", async () => {
    await createTestItem(app.db, { name: "Rail", unit: "m", unitPrice: "10" });
    expect(await previewLines("Rail,kg,12")).toMatchObject({ newItems: [{ unit: "kg" }], changedItems: [] });
  });

  test("an empty price never erases one", async () => {
    await createTestItem(app.db, { name: "Rail", unit: "m", unitPrice: "10" });
    expect(await previewLines("Rail,m,")).toMatchObject({ changedItems: [], unchangedCount: 1 });
  });

  test("fields that the file lacks keep their values", async () => {
    const fields = { name: "Rail", unit: "m", kind: "labour", wastePct: "5", minimumQuantity: "2", active: false };
    await createTestItem(app.db, fields);
    await importLines("Rail,m,12");
    expect(await listAllPriceItems(app.db)).toMatchObject([{ ...fields, unitPrice: "12", currency: "TRY" }]);
  });

  test("a repeated row is rejected with the number of the first", async () => {
    const { rowErrors } = await previewLines("Rail,m,12", "rail,m,13");
    expect(rowErrors).toEqual([{ rowNumber: 3, name: "rail", code: "duplicate", text: "2" }]);
  });

  test("a new item priced per hour is labour", async () => {
    expect((await previewLines("Welding,hour,400")).newItems).toMatchObject([{ kind: "labour" }]);
  });
});

describe("applying", () => {
  const lines = Array.from({ length: 3000 }, (_, index) => `Item ${index},m,${index}`);

  test("writes every row of a long file", async () => {
    await importLines(...lines);
    expect(await listAllPriceItems(app.db)).toHaveLength(3000);
  });

  test("writes nothing when the disk fills halfway", async () => {
    await createTestItem(app.db, { name: "Rail", unit: "m", unitPrice: "10" });
    const preview = await previewLines("Rail,m,12", ...lines);
    const { page_count: pageCount } = await app.db.getFirst("PRAGMA page_count");
    await app.db.exec(`PRAGMA max_page_count = ${pageCount + 100}`);

    await expect(applyPriceImport(app, preview)).rejects.toMatchObject({ message: "database or disk is full" });

    expect(await getPricesByName(app.db)).toEqual({ Rail: "10" });
  });
});
