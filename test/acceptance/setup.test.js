import { screen } from "@testing-library/react-native";
import { getSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, fillIn, tap } from "../support/user";

const renderFreshInstall = async (options) => renderApp(await createTestApp({ settings: null, ...options }));

async function chooseGlassAndLira() {
  await tap("Glass balconies");
  await tap("Currency: Choose");
  await tap(/^TRY/);
}

test("acceptance check 1: first launch setup loads the trade's unpriced items and its templates", async () => {
  await renderFreshInstall();
  await chooseGlassAndLira();
  await tap("Save");
  expect(await screen.findByText("No quotes yet")).toBeOnTheScreen();

  await tap("Price list");
  expect(await screen.findByText("Toughened glass 8 mm")).toBeOnTheScreen();
  expect(screen.getAllByText("No price")).toHaveLength(24);

  await openRoute("MeasurementEditor", {});
  await tap("Templates");
  expect(await screen.findByText("Three-sided balcony")).toBeOnTheScreen();
  expect(screen.queryByText("Window grille")).toBeNull();
});

test("Save is enabled only once both the trade and the currency are chosen", async () => {
  await renderFreshInstall();
  await tap("Glass balconies");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await tap("Currency: Choose");
  await tap(/^TRY/);
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

test("the region's currency is first in the list", async () => {
  await renderFreshInstall({ deviceLocale: "en-US" });
  await tap("Currency: Choose");
  expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("USD, US Dollar");
});

test("a currency can be found by its name", async () => {
  await renderFreshInstall();
  await tap("Currency: Choose");
  await fillIn("Search currencies", "zloty");
  await tap(/^PLN/);
  expect(screen.getByText("PLN · Polish Zloty")).toBeOnTheScreen();
});

test("the company, logo and VAT are saved, with the phone's country", async () => {
  const { db, services } = await renderFreshInstall();
  await chooseGlassAndLira();
  await fillIn("Default VAT", "17,5");
  await fillIn("Company name", " Ege Cam ");
  services.images.queueImage();
  await tap("Add a logo");
  await tap("Save");
  expect(await getSettings(db)).toMatchObject({
    companyName: "Ege Cam",
    defaultVatPct: "17.5",
    countryCode: "GB",
    logoPath: expect.stringMatching(/^media\/.+\.png$/),
  });
});

test("a VAT above 100 % is refused beside its field", async () => {
  await renderFreshInstall();
  await chooseGlassAndLira();
  await fillIn("Default VAT", "120");
  await tap("Save");
  expect(screen.getByText("Enter a number from 0 to 100.")).toBeOnTheScreen();
});

test("a Turkish phone gets Turkish items", async () => {
  await renderFreshInstall({ deviceLocale: "tr-TR" });
  await tap("Cam balkon");
  await tap("Para birimi: Seçin");
  await tap(/^TRY/);
  await tap("Kaydet");
  await openRoute("PriceList");
  expect(await screen.findByText("Alüminyum ray")).toBeOnTheScreen();
});

test("a double tap on Save seeds once", async () => {
  const { db } = await renderFreshInstall();
  await chooseGlassAndLira();
  await doubleTap("Save");
  expect(await db.getAll("SELECT id FROM priceItems")).toHaveLength(24);
});

test("a full disk keeps the form", async () => {
  const { appDriver } = await renderFreshInstall();
  await chooseGlassAndLira();
  await fillIn("Company name", "Ege Cam");
  await fillStorage(appDriver);
  await tap("Save");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Ege Cam");
});

describe("when seeding fails", () => {
  async function completeSetupWithFailure() {
    const app = await renderFreshInstall();
    await app.appDriver.exec("CREATE TRIGGER failure BEFORE INSERT ON kits BEGIN SELECT RAISE(ABORT, 'injected'); END");
    await chooseGlassAndLira();
    await tap("Save");
    return app;
  }

  test("Home opens with the message", async () => {
    await completeSetupWithFailure();
    expect(getCurrentRoute().name).toBe("Home");
    expect(screen.getByText("Trade items could not be loaded, add your own")).toBeOnTheScreen();
  });

  test("the price list can load the items later", async () => {
    const { appDriver } = await completeSetupWithFailure();
    await appDriver.exec("DROP TRIGGER failure");
    await tap("Price list");
    await tap("Load trade items");
    expect(await screen.findByText("Aluminium rail")).toBeOnTheScreen();
  });
});
