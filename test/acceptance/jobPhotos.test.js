import { screen } from "@testing-library/react-native";
import { createMeasurement } from "../../src/db/measurements";
import { getPhoto, listJobPhotos } from "../../src/db/photos";
import { updateSettings } from "../../src/db/settings";
import { getStoragePath } from "../../src/domain/storagePaths";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto } from "../support/photos";
import { getCurrentRoute, openRoute, renderApp } from "../support/renderApp";
import { fillStorage } from "../support/storageFull";
import { doubleTap, tap } from "../support/user";

let app;
let jobId;

beforeEach(async () => {
  ({ app, jobId } = await createAppWithJob());
});

async function openJob() {
  const renderedApp = await renderApp(app);
  await openRoute("Job", { jobId });
  return renderedApp;
}

test("a photo from the camera opens in the editor", async () => {
  app.services.images.queueImage();
  await openJob();
  await tap("Add photo");
  await tap("Take a photo");
  const [photo] = await listJobPhotos(app.db, jobId);
  expect(getCurrentRoute()).toMatchObject({ name: "PhotoEditor", params: { photoId: photo.id } });
});

test("a measurement can be written on a photo that its job already has", async () => {
  const photoId = await createTestPhoto(app, jobId);
  const measurementId = await createMeasurement(app.db, { jobId, shape: "length", dimensions: { a: "445" } });
  await renderApp(app);
  await openRoute("MeasurementEditor", { measurementId });
  await tap("Annotate photo");
  await tap("Use a photo of this job");
  await tap("Photo 1");
  expect(getCurrentRoute()).toMatchObject({ name: "PhotoEditor", params: { photoId, measurementId } });
});

test("a double tap on the camera adds one photo", async () => {
  app.services.images.queueImage();
  app.services.images.queueImage();
  await openJob();
  await tap("Add photo");
  await doubleTap("Take a photo");
  expect(await listJobPhotos(app.db, jobId)).toHaveLength(1);
});

describe("a denied camera", () => {
  beforeEach(async () => {
    app.services.images.setCameraDenied(true);
    await openJob();
    await tap("Add photo");
    await tap("Take a photo");
  });

  test("is explained", () => {
    expect(screen.getByText(/needs the camera to photograph the job/)).toBeOnTheScreen();
  });

  test("offers the gallery", async () => {
    app.services.images.queueImage();
    await tap("Choose from gallery");
    expect(await listJobPhotos(app.db, jobId)).toHaveLength(1);
  });

  test("offers the phone's settings", async () => {
    await tap("Open Settings");
    expect(app.services.device.openSettingsCount).toBe(1);
  });
});

test("an unreadable image gets a message", async () => {
  app.services.images.queueImage({ bytes: new Uint8Array(64) });
  await openJob();
  await tap("Add photo");
  await tap("Choose from gallery");
  expect(screen.getByText("That picture could not be read. Try another one.")).toBeOnTheScreen();
});

test("a full disk is reported before the camera opens", async () => {
  const takePhoto = jest.spyOn(app.services.images, "takePhoto");
  const { appDriver } = await openJob();
  await fillStorage(appDriver);
  await tap("Add photo");
  await tap("Take a photo");
  expect(screen.getByText("Storage full, not saved")).toBeOnTheScreen();
  expect(takePhoto).not.toHaveBeenCalled();
});

test("a photo taken while Android killed the app opens at the next start", async () => {
  await updateSettings(app.db, { pendingPhotoJobId: jobId });
  app.services.images.setPendingImage();
  await renderApp(app);
  expect(await screen.findByTestId("photoArea")).toBeOnTheScreen();
  expect(await listJobPhotos(app.db, jobId)).toHaveLength(1);
});

test("a photo whose file is missing says so and can be deleted", async () => {
  const photo = await getPhoto(app.db, await createTestPhoto(app, jobId));
  await app.services.files.remove(getStoragePath(photo.filePath));
  await openJob();
  await tap("Photo 1");
  expect(await screen.findByText("This photo’s file is missing")).toBeOnTheScreen();
  await tap("Delete photo");
  await tap("Delete photo");
  expect(screen.getByText("Take a photo and write the measurements on it.")).toBeOnTheScreen();
});

test("a job with many photos reads only the first few thumbnails", async () => {
  const options = { image: { width: 60, height: 80 }, annotations: [{ x: 0.5, y: 0.5, text: "Door" }] };
  for (let index = 0; index < 20; index += 1) await createTestPhoto(app, jobId, options);
  const readBytes = jest.spyOn(app.services.files, "readBytes");
  await openJob();
  expect(readBytes.mock.calls.map(([path]) => path.endsWith("-thumbnail.jpg"))).toEqual([true, true, true, true]);
});
