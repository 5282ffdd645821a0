// Functions passed as `prepare` or to `evaluate` run in the browser, and cannot use other names of this file.

const deleteAllItems = ({ app }) => app.db.exec("DELETE FROM kits; DELETE FROM priceItems");

async function simulateSeedingFailure({ app, load }) {
  await app.db.exec("DELETE FROM kits; DELETE FROM priceItems");
  await load("db/settings").updateSettings(app.db, { seeded: false });
}

async function addEdgeCaseItems({ app, load }) {
  const { createPriceItem } = load("db/priceItems");
  const { currency } = await load("db/settings").getSettings(app.db);
  const fields = { kind: "material", unit: "m2", currency };
  await createPriceItem(app.db, { ...fields, name: "4 mm float", unitPrice: "380", active: false });
  const longItemId = await createPriceItem(app.db, {
    ...fields,
    name: "1st grade laminated acoustic safety glass, polished all round",
    unitPrice: "1234567890.5",
    wastePct: "12.5",
    minimumQuantity: "0.3",
  });
  return { longItemId };
}

async function keepOneUnpricedItem({ app, load }) {
  await app.db.run("UPDATE priceItems SET active = 0 WHERE unitPrice IS NULL");
  await load("db/priceItems").createPriceItem(app.db, { name: "Hinge", kind: "material", unit: "piece" });
}

async function findFirstKit({ app, load }) {
  return { kitId: (await load("db/kits").listKits(app.db))[0].id };
}

function queueTextFile({ services }, text) {
  services.files.queueFile({ name: "Supplier prices 2026.csv", bytes: new TextEncoder().encode(text) });
}

async function chooseFile({ evaluate, press, t }, lines) {
  await evaluate(queueTextFile, lines.join("\n"));
  await press(t("priceImport.chooseFile"));
}

async function addImportedItems({ app, load }) {
  const { currency } = await load("db/settings").getSettings(app.db);
  for (const name of ["Işıklı küpeşte", "Baza profili"]) {
    const fields = { name, kind: "material", unit: "m", unitPrice: "1100", currency };
    await load("db/priceItems").createPriceItem(app.db, fields);
  }
}

const SUPPLIER_LINES = [
  "Fiyat listesi 2026;;;",
  "ÜRÜN ADI;BİRİM;BİRİM FİYAT;FİRE %",
  "PROFİLLER;;;",
  "Işıklı küpeşte;mt;1.250,50;5",
  "Baza profili;mt;1.180,00;",
  "Füme cam, 10 mm;m²;5.323,54;10",
  "Köşe bağlantısı;adet;;",
  "Vinç kirası;gün;9.500,00;",
  "Özel kesim;adet;sorunuz;",
  "Sineklik;adet;-450;",
];
const QUESTION_LINES = ["Name;Unit;Price", "Sealant;tube;90", "Rail;m;1.250", "Motor;piece;€120", "Hinge;piece;45"];
const TWO_PRICE_LINES = ["Name,Unit,Trade price,Retail price", "Rail,m,420,510"];

function createImportScene(name, lines, steps, options) {
  return {
    name,
    route: "PriceImport",
    prepare: addImportedItems,
    async steps(controls) {
      await chooseFile(controls, lines);
      await steps?.(controls);
    },
    ...options,
  };
}

async function selectMaterials({ page, fill, waitUntilIdle, t }) {
  await fill(t("priceAdjustment.pct"), "12");
  await page.getByText(t("priceAdjustment.selectAll")).first().click();
  await waitUntilIdle();
}

async function searchWithoutResults({ fill, findText, t }) {
  await fill(t("priceList.search"), "xyz");
  await findText(t("common.noResults")).waitFor();
}

const pressApplyChange = ({ page, t }) =>
  page.getByRole("button", { name: new RegExp(t("priceAdjustment.apply", { count: 2, number: "\\d+" })) }).click();

const LIST_READ = "SELECT * FROM priceItems";
const getItemRoute = (ids) => ["PriceItemEditor", { priceItemId: ids.longItemId }];
const getKitRoute = (ids) => ["KitEditor", { kitId: ids.kitId }];
const pressKey =
  (key, params) =>
  ({ press, t }) =>
    press(t(key, params));

export const scenes = [
  { name: "reminder", data: "setup" },
  { name: "list", route: "PriceList" },
  { name: "listLongValues", hasLargeTextCheck: true, route: "PriceList", prepare: addEdgeCaseItems },
  { name: "listUnpriced", hasLargeTextCheck: true, data: "setup", route: "PriceList" },
  { name: "listEmpty", data: "setup", route: "PriceList", prepare: deleteAllItems },
  { name: "listNotSeeded", data: "setup", route: "PriceList", prepare: simulateSeedingFailure },
  { name: "listLoading", route: "PriceList", faults: { readFault: "stall", readMatch: LIST_READ } },
  { name: "listError", route: "PriceList", faults: { readFault: "fail", readMatch: LIST_READ } },
  { name: "listNoResults", route: "PriceList", steps: searchWithoutResults },
  {
    name: "listInactive",
    route: "PriceList",
    prepare: addEdgeCaseItems,
    steps: pressKey("priceList.filters.inactive", { number: 1 }),
  },
  { name: "listMenu", route: "PriceList", steps: pressKey("common.more") },
  { name: "quickPrice", data: "setup", route: "PriceList", steps: pressKey("priceList.fillInPrices") },
  {
    name: "listNoneUnpriced",
    route: "PriceList",
    prepare: keepOneUnpricedItem,
    async steps({ fill, press, t }) {
      await press(t("priceList.filters.unpriced", { number: 1 }));
      await press(t("priceList.fillInPrices"));
      await fill(t("priceItem.unitPrice"), "45");
      await press(t("priceList.saveAndNext"));
    },
  },

  { name: "itemNew", route: "PriceItemEditor" },
  { name: "itemEdit", route: getItemRoute, prepare: addEdgeCaseItems },
  {
    name: "itemErrors",
    route: "PriceItemEditor",
    async steps({ fill, press, t, language }) {
      await fill(t("priceItem.unitPrice"), language === "tr" ? "1.250" : "1,250");
      await press(t("common.save"));
    },
  },
  {
    name: "itemStorageFull",
    route: getItemRoute,
    prepare: addEdgeCaseItems,
    faults: { isStorageFull: true },
    steps: pressKey("common.save"),
  },

  { name: "picker", route: "KitEditor", steps: pressKey("priceList.addItem") },
  {
    name: "pickerWithKits",
    hasLargeTextCheck: true,
    route: (ids) => ["MeasurementEditor", { measurementId: ids.measurements.front }],
    steps: pressKey("addToQuote.action"),
  },
  {
    name: "pickerEmpty",
    data: "setup",
    route: "KitEditor",
    prepare: deleteAllItems,
    steps: pressKey("priceList.addItem"),
  },
  {
    name: "pickerNoResults",
    route: "KitEditor",
    async steps(controls) {
      await controls.press(controls.t("priceList.addItem"));
      await searchWithoutResults(controls);
    },
  },
  {
    name: "pickerNewItem",
    route: "KitEditor",
    async steps({ press, t }) {
      await press(t("priceList.addItem"));
      await press(t("priceItem.newTitle"));
    },
  },

  { name: "adjustment", route: "PriceAdjustment" },
  { name: "adjustmentPreview", route: "PriceAdjustment", steps: selectMaterials },
  {
    name: "adjustmentLongValues",
    hasLargeTextCheck: true,
    route: "PriceAdjustment",
    prepare: addEdgeCaseItems,
    steps: selectMaterials,
  },
  {
    name: "adjustmentQuestion",
    route: "PriceAdjustment",
    async steps(controls) {
      await selectMaterials(controls);
      await pressApplyChange(controls);
    },
  },
  { name: "adjustmentEmpty", data: "setup", route: "PriceAdjustment" },

  { name: "kits", route: "Kits" },
  { name: "kitsEmpty", data: "setup", route: "Kits", prepare: deleteAllItems },
  { name: "kitEdit", hasLargeTextCheck: true, route: getKitRoute, prepare: findFirstKit },
  { name: "kitErrors", route: "KitEditor", steps: pressKey("common.save") },
  { name: "kitDeleteQuestion", route: getKitRoute, prepare: findFirstKit, steps: pressKey("kits.delete") },

  { name: "importIntro", route: "PriceImport" },
  createImportScene("importReading", SUPPLIER_LINES, undefined, {
    faults: { readFault: "stall", readMatch: LIST_READ },
  }),
  createImportScene("importRefused", ["Name,Unit,Price", '"Rail,m,1', "Pipe,m,2"]),
  createImportScene("importNew", SUPPLIER_LINES),
  createImportScene("importChanged", SUPPLIER_LINES, pressKey("priceImport.tabs.changedItems", { number: 2 })),
  createImportScene("importRejected", SUPPLIER_LINES, pressKey("priceImport.tabs.rowErrors", { number: 2 })),
  createImportScene("importColumns", SUPPLIER_LINES, pressKey("priceImport.columns")),
  createImportScene("importMissingColumn", TWO_PRICE_LINES),
  createImportScene("importQuestions", QUESTION_LINES, undefined, { height: 1400 }),
  createImportScene("importOpenQuestions", QUESTION_LINES, pressKey("priceImport.apply", { count: 1, number: 1 })),
];
