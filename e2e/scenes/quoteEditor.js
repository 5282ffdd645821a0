import { chooseMenuItem } from "../support/steps";

const createQuoteRoute = (name) => (ids) => ["QuoteEditor", { quoteId: ids.quotes[name] }];
const getPreparedQuoteRoute = (ids) => ["QuoteEditor", { quoteId: ids.quoteId }];

async function openFirstLine({ page, waitUntilIdle }) {
  await page.getByTestId("quoteLine").first().getByRole("button").nth(1).click();
  await waitUntilIdle();
}

async function typeAgreedTotal(controls, text) {
  await chooseMenuItem(controls, "agreedTotal.title");
  await controls.fill(controls.t("agreedTotal.field"), text);
}

const draftScenes = {
  draftMenu: ({ press, t }) => press(t("common.more")),
  customerMenu: async ({ page, t }) => page.getByText(t("job.measurementCount", { count: 3 })).click(),
  line: openFirstLine,
  async lineErrors(controls) {
    const { fill, press, t } = controls;
    await openFirstLine(controls);
    await fill(t("quoteEditor.quantity"), "0");
    await fill(t("quoteEditor.waste"), "2000");
    await press(t("common.save"));
  },
  async lineStorageFull(controls) {
    await openFirstLine(controls);
    await controls.setFaults({ isStorageFull: true });
    await controls.press(controls.t("common.save"));
  },
  async removeLine(controls) {
    await openFirstLine(controls);
    await controls.press(controls.t("quoteEditor.removeLine"));
  },
  async discardLine(controls) {
    await openFirstLine(controls);
    await controls.fill(controls.t("quoteEditor.quantity"), "4");
    await controls.press(controls.t("common.close"));
  },
  async newLine({ press, page, t, waitUntilIdle }) {
    await press(t("quoteEditor.addItem"));
    await page.getByRole("dialog").getByRole("button", { name: /8 mm/ }).first().click();
    await waitUntilIdle();
  },
  section: (controls) => chooseMenuItem(controls, "quoteEditor.addSection"),
  pricing: ({ press, t }) => press(t("quoteEditor.margin")),
  terms: ({ press, t }) => press(t("quoteEditor.termsAndDeposit")),
  pdfOptions: ({ press, t }) => press(t("quoteEditor.pdfOptions")),
  validity: ({ press, t }) => press(t("quoteEditor.validUntil")),
  agreedTotal: (controls) => typeAgreedTotal(controls, { en: "1560", tr: "19500" }[controls.language]),
  agreedTotalBelowPrices: (controls) => typeAgreedTotal(controls, { en: "720", tr: "9000" }[controls.language]),
  async agreedTotalTooHigh(controls) {
    await typeAgreedTotal(controls, "9000000");
    await controls.press(controls.t("agreedTotal.apply"));
  },
};

export const scenes = [
  { name: "draft", route: createQuoteRoute("draft") },
  { name: "draftWhole", route: createQuoteRoute("draft"), height: 1400, hasLargeTextCheck: true },
  ...Object.entries(draftScenes).map(([name, steps]) => ({ name, route: createQuoteRoute("draft"), steps })),
  {
    name: "empty",
    prepare: async ({ app, ids, load }) => ({
      quoteId: await load("actions/startQuote").startQuote(app, { customerId: ids.customers.noQuotes }),
    }),
    route: getPreparedQuoteRoute,
  },
  {
    name: "longValues",
    prepare: async ({ app, ids, load }) => {
      const quoteId = await load("actions/startQuote").startQuote(app, { customerId: ids.customers.longName });
      const description = "Laminated safety glass, 10 + 10 mm, polished edges, low iron";
      await load("db/quoteLines").addQuoteLines(app.db, quoteId, [
        { kind: "section", description },
        { description, quantity: "9999.999", unit: "m2", unitPrice: "654321.5", wastePct: "7.5" },
      ]);
      return { quoteId };
    },
    route: getPreparedQuoteRoute,
    height: 1100,
    hasLargeTextCheck: true,
  },
  {
    name: "belowPrices",
    prepare: ({ app, ids, load }) =>
      load("db/quotes").updateDraft(app.db, ids.quotes.draft, { discountType: "amount", discountValue: "9000" }),
    route: createQuoteRoute("draft"),
    height: 1400,
  },
  {
    name: "measurementChanged",
    prepare: async ({ app, ids, load }) => {
      const { getMeasurement, updateMeasurement } = load("db/measurements");
      const measurement = await getMeasurement(app.db, ids.measurements.front);
      await updateMeasurement(app.db, measurement.id, { ...measurement, pieceCount: 4 });
    },
    route: createQuoteRoute("draft"),
  },
  {
    name: "revisionDraft",
    prepare: async ({ app, ids, load }) => ({
      quoteId: await load("db/quoteLifecycle").createRevision(app.db, ids.quotes.sent),
    }),
    route: getPreparedQuoteRoute,
  },
  { name: "unpriced", route: createQuoteRoute("unpriced"), steps: ({ press, t }) => press(t("quoteEditor.preview")) },
  { name: "sent", route: createQuoteRoute("sent"), height: 1600, hasLargeTextCheck: true },
  { name: "sentMenu", route: createQuoteRoute("sent"), steps: ({ press, t }) => press(t("common.more")) },
  ...["revised", "expired", "approved", "lost", "superseded"].map((name) => ({ name, route: createQuoteRoute(name) })),
  { name: "loading", route: createQuoteRoute("draft"), faults: { readFault: "stall" } },
  { name: "error", route: createQuoteRoute("draft"), faults: { readFault: "fail", readMatch: "FROM quoteLines" } },
  { name: "deleted", route: () => ["QuoteEditor", { quoteId: "deleted" }] },
];
