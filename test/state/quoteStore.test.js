import { listQuoteLines } from "../../src/db/quoteLines";
import { yieldToEventLoop } from "../../src/domain/chunkedWork";
import { createQuoteStore } from "../../src/state/quoteStore";
import { createTestApp } from "../support/createTestApp";
import { createDraftFixture } from "../support/quoteFixtures";

test("a reload that started before a line edit does not leave the earlier total", async () => {
  const app = await createTestApp();
  const quoteId = await createDraftFixture(app);
  const [line] = await listQuoteLines(app.db, quoteId);
  const store = createQuoteStore(app.db, quoteId);
  const disconnect = store.connect();
  await store.reload();
  await yieldToEventLoop();

  await Promise.all([store.reload(), store.editLine(line.id, { quantity: "1" })]);
  disconnect();

  expect(store.getState().quote.totalAmount).toBe("1100");
});
