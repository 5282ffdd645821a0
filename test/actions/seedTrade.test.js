import { translateSeedNames } from "../../src/actions/seedLanguage";
import { seedTrade } from "../../src/actions/seedTrade";
import { deleteKit, listKits } from "../../src/db/kits";
import { createPriceItem, setItemPrice, updatePriceItem } from "../../src/db/priceItems";
import { getSettings } from "../../src/db/settings";
import { listShapeTemplates } from "../../src/db/shapeTemplates";
import { buildMeasurementLines } from "../../src/domain/measurementLines";
import { createFormat } from "../../src/i18n/format";
import { createTestApp } from "../support/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp({ settings: { seeded: false } });
});

const findItem = (seedKey) => app.db.getFirst("SELECT * FROM priceItems WHERE seedKey = ?", [seedKey]);
const findKit = async (seedKey) => (await listKits(app.db)).find((kit) => kit.seedKey === seedKey);
const countRows = () =>
  app.db.getFirst(`SELECT
    (SELECT count(*) FROM shapeTemplates) AS templates,
    (SELECT count(*) FROM priceItems) AS items,
    (SELECT count(*) FROM kits) AS kits`);

describe("seedTrade", () => {
  test("adds the trade's templates, items and kits", async () => {
    await seedTrade(app, "glass");
    expect(await countRows()).toEqual({ templates: 7, items: 24, kits: 3 });
  });

  test("records that it succeeded", async () => {
    await seedTrade(app, "glass");
    expect((await getSettings(app.db)).seeded).toBe(true);
  });

  test("sets no price, waste or minimum in any trade", async () => {
    for (const tradeCode of ["metalwork", "glass", "pvc", "kitchen", "auto", "plumbing", "marble", "awning"]) {
      await seedTrade(app, tradeCode);
    }
    expect(await app.db.getAll("SELECT DISTINCT unitPrice, wastePct, minimumQuantity FROM priceItems")).toEqual([
      { unitPrice: null, wastePct: "0", minimumQuantity: null },
    ]);
  });

  test("switching trade and back keeps both trades and adds the items that they share once", async () => {
    for (const tradeCode of ["glass", "pvc", "glass"]) await seedTrade(app, tradeCode);
    expect(await countRows()).toEqual({ templates: 14, items: 46, kits: 5 });
  });

  test("leaves a changed item as it is", async () => {
    await seedTrade(app, "glass");
    const { id } = await findItem("aluminiumRail");
    await setItemPrice(app.db, id, "420", "TRY");
    await updatePriceItem(app.db, id, { name: "Top rail", active: false });
    await seedTrade(app, "glass");
    expect(await findItem("aluminiumRail")).toMatchObject({ name: "Top rail", unitPrice: "420", active: 0 });
  });

  test("uses the user's own item of the same name and unit in its kits", async () => {
    const id = await createPriceItem(app.db, { name: "aluminium RAIL", kind: "material", unit: "m" });
    await seedTrade(app, "glass");
    expect((await findKit("foldingBalcony")).items[1].priceItem.id).toBe(id);
    expect((await countRows()).items).toBe(24);
  });

  test("adds a deleted kit and template again", async () => {
    await seedTrade(app, "glass");
    await deleteKit(app.db, (await findKit("foldingBalcony")).id);
    await app.db.run("DELETE FROM shapeTemplates WHERE seedKey = 'fixedPane'");
    await seedTrade(app, "glass");
    expect(await countRows()).toEqual({ templates: 7, items: 24, kits: 3 });
  });

  test("writes nothing when its last step fails", async () => {
    await app.db.exec("CREATE TRIGGER failure BEFORE INSERT ON kits BEGIN SELECT RAISE(ABORT, 'injected'); END");
    await expect(seedTrade(app, "glass")).rejects.toThrow("injected");
    expect(await countRows()).toEqual({ templates: 0, items: 0, kits: 0 });
  });
});

describe("the bundled kits", () => {
  test.each([
    ["metalwork", "flatBarRailing", { shape: "length", dimensions: { a: "1240" } }, ["58.404 kg", "12.4 m", "12.4 m"]],
    [
      "glass",
      "foldingBalcony",
      { shape: "U", dimensions: { a: "120", b: "420", c: "120", h: "160" } },
      ["10.56 m2", "6.6 m"],
    ],
    [
      "pvc",
      "pvcWindow",
      { shape: "rectangle", dimensions: { a: "120", b: "140" }, pieceCount: 7 },
      ["11.76 m2", "36.4 m", "7 piece"],
    ],
    ["kitchen", "worktopAndPlinth", { shape: "L", dimensions: { a: "300", b: "200", d: "60" } }, ["2.64 m2", "5 m"]],
  ])("%s: %s prices a typical measurement", async (tradeCode, seedKey, measurement, expectedQuantities) => {
    await seedTrade(app, tradeCode);
    const { items } = await findKit(seedKey);
    const lines = buildMeasurementLines({ pieceCount: 1, openings: [], ...measurement }, items, "TRY");
    expect(lines.map((line) => `${line.quantity} ${line.unit}`)).toEqual(expectedQuantities);
  });
});

describe("translateSeedNames", () => {
  beforeEach(() => seedTrade(app, "glass"));

  test("translates items, templates and kits", async () => {
    await translateSeedNames(app.db, "tr");
    expect(await findItem("aluminiumRail")).toMatchObject({ name: "Alüminyum ray", searchKey: "aluminyumray" });
    expect((await listShapeTemplates(app.db))[0].name).toBe("Düz balkon");
    expect((await findKit("foldingBalcony")).name).toBe("Katlanır cam balkon");
  });

  test("keeps a name that the user changed", async () => {
    await updatePriceItem(app.db, (await findItem("aluminiumRail")).id, { name: "Top rail" });
    await translateSeedNames(app.db, "tr");
    expect((await findItem("aluminiumRail")).name).toBe("Top rail");
  });

  test("reads only the settings when the language is unchanged", async () => {
    const queries = app.services.sqlite.recordQueries();
    await translateSeedNames(app.db, "en");
    expect(queries).toHaveLength(1);
  });

  test("runs before a second trade is seeded in another language", async () => {
    await seedTrade({ ...app, format: createFormat({ language: "tr", locale: "tr-TR" }) }, "pvc");
    expect((await findItem("aluminiumRail")).name).toBe("Alüminyum ray");
  });
});
