import { screen } from "@testing-library/react-native";
import { listCustomerJobs } from "../../src/db/jobs";
import { listQuoteLines } from "../../src/db/quoteLines";
import { getQuote } from "../../src/db/quotes";
import { openDraft } from "../support/quoteEditor";
import { FITTING_LINE, GLASS_LINE } from "../support/quoteFixtures";
import { chooseMenuItem, doubleTap, fillIn, selectOption, tap } from "../support/user";

test("quick taps on Move down each move the line", async () => {
  const { db, quoteId } = await openDraft({ lines: [GLASS_LINE, FITTING_LINE, FITTING_LINE] });
  await tap("Glass panel");
  await doubleTap("Move down");
  expect((await listQuoteLines(db, quoteId)).at(-1).description).toBe("Glass panel");
});

test("a percentage's range error is cleared when the discount becomes an amount", async () => {
  await openDraft();
  await tap(/^Discount/);
  await fillIn("Discount", "500");
  await tap("Save");
  await tap("TRY");
  expect(screen.queryByText("Enter a number from 0 to 100.")).toBeNull();
});

test("quote option agreed total: a later edit that takes the quote below the user's own prices gets a warning", async () => {
  await openDraft({ marginPct: "20", discountType: "amount", discountValue: "1500" });
  await tap("Glass panel");
  await fillIn("Quantity", "5");
  await tap("Save");
  expect(screen.getByText("This is ₺400.00 below your own prices.")).toBeOnTheScreen();
});

test("a percentage discount without a margin gets no warning", async () => {
  await openDraft({ discountValue: "5" });
  expect(screen.queryByText(/below your own prices/)).toBeNull();
});

test("a line's form stays open when the quote cannot be read again", async () => {
  const { appDriver } = await openDraft({ lines: [GLASS_LINE, FITTING_LINE] });
  await tap("Glass panel");
  await fillIn("Quantity", "5");
  await appDriver.exec("ALTER TABLE quotePhotos RENAME TO unreadable");
  await tap("Move down");
  await fillIn("Unit price", "900");
  await selectOption("Unit", "m");
  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("5");
});

describe("a free-text line", () => {
  async function startFreeTextLine() {
    await openDraft({ lines: [] });
    await tap("Add item");
    await fillIn("Search items", "Crane hire");
    await tap("Free text");
  }

  test("is added with its typed price", async () => {
    await startFreeTextLine();
    await fillIn("Unit price", "750");
    await tap("Add line");
    expect(screen.getByRole("button", { name: "Crane hire" })).toHaveTextContent(/750\.00$/);
  });

  test("asks before its typed description is discarded", async () => {
    await startFreeTextLine();
    await tap("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the untitled job that came with the draft", () => {
  async function openNewDraft() {
    const { db, quoteId } = await openDraft();
    const { customerId } = await getQuote(db, quoteId);
    return { listJobTitles: async () => (await listCustomerJobs(db, customerId)).map((job) => job.title) };
  }

  test("is replaced by a job that is created in the editor", async () => {
    const { listJobTitles } = await openNewDraft();
    await tap("Harbour Café");
    await tap("Change job");
    await tap("New job");
    await fillIn("Job title", "Kitchen");
    await tap("Save");
    expect(await listJobTitles()).toEqual(["Kitchen"]);
  });

  test("is deleted with the draft", async () => {
    const { listJobTitles } = await openNewDraft();
    await chooseMenuItem("Delete draft");
    await tap("Delete draft");
    expect(await listJobTitles()).toEqual([]);
  });
});
