import { screen, within } from "@testing-library/react-native";
import { seedTrade } from "../../src/actions/seedTrade";
import { createTestApp } from "../support/createTestApp";
import { typeFields } from "../support/keypad";
import { renderApp } from "../support/renderApp";
import { fillIn, tap } from "../support/user";

async function startApp(tradeCode) {
  const app = await createTestApp({ settings: { tradeCode } });
  await seedTrade(app, tradeCode);
  await renderApp(app);
}

async function startQuote() {
  await tap("New quote");
  await fillIn("Customer name", "Ayşe Demir");
  await tap("Add customer");
}

async function measureFromTemplate(templateName, ...texts) {
  await tap("Measure");
  await tap("Templates");
  await tap(templateName);
  await typeFields(...texts);
}

async function pickItemOrKit(name) {
  await fillIn("Search items", name);
  await tap(name);
}

async function addToQuote(name) {
  await tap("Add to quote");
  await pickItemOrKit(name);
}

async function setItemMinimum(name, minimumQuantity) {
  await tap("Price list");
  await pickItemOrKit(name);
  await tap("Set a minimum per piece");
  await fillIn("Minimum billed per piece", minimumQuantity);
  await tap("Save");
  await tap("Back");
}

async function addItem(name, quantity, unitPrice) {
  await tap("Add item");
  await pickItemOrKit(name);
  await fillIn("Quantity", quantity);
  await fillIn("Unit price", unitPrice);
  await tap("Add line");
}

function expectLine(description, text) {
  expect(within(screen.getByRole("button", { name: description })).getByText(text)).toBeOnTheScreen();
}

test("trade job metalwork: a railing of 1240 cm takes 58.404 kg of flat bar at 4.71 kg per metre", async () => {
  await startApp("metalwork");
  await startQuote();
  await measureFromTemplate("Straight railing", "1240");
  await addToQuote("Flat bar railing");

  expectLine("Flat bar 40 × 15", "58.404 kg");
});

test("trade job glass: a U of 120/420/120 at height 160 takes 10.560 m² of glass and 6.600 m of rail", async () => {
  await startApp("glass");
  await startQuote();
  await tap("Measure");
  await tap("U");
  await tap("Add height");
  await typeFields("120", "420", "120", "160");
  await addToQuote("Folding glass balcony");

  expectLine("Toughened glass 8 mm", "10.560 m²");
  expectLine("Aluminium rail", "6.600 m");
});

test("trade job PVC: 7 windows of 120 × 140 take 11.760 m² of glass, 36.400 m of frame and 7 fittings", async () => {
  await startApp("pvc");
  await startQuote();
  await measureFromTemplate("Window", "120", "140", "7");
  await addToQuote("PVC window");

  expectLine("Double-glazed unit", "11.760 m²");
  expectLine("PVC frame", "36.400 m");
  expectLine("Window fitting", "7 pieces");
});

test("trade job kitchen: an L of 300/200/60 takes 2.640 m² of worktop and 5.000 m of plinth", async () => {
  await startApp("kitchen");
  await startQuote();
  await measureFromTemplate("L-shaped kitchen", "300", "200", "60");
  await addToQuote("Worktop and plinth");

  expectLine("Laminate worktop", "2.640 m²");
  expectLine("Plinth", "5.000 m");
});

test("trade job auto: 4.5 litres and 2.5 hours are quoted without a measurement and found by 34abc", async () => {
  await startApp("auto");
  await startQuote();
  await tap("Ayşe Demir");
  await tap("Edit job");
  await fillIn("Reference", "34 ABC 123");
  await tap("Save");
  await addItem("Engine oil", "4.5", "300");
  await addItem("Mechanical labour", "2.5", "800");

  expectLine("Engine oil", "4.5 litres × 300.00");
  expectLine("Mechanical labour", "2.5 hours × 800.00");

  await tap("Back");
  await tap("Search quotes");
  await fillIn("Customer, job or number", "35abc");
  expect(screen.queryByText("₺3,350.00")).toBeNull();
  await fillIn("Customer, job or number", "34abc");
  expect(screen.getByText("₺3,350.00")).toBeOnTheScreen();
});

test("trade job plumbing: a pipe of 120+85+240 is 4.450 m and a wall less its door is 5.610 m²", async () => {
  await startApp("plumbing");
  await startQuote();
  await measureFromTemplate("Pipe run", "120+85+240");
  await addToQuote("PPR pipe 20 mm");
  await measureFromTemplate("Wall", "300", "250");
  await tap("Add opening");
  await typeFields("90", "210");
  await addToQuote("Tiling");

  expectLine("PPR pipe 20 mm", "4.450 m");
  expectLine("Tiling", "5.610 m²");
});

test("trade job marble: 4 sills of 150 × 18 with a minimum of 0.3 m² are measured 1.080 and billed 1.200", async () => {
  await startApp("marble");
  await setItemMinimum("White marble 2 cm", "0.3");
  await startQuote();
  await measureFromTemplate("Window sill", "150", "18", "4");
  await addToQuote("White marble 2 cm");

  expectLine("White marble 2 cm", "1.200 m²");
  expectLine("White marble 2 cm", "Measured 1.080 m², billed 1.200 m²");
});

test("trade job awning: 385 × 250 with a minimum of 10 m² is measured 9.625 and billed 10.000", async () => {
  await startApp("awning");
  await setItemMinimum("Folding-arm awning system", "10");
  await startQuote();
  await measureFromTemplate("Folding-arm awning", "385", "250");
  await addToQuote("Motorised awning");

  expectLine("Folding-arm awning system", "10.000 m²");
  expectLine("Folding-arm awning system", "Measured 9.625 m², billed 10.000 m²");
});
