const RECORD_ID_PARAMS = { QuoteEditor: "quoteId", Job: "jobId", Customer: "customerId" };

/** Returns the id of the record that a route shows, or undefined. The navigator holds each record at most once. */
export function getRecordId(routeName, params) {
  return routeName in RECORD_ID_PARAMS ? params[RECORD_ID_PARAMS[routeName]] : undefined;
}

/** Returns to the record's screen if it is in the stack. Quotes, jobs and customers link to each other in a cycle. */
export function openRecord(navigation, routeName, params) {
  navigation.navigate(routeName, params, { pop: true });
}

export function isJobOpen(navigation, jobId) {
  return navigation.getState().routes.some(({ name, params }) => name === "Job" && params.jobId === jobId);
}
