/** A job created together with a quote has no title, so it is named by its reference or its date. */
export function getJobTitle(job, format) {
  if (job.title) return job.title;
  if (job.reference) return job.reference;
  return job.createdAt
    ? format.t("job.untitledOnDate", { date: format.formatDate(job.createdAt) })
    : format.t("job.untitled");
}
