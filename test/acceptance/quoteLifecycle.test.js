import { screen, waitFor } from "@testing-library/react-native";
import { createRevision, listRevisions } from "../../src/db/quoteLifecycle";
import { listQuoteLines } from "../../src/db/quoteLines";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { openDraft, openQuote } from "../support/quoteEditor";
import { createSentFixture } from "../support/quoteFixtures";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, tap } from "../support/user";

let app;
let quoteId;

beforeEach(async () => {
  app = await createTestApp();
  quoteId = await createSentFixture(app);
});

const getStatus = async () => (await getQuote(app.db, quoteId)).status;

describe("revisions", () => {
  test("acceptance check 7: a revision is a draft, and the original is locked, superseded and unchanged", async () => {
    const original = await getQuote(app.db, quoteId);
    const originalLines = await listQuoteLines(app.db, quoteId);
    await openQuote(app, quoteId);

    await tap("New revision");
    await tap(/^Discount/);
    await fillIn("Discount", "10");
    await tap("Save");
    await tap("Back");

    expect(screen.getByRole("button", { name: "Q-2026-0001/R2" })).toHaveTextContent(/₺8,910\.00Draft$/);
    expect(await getQuote(app.db, quoteId)).toEqual({ ...original, superseded: true });
    expect(await listQuoteLines(app.db, quoteId)).toEqual(originalLines);

    await tap("Q-2026-0001/R2");
    await chooseMenuItem("Revisions");
    await tap("Revision 1");

    expect(screen.getByText("Superseded")).toBeOnTheScreen();
    expect(screen.getByLabelText("Total: ₺9,900.00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Discount/ })).toBeNull();
  });

  test("a double tap creates one revision", async () => {
    await openQuote(app, quoteId);

    await doubleTap("New revision");

    expect(await listRevisions(app.db, quoteId)).toHaveLength(2);
  });

  test("the newest revision is reachable from a superseded one", async () => {
    await createRevision(app.db, quoteId);
    await openQuote(app, quoteId);

    await tap("Revisions");
    await tap("Revision 2");

    expect(screen.getByRole("heading", { name: "Q-2026-0001/R2" })).toBeOnTheScreen();
  });

  test("deleting a draft revision opens the previous one, which is current again", async () => {
    await openQuote(app, await createRevision(app.db, quoteId));

    await chooseMenuItem("Delete draft");
    await tap("Delete draft");

    expect(screen.getByRole("heading", { name: "Q-2026-0001" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Mark approved" })).toBeOnTheScreen();
  });

  test("a full disk leaves the quote current", async () => {
    const { appDriver } = await openQuote(app, quoteId);
    await fillStorage(appDriver);

    await tap("New revision");

    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(await listRevisions(app.db, quoteId)).toMatchObject([{ superseded: false }]);
  });
});

describe.each([
  ["Mark approved", "approved"],
  ["Mark lost", "lost"],
])("%s", (label, status) => {
  test("changes nothing when the question is cancelled", async () => {
    await openQuote(app, quoteId);
    await tap(label);

    await tap("Cancel");

    expect(await getStatus()).toBe("sent");
  });

  test("closes the quote when the question is confirmed", async () => {
    await openQuote(app, quoteId);
    await tap(label);

    await tap(label);

    expect(await getStatus()).toBe(status);
  });

  test("cancels the expiry notification", async () => {
    const { notifications } = app.services;
    notifications.setPermission("granted");
    await openQuote(app, quoteId);
    await waitFor(async () => expect(await notifications.listScheduled()).toHaveLength(1));

    await tap(label);
    await tap(label);

    await waitFor(async () => expect(await notifications.listScheduled()).toEqual([]));
  });
});

test("deleting the only draft returns to an empty Home", async () => {
  await openDraft();

  await chooseMenuItem("Delete draft");
  await tap("Delete draft");

  expect(screen.getByText("No quotes yet")).toBeOnTheScreen();
});
