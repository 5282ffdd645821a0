const KEY_NAMES = { "+": "plus", "-": "minus", ".": "separator" };

/** Types on the keypad. A space stands for Next. */
async function typeKeys({ page, t }, keys) {
  for (const key of keys) {
    const name =
      key === " " ? t("measurementEditor.next") : KEY_NAMES[key] && t(`measurementEditor.keys.${KEY_NAMES[key]}`);
    await page.getByRole("button", { name: name ?? key, exact: true }).click();
  }
}

/** A short screen has the editor's options in its menu. */
async function pressOption({ page, t, press }, label) {
  if ((await page.getByRole("button", { name: label, exact: true }).count()) === 0) await press(t("common.more"));
  await press(label);
}

/** A shape without its own segment, which at large text includes L and U, is under More. */
async function selectShape({ page, t, press }, shape) {
  const findRadio = (name) => page.getByRole("radio", { name, exact: true });
  const segment = findRadio(shape.length === 1 ? shape : t(`shapes.${shape}`));
  if ((await segment.count()) > 0) return segment.click();
  await press(t("measurementEditor.more"));
  return findRadio(t(`shapes.${shape}`)).click();
}

const getNewEditorRoute = (ids) => ["MeasurementEditor", { jobId: ids.jobs.balcony }];
const getStoredEditorRoute = (ids) => ["MeasurementEditor", { measurementId: ids.measurements.front }];

function createShapeScene(name, shape, keys, runFinalSteps) {
  async function steps(controls) {
    await selectShape(controls, shape);
    await typeKeys(controls, keys);
    await runFinalSteps?.(controls);
  }
  return { name, route: getNewEditorRoute, steps };
}

async function addToQuote({ t, press, fill }, name) {
  await press(t("addToQuote.action"));
  await fill(t("priceList.search"), name);
  await press(name);
}

async function addOwnTemplate({ app, load }) {
  const template = { name: "Shower screen", shape: "L", unit: "m2", hasHeight: true };
  await load("db/shapeTemplates").createShapeTemplate(app.db, template);
}

async function openRowMenu({ page, t }) {
  const name = t("measurements.actionsFor", { title: "" }).trim();
  await page.getByRole("button", { name }).first().click();
}

const editorScenes = [
  { name: "editorEmpty", route: getNewEditorRoute },
  { name: "editorStored", hasLargeTextCheck: true, route: getStoredEditorRoute },
  createShapeScene("editorL", "L", "300 200 60"),
  { ...createShapeScene("editorCompact", "L", "300 200 60"), height: 728 },
  createShapeScene("editorU", "U", "200 300 150 60"),
  createShapeScene("editorSum", "length", "120+85.5+240"),
  createShapeScene("editorPerimeter", "perimeter", "120 140 7"),
  createShapeScene("editorTriangle", "triangle", "300 125"),
  createShapeScene("editorTrapezoid", "trapezoid", "300 180 150"),
  createShapeScene("editorCircle", "circle", "80"),
  createShapeScene("editorThin", "rectangle", "1240 5"),
  createShapeScene("editorLargest", "rectangle", "100000 100000 9999"),
  createShapeScene("editorDepthError", "L", "300 200 250"),
  createShapeScene("editorMissingValue", "rectangle", "120", ({ t, press }) => press(t("common.save"))),
  createShapeScene("editorHeight", "U", "120 420 120", async (controls) => {
    await pressOption(controls, controls.t("measurementEditor.addHeight"));
    await typeKeys(controls, "160");
  }),
  createShapeScene("editorOpening", "rectangle", "300 250", async (controls) => {
    await pressOption(controls, controls.t("measurementEditor.addOpening"));
    await typeKeys(controls, "90 210");
  }),
  createShapeScene("editorSavedAndNext", "rectangle", "120 140 ", ({ t, press }) =>
    press(t("measurementEditor.saveAndNext")),
  ),
  {
    ...createShapeScene("editorStorageFull", "rectangle", "120 140", ({ t, press }) => press(t("common.save"))),
    faults: { isStorageFull: true },
  },
  {
    name: "editorLoading",
    route: getStoredEditorRoute,
    faults: { readFault: "stall", readMatch: "FROM measurements" },
  },
  { name: "editorError", route: getStoredEditorRoute, faults: { readFault: "fail", readMatch: "FROM measurements" } },
  { name: "editorDeleted", route: () => ["MeasurementEditor", { measurementId: "deleted" }] },
];

const dialogScenes = [
  { name: "shapePicker", route: getNewEditorRoute, steps: ({ t, press }) => press(t("measurementEditor.more")) },
  { name: "editorMenu", route: getStoredEditorRoute, steps: ({ t, press }) => press(t("common.more")) },
  createShapeScene("discardDialog", "rectangle", "120", ({ t, press }) => press(t("common.back"))),
  {
    name: "details",
    route: getStoredEditorRoute,
    steps: (controls) => pressOption(controls, controls.t("measurementEditor.details")),
  },
  {
    name: "templates",
    hasLargeTextCheck: true,
    route: getNewEditorRoute,
    prepare: addOwnTemplate,
    steps: (controls) => pressOption(controls, controls.t("templates.title")),
  },
  {
    name: "templatesEmpty",
    route: getNewEditorRoute,
    prepare: async ({ app }) => {
      await app.db.run("DELETE FROM shapeTemplates");
    },
    steps: (controls) => pressOption(controls, controls.t("templates.title")),
  },
  {
    name: "newTemplate",
    route: getNewEditorRoute,
    async steps(controls) {
      await pressOption(controls, controls.t("templates.title"));
      await controls.press(controls.t("templates.add"));
    },
  },
  {
    name: "removeTemplateDialog",
    route: getNewEditorRoute,
    prepare: addOwnTemplate,
    async steps(controls) {
      await pressOption(controls, controls.t("templates.title"));
      await controls.press(controls.t("templates.remove", { name: "Shower screen" }));
    },
  },
  {
    name: "unitWarning",
    route: getStoredEditorRoute,
    steps: (controls) => addToQuote(controls, controls.t("tradeItems.glazingService")),
  },
  {
    name: "kitWarning",
    route: getStoredEditorRoute,
    steps: (controls) => addToQuote(controls, controls.t("tradeKits.doubleGlazedBalcony")),
  },
];

const measurementListScenes = [
  { name: "list", hasLargeTextCheck: true, route: "Measurements" },
  { name: "listEmpty", data: "setup", route: "Measurements" },
  { name: "listNoResults", route: "Measurements", steps: ({ t, fill }) => fill(t("measurements.search"), "zzz") },
  { name: "listLoading", route: "Measurements", faults: { readFault: "stall", readMatch: "FROM measurements" } },
  { name: "listError", route: "Measurements", faults: { readFault: "fail", readMatch: "FROM measurements" } },
  { name: "rowMenu", route: "Measurements", steps: openRowMenu },
  {
    name: "deleteDialog",
    route: "Measurements",
    async steps(controls) {
      await openRowMenu(controls);
      await controls.press(controls.t("common.delete"));
    },
  },
  {
    name: "picker",
    route: (ids) => ["QuoteEditor", { quoteId: ids.quotes.draft }],
    steps: ({ t, press }) => press(t("quoteEditor.addSavedMeasurement")),
  },
  { name: "jobSection", hasLargeTextCheck: true, route: (ids) => ["Job", { jobId: ids.jobs.balcony }] },
];

export const scenes = [...editorScenes, ...dialogScenes, ...measurementListScenes];
