import { screen } from "@testing-library/react-native";
import iconv from "iconv-lite";
import { listAllPriceItems } from "../../src/db/priceItemLists";
import * as chunkedWork from "../../src/domain/chunkedWork";
import { createTestApp } from "../support/createTestApp";
import { encodeLines, readPriceFixture } from "../support/priceFiles";
import { createTestItem, getPricesByName } from "../support/priceItems";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, selectOption, tap } from "../support/user";

async function chooseFile(file, storedItems = []) {
  const app = await createTestApp();
  for (const fields of storedItems) await createTestItem(app.db, fields);
  app.services.files.queueFile(file && { name: "prices.csv", ...file });
  const renderedApp = await renderApp(app);
  await openRoute("PriceList");
  await openRoute("PriceImport");
  await tap("Choose a file");
  return renderedApp;
}

const chooseLines = (lines, storedItems) => chooseFile({ bytes: encodeLines(...lines) }, storedItems);

test.each(["turkish-windows-1254.csv", "turkish.xlsx"])("%s is imported into the price list", async (name) => {
  await chooseFile({ name, bytes: readPriceFixture(name) });
  await tap("Import 4 items");
  expect(getCurrentRoute().name).toBe("PriceList");
  expect(screen.getByText("Işıklı küpeşte")).toBeOnTheScreen();
});

describe("the preview", () => {
  const lines = ["Name,Unit,Price", "Rail,m,12", "Pipe,m,7", "Bar,m,soon"];
  const storedItems = [{ name: "Rail", unit: "m", unitPrice: "10" }];

  test("changes nothing by itself", async () => {
    const { db } = await chooseLines(lines, storedItems);
    expect(await getPricesByName(db)).toEqual({ Rail: "10" });
  });

  test("shows a changed price beside the old one", async () => {
    await chooseLines(lines, storedItems);
    await tap("Changed · 1");
    expect(screen.getByText(/12\.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Before: .*10\.00/)).toBeOnTheScreen();
  });

  test("gives the row and the reason for a rejection", async () => {
    await chooseLines(lines, storedItems);
    await tap("Rejected · 1");
    expect(screen.getByText("Row 4")).toBeOnTheScreen();
    expect(screen.getByText("“soon” is not a number.")).toBeOnTheScreen();
  });

  test("can be imported again after a full disk has been freed", async () => {
    const { db, appDriver } = await chooseLines(lines, storedItems);
    const freeStorage = await fillStorage(appDriver);
    await tap("Import 2 items");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();

    await freeStorage();
    await tap("Import 2 items");
    expect(await getPricesByName(db)).toEqual({ Rail: "12", Pipe: "7" });
  });

  test("imports once on a double tap", async () => {
    const { db } = await chooseLines(lines, storedItems);
    await doubleTap("Import 2 items");
    expect(await listAllPriceItems(db)).toHaveLength(2);
  });
});

describe("questions", () => {
  test("an unknown unit is imported as the one that the user chooses", async () => {
    const { db } = await chooseLines(["Name,Unit,Price", "Sealant,tube,90"]);
    await selectOption("Import as", "piece");
    await tap("Import 1 item");
    expect(await listAllPriceItems(db)).toMatchObject([{ name: "Sealant", unit: "piece" }]);
  });

  test("an ambiguous number is imported as the reading that the user chooses", async () => {
    const { db } = await chooseLines(["Name;Unit;Price", "Rail;m;1.250"]);
    await tap("1250");
    await tap("Import 1 item");
    expect(await getPricesByName(db)).toEqual({ Rail: "1250" });
  });

  test("an item priced in another currency can be imported without its price", async () => {
    const { db } = await chooseLines(["Name,Unit,Price", "Motor,piece,€120"]);
    await tap("Import without prices");
    await tap("Import 1 item");
    expect(await getPricesByName(db)).toEqual({ Motor: null });
  });

  test("rows with an open question are left out only after a confirmation", async () => {
    const { db } = await chooseLines(["Name,Unit,Price", "Sealant,tube,90", "Rail,m,12"]);
    await tap("Import 1 item");
    await tap("Import the other rows");
    expect(await getPricesByName(db)).toEqual({ Rail: "12" });
  });
});

test("the user chooses between two price columns", async () => {
  const { db } = await chooseLines(["Name,Unit,Trade price,Retail price", "Rail,m,10,15"]);
  await tap("Choose columns");
  await selectOption("Unit price", "3");
  await tap("Use these columns");
  await tap("Import 1 item");
  expect(await getPricesByName(db)).toEqual({ Rail: "15" });
});

test("the user corrects the alphabet of a short file", async () => {
  await chooseFile({ bytes: iconv.encode("Name,Unit,Price\nÞil,m,1", "windows-1252") });
  await tap("Letters look wrong?");
  await tap("Western European");
  expect(screen.getByText("Þil")).toBeOnTheScreen();
});

test("a file over 20 MB is refused with the cause", async () => {
  await chooseFile({ bytes: new Uint8Array(1), size: 21 * 1024 * 1024 });
  expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
});

test("cancelling the file picker changes nothing", async () => {
  await chooseFile(null);
  expect(screen.getByText("Bring in a price list")).toBeOnTheScreen();
});

test("reading a long file shows progress and can be cancelled", async () => {
  jest.spyOn(chunkedWork, "yieldToEventLoop").mockReturnValueOnce(new Promise(() => {}));
  const rows = Array.from({ length: 10000 }, (_, index) => `Item ${index},m,1`);
  await chooseLines(["Name,Unit,Price", rows.join("\n")]);
  expect(screen.getByRole("progressbar", { name: "Reading the file" })).toBeOnTheScreen();

  await tap("Cancel");
  expect(screen.getByText("Bring in a price list")).toBeOnTheScreen();
});
