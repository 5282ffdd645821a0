import { getSearchTerms } from "../domain/searchText";

const MAX_TERM_COUNT = 20;

/** Returns the `{ sql, params }` condition that the search key `columnExpression` contains every term of `query`. */
export function buildSearchCondition(columnExpression, query = "") {
  const terms = getSearchTerms(query).slice(0, MAX_TERM_COUNT);
  const sql = terms.map(() => `instr(${columnExpression}, ?) > 0`).join(" AND ");
  return { sql: sql || "1", params: terms };
}
