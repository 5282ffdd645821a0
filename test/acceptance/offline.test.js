import { screen } from "@testing-library/react-native";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText } from "../support/documentText";
import { typeFields } from "../support/keypad";
import { createTestItem } from "../support/priceItems";
import { renderApp } from "../support/renderApp";
import { fillIn, pressReturnKey, tap } from "../support/user";

const NETWORK_APIS = ["fetch", "XMLHttpRequest", "WebSocket"];
const originalApis = Object.fromEntries(NETWORK_APIS.map((name) => [name, globalThis[name]]));

/** Makes every network API throw, as in airplane mode, and returns the mock that records the attempts. */
function disableNetwork() {
  const openConnection = jest.fn(() => {
    throw new Error("Network request failed");
  });
  for (const name of NETWORK_APIS) globalThis[name] = openConnection;
  return openConnection;
}

afterEach(() => Object.assign(globalThis, originalApis));

test("acceptance check 10: with no network, a customer, a measurement and a quote save and the PDF is shared", async () => {
  const openConnection = disableNetwork();
  const app = await createTestApp();
  await createTestItem(app.db, { name: "Glass panel", unitPrice: "1000" });
  const { db, services } = await renderApp(app);

  await tap("New quote");
  await fillIn("Customer name", "Park Apartments");
  await pressReturnKey("Customer name");
  await tap("Add customer");
  await tap("Measure");
  await typeFields("120", "250", "3");
  await tap("Add to quote");
  await tap("Glass panel");
  await tap("Preview");
  await tap("Share elsewhere");
  await screen.findByText("Mark as sent?");

  expect(await db.getAll("SELECT name FROM customers")).toEqual([{ name: "Park Apartments" }]);
  expect(await db.getAll("SELECT quantity FROM measurements")).toEqual([{ quantity: "9" }]);
  expect(await db.getAll("SELECT totalAmount FROM quotes")).toEqual([{ totalAmount: "9000" }]);
  expect(services.sharing.shares).toMatchObject([
    { target: "shareSheet", fileName: "Quote Q-2026-0001 Park Apartments.pdf" },
  ]);
  expect(getDocumentText(services.printing.documents[0].html)).toContain("Total ₺9,000.00");
  expect(openConnection).not.toHaveBeenCalled();
});
