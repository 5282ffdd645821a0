import { createFormat } from "../../src/i18n/format";
import { getJobTitle } from "../../src/i18n/jobText";

const format = createFormat({ language: "en", locale: "en-GB" });
const createdAt = new Date(2026, 2, 15, 10).getTime();

test.each([
  [{ title: "Balcony", reference: "A-12", createdAt }, "Balcony"],
  [{ title: "", reference: "34 ABC 123", createdAt }, "34 ABC 123"],
  [{ title: "", reference: "", createdAt }, "Job of 15 Mar 2026"],
  [{ title: "" }, "Untitled job"],
])("the job %j is called %j", (job, expectedTitle) => {
  expect(getJobTitle(job, format)).toBe(expectedTitle);
});
