import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";

/** Creates a customer with the job "Balcony", unless `fields` say otherwise. Resolves to the job's id. */
export async function createTestJob(db, { customerName = "Ayşe Demir", ...fields } = {}) {
  return createJob(db, { customerId: await createCustomer(db, { name: customerName }), title: "Balcony", ...fields });
}
