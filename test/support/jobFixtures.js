import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";
import { createMeasurement } from "../../src/db/measurements";
import { createPhoto } from "../../src/db/photos";
import { createMediaPath, getStoragePath } from "../../src/domain/storagePaths";
import { createTestApp } from "./createTestApp";
import { createImageBytes } from "./services/nodeImages";

/** Creates a customer with the job "Balcony", unless `fields` say otherwise. Resolves to the job's id. */
export async function createTestJob(db, { customerName = "Ayşe Demir", ...fields } = {}) {
  return createJob(db, { customerId: await createCustomer(db, { name: customerName }), title: "Balcony", ...fields });
}

/** Returns `{ app, customerId, jobId }` for the job "Balcony" of the customer "Park Apartments". */
export async function createAppWithJob(options) {
  const app = await createTestApp(options);
  const customerId = await createCustomer(app.db, { name: "Park Apartments" });
  const jobId = await createJob(app.db, { customerId, title: "Balcony" });
  return { app, customerId, jobId };
}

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
