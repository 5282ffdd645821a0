import { createCustomer } from "../../src/db/customers";
import { createJob } from "../../src/db/jobs";

/** 9.000 m², with an edge length of 22.200 m. */
export const FRONT = { shape: "rectangle", label: "Front", dimensions: { a: "120", b: "250" }, pieceCount: 3 };

/** Creates a customer with the job "Balcony", unless `fields` say otherwise. Resolves to the job's id. */
export async function createTestJob(db, { customerName = "Ayşe Demir", ...fields } = {}) {
  return createJob(db, { customerId: await createCustomer(db, { name: customerName }), title: "Balcony", ...fields });
}
