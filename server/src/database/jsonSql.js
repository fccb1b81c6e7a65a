// Builders for the SQL fragments that produce reply bodies. Their arguments are SQL constants, never user input.

/** SQL expression: one JSON object whose keys are the aliases in `columns`. */
export function buildObjectSql(columns) {
  return `(SELECT row_to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}

/** SQL expression: a JSON array with one object for each row of `query`, in the query's order. */
export function buildArraySql(query) {
  return `array_to_json(ARRAY(SELECT element FROM (${query}) AS element))`;
}

/** SQL expression: a timestamptz as ISO 8601 text in UTC. */
export function buildInstantSql(expression) {
  return `to_char(timezone(interval '0', ${expression}), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** SQL statement: `{ items }` for the rows of `query`. */
export function buildListSql(query) {
  return `SELECT ${buildObjectSql(`${buildArraySql(query)} AS items`)} AS json`;
}
