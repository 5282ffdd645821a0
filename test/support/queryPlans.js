/** Runs `load` and returns, for each query that it made, the lines of SQLite's query plan joined by newlines. */
export async function explainQueries({ db, services }, load) {
  const queries = services.sqlite.recordQueries();
  await load();
  const plans = [];
  for (const { sql, params } of [...queries]) {
    const rows = await db.getAll(`EXPLAIN QUERY PLAN ${sql}`, params);
    plans.push(rows.map((row) => row.detail).join("\n"));
  }
  return plans;
}
