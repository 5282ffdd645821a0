// A condition is `{ sql, params }`: an SQL expression with positional parameters.

/** Returns the condition that all of `conditions` hold. A falsy entry is omitted. */
export function joinConditions(conditions) {
  const presentConditions = conditions.filter(Boolean);
  return {
    sql: presentConditions.map(({ sql }) => `(${sql})`).join(" AND "),
    params: presentConditions.flatMap(({ params }) => params),
  };
}

export function negateCondition({ sql, params }) {
  return { sql: `NOT (${sql})`, params };
}

export function buildInCondition(column, values) {
  return { sql: `${column} IN (${values.map(() => "?").join(", ")})`, params: values };
}
