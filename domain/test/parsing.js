import assert from 'node:assert/strict';
import { it } from 'node:test';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

/** Returns the first message for each dotted path. A scalar schema's path is ''. */
export function getFieldMessages(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path.join('.'), message]));
}

/** Registers a test for each `[input, expected]`. A RegExp `expected` must match the refusal's message. */
export function testParsing(schema, cases) {
  for (const [input, expected] of cases) {
    if (expected instanceof RegExp) {
      it(`refuses ${JSON.stringify(input)}`, () => {
        assert.match(getFieldMessages(schema, input)[''] ?? 'accepted', expected);
      });
    } else {
      it(`reads ${JSON.stringify(input)} as ${JSON.stringify(expected)}`, () => {
        assert.equal(schema.parse(input), expected);
      });
    }
  }
}
