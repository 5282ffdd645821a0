import { screen } from "@testing-library/react-native";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { getDocumentText } from "../support/documentText";
import { SAMPLE_PRICING, openDraft, openQuote } from "../support/quoteEditor";
import { createSentFixture, FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";
import { chooseMenuItem, fillIn, tap } from "../support/user";

const KITCHEN = { kind: "section", description: "Kitchen" };
const BATHROOM = { kind: "section", description: "Bathroom" };

async function getPreviewText() {
  await tap("Preview");
  return getDocumentText((await screen.findByTestId("documentView")).props.html);
}

async function agreeTotal(text) {
  await chooseMenuItem("Agreed total");
  await fillIn("Total agreed, VAT included", text);
}

test("quote option sections: a line moved below a new section counts in its subtotal", async () => {
  await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
  await chooseMenuItem("Add a section");
  await fillIn("Section name", "Kitchen");
  await tap("Save");
  await tap("Fitting");
  await tap("Move down");
  await tap("Close");
  expect(screen.getByRole("button", { name: "Kitchen" })).toHaveTextContent("Kitchen2,100.00");
});

test("quote option sections: a subtotal follows an edit of one of its lines", async () => {
  await openDraft({ lines: [KITCHEN, GLASS_LINE, FITTING_LINE] });
  await tap("Fitting");
  await fillIn("Quantity", "2");
  await tap("Save");
  expect(screen.getByRole("button", { name: "Kitchen" })).toHaveTextContent("Kitchen10,600.00");
});

test("quote option sections: the PDF has a subtotal for each section", async () => {
  await openDraft({ lines: [KITCHEN, GLASS_LINE, FITTING_LINE, BATHROOM, FITTING_LINE, FITTING_LINE] });
  expect(await getPreviewText()).toMatch(/Kitchen.*12,000\.00.*Bathroom.*4,200\.00.*16,200\.00/);
});

test("quote option optional lines: an optional line leaves the total", async () => {
  await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
  await tap("Fitting");
  await tap("Optional line");
  await tap("Save");
  expect(screen.getByLabelText("Total: ₺9,900.00")).toBeOnTheScreen();
});

test("quote option optional lines: the PDF prices it after the total", async () => {
  await openDraft({ lines: [GLASS_LINE, { ...FITTING_LINE, isOptional: true }] });
  expect(await getPreviewText()).toMatch(/₺9,900\.00.*Fitting.*2,100\.00/);
});

test("quote option optional lines: accepting one makes a revision in which it counts", async () => {
  const app = await createTestApp();
  await openQuote(app, await createSentFixture(app, { lines: [GLASS_LINE, { ...FITTING_LINE, isOptional: true }] }));
  await tap("Add to the order");
  expect(screen.getByRole("heading", { name: "Q-2026-0001/R2" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Total: ₺12,000.00")).toBeOnTheScreen();
});

test("quote option deposit: a percentage splits the total into deposit and balance", async () => {
  await openDraft(SAMPLE_PRICING);
  await tap("Terms and deposit");
  await fillIn("Deposit", "30");
  await tap("Save");
  expect(screen.getByLabelText("Deposit 30%: 4,242.96")).toBeOnTheScreen();
  expect(screen.getByLabelText("Balance: 9,900.24")).toBeOnTheScreen();
});

test("quote option deposit: an amount is printed with the balance and the quote's own terms", async () => {
  await openDraft(SAMPLE_PRICING);
  await tap("Terms and deposit");
  await tap("TRY");
  await fillIn("Deposit", "5000");
  await fillIn("Terms", "Ready in 10 working days.");
  await tap("Save");
  const text = await getPreviewText();
  expect(text).toMatch(/5,000\.00.*9,143\.20/);
  expect(text).toContain("Ready in 10 working days.");
});

test("quote option agreed total: 14 000 sets the discount that gives exactly that total", async () => {
  await openDraft(SAMPLE_PRICING);
  await agreeTotal("14 000");
  await tap("Set the discount");
  expect(screen.getByLabelText("Discount: −713.33")).toBeOnTheScreen();
  expect(screen.getByLabelText("Net: 11,666.67")).toBeOnTheScreen();
  expect(screen.getByLabelText("VAT 20%: 2,333.33")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total with VAT: ₺14,000.00")).toBeOnTheScreen();
});

test("quote option agreed total: it shows what is left above the user's own prices", async () => {
  await openDraft(SAMPLE_PRICING);
  await agreeTotal("14000");
  expect(screen.getByLabelText("Left above your prices: 1,266.67")).toBeOnTheScreen();
});

test("quote option agreed total: a figure below the user's own prices gets a warning", async () => {
  await openDraft(SAMPLE_PRICING);
  await agreeTotal("12000");
  expect(screen.getByText("This is ₺400.00 below your own prices.")).toBeOnTheScreen();
});

test.each([
  ["15000", "That is above the total without a discount, ₺14,856.00. Raise the margin instead."],
  ["599", "That is below delivery with its VAT, ₺600.00."],
])("quote option agreed total: %s is refused with the limit", async (text, message) => {
  await openDraft(SAMPLE_PRICING);
  await agreeTotal(text);
  await tap("Set the discount");
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("quote option agreed total: saving the pricing form unchanged keeps the unrounded discount", async () => {
  const discountValue = "713.33333333333333333333";
  const { db, quoteId } = await openDraft({ ...SAMPLE_PRICING, discountType: "amount", discountValue });
  await tap(/^Discount/);
  await tap("Save");
  expect((await getQuote(db, quoteId)).discountValue).toBe(discountValue);
});
