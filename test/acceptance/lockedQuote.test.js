import { screen } from "@testing-library/react-native";
import { markSent } from "../../dev/sampleData/markSent";
import { updateCustomer } from "../../src/db/customers";
import { updateJob } from "../../src/db/jobs";
import { closeQuote, createRevision } from "../../src/db/quoteLifecycle";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";
import { openQuote } from "../support/quoteEditor";
import { createDraftFixture } from "../support/quoteFixtures";
import { getCurrentRoute } from "../support/renderApp";
import { tap } from "../support/user";

let app;
let quote;

beforeEach(async () => {
  app = await createTestApp();
  quote = await getQuote(app.db, await createDraftFixture(app, { phone: "0555 000 00 00" }));
  await updateJob(app.db, quote.jobId, { title: "Balcony" });
  await markSent(app, quote.id);
});

test("shows its customer and job as they were sent", async () => {
  await updateCustomer(app.db, quote.customerId, { name: "Hill School" });
  await updateJob(app.db, quote.jobId, { title: "Terrace" });
  await openQuote(app, quote.id);
  expect(screen.getByRole("button", { name: "Harbour Café" })).toHaveTextContent(/Balcony/);
});

test("can be followed up before it expires", async () => {
  await openQuote(app, quote.id);
  await tap("Follow up");
  expect(app.services.sharing.chats).toEqual([
    {
      phone: "905550000000",
      text: "Hello Harbour Café, have you had a chance to look at our quote Q-2026-0001 for ₺9,900.00? It is valid until 30 Mar 2026.",
    },
  ]);
});

test("leads to its job's workshop sheet once approved", async () => {
  await closeQuote(app.db, quote.id, "approved");
  await openQuote(app, quote.id);
  await tap("Workshop sheet");
  expect(getCurrentRoute()).toMatchObject({ name: "WorkshopSheet", params: { jobId: quote.jobId } });
});

test.each(["Send again", "Share elsewhere"])("has no %s in its menu once superseded", async (label) => {
  await createRevision(app.db, quote.id);
  await openQuote(app, quote.id);
  await tap("More actions");
  expect(screen.queryByRole("button", { name: label })).toBeNull();
});
