import * as measurementText from "../../src/i18n/measurementText";
import * as jobText from "../../src/i18n/jobText";
import { openDraft } from "../support/quoteEditor";
import { GLASS_LINE } from "../support/quoteFixtures";
import { fillIn, tap } from "../support/user";

async function startEditingSecondLine(lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) => ({ ...GLASS_LINE, description: `Line ${index + 1}` }));
  const editor = await openDraft({ lines });
  await tap("Line 2");
  await fillIn("Quantity", "4");
  return editor;
}

afterEach(() => jest.restoreAllMocks());

test("editing one line of 200 renders only that row", async () => {
  await startEditingSecondLine(200);
  // Each render of a row describes its billed minimum once.
  const describeRow = jest.spyOn(measurementText, "describeBilledMinimum");
  await tap("Save");
  expect(describeRow.mock.calls.map(([line]) => line.description)).toEqual(["Line 2"]);
});

test("editing a line does not render the customer card", async () => {
  await startEditingSecondLine(200);
  const getJobTitle = jest.spyOn(jobText, "getJobTitle");
  await tap("Save");
  expect(getJobTitle).not.toHaveBeenCalled();
});

test("editing a line reads no other line", async () => {
  const { services } = await startEditingSecondLine(200);
  const queries = services.sqlite.recordQueries();
  await tap("Save");
  const lineReads = queries.map(({ sql }) => sql).filter((sql) => /FROM quoteLines/.test(sql));
  expect(lineReads).toEqual(["SELECT * FROM quoteLines WHERE id = ?"]);
});
