/** Makes every write of `db` fail with SQLite's own "database or disk is full". Returns the function that undoes it. */
export async function fillStorage(db) {
  // A small write fits in a page that already exists, so each write also has to add a blob that cannot fit.
  const tables = await db.getAll("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'");
  const triggers = tables.flatMap(({ name }) =>
    ["INSERT", "UPDATE", "DELETE"].map((event) => ({ name: `padding_${name}_${event}`, table: name, event })),
  );
  await db.exec("CREATE TABLE padding (content BLOB)");
  for (const { name, table, event } of triggers) {
    await db.exec(
      `CREATE TRIGGER ${name} AFTER ${event} ON ${table} BEGIN INSERT INTO padding VALUES (zeroblob(4000000)); END`,
    );
  }
  await db.exec("PRAGMA max_page_count = 1");

  return async function freeStorage() {
    await db.exec("PRAGMA max_page_count = 1073741823");
    await db.exec(`${triggers.map(({ name }) => `DROP TRIGGER ${name};`).join("")} DROP TABLE padding`);
  };
}
