import { screen } from "@testing-library/react-native";
import { updateJob } from "../../src/db/jobs";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, createSentFixture, GLASS_LINE } from "../support/quoteFixtures";
import { getCurrentRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, fillIn, tap } from "../support/user";

const NAME_FIELD = "Customer name";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

const countRows = async (table) => (await app.db.getFirst(`SELECT count(*) AS rowCount FROM ${table}`)).rowCount;

describe("Home", () => {
  test("without quotes it invites the user to create the first", async () => {
    await renderApp(app);

    expect(screen.getByText("No quotes yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "New quote" })).toBeOnTheScreen();
  });

  test("a recent quote shows its customer, number, total and status", async () => {
    await createSentFixture(app);

    await renderApp(app);

    expect(screen.getByRole("button", { name: "Harbour Café" })).toHaveTextContent(/Q-2026-0001.*9,900\.00Sent$/);
  });

  test("a draft with an unpriced line shows no total", async () => {
    await createDraftFixture(app, { lines: [GLASS_LINE, { ...GLASS_LINE, unitPrice: null }] });

    await renderApp(app);

    expect(screen.getByRole("button", { name: "Harbour Café" })).toHaveTextContent(/Q-2026-0001Price missingDraft$/);
  });

  test("a count opens the list filtered by its status", async () => {
    await createDraftFixture(app, { customerName: "Hill School" });
    await createSentFixture(app);
    await renderApp(app);

    await tap("Drafts: 1");

    expect(screen.getByText("Hill School")).toBeOnTheScreen();
    expect(screen.queryByText("Harbour Café")).toBeNull();
  });

  test("its queries do not grow with the number of quotes, and read no line", async () => {
    for (let index = 0; index < 20; index++) await createSentFixture(app, { validUntil: "2026-03-01" });
    const queries = app.services.sqlite.recordQueries();

    await renderApp(app);

    expect(queries.filter(({ sql }) => /FROM\s+quote/.test(sql))).toHaveLength(3);
  });
});

describe("New quote", () => {
  test("opens a draft for a new customer", async () => {
    await renderApp(app);
    await tap("New quote");
    await fillIn(NAME_FIELD, "Hill School");

    await tap("Add customer");

    const { name, params } = getCurrentRoute();
    expect(name).toBe("QuoteEditor");
    expect(await getQuote(app.db, params.quoteId)).toMatchObject({ status: "draft", customerName: "Hill School" });
  });

  test("leaving before a customer is chosen creates nothing", async () => {
    await renderApp(app);
    await tap("New quote");

    await tap("Close");

    expect(await countRows("quotes")).toBe(0);
  });

  test("a double tap creates one customer, one job and one quote", async () => {
    await renderApp(app);
    await doubleTap("New quote");
    await fillIn(NAME_FIELD, "Hill School");

    await doubleTap("Add customer");

    expect(await Promise.all(["customers", "jobs", "quotes"].map(countRows))).toEqual([1, 1, 1]);
  });

  test("a full disk shows the error and keeps the typed name", async () => {
    const { appDriver } = await renderApp(app);
    await tap("New quote");
    await fillIn(NAME_FIELD, "Hill School");
    await fillStorage(appDriver);

    await tap("Add customer");

    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME_FIELD)).toHaveDisplayValue("Hill School");
  });
});

describe("All quotes", () => {
  beforeEach(async () => {
    const { jobId } = await getQuote(app.db, await createDraftFixture(app, { customerName: "Işık Oto" }));
    await updateJob(app.db, jobId, { reference: "34 ABC 123" });
    await createSentFixture(app);
    await renderApp(app);
    await tap("Search quotes");
  });

  test("search finds a quote by its job's reference", async () => {
    await fillIn("Customer, job or number", "34abc");

    expect(screen.getByText("Işık Oto")).toBeOnTheScreen();
    expect(screen.queryByText("Harbour Café")).toBeNull();
  });

  test("a search that a filter empties offers to search all quotes", async () => {
    await tap("Approved");
    await fillIn("Customer, job or number", "isik");

    await tap("Search all quotes");

    expect(screen.getByText("Işık Oto")).toBeOnTheScreen();
  });

  test("an empty filter says so", async () => {
    await tap("Lost");

    expect(screen.getByText("No lost quotes")).toBeOnTheScreen();
  });
});
