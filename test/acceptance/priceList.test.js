import { screen } from "@testing-library/react-native";
import { listAllPriceItems } from "../../src/db/priceItemLists";
import { createTestApp } from "../support/createTestApp";
import { createTestItem, getPricesByName } from "../support/priceItems";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, pressReturnKey, selectOption, tap } from "../support/user";

const GLASS = { name: "Glass panel", unitPrice: "1000", wastePct: "10" };
const FITTING = { name: "Fitting", kind: "labour", unit: "hour", unitPrice: "350" };
const UNPRICED_ITEMS = [{ name: "Handle" }, { name: "Hinge" }, { name: "Lock" }];

async function openPriceList(items, settings) {
  const app = await createTestApp({ settings });
  for (const fields of items) await createTestItem(app.db, fields);
  const renderedApp = await renderApp(app);
  await openRoute("PriceList");
  return renderedApp;
}

describe("the list", () => {
  test("an empty list invites the first item", async () => {
    await openPriceList([]);
    expect(screen.getByText("Add your first price item")).toBeOnTheScreen();
  });

  test("items are grouped into Materials and Labour", async () => {
    await openPriceList([FITTING, GLASS]);
    const texts = screen.getAllByText(/^(Materials|Labour|Fitting|Glass panel)$/).map(({ props }) => props.children);
    expect(texts).toEqual(["Materials", "Glass panel", "Labour", "Fitting"]);
  });

  test("search ignores case and accents", async () => {
    await openPriceList([GLASS, { name: "IŞIK bandı" }]);
    await fillIn("Search items", "isik");
    expect(screen.getByText("IŞIK bandı")).toBeOnTheScreen();
    expect(screen.queryByText("Glass panel")).toBeNull();
  });

  test("a search without results names the next new item", async () => {
    await openPriceList([GLASS]);
    await fillIn("Search items", "Mirror");
    await tap("Add item");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mirror");
  });

  test("a failed seeding can be retried", async () => {
    const { db } = await openPriceList([], { seeded: false });
    await tap("Load trade items");
    expect((await listAllPriceItems(db)).length).toBeGreaterThanOrEqual(20);
    expect(screen.queryByText("Load trade items")).toBeNull();
  });
});

describe("the reminder on Home", () => {
  async function openHome(items) {
    const app = await createTestApp();
    for (const fields of items) await createTestItem(app.db, fields);
    await renderApp(app);
  }

  test("it opens the price list while no item has a price", async () => {
    await openHome(UNPRICED_ITEMS);
    await tap("Enter your prices");
    expect(screen.getByText("3 items have no price yet.")).toBeOnTheScreen();
  });

  test("it is absent once one item has a price", async () => {
    await openHome([GLASS, ...UNPRICED_ITEMS]);
    expect(screen.queryByText("Enter your prices")).toBeNull();
  });
});

describe("the item editor", () => {
  test("a new item is saved with every field", async () => {
    const { db } = await openPriceList([]);
    await tap("Add item");
    await fillIn("Name", "Window sill");
    await tap("Labour");
    await selectOption("Unit", "m2");
    await fillIn("Unit price", "1.250,50");
    await fillIn("Default waste", "5");
    await tap("Set a minimum per piece");
    await fillIn("Minimum billed per piece", "0.3");
    await tap("Save");

    expect(await listAllPriceItems(db)).toMatchObject([
      { kind: "labour", unit: "m2", unitPrice: "1250.5", currency: "TRY", wastePct: "5", minimumQuantity: "0.3" },
    ]);
  });

  test("the list shows an edited price", async () => {
    await openPriceList([GLASS]);
    await tap("Glass panel");
    await fillIn("Unit price", "1200");
    await tap("Save");
    expect(screen.getByText(/1,200\.00/)).toBeOnTheScreen();
  });

  test("a deactivated item moves to the inactive ones", async () => {
    await openPriceList([GLASS, FITTING]);
    await tap("Glass panel");
    await tap("Active");
    await tap("Save");
    expect(screen.queryByText("Glass panel")).toBeNull();

    await tap("Inactive · 1");
    expect(screen.getByText("Glass panel")).toBeOnTheScreen();
  });

  test("saving unchanged keeps a price in another currency", async () => {
    const { db } = await openPriceList([{ ...GLASS, currency: "EUR" }]);
    await tap("Glass panel");
    await tap("Save");
    expect(await listAllPriceItems(db)).toMatchObject([{ unitPrice: "1000", currency: "EUR" }]);
  });

  test("an ambiguous price is asked about", async () => {
    await openPriceList([GLASS]);
    await tap("Glass panel");
    await fillIn("Unit price", "1,250");
    await tap("Save");
    expect(screen.getByText(/Is that 1250 or 1\.25/)).toBeOnTheScreen();
  });

  test("leaving with changes asks first", async () => {
    await openPriceList([GLASS]);
    await tap("Glass panel");
    await fillIn("Name", "Mirror");
    await tap("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a double tap on Save creates one item", async () => {
    const { db } = await openPriceList([]);
    await tap("Add item");
    await fillIn("Name", "Mirror");
    await doubleTap("Save");
    expect(await listAllPriceItems(db)).toHaveLength(1);
    expect(getCurrentRoute().name).toBe("PriceList");
  });

  test("full storage keeps the form", async () => {
    const { appDriver } = await openPriceList([]);
    await tap("Add item");
    await fillIn("Name", "Mirror");
    await fillStorage(appDriver);
    await tap("Save");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mirror");
  });
});

describe("filling in prices", () => {
  test("prices are entered one after another, and an item can be skipped", async () => {
    const { db } = await openPriceList(UNPRICED_ITEMS);
    await tap("Fill in prices");
    await fillIn("Unit price", "45");
    await tap("Save and next");
    await tap("Skip");
    await fillIn("Unit price", "0");
    await pressReturnKey("Unit price");

    expect(await getPricesByName(db)).toEqual({ Handle: "45", Hinge: null, Lock: "0" });
    expect(screen.getByText("No price · 1")).toBeOnTheScreen();
  });

  test("the No price button of a row prices that item", async () => {
    const { db } = await openPriceList(UNPRICED_ITEMS);
    await tap("Add a price: Hinge");
    await fillIn("Unit price", "30");
    await tap("Save");
    expect(await getPricesByName(db)).toEqual({ Handle: null, Hinge: "30", Lock: null });
  });

  test("a double tap on Skip passes one item", async () => {
    await openPriceList(UNPRICED_ITEMS);
    await tap("Fill in prices");
    await doubleTap("Skip");
    expect(screen.getByRole("heading", { name: "Hinge" })).toBeOnTheScreen();
  });

  test("full storage keeps the typed price", async () => {
    const { appDriver } = await openPriceList(UNPRICED_ITEMS);
    await tap("Fill in prices");
    await fillIn("Unit price", "45");
    await fillStorage(appDriver);
    await tap("Save and next");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Unit price")).toHaveDisplayValue("45");
  });
});

describe("changing prices by a percentage", () => {
  async function selectGlass(pct) {
    const app = await openPriceList([GLASS, FITTING]);
    await chooseMenuItem("Change prices");
    await fillIn("Percentage", pct);
    await tap("Glass panel");
    return app;
  }

  test("a selected item previews its new price before anything is saved", async () => {
    const { db } = await selectGlass("12.5");
    expect(screen.getByText(/1,125\.00/)).toBeOnTheScreen();
    expect(await getPricesByName(db)).toEqual({ "Glass panel": "1000", Fitting: "350" });
  });

  test("a whole group is lowered along with a single item", async () => {
    const { db } = await selectGlass("10");
    await tap("Lower");
    await tap("Select all");
    await tap("Change 2 prices");
    await tap("Change prices");
    expect(await getPricesByName(db)).toEqual({ "Glass panel": "900", Fitting: "315" });
  });

  test("one tap selects the items of both groups", async () => {
    await openPriceList([GLASS, FITTING]);
    await openRoute("PriceAdjustment");
    await tap("Select every item");
    expect(screen.getByRole("button", { name: "Change 2 prices" })).toBeOnTheScreen();
  });

  test("lowering by 100% is refused", async () => {
    await selectGlass("100");
    await tap("Lower");
    await tap("Change 1 price");
    expect(screen.getByText("Enter a number from 0 to 99.")).toBeOnTheScreen();
  });

  test("a double tap raises once", async () => {
    const { db } = await selectGlass("10");
    await doubleTap("Change 1 price");
    await doubleTap("Change prices");
    expect(await getPricesByName(db)).toEqual({ "Glass panel": "1100", Fitting: "350" });
  });

  test("full storage keeps the percentage and the selection", async () => {
    const { appDriver } = await selectGlass("10");
    await fillStorage(appDriver);
    await tap("Change 1 price");
    await tap("Change prices");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Percentage")).toHaveDisplayValue("10");
    expect(screen.getByRole("checkbox", { name: "Glass panel" })).toBeChecked();
  });
});

test("the price list is exported through the share sheet", async () => {
  const { services } = await openPriceList([GLASS]);
  await chooseMenuItem("Export price list");
  expect(services.sharing.shares).toMatchObject([{ fileName: "price-list-2026-03-15.csv" }]);
});
