import { getAnnotatedPhoto, listAnnotatedPhotos } from "../../src/db/annotatedPhotos";
import { createMeasurement } from "../../src/db/measurements";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto } from "../support/photos";
import { explainQueries } from "../support/queryPlans";

let app;
let jobId;

beforeEach(async () => {
  ({ app, jobId } = await createAppWithJob());
  for (const texts of [["Door", "Sill"], [], ["Rail"]]) {
    await createTestPhoto(app, jobId, { annotations: texts.map((text) => ({ x: 0.5, y: 0.5, text })) });
  }
});

test("each photo has its own annotations in drawing order", async () => {
  const annotatedPhotos = await listAnnotatedPhotos(app.db, jobId);
  expect(annotatedPhotos.map(({ annotations }) => annotations.map(({ text }) => text))).toEqual([
    ["Door", "Sill"],
    [],
    ["Rail"],
  ]);
});

test("a job's photos are read in three queries that scan and sort nothing", async () => {
  const plans = await explainQueries(app, () => listAnnotatedPhotos(app.db, jobId));
  expect(plans).toHaveLength(3);
  expect(plans.join("\n")).not.toMatch(/SCAN|TEMP B-TREE/);
});

test("a photo is read with the measurements that it links, not all of its job's", async () => {
  const fields = { jobId, shape: "length", dimensions: { a: "100" } };
  const measurementId = await createMeasurement(app.db, { ...fields, label: "Linked" });
  await createMeasurement(app.db, { ...fields, label: "Unlinked" });
  const photoId = await createTestPhoto(app, jobId, { annotations: [{ x: 0.5, y: 0.5, measurementId }] });

  expect((await getAnnotatedPhoto(app.db, photoId)).measurements).toMatchObject([{ label: "Linked" }]);
});
