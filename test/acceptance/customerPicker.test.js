import { screen } from "@testing-library/react-native";
import { createCustomer } from "../../src/db/customers";
import { createTestApp } from "../support/createTestApp";
import { renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, fillIn, tap } from "../support/user";

async function openPicker() {
  const app = await createTestApp();
  await createCustomer(app.db, { name: "Ayşe Işık", phone: "0555 000 00 00" });
  const renderedApp = await renderApp(app);
  await tap("New quote");
  return renderedApp;
}

const listQuoteCustomers = (db) =>
  db.getAll("SELECT name, phone FROM quotes JOIN customers ON customers.id = customerId");

test("the name field takes the focus", async () => {
  await openPicker();
  expect(screen.getByLabelText("Customer name")).toHaveProp("autoFocus", true);
});

test("one tap picks a customer who was searched for", async () => {
  const { db } = await openPicker();
  await fillIn("Customer name", "isik");
  await tap("Ayşe Işık");
  expect(await listQuoteCustomers(db)).toEqual([{ name: "Ayşe Işık", phone: "0555 000 00 00" }]);
});

test("a double tap on Add customer creates one customer and one quote", async () => {
  const { db } = await openPicker();
  await fillIn("Customer name", " Hill School ");
  await fillIn("Phone (optional)", "0532 000 00 00");
  await doubleTap("Add customer");
  expect(await listQuoteCustomers(db)).toEqual([{ name: "Hill School", phone: "0532 000 00 00" }]);
});

test("a number that exists offers its customer instead", async () => {
  const { db } = await openPicker();
  await fillIn("Customer name", "Mrs Işık");
  await fillIn("Phone (optional)", "05550000000");
  await tap("Use that customer");
  expect(await listQuoteCustomers(db)).toEqual([{ name: "Ayşe Işık", phone: "0555 000 00 00" }]);
});

test("a full disk keeps the typed name", async () => {
  const { appDriver } = await openPicker();
  await fillIn("Customer name", "Hill School");
  await fillStorage(appDriver);
  await tap("Add customer");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("Customer name")).toHaveDisplayValue("Hill School");
});
