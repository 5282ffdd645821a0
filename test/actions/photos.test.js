import { addPhotoFromSource, deletePhoto, recoverPendingPhoto } from "../../src/actions/photos";
import { listPhotoAnnotations } from "../../src/db/photoAnnotations";
import { getPhoto, listJobPhotos } from "../../src/db/photos";
import { getSettings, updateSettings } from "../../src/db/settings";
import { isStorageFullError } from "../../src/domain/appError";
import { DATA_DIRECTORY, getStoragePath } from "../../src/domain/storagePaths";
import { createAppWithJob } from "../support/jobFixtures";
import { createTestPhoto, decodeImage } from "../support/photos";
import { fillStorage } from "../support/storageFull";

let app;
let jobId;

beforeEach(async () => {
  ({ app, jobId } = await createAppWithJob());
});

async function listFiles(directory) {
  const { files } = app.services;
  return (await files.exists(directory)) ? files.listDirectory(directory) : [];
}

async function expectNothingStored() {
  expect(await listJobPhotos(app.db, jobId)).toEqual([]);
  expect(await listFiles(`${DATA_DIRECTORY}/media`)).toEqual([]);
  expect(await listFiles("cache/picker")).toEqual([]);
}

describe("addPhotoFromSource", () => {
  test("stores a large photo at 2048 px, by a relative path", async () => {
    const photoId = await createTestPhoto(app, jobId, { image: { width: 2560, height: 1920 } });
    expect(await getPhoto(app.db, photoId)).toMatchObject({
      width: 2048,
      height: 1536,
      filePath: `media/${photoId}.jpg`,
    });
  });

  test("stores a thumbnail of 512 px", async () => {
    const { thumbnailPath } = await getPhoto(app.db, await createTestPhoto(app, jobId));
    const thumbnail = decodeImage(await app.services.files.readBytes(getStoragePath(thumbnailPath)));
    expect(thumbnail).toMatchObject({ width: 384, height: 512 });
  });

  test("deletes the picker's copy, which may hold location data", async () => {
    await createTestPhoto(app, jobId);
    expect(await listFiles("cache/picker")).toEqual([]);
  });

  test("reports a denied camera", async () => {
    app.services.images.setCameraDenied(true);
    expect(await addPhotoFromSource(app, "camera", { jobId })).toEqual({ status: "denied" });
  });

  test("stores the job before the camera opens", async () => {
    let settingsInCamera;
    app.services.images.takePhoto = async () => {
      settingsInCamera = await getSettings(app.db);
      return { status: "cancelled" };
    };
    await addPhotoFromSource(app, "camera", { jobId, measurementId: "m1" });
    expect(settingsInCamera).toMatchObject({ pendingPhotoJobId: jobId, pendingPhotoMeasurementId: "m1" });
  });

  test("refuses an unreadable image and stores nothing", async () => {
    await expect(createTestPhoto(app, jobId, { image: { bytes: new Uint8Array(64) } })).rejects.toMatchObject({
      messageKey: "photoErrors.unreadable",
    });
    await expectNothingStored();
  });

  test.each([
    ["photo", 2048],
    ["thumbnail", 512],
  ])("stores nothing when the disk fills while the %s is written", async (_, failingSize) => {
    const { images, files } = app.services;
    const { importImage } = images;
    images.importImage = async (uri, options) => {
      if (options.maxSize !== failingSize) return importImage(uri, options);
      await files.writeBytes(options.path, new Uint8Array(8));
      throw new Error("ENOSPC: no space left on device");
    };
    expect(isStorageFullError(await createTestPhoto(app, jobId).catch((error) => error))).toBe(true);
    await expectNothingStored();
  });

  test("stores nothing when the disk fills before the row is written", async () => {
    const { images } = app.services;
    const { pickImage } = images;
    images.pickImage = () => fillStorage(app.db).then(pickImage);
    expect(isStorageFullError(await createTestPhoto(app, jobId).catch((error) => error))).toBe(true);
    await expectNothingStored();
  });
});

describe("recoverPendingPhoto", () => {
  test("imports the photo into the job for which the camera was opened", async () => {
    await updateSettings(app.db, { pendingPhotoJobId: jobId, pendingPhotoMeasurementId: "m1" });
    app.services.images.setPendingImage();
    const result = await recoverPendingPhoto(app);
    const [photo] = await listJobPhotos(app.db, jobId);
    expect(result).toEqual({ photoId: photo.id, measurementId: "m1" });
  });

  test("clears the pending job when the camera was cancelled", async () => {
    await updateSettings(app.db, { pendingPhotoJobId: jobId });
    expect(await recoverPendingPhoto(app)).toBeNull();
    expect((await getSettings(app.db)).pendingPhotoJobId).toBeNull();
  });

  test("discards the photo when its job no longer exists", async () => {
    await updateSettings(app.db, { pendingPhotoJobId: "deleted-job" });
    app.services.images.setPendingImage();
    expect(await recoverPendingPhoto(app)).toBeNull();
    await expectNothingStored();
  });
});

describe("deletePhoto", () => {
  test("deletes the row, its annotations and both files", async () => {
    const photoId = await createTestPhoto(app, jobId, { annotations: [{ x: 0.5, y: 0.5, text: "Front" }] });
    await deletePhoto(app, await getPhoto(app.db, photoId));
    await expectNothingStored();
    expect(await listPhotoAnnotations(app.db, photoId)).toEqual([]);
  });

  test("keeps the files when the row cannot be deleted", async () => {
    const photo = await getPhoto(app.db, await createTestPhoto(app, jobId));
    await fillStorage(app.db);
    await expect(deletePhoto(app, photo)).rejects.toMatchObject({ message: "database or disk is full" });
    expect(await listFiles(`${DATA_DIRECTORY}/media`)).toHaveLength(2);
  });
});
