/** Returns the first statement, `{ text, values }`, that `runQuery(database)` sends. It is never executed. */
export function recordStatement(runQuery) {
  return new Promise((resolve) => {
    const recordQuery = (text, values) => new Promise(() => resolve({ text, values }));
    runQuery({ queryRows: recordQuery, queryRow: recordQuery, queryJson: recordQuery });
  });
}
