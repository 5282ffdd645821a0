import { createJob } from "../../src/db/jobs";
import { createMeasurement } from "../../src/db/measurements";
import { createPhoto } from "../../src/db/photos";
import { createMediaPath, getStoragePath } from "../../src/domain/storagePaths";
import { createImageBytes } from "./services/nodeImages";

/** Creates the job "Balcony" with two measurements and one photo, files included. Returns the job's id. */
export async function createMeasuredJob({ db, services }, customerId) {
  const jobId = await createJob(db, { customerId, title: "Balcony" });
  await createMeasurement(db, { jobId, label: "Front", shape: "rectangle", dimensions: { a: "120", b: "250" } });
  await createMeasurement(db, { jobId, label: "Rail", shape: "length", dimensions: { a: "500" } });

  const [filePath, thumbnailPath] = [db.createId(), db.createId()].map((id) => createMediaPath(id, "jpg"));
  for (const path of [filePath, thumbnailPath])
    await services.files.writeBytes(getStoragePath(path), createImageBytes());
  await createPhoto(db, { id: db.createId(), jobId, filePath, thumbnailPath, width: 400, height: 300 });
  return jobId;
}
