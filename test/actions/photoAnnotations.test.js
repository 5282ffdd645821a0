import { unlinkAnnotations } from "../../src/actions/photoAnnotations";
import { getAnnotatedPhoto } from "../../src/db/annotatedPhotos";
import { createMeasurement, deleteMeasurementRow, getMeasurement, updateMeasurement } from "../../src/db/measurements";
import { getAnnotationText } from "../../src/i18n/annotationText";
import { createAppWithJob } from "../support/jobFixtures";
import { FRONT } from "../support/measurementFixtures";
import { createTestPhoto } from "../support/photos";

let app;
let photoId;
let measurementId;

beforeEach(async () => {
  let jobId;
  ({ app, jobId } = await createAppWithJob());
  measurementId = await createMeasurement(app.db, { jobId, ...FRONT });
  photoId = await createTestPhoto(app, jobId, {
    annotations: [
      { x: 0.5, y: 0.5, measurementId },
      { x: 0.1, y: 0.1, endX: 0.1, endY: 0.9, measurementId, dimensionKey: "b" },
    ],
  });
});

async function listTexts() {
  const { annotations, measurements } = await getAnnotatedPhoto(app.db, photoId);
  return annotations
    .map((annotation) => getAnnotationText(annotation, measurements, app.format))
    .map(({ value, caption }) => [value, caption].join(" | ").replace(/\u00a0/g, " "));
}

test("linked annotations follow an edited measurement", async () => {
  await updateMeasurement(app.db, measurementId, { ...FRONT, dimensions: { a: "100", b: "200" } });
  expect(await listTexts()).toEqual(["100 × 200 cm × 3 | Front · 6.000 m²", "200 cm | "]);
});

test("a line linked to a dimension that the new shape lacks shows a question mark", async () => {
  await updateMeasurement(app.db, measurementId, { shape: "circle", dimensions: { a: "100" } });
  expect((await listTexts())[1]).toBe("? | ");
});

test("unlinked annotations read the same after the measurement is deleted", async () => {
  await unlinkAnnotations(app.db, await getMeasurement(app.db, measurementId), app.format);
  await deleteMeasurementRow(app.db, measurementId);
  expect(await listTexts()).toEqual(["120 × 250 cm × 3 | Front · 9.000 m²", "250 cm | "]);
});
