import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import {
  createMeasurement,
  getMeasurement,
  listJobMeasurements,
  listMeasurements,
  updateMeasurement,
} from "../../src/db/measurements";
import { createShapeTemplate, deleteShapeTemplate, listShapeTemplates } from "../../src/db/shapeTemplates";
import { insertRows } from "../../src/db/rows";
import { createTestApp } from "../support/createTestApp";

const PANELS = { shape: "rectangle", dimensions: { a: "120", b: "250" }, pieceCount: 3 };
const getLabels = (measurements) => measurements.map(({ label }) => label);

let db;
let services;
let balconyId;
let kitchenId;

beforeEach(async () => {
  ({ db, services } = await createTestApp());
  balconyId = await createJob(db, { customerId: await createCustomer(db, { name: "Işık" }), title: "Balcony" });
  services.clock.setNow(new Date(2026, 3, 1));
  kitchenId = await createJob(db, { customerId: await createCustomer(db, { name: "Demir" }), title: "Kitchen" });
});

async function createMixedMeasurements() {
  await createMeasurement(db, { ...PANELS, jobId: kitchenId, label: "Worktop" });
  await createMeasurement(db, { ...PANELS, jobId: balconyId, label: "Front", note: "Bronze tint" });
  await createMeasurement(db, { ...PANELS, label: "Offcut" });
  await createMeasurement(db, { ...PANELS, jobId: balconyId, label: "Side" });
}

test("stores the quantity and unit that follow from the dimensions", async () => {
  expect(await getMeasurement(db, await createMeasurement(db, PANELS))).toMatchObject({ quantity: "9", unit: "m2" });
});

test("an update recalculates the quantity", async () => {
  const id = await createMeasurement(db, PANELS);
  await updateMeasurement(db, id, { shape: "length", dimensions: { a: "445" } });
  expect(await getMeasurement(db, id)).toMatchObject({ quantity: "4.45", unit: "m" });
});

test("a job lists its measurements in the order that they were taken", async () => {
  await createMixedMeasurements();
  expect(getLabels(await listJobMeasurements(db, balconyId))).toEqual(["Front", "Side"]);
});

test("a measurement that is given a job goes to the end of that job", async () => {
  const id = await createMeasurement(db, { ...PANELS, label: "Moved" });
  await createMixedMeasurements();
  await updateMeasurement(db, id, { ...PANELS, label: "Moved", jobId: balconyId });
  expect(getLabels(await listJobMeasurements(db, balconyId))).toEqual(["Front", "Side", "Moved"]);
});

describe("listMeasurements", () => {
  beforeEach(createMixedMeasurements);

  test("starts with the measurements that have no job, then the newest job", async () => {
    expect(getLabels(await listMeasurements(db, { limit: 10 }))).toEqual(["Offcut", "Worktop", "Side", "Front"]);
  });

  test("continues inside a job after the previous page", async () => {
    const firstPage = await listMeasurements(db, { limit: 3 });
    expect(getLabels(await listMeasurements(db, { after: firstPage[2], limit: 3 }))).toEqual(["Front"]);
  });

  test.each([
    ["label", "offc", ["Offcut"]],
    ["note", "BRONZE", ["Front"]],
    ["job", "kitchen", ["Worktop"]],
    ["customer", "isik", ["Side", "Front"]],
  ])("searches by %s", async (_, query, expected) => {
    expect(getLabels(await listMeasurements(db, { query, limit: 10 }))).toEqual(expected);
  });

  test("reads a page with one indexed query and no sort", async () => {
    const [after] = await listMeasurements(db, { limit: 1 });
    const queries = services.sqlite.recordQueries();
    await listMeasurements(db, { after, limit: 30 });
    expect(queries).toHaveLength(1);
    const plan = await db.getAll(`EXPLAIN QUERY PLAN ${queries[0].sql}`, queries[0].params);
    expect(plan.map(({ detail }) => detail).join("\n")).not.toMatch(/SCAN|TEMP B-TREE/);
  });
});

describe("shape templates", () => {
  const WINDOW = { name: "Window", shape: "rectangle", unit: "m2", hasHeight: false };

  beforeEach(() =>
    insertRows(db, "shapeTemplates", [
      { ...WINDOW, id: "gate", name: "Gate", tradeCode: "metalwork", builtIn: true },
      { ...WINDOW, id: "pane", name: "Pane", tradeCode: "glass", builtIn: true },
    ]),
  );

  test("lists own templates, then the current trade's, then the others", async () => {
    await createShapeTemplate(db, WINDOW);
    expect((await listShapeTemplates(db)).map(({ name }) => name)).toEqual(["Window", "Pane", "Gate"]);
  });

  test("deleting an own template keeps its measurements", async () => {
    const templateId = await createShapeTemplate(db, WINDOW);
    const id = await createMeasurement(db, { ...PANELS, templateId });
    await deleteShapeTemplate(db, templateId);
    expect(await getMeasurement(db, id)).toMatchObject({ templateId: null, quantity: "9" });
  });

  test("a built-in template cannot be deleted", async () => {
    await deleteShapeTemplate(db, "pane");
    expect(await listShapeTemplates(db)).toHaveLength(2);
  });
});
