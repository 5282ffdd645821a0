import { screen } from "@testing-library/react-native";
import { createMeasurement } from "../../src/db/measurements";
import { createTestApp } from "../support/createTestApp";
import { createTestJob } from "../support/jobFixtures";
import { typeFields } from "../support/keypad";
import { openRoute, renderApp } from "../support/renderApp";
import { fillIn, tap } from "../support/user";

async function renderMeasuredApp() {
  const app = await createTestApp();
  const jobId = await createTestJob(app.db);
  const front = { label: "Front", note: "Bronze tint", dimensions: { a: "120", b: "250" }, pieceCount: 3 };
  await createMeasurement(app.db, { jobId, shape: "rectangle", ...front });
  await createMeasurement(app.db, { jobId, shape: "rectangle", label: "Side", dimensions: { a: "100", b: "250" } });
  await createMeasurement(app.db, { jobId, shape: "length", label: "Rail", dimensions: { a: "300" }, pieceCount: 2 });
  await createMeasurement(app.db, { jobId, shape: "length", label: "Sill", dimensions: { a: "125" } });
  await createMeasurement(app.db, { shape: "circle", label: "Table top", dimensions: { a: "100" } });
  await renderApp(app);
  return jobId;
}

describe("the Measurements list", () => {
  test("groups measurements under their job, or under No job", async () => {
    await renderMeasuredApp();
    await tap("Measurements");
    const texts = screen.getAllByText(/^(No job|Table top|Balcony|Front)$/).map((text) => text.props.children);
    expect(texts).toEqual(["No job", "Table top", "Balcony", "Front"]);
  });

  test("finds a measurement by its note", async () => {
    await renderMeasuredApp();
    await tap("Measurements");
    await fillIn("Search measurements", "bronze");
    expect(screen.getByText("Front")).toBeOnTheScreen();
    expect(screen.queryByText("Side")).toBeNull();
  });

  test("says when nothing matches", async () => {
    await renderMeasuredApp();
    await tap("Measurements");
    await fillIn("Search measurements", "roof");
    expect(screen.getByText("Nothing matches “roof”.")).toBeOnTheScreen();
  });

  test("shows a first measurement in place of the empty state", async () => {
    await renderApp();
    await tap("Measurements");
    expect(screen.getByText("No measurements yet")).toBeOnTheScreen();
    await tap("New measurement");
    await typeFields("120", "250", "3");
    await tap("Save");
    expect(screen.getByText("120 × 250 cm × 3")).toBeOnTheScreen();
  });
});

describe("a job's measurements", () => {
  beforeEach(async () => openRoute("Job", { jobId: await renderMeasuredApp() }));

  test("are totalled per unit", () => {
    expect(screen.getByText("11.500 m²")).toBeOnTheScreen();
    expect(screen.getByText("7.250 m")).toBeOnTheScreen();
  });

  test("a duplicate is added to the total", async () => {
    await tap("Actions for Front");
    await tap("Duplicate");
    expect(screen.getByText("20.500 m²")).toBeOnTheScreen();
  });

  test("a deleted one leaves the list", async () => {
    await tap("Actions for Front");
    await tap("Delete");
    await tap("Delete");
    expect(screen.queryByText("Front")).toBeNull();
  });
});
