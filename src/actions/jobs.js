import { resolveCustomerId } from "../db/customers";
import { countJobRecords, createJob, deleteJobRow } from "../db/jobs";
import { listJobPhotoFiles } from "../db/photos";
import { AppError } from "../domain/appError";
import { deleteUnreferencedFiles } from "./mediaFiles";

/** Creates a job, and its customer if `selection` is a new one, in one transaction. Returns the job's id. */
export function startJob({ db }, selection, fields = {}) {
  return db.runInTransaction(async (tx) =>
    createJob(tx, { ...fields, customerId: await resolveCustomerId(tx, selection) }),
  );
}

/** Deletes a job that has no quotes, with its measurements, photos and photo files. */
export async function deleteJob(app, jobId) {
  const filePaths = await app.db.runInTransaction(async (tx) => {
    const { quoteCount } = await countJobRecords(tx, jobId);
    if (quoteCount > 0) throw new AppError("job.deleteRefusedTitle");
    const photoFiles = await listJobPhotoFiles(tx, jobId);
    await deleteJobRow(tx, jobId);
    return photoFiles;
  });
  await deleteUnreferencedFiles(app, filePaths);
}
