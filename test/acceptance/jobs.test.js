import { screen } from "@testing-library/react-native";
import { createCustomer } from "../../src/db/customers";
import { createDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createMeasuredJob } from "../support/jobFixtures";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, tap } from "../support/user";

async function openCustomer(arrange) {
  const app = await createTestApp();
  const customerId = await createCustomer(app.db, { name: "Hill School" });
  const jobId = await createMeasuredJob(app, customerId);
  await arrange?.(app, { customerId, jobId });
  const renderedApp = await renderApp(app);
  await openRoute("Customer", { customerId });
  return { ...renderedApp, jobId };
}

async function openJob(arrange) {
  const app = await openCustomer(arrange);
  await tap("Balcony");
  return app;
}

describe("a new job", () => {
  async function startNewJob() {
    const app = await openCustomer();
    await tap("New job");
    await fillIn("Job title", "Front bumper");
    return app;
  }

  test("opens with its reference and site address", async () => {
    await startNewJob();
    await fillIn("Reference", "34 ABC 123");
    await fillIn("Site address", "12 Park Road");
    await tap("Save");
    expect(getCurrentRoute().name).toBe("Job");
    for (const text of ["Front bumper", "34 ABC 123", "12 Park Road"]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("is created once on a double tap", async () => {
    const { db } = await startNewJob();
    await doubleTap("Save");
    expect(await db.getAll("SELECT id FROM jobs WHERE title = 'Front bumper'")).toHaveLength(1);
  });

  test("keeps its form on a full disk", async () => {
    const { appDriver } = await startNewJob();
    await fillStorage(appDriver);
    await tap("Save");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Job title")).toHaveDisplayValue("Front bumper");
  });

  test("asks before typed text is discarded", async () => {
    await startNewJob();
    await tap("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the job screen", () => {
  test("shows an edited title", async () => {
    await openJob();
    await chooseMenuItem("Edit job");
    await fillIn("Job title", "Back balcony");
    await tap("Save");
    expect(screen.getByRole("heading", { name: "Back balcony" })).toBeOnTheScreen();
  });

  test.each([
    ["New measurement", "MeasurementEditor"],
    ["Workshop sheet", "WorkshopSheet"],
  ])("%s opens for this job", async (label, routeName) => {
    const { jobId } = await openJob();
    await tap(label);
    expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { jobId } });
  });

  test("starts one quote for the job on a double tap", async () => {
    const { db, jobId } = await openJob();
    await doubleTap("New quote");
    expect(await db.getAll("SELECT jobId FROM quotes")).toEqual([{ jobId }]);
  });

  test("returns to the open customer card instead of opening another", async () => {
    await openJob();
    await tap("Hill School");
    await tap("Back");
    expect(getCurrentRoute().name).toBe("Home");
  });
});

describe("deleting a job", () => {
  test("lists the records that are deleted with it", async () => {
    await openJob();
    await chooseMenuItem("Delete job");
    expect(screen.getByText("This also deletes 2 measurements and 1 photo, and cannot be undone.")).toBeOnTheScreen();
  });

  test("returns to the customer's card without it", async () => {
    await openJob();
    await chooseMenuItem("Delete job");
    await tap("Delete job");
    expect(await screen.findByText(/^No jobs yet/)).toBeOnTheScreen();
  });

  test("is refused while it has a quote", async () => {
    await openJob(({ db }, ids) => createDraft(db, ids));
    await chooseMenuItem("Delete job");
    expect(screen.getByText("This job cannot be deleted")).toBeOnTheScreen();
  });
});
