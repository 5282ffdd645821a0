import { screen } from "@testing-library/react-native";
import { createKit, listKits } from "../../src/db/kits";
import { createTestApp } from "../support/createTestApp";
import { createTestItem } from "../support/priceItems";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, fillIn, selectOption, tap } from "../support/user";

async function openKits({ hasKit = false } = {}) {
  const app = await createTestApp();
  const glassId = await createTestItem(app.db, { name: "Glass", unitPrice: "1000" });
  const barId = await createTestItem(app.db, { name: "Flat bar", unit: "kg" });
  const items = [
    { priceItemId: glassId, basis: "area", factor: "1" },
    { priceItemId: barId, basis: "run", factor: "4.71" },
  ];
  if (hasKit) await createKit(app.db, { name: "Railing", items });
  const renderedApp = await renderApp(app);
  await openRoute("PriceList");
  await tap("Kits");
  return renderedApp;
}

async function startKit() {
  const app = await openKits();
  await tap("New kit");
  await fillIn("Kit name", "Railing");
  await tap("Add item");
  return app;
}

test("a kit is saved with each item's basis and factor", async () => {
  const { db } = await startKit();
  await tap("Flat bar");
  await selectOption("Based on", "edge");
  await fillIn("Flat bar: Quantity per m", "4,71");
  await tap("Save");
  expect(await listKits(db)).toMatchObject([
    { name: "Railing", items: [{ priceItem: { name: "Flat bar" }, basis: "edge", factor: "4.71" }] },
  ]);
});

test("an item that the list lacks is created without leaving the kit", async () => {
  const { db } = await startKit();
  await fillIn("Search items", "Anchor");
  await tap("New item");
  await fillIn("Unit price", "15");
  await tap("Save and add");
  await tap("Save");
  expect(await listKits(db)).toMatchObject([{ items: [{ priceItem: { name: "Anchor", unitPrice: "15" } }] }]);
});

test("full storage keeps the form of an item created in the picker", async () => {
  const { appDriver } = await startKit();
  await tap("New item");
  await fillIn("Name", "Anchor");
  await fillStorage(appDriver);
  await tap("Save and add");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Anchor");
});

test("a kit needs an item", async () => {
  await startKit();
  await tap("Close");
  await tap("Save");
  expect(screen.getByText("Add at least one item.")).toBeOnTheScreen();
});

test("a double tap on Save creates one kit", async () => {
  const { db } = await startKit();
  await tap("Glass");
  await doubleTap("Save");
  expect(await listKits(db)).toHaveLength(1);
});

test("the list says how many of a kit's items have no price", async () => {
  await openKits({ hasKit: true });
  expect(screen.getByText("1 item has no price")).toBeOnTheScreen();
});

test("removing an item keeps the others as they were", async () => {
  const { db } = await openKits({ hasKit: true });
  await tap("Railing");
  await doubleTap("Remove Glass");
  await tap("Save");
  expect(await listKits(db)).toMatchObject([{ items: [{ priceItem: { name: "Flat bar" }, factor: "4.71" }] }]);
});

test("full storage keeps the kit's form", async () => {
  const { appDriver } = await openKits({ hasKit: true });
  await tap("Railing");
  await fillIn("Flat bar: Quantity per m", "5");
  await fillStorage(appDriver);
  await tap("Save");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Flat bar: Quantity per m")).toHaveDisplayValue("5");
});

test("a kit is deleted after a confirmation", async () => {
  await openKits({ hasKit: true });
  await tap("Railing");
  await tap("Delete kit");
  await tap("Delete");
  expect(getCurrentRoute().name).toBe("Kits");
  expect(screen.getByText("No kits yet")).toBeOnTheScreen();
});
