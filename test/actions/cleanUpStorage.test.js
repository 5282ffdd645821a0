import { cleanUpStorage } from "../../src/actions/cleanUpStorage";
import { createCompleteApp } from "../support/backup/completeData";

const AFTER_23_HOURS = new Date(2026, 2, 16, 9, 0);
const AFTER_25_HOURS = new Date(2026, 2, 16, 11, 0);

test.each([
  ["an orphan photo is deleted after a day", "storage/data/media/orphan.jpg", AFTER_25_HOURS, false],
  ["a recent photo without a row is kept", "storage/data/media/orphan.jpg", AFTER_23_HOURS, true],
  ["a job's photo is kept", "storage/data/media/terrace.jpg", AFTER_25_HOURS, true],
  ["a photo that only a sent quote uses is kept", "storage/data/media/sent-photo.jpg", AFTER_25_HOURS, true],
  ["the logo is kept", "storage/data/media/logo.png", AFTER_25_HOURS, true],
  ["a temporary file is deleted after a day", "cache/temp/Q-2026-0001.pdf", AFTER_25_HOURS, false],
  ["a recently shared file is kept", "cache/temp/Q-2026-0001.pdf", AFTER_23_HOURS, true],
  ["a library's cache file is kept", "cache/ImagePicker/photo.jpg", AFTER_25_HOURS, true],
])("%s", async (description, path, now, shouldExist) => {
  const { app } = await createCompleteApp();
  await app.services.files.writeBytes(path, Uint8Array.of(1));
  app.services.clock.setNow(now);
  await cleanUpStorage(app);
  expect(await app.services.files.exists(path)).toBe(shouldExist);
});
