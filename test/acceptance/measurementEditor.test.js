import { screen } from "@testing-library/react-native";
import { seedTrade } from "../../src/actions/seedTrade";
import { createMeasurement, getMeasurement, listMeasurements } from "../../src/db/measurements";
import { createTestApp } from "../support/createTestApp";
import { createTestJob } from "../support/jobFixtures";
import { typeFields, typeOnKeypad } from "../support/keypad";
import { FRONT } from "../support/measurementFixtures";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { chooseMenuItem, doubleTap, fillIn, tap } from "../support/user";

let app;

async function openNewMeasurement(options) {
  app = await renderApp(await createTestApp(options));
  await openRoute("MeasurementEditor");
}

async function openStoredMeasurement() {
  app = await createTestApp();
  const measurementId = await createMeasurement(app.db, { ...FRONT, jobId: await createTestJob(app.db) });
  await renderApp(app);
  await openRoute("MeasurementEditor", { measurementId });
  return measurementId;
}

const listStoredMeasurements = () => listMeasurements(app.db, { limit: 10 });

test("acceptance check 2: a rectangle of 120 × 250 cm with count 3 shows 9.000 m²", async () => {
  app = await createTestApp();
  const jobId = await createTestJob(app.db);
  await renderApp(app);
  await openRoute("Job", { jobId });
  await tap("New measurement");
  await typeFields("120", "250", "3");
  expect(screen.getByText("9.000 m²")).toBeOnTheScreen();
});

test("an opening past the limit of 20 is refused with the limit", async () => {
  await openNewMeasurement();
  for (let openingNumber = 1; openingNumber <= 21; openingNumber++) await tap("Add opening");
  expect(screen.getByText("A measurement holds at most 20 openings.")).toBeOnTheScreen();
});

describe("an L with legs 300 and 200 and depth 60", () => {
  beforeEach(async () => {
    await openNewMeasurement();
    await tap("L");
    await typeFields("300", "200", "60");
  });

  test("acceptance check 3: it shows area 2.640 m² and run 5.000 m", () => {
    expect(screen.getByText("2.640 m²")).toBeOnTheScreen();
    expect(screen.getByText("Run 5.000 m")).toBeOnTheScreen();
  });

  test("acceptance check 3: changing the depth to 250 shows a validation error", async () => {
    await tap("Depth: 60");
    await typeOnKeypad("250");
    expect(screen.getByText("Depth must be smaller than each leg.")).toBeOnTheScreen();
    expect(screen.queryByText(/^\d.* m²$/)).toBeNull();
  });

  test("it is saved as a run when Run is chosen", async () => {
    await tap("Run");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([{ quantity: "5", unit: "m" }]);
  });
});

describe("typing", () => {
  test("the editor opens with the last used shape", async () => {
    await openNewMeasurement({ settings: { lastShape: "circle" } });
    expect(screen.getByRole("button", { name: "Diameter: empty", selected: true })).toBeOnTheScreen();
  });

  test("a less common shape is chosen under More", async () => {
    await openNewMeasurement();
    await tap("More");
    await tap("Trapezoid");
    await typeFields("300", "200", "150");
    expect(screen.getByText("3.750 m²")).toBeOnTheScreen();
  });

  test("the keypad types a comma in Turkish", async () => {
    await openNewMeasurement({ deviceLocale: "tr-TR", settings: { lastShape: "length" } });
    await typeOnKeypad("12");
    await tap("Ondalık ayırıcı");
    await typeOnKeypad("5");
    expect(screen.getByRole("button", { name: "Uzunluk: 12,5" })).toBeOnTheScreen();
  });

  test("a removed opening is no longer subtracted", async () => {
    await openStoredMeasurement();
    await tap("Add opening");
    await typeFields("50", "40");
    await tap("Remove opening 1");
    expect(screen.getByText("9.000 m²")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  beforeEach(() => openNewMeasurement());

  test("Save names a missing dimension and stores nothing", async () => {
    await typeOnKeypad("120");
    await tap("Save");
    expect(screen.getByText("Height is missing.")).toBeOnTheScreen();
    expect(await listStoredMeasurements()).toEqual([]);
  });

  test("a double tap on Save stores one measurement", async () => {
    await typeFields("120", "250");
    await doubleTap("Save");
    expect(await listStoredMeasurements()).toHaveLength(1);
  });

  test("the label and note are saved with the measurement", async () => {
    await typeFields("120", "250");
    await tap("Label and note");
    await fillIn("Label", "Front");
    await fillIn("Note", "Opens to the left");
    await tap("Done");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([{ label: "Front", note: "Opens to the left" }]);
  });

  test("Save and next stores a row of windows without leaving", async () => {
    await typeFields("120", "140", "2");
    await tap("Save and next");
    await typeFields("80", "140");
    await tap("Save");
    expect((await listStoredMeasurements()).map(({ quantity }) => quantity)).toEqual(["1.12", "3.36"]);
  });

  test("a full disk is reported and the form keeps its contents", async () => {
    await typeFields("120", "250");
    await fillStorage(app.appDriver);
    await tap("Save");
    expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Height: 250" })).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("an untouched form closes without a question", async () => {
    await openStoredMeasurement();
    await tap("Back");
    expect(getCurrentRoute().name).toBe("Home");
  });

  test("typed dimensions are not dropped without a question", async () => {
    await openNewMeasurement();
    await typeOnKeypad("120");
    await tap("Back");
    await tap("Keep editing");
    expect(screen.getByRole("button", { name: "Width: 120" })).toBeOnTheScreen();
  });
});

describe("a stored measurement", () => {
  test("Save updates it", async () => {
    const id = await openStoredMeasurement();
    await typeOnKeypad("100");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([{ id, quantity: "7.5" }]);
  });

  test("Duplicate continues on the copy", async () => {
    await openStoredMeasurement();
    await chooseMenuItem("Duplicate");
    await typeOnKeypad("100");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([
      { label: "Front 2", quantity: "7.5" },
      { label: "Front", quantity: "9" },
    ]);
  });

  test("Delete asks, then removes it", async () => {
    const id = await openStoredMeasurement();
    await chooseMenuItem("Delete");
    expect(screen.getByText("Delete “Front”?")).toBeOnTheScreen();
    await tap("Delete");
    expect(await getMeasurement(app.db, id)).toBeNull();
  });
});

test("Annotate photo asks for a job and saves the measurement in it", async () => {
  app = await createTestApp();
  const jobId = await createTestJob(app.db);
  await renderApp(app);
  await openRoute("MeasurementEditor");
  await typeFields("120", "250");
  await tap("Annotate photo");
  await tap("Balcony");
  expect(await listStoredMeasurements()).toMatchObject([{ jobId }]);
});

describe("templates", () => {
  async function addOwnTemplate() {
    await openNewMeasurement();
    await tap("U");
    await tap("Templates");
    await tap("Save this shape as a template");
    await fillIn("Template name", "Bay window");
    await tap("Save");
  }

  test("a trade's template sets the shape, the height and the label", async () => {
    app = await createTestApp();
    await seedTrade(app, "glass");
    await renderApp(app);
    await openRoute("MeasurementEditor");
    await tap("Templates");
    await tap("Corner balcony");
    await typeFields("300", "120", "160");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([{ label: "Corner balcony", shape: "L", quantity: "6.72" }]);
  });

  test("a user's template sets its shape", async () => {
    await addOwnTemplate();
    await tap("Rectangle");
    await tap("Templates");
    await tap("Bay window");
    expect(screen.getByRole("radio", { name: "U", checked: true })).toBeOnTheScreen();
  });

  test("the measurement can be saved after its template is removed", async () => {
    await addOwnTemplate();
    await tap("Templates");
    await tap("Remove Bay window");
    await tap("Remove");
    await tap("Close");
    await typeFields("200", "300", "150", "60");
    await tap("Save");
    expect(await listStoredMeasurements()).toMatchObject([{ label: "Bay window", templateId: null }]);
  });
});
