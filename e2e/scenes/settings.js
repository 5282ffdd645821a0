async function chooseTradeAndCurrency({ t, press, page }) {
  await press(t("trades.glass"));
  await press(`${t("settings.currency")}: ${t("common.choose")}`);
  await page.getByRole("radio", { name: /^TRY/ }).click();
}

const injectSeedingFailure = ({ app }) =>
  app.db.exec("CREATE TRIGGER failure BEFORE INSERT ON kits BEGIN SELECT RAISE(ABORT, 'injected'); END");

const setupScenes = [
  { name: "setup" },
  { name: "setupTradeChosen", steps: ({ t, press }) => press(t("trades.glass")) },
  {
    name: "setupFilled",
    height: 1750,
    hasLargeTextCheck: true,
    async steps(controls) {
      const { t, press, fill, evaluate } = controls;
      await chooseTradeAndCurrency(controls);
      await fill(t("settings.vat"), "20");
      await fill(t("company.name"), "Ege Cam Balkon");
      await evaluate(({ services }) => services.images.queueImage({ width: 200, height: 120, color: "#0E7490" }));
      await press(t("company.addLogo"));
    },
  },
  { name: "setupCurrencies", steps: ({ t, press }) => press(`${t("settings.currency")}: ${t("common.choose")}`) },
  {
    name: "setupSeedingFailed",
    prepare: injectSeedingFailure,
    async steps(controls) {
      await chooseTradeAndCurrency(controls);
      await controls.press(controls.t("common.save"));
    },
  },
  {
    name: "setupStorageFull",
    async steps(controls) {
      await chooseTradeAndCurrency(controls);
      await controls.setFaults({ isStorageFull: true });
      await controls.press(controls.t("common.save"));
    },
  },
];

export const scenes = [
  ...setupScenes.map((scene) => ({ data: "empty", ...scene })),
  { name: "overview", route: "Settings", height: 1000, hasLargeTextCheck: true },
  { name: "notificationsDenied", data: "setup", route: "Settings", options: { notifications: "denied" }, height: 1000 },
  { name: "trades", route: "Settings", steps: ({ t, press }) => press(t("settings.trade")) },
  { name: "languages", route: "Settings", steps: ({ t, press }) => press(t("settings.language")) },
  { name: "countries", route: "Settings", steps: ({ t, press }) => press(t("settings.country")) },
  {
    name: "currenciesNoResults",
    route: "Settings",
    async steps({ t, press, fill }) {
      await press(t("settings.currency"));
      await fill(t("settings.searchCurrencies"), "xyz");
    },
  },
  {
    name: "currencyChange",
    hasLargeTextCheck: true,
    route: "Settings",
    async steps({ t, press, page }) {
      await press(t("settings.currency"));
      await page.getByRole("radio", { name: /^EUR/ }).click();
    },
  },
  { name: "company", route: "CompanySettings" },
  {
    name: "companyInvalid",
    height: 1000,
    data: "setup",
    route: "CompanySettings",
    async steps({ t, press, fill }) {
      await fill(t("company.email"), "info.example.com");
      await press(t("common.save"));
    },
  },
  { name: "quoteDefaults", route: "QuoteDefaults" },
  {
    name: "quoteDefaultsInvalid",
    route: "QuoteDefaults",
    async steps({ t, press, fill }) {
      await fill(t("settings.vat"), "120");
      await fill(t("settings.nextNumber"), "1");
      await press(t("common.save"));
    },
  },
  {
    name: "raiseNumber",
    route: "QuoteDefaults",
    async steps({ t, press, fill }) {
      await fill(t("settings.nextNumber"), "250");
      await press(t("common.save"));
    },
  },
  { name: "terms", route: "TermsSettings" },
  {
    name: "termsEmpty",
    route: "TermsSettings",
    prepare: ({ app, load }) => load("db/settings").updateSettings(app.db, { defaultTerms: "", bankDetails: "" }),
  },
];
