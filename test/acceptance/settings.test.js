import { screen } from "@testing-library/react-native";
import { seedTrade } from "../../src/actions/seedTrade";
import { getPriceItem } from "../../src/db/priceItems";
import { getSettings } from "../../src/db/settings";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { fillIn, tap } from "../support/user";

async function openSettings({ settings, arrange } = {}) {
  const app = await createTestApp({ settings });
  const arrangeResult = await arrange?.(app);
  const renderedApp = await renderApp(app);
  await tap("Settings");
  return { ...renderedApp, arrangeResult };
}

test("Settings shows the app's version", async () => {
  await openSettings();
  expect(screen.getByText(/^Tapeline 1\.0\.0/)).toBeOnTheScreen();
});

describe("the company header", () => {
  test("is saved, and Settings shows the new name", async () => {
    const { db } = await openSettings();
    await tap("Example Glass");
    await fillIn("Company name", "Ege Cam");
    await fillIn("Email", "info@example.com");
    await fillIn("Tax number", "Konak 1234567890");
    await tap("Save");
    expect(screen.getByText("Ege Cam")).toBeOnTheScreen();
    expect(await getSettings(db)).toMatchObject({ companyEmail: "info@example.com", taxNumber: "Konak 1234567890" });
  });

  test("refuses an email address without an @", async () => {
    await openSettings();
    await tap("Example Glass");
    await fillIn("Email", "info.example.com");
    await tap("Save");
    expect(screen.getByText("Enter an address like name@example.com.")).toBeOnTheScreen();
  });

  test("asks before a chosen logo is discarded", async () => {
    const { services } = await openSettings();
    await tap("Example Glass");
    services.images.queueImage();
    await tap("Add a logo");
    await tap("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("says when the chosen picture cannot be read", async () => {
    const { services } = await openSettings();
    await tap("Example Glass");
    services.images.queueImage({ bytes: new Uint8Array([1, 2, 3]) });
    await tap("Add a logo");
    expect(screen.getByText("That picture could not be opened. Choose another.")).toBeOnTheScreen();
  });
});

test("terms and bank details are saved", async () => {
  const { db } = await openSettings();
  await tap("Terms and bank details");
  await fillIn("Default terms", "Ready in 10 days.");
  await fillIn("Bank details", "TR00 0000");
  await tap("Save");
  expect(await getSettings(db)).toMatchObject({ defaultTerms: "Ready in 10 days.", bankDetails: "TR00 0000" });
});

describe("VAT, validity and number", () => {
  test("are saved once a higher number is confirmed", async () => {
    await openSettings();
    await tap("VAT, validity and number");
    await fillIn("Default VAT", "20");
    await fillIn("Valid for", "30");
    await fillIn("Next quote number", "250");
    await tap("Save");
    await tap("Raise the number");
    expect(screen.getByText("20% · 30 days · next is 250")).toBeOnTheScreen();
  });

  test("stay unsaved on screen when the higher number is not confirmed", async () => {
    const { db } = await openSettings();
    await tap("VAT, validity and number");
    await fillIn("Next quote number", "2500");
    await tap("Save");
    await tap("Cancel");
    expect(screen.getByLabelText("Next quote number")).toHaveDisplayValue("2500");
    expect((await getSettings(db)).nextQuoteSeq).toBe(1);
  });

  test("refuse a lower number", async () => {
    await openSettings({ settings: { nextQuoteSeq: 14 } });
    await tap("VAT, validity and number");
    await fillIn("Next quote number", "13");
    await tap("Save");
    expect(screen.getByText("Enter 14 or more. A number is never used twice.")).toBeOnTheScreen();
  });
});

test.each([
  ["Example Glass", "Company name", "Ege Cam"],
  ["VAT, validity and number", "Valid for", "30"],
  ["Terms and bank details", "Default terms", "Ready in 10 days."],
])("a full disk keeps the form behind the row %j", async (rowTitle, fieldLabel, text) => {
  const { appDriver } = await openSettings();
  await tap(rowTitle);
  await fillIn(fieldLabel, text);
  await fillStorage(appDriver);
  await tap("Save");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(text);
});

describe("changing the currency", () => {
  const addPricedItem = ({ db }) => createTestItem(db, { name: "Glass", unitPrice: "1000" });

  test("asks nothing when there are no prices", async () => {
    await openSettings();
    await tap("Currency");
    await tap(/^EUR/);
    expect(screen.getByText("EUR · Euro")).toBeOnTheScreen();
  });

  test.each([
    ["Keep the same numbers", "EUR", { unitPrice: "1000", currency: "EUR" }],
    ["Clear and enter again", "EUR", { unitPrice: null, currency: null }],
    ["Cancel", "TRY", { unitPrice: "1000", currency: "TRY" }],
  ])("with the answer %j gives %s and the price %j", async (answer, expectedCurrency, expectedPrice) => {
    const { db, arrangeResult: itemId } = await openSettings({ arrange: addPricedItem });
    await tap("Currency");
    await tap(/^EUR/);
    await tap(answer);
    expect((await getSettings(db)).currency).toBe(expectedCurrency);
    expect(await getPriceItem(db, itemId)).toMatchObject(expectedPrice);
  });
});

test("switching trade adds its items and keeps the earlier ones", async () => {
  await openSettings({ arrange: (app) => seedTrade(app, "glass") });
  await tap("Trade");
  await tap("Awnings");
  await openRoute("PriceList");
  expect(await screen.findByText("Acrylic fabric")).toBeOnTheScreen();
  expect(screen.getByText("Aluminium rail")).toBeOnTheScreen();
});

test("the country is chosen from a list", async () => {
  const { db } = await openSettings();
  await tap("Country");
  await fillIn("Search countries", "almanya");
  await tap("Germany");
  expect((await getSettings(db)).countryCode).toBe("DE");
});

describe("the language", () => {
  test("changes the app's text", async () => {
    await openSettings();
    await tap("Language");
    await tap("Türkçe");
    expect(screen.getByText("Para birimi")).toBeOnTheScreen();
  });

  test("translates the seeded names", async () => {
    await openSettings({ arrange: (app) => seedTrade(app, "glass") });
    await tap("Language");
    await tap("Türkçe");
    await openRoute("PriceList");
    expect(await screen.findByText("Alüminyum ray")).toBeOnTheScreen();
  });

  test("can follow the phone again", async () => {
    const { db } = await openSettings({ settings: { language: "en" } });
    await tap("Language");
    await tap("Same as the phone");
    expect((await getSettings(db)).language).toBeNull();
  });
});

describe("expiry reminders", () => {
  const DENIED_MESSAGE = /^Your phone blocks notifications/;

  test("can be switched off", async () => {
    await openSettings();
    await tap("Expiry reminders");
    expect(screen.getByRole("switch", { name: "Expiry reminders" })).not.toBeChecked();
  });

  test("ask for permission when switched on, and say so if it is denied", async () => {
    const { services } = await openSettings({ settings: { notifyExpiry: false } });
    services.notifications.setPermissionAnswer("denied");
    await tap("Expiry reminders");
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test("lead to the phone's settings while blocked", async () => {
    const { services } = await openSettings({ arrange: (app) => app.services.notifications.setPermission("denied") });
    await tap("Open Settings");
    expect(services.device.openSettingsCount).toBe(1);
  });
});
