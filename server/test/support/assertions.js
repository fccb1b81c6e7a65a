import assert from 'node:assert/strict';

/** Compares only the properties that `expected` has. */
export function assertProperties(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

/** Returns "201" for a success and "409 booking_limit" for an error. */
export function formatOutcome({ status, body }) {
  return status < 400 ? String(status) : `${status} ${body.code}`;
}

export function assertOutcome(response, expectedOutcome) {
  const outcome = formatOutcome(response);
  assert.equal(
    outcome,
    expectedOutcome,
    `Expected ${expectedOutcome}; got ${outcome}: ${JSON.stringify(response.body)}`,
  );
}

/** `expectedCounts` maps each outcome to the number of responses that have it. */
export function assertOutcomeCounts(responses, expectedCounts) {
  const counts = {};
  for (const outcome of responses.map(formatOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  assert.deepEqual(counts, expectedCounts);
}

export function assertInvalidFields(response, expectedPaths) {
  assertOutcome(response, '400 validation_failed');
  assert.deepEqual(Object.keys(response.body.fields).sort(), expectedPaths.toSorted());
}

/** Asserts that a SQL statement fails with `sqlState` and a message that contains each of `expectedValues`. */
export function assertSqlError(queryPromise, sqlState, expectedValues = []) {
  return assert.rejects(queryPromise, ({ code, message }) => {
    assert.equal(code, sqlState, `Expected SQLSTATE ${sqlState}; got ${code}: ${message}`);
    for (const value of expectedValues) assert.ok(message.includes(value), `"${message}" omits "${value}".`);
    return true;
  });
}

export function listIds(records) {
  return records.map((record) => record.id);
}
