import { startQuote } from "../../src/actions/startQuote";
import { createCustomer, getCustomer, setCustomerArchived } from "../../src/db/customers";
import { getQuote } from "../../src/db/quotes";
import { createTestApp } from "../support/createTestApp";

const NEW_CUSTOMER = { newCustomer: { name: "Hill School", phone: "0555 000 00 00" } };

test("creates the customer, an untitled job and a draft", async () => {
  const app = await createTestApp();

  const quote = await getQuote(app.db, await startQuote(app, NEW_CUSTOMER));

  expect(quote).toMatchObject({
    status: "draft",
    customerName: "Hill School",
    customerPhone: "0555 000 00 00",
    jobTitle: "",
  });
});

test("uses an existing customer", async () => {
  const app = await createTestApp();
  const customerId = await createCustomer(app.db, { name: "Hill School" });

  expect(await getQuote(app.db, await startQuote(app, { customerId }))).toMatchObject({ customerId });
});

test("restores an archived customer", async () => {
  const app = await createTestApp();
  const customerId = await createCustomer(app.db, { name: "Hill School" });
  await setCustomerArchived(app.db, customerId, true);

  await startQuote(app, { customerId });

  expect((await getCustomer(app.db, customerId)).archived).toBe(false);
});

test("leaves no customer or job when the draft cannot be written", async () => {
  const app = await createTestApp();
  await app.db.exec("CREATE TRIGGER failInsert BEFORE INSERT ON quotes BEGIN SELECT RAISE(ABORT, 'injected'); END");

  await expect(startQuote(app, NEW_CUSTOMER)).rejects.toMatchObject({ message: "injected" });

  expect(await app.db.getAll("SELECT id FROM customers UNION ALL SELECT id FROM jobs")).toEqual([]);
});
