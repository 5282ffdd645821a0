/** A job created together with a quote has no title, so it is named by its reference or its date. */
export function getJobTitle(job, format) {
  if (job.title) return job.title;
  if (job.reference) return job.reference;
  return job.createdAt
    ? format.t("job.untitledOnDate", { date: format.formatDate(job.createdAt) })
    : format.t("job.untitled");
}

/** Names the records that are deleted together with a customer or a job. */
export function describeDeletion({ jobCount = 0, measurementCount, photoCount }, { t }) {
  const records = [
    jobCount > 0 && t("job.jobCount", { count: jobCount }),
    measurementCount > 0 && t("job.measurementCount", { count: measurementCount }),
    photoCount > 0 && t("job.photoCount", { count: photoCount }),
  ].filter(Boolean);
  if (records.length === 0) return t("job.deletionIsFinal");
  const last = records.pop();
  const list = records.length > 0 ? t("job.recordList", { first: records.join(", "), last }) : last;
  return t("job.deletionIncludes", { list });
}
