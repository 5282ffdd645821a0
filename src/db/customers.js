import { buildSearchKey, buildSortKey } from "../domain/searchText";
import { joinConditions } from "./conditions";
import { createRowDecoder, insertRows, updateRow } from "./rows";
import { buildSearchCondition } from "./search";

const PHONE_KEY_LENGTH = 7;
const COLUMNS = "id, name, phone, address, note, archived, sortKey, createdAt";

const decodeCustomer = createRowDecoder({ booleans: ["archived"] });

// The trailing digits are the same in the local and the international form of a number, in any country.
function buildPhoneKey(phone) {
  return phone.replace(/\D/g, "").slice(-PHONE_KEY_LENGTH);
}

function buildCustomerRow({ name, phone = "", address = "", note = "" }) {
  return {
    name,
    phone,
    address,
    note,
    phoneKey: buildPhoneKey(phone),
    sortKey: buildSortKey(name),
    searchKey: buildSearchKey(name, phone, address),
  };
}

/** @param {{ name: string, phone?: string, address?: string, note?: string }} fields */
export async function createCustomer(db, fields) {
  const id = db.createId();
  await insertRows(db, "customers", [{ id, ...buildCustomerRow(fields), createdAt: db.getNow().getTime() }]);
  return id;
}

/** Replaces all of `name`, `phone`, `address` and `note`. */
export async function updateCustomer(db, id, fields) {
  await updateRow(db, "customers", id, buildCustomerRow(fields));
}

export async function setCustomerArchived(db, id, archived) {
  await updateRow(db, "customers", id, { archived });
}

/**
 * Returns the id of the selected or newly created customer. An archived one is restored, since lists omit its jobs.
 *
 * @param {{ customerId: string } | { newCustomer: { name: string, phone?: string } }} selection
 */
export async function resolveCustomerId(tx, { customerId, newCustomer }) {
  if (!customerId) return createCustomer(tx, newCustomer);
  await tx.run("UPDATE customers SET archived = 0 WHERE id = ? AND archived = 1", [customerId]);
  return customerId;
}

export async function getCustomer(db, id) {
  return decodeCustomer(await db.getFirst(`SELECT ${COLUMNS} FROM customers WHERE id = ?`, [id]));
}

function buildCustomerSearchCondition(query) {
  const customerMatch = buildSearchCondition("customers.searchKey", query);
  const jobMatch = buildSearchCondition("jobs.searchKey", query);
  return {
    sql: `${customerMatch.sql} OR EXISTS (SELECT 1 FROM jobs WHERE jobs.customerId = customers.id AND ${jobMatch.sql})`,
    params: [...customerMatch.params, ...jobMatch.params],
  };
}

/** One page in name order. `query` also matches a customer's jobs, so a number plate finds its owner. */
export async function listCustomers(db, { query = "", archived = false, after, limit }) {
  const { sql, params } = joinConditions([
    { sql: "archived = ?", params: [archived ? 1 : 0] },
    query.trim() !== "" && buildCustomerSearchCondition(query),
    after && { sql: "(sortKey, id) > (?, ?)", params: [after.sortKey, after.id] },
  ]);
  const rows = await db.getAll(`SELECT ${COLUMNS} FROM customers WHERE ${sql} ORDER BY sortKey, id LIMIT ?`, [
    ...params,
    limit,
  ]);
  return rows.map(decodeCustomer);
}

export async function hasArchivedCustomers(db) {
  return Boolean(await db.getFirst("SELECT 1 FROM customers WHERE archived = 1 LIMIT 1"));
}

/** Customers whose number ends like `phone`: the candidates for a comparison of the whole number. */
export async function listCustomersByPhoneSuffix(db, phone) {
  const phoneKey = buildPhoneKey(phone);
  if (phoneKey === "") return [];
  const rows = await db.getAll(`SELECT ${COLUMNS} FROM customers WHERE phoneKey = ?`, [phoneKey]);
  return rows.map(decodeCustomer);
}

/** Returns `{ quoteCount, jobCount, measurementCount, photoCount }`. The revisions of a quote count as one. */
export function countCustomerRecords(db, id) {
  return db.getFirst(
    `SELECT
      (SELECT COUNT(DISTINCT number) FROM quotes WHERE customerId = ?) AS quoteCount,
      (SELECT COUNT(*) FROM jobs WHERE customerId = ?) AS jobCount,
      (SELECT COUNT(*) FROM jobs JOIN measurements ON jobId = jobs.id WHERE customerId = ?) AS measurementCount,
      (SELECT COUNT(*) FROM jobs JOIN photos ON jobId = jobs.id WHERE customerId = ?) AS photoCount`,
    [id, id, id, id],
  );
}

/** Cascades to jobs, measurements and photos. A foreign key refuses it while the customer has a quote. */
export async function deleteCustomerRow(db, id) {
  await db.run("DELETE FROM customers WHERE id = ?", [id]);
}
