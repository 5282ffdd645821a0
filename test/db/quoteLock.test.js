import { deleteDraft, markQuoteSent } from "../../src/db/quoteLifecycle";
import {
  addQuoteLines,
  deleteQuoteLine,
  listQuoteLines,
  reorderQuoteLines,
  updateQuoteLine,
} from "../../src/db/quoteLines";
import { updateDraft } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture, createSentFixture, EMPTY_SNAPSHOT, GLASS_LINE } from "../support/quoteFixtures";

let app;
let db;
let quoteId;
let lineId;

beforeEach(async () => {
  app = await createTestApp();
  db = app.db;
  quoteId = await createSentFixture(app);
  lineId = (await listQuoteLines(db, quoteId))[0].id;
});

const expectSqlError = (sql, text) =>
  expect(db.run(sql)).rejects.toMatchObject({ message: expect.stringContaining(text) });

test.each([
  ["updateDraft", () => updateDraft(db, quoteId, { discountValue: "5" })],
  ["addQuoteLines", () => addQuoteLines(db, quoteId, [GLASS_LINE])],
  ["updateQuoteLine", () => updateQuoteLine(db, lineId, { quantity: "1" })],
  ["deleteQuoteLine", () => deleteQuoteLine(db, lineId)],
  ["reorderQuoteLines", () => reorderQuoteLines(db, quoteId, [lineId])],
  ["deleteDraft", () => deleteDraft(db, quoteId)],
  ["markQuoteSent", () => markQuoteSent(db, quoteId, EMPTY_SNAPSHOT)],
])("%s refuses a sent quote with a message for the user", async (_, write) => {
  await expect(write()).rejects.toMatchObject({ messageKey: "quoteErrors.locked" });
});

test.each([
  "DELETE FROM quotes",
  "DELETE FROM quoteLines",
  "UPDATE quoteSnapshots SET content = '{}'",
  "DELETE FROM quoteSnapshots",
  `INSERT INTO quoteLines (id, quoteId, lineageId, position, kind, description)
   SELECT 'new', id, 'new', 1, 'section', 'Kitchen' FROM quotes`,
])("SQLite refuses %s", async (sql) => {
  await expectSqlError(sql, "quote is locked");
});

test.each([
  ["quotes", ["superseded", "status", "searchKey", "updatedAt", "closedAt"]],
  ["quoteLines", ["measurementId"]],
])("SQLite refuses an update of every column of %s except %j", async (table, unlockedColumns) => {
  const columns = await db.getAll("SELECT name FROM pragma_table_info(?)", [table]);

  for (const { name } of columns.filter((column) => !unlockedColumns.includes(column.name))) {
    await expectSqlError(`UPDATE ${table} SET ${name} = ${name}`, "quote is locked");
  }
});

test("SQLite refuses to make a sent quote a draft again", async () => {
  await expectSqlError("UPDATE quotes SET status = 'draft'", "transition is not allowed");
});

test("SQLite refuses to send a draft without a total", async () => {
  await createDraftFixture(app, { lines: [] });

  await expectSqlError("UPDATE quotes SET status = 'sent' WHERE status = 'draft'", "transition is not allowed");
});
