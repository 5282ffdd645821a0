import { deleteCustomer, findCustomerByPhone } from "../../src/actions/customers";
import { countCustomerRecords, createCustomer, getCustomer } from "../../src/db/customers";
import { createTestApp } from "../support/createTestApp";
import { createMeasuredJob } from "../support/jobFixtures";
import { listMediaFiles } from "../support/mediaFiles";
import { createDraftFixture } from "../support/quoteFixtures";
import { fillStorage } from "../support/storageFull";

let app;
let customerId;

beforeEach(async () => {
  app = await createTestApp();
  customerId = await createCustomer(app.db, { name: "Ayşe Işık", phone: "0555 000 00 00" });
});

describe("findCustomerByPhone", () => {
  test.each(["05550000000", "+90 (555) 000-00-00", "555 000 0000"])(
    "recognises the number written as %s",
    async (phone) => {
      expect((await findCustomerByPhone(app.db, phone)).id).toBe(customerId);
    },
  );

  test.each(["0532 000 00 00", ""])("returns null for %j", async (phone) => {
    await createCustomer(app.db, { name: "No phone" });
    expect(await findCustomerByPhone(app.db, phone)).toBeNull();
  });

  test("compares the digits of a number that is not valid in the country", async () => {
    const id = await createCustomer(app.db, { name: "Extension", phone: "12-34" });
    expect((await findCustomerByPhone(app.db, "1234")).id).toBe(id);
  });

  test("skips the customer being edited", async () => {
    expect(await findCustomerByPhone(app.db, "0555 000 00 00", customerId)).toBeNull();
  });
});

describe("deleteCustomer", () => {
  beforeEach(() => createMeasuredJob(app, customerId));

  test("deletes the customer's jobs, measurements, photos and files", async () => {
    await deleteCustomer(app, customerId);
    const remainingRows = await app.db.getAll(
      "SELECT id FROM customers UNION SELECT id FROM jobs UNION SELECT id FROM measurements UNION SELECT id FROM photos",
    );
    expect(remainingRows).toEqual([]);
    expect(await listMediaFiles(app)).toEqual([]);
  });

  test("leaves another customer's records and files", async () => {
    const otherId = await createCustomer(app.db, { name: "Hill School" });
    await createMeasuredJob(app, otherId);
    await deleteCustomer(app, customerId);
    expect(await countCustomerRecords(app.db, otherId)).toEqual({
      quoteCount: 0,
      jobCount: 1,
      measurementCount: 2,
      photoCount: 1,
    });
    expect(await listMediaFiles(app)).toHaveLength(2);
  });

  test("refuses a customer who has a quote", async () => {
    await createDraftFixture(app, { customerId });
    await expect(deleteCustomer(app, customerId)).rejects.toThrow("customer.deleteRefusedTitle");
    expect(await getCustomer(app.db, customerId)).not.toBeNull();
  });

  test("keeps the files when the transaction fails", async () => {
    await fillStorage(app.db);
    await expect(deleteCustomer(app, customerId)).rejects.toThrow("disk is full");
    expect(await listMediaFiles(app)).toHaveLength(2);
  });
});
