import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { formatOutcome } from '../support/assertions.js';
import { startCheckedStack, TOMORROW } from '../support/checkedStack.js';
import { buildRequest, createRouteFixture, ROUTES, sendRequest } from '../support/routeTable.js';

const stack = await startCheckedStack();

// After a success on these routes, the same request would no longer reach the write.
const SINGLE_USE_ROUTE = /^POST \/(auth\/.*|bookings|bookings\/:id\/(cancel|transition))$|^DELETE/;

// Each of these makes some PostgreSQL column type or constraint raise an error.
const UNSTORABLE_VALUES = ['null\0', 'lone\udc00', 2 ** 31, -1, 0.5, null];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'\'"\\%$;{}, 19+\n\u0085\u00a0\u200d🏠') }),
  fc.constantFrom(10, 40, 60, 80, 120, 200, 500, 512, 513).map((length) => '🏠'.repeat(length)),
  fc.constantFrom(
    '\0',
    'a\udc00',
    'NULL',
    '\\u0000',
    '%1$s',
    '+683 7290',
    '+49 30 123456789012',
    'none',
    'prepaid',
  ),
);
const numberArbitrary = fc.oneof(
  fc.integer({ min: -1, max: 6 }),
  fc.constantFrom(99, 180, 2e9, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 5e-324, 1e308),
  fc.double(),
);

/** Values of the same type as `value` tend to pass validation, and so reach the SQL. */
function createSameTypeArbitrary(value) {
  if (typeof value === 'boolean') return fc.boolean();
  if (typeof value !== 'string') return fc.option(numberArbitrary);
  if (/^\d{4}-\d\d-\d\d$/.test(value))
    return fc.constantFrom('0001-01-01', '9999-12-31', '1582-10-10', TOMORROW);
  return /^([\da-f-]{36})?$/.test(value) ? fc.uuid() : textArbitrary;
}

/** Arbitrary copies of `value` with one part, at any depth, replaced or removed. */
function createMutationArbitrary(value) {
  const anyValueArbitrary = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });
  const likelyValidArbitraries =
    value && typeof value === 'object'
      ? Object.keys(value).map((key) =>
          createMutationArbitrary(value[key]).map((part) => replaceAtPath(value, [key], part)),
        )
      : [createSameTypeArbitrary(value)];
  return fc.oneof(
    ...likelyValidArbitraries.map((arbitrary) => ({ arbitrary, weight: 4 })),
    anyValueArbitrary,
  );
}

function createRequestArbitrary(request) {
  const { id, query = {}, body, method } = request;
  const parameterArbitraries = Object.entries(query).map(([name, value]) =>
    fc
      .oneof(createSameTypeArbitrary(value), textArbitrary)
      .map((text) => ({ query: { ...query, [name]: text } })),
  );
  const changeArbitraries = [
    fc.string({ maxLength: 300, size: 'max' }).map((key) => ({ headers: { 'idempotency-key': key } })),
    ...parameterArbitraries,
    id && fc.record({ id: fc.oneof(fc.uuid(), textArbitrary) }),
    method !== 'GET' && {
      arbitrary: fc.record({ body: createMutationArbitrary(body) }),
      weight: body ? 8 : 1,
    },
  ];
  return fc.oneof(...changeArbitraries.filter(Boolean)).map((changes) => ({ ...request, ...changes }));
}

/** Lists the key paths of the scalars in `value`. */
function listScalarPaths(value) {
  if (!value || typeof value !== 'object') return [[]];
  return Object.keys(value).flatMap((key) => listScalarPaths(value[key]).map((path) => [key, ...path]));
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceAtPath(value[key], remainingPath, replacement),
  });
}

/** Mutations are functions of the request, because its ids change whenever the fixture is replaced. */
function listMutations({ body }, firstSeed) {
  const exhaustiveMutations = listScalarPaths(body ?? {}).flatMap((path) =>
    UNSTORABLE_VALUES.map((value) => (request) => ({
      ...request,
      body: replaceAtPath(request.body, path, value),
    })),
  );
  const randomMutations = Array.from(
    { length: body ? 40 : 10 },
    (_, index) => (request) =>
      fc.sample(createRequestArbitrary(request), { seed: firstSeed + index, numRuns: 1, unbiased: true })[0],
  );
  return [...exhaustiveMutations, ...randomMutations];
}

for (const [routeIndex, routeName] of Object.keys(ROUTES).entries()) {
  it(`${routeName} answers no mutation of a valid request with a 5xx`, async () => {
    const buildValidRequest = async () => buildRequest(routeName, await createRouteFixture(stack));
    let validRequest = await buildValidRequest();
    let successCount = 0;
    for (const mutateRequest of listMutations(validRequest, routeIndex * 1000)) {
      const { owner, ...request } = mutateRequest(validRequest);
      const response = await sendRequest(owner.api, request);
      assert.ok(response.status < 500, `${formatOutcome(response)} for ${JSON.stringify(request)}`);
      if (response.status >= 400) continue;
      successCount += 1;
      if (SINGLE_USE_ROUTE.test(routeName)) validRequest = await buildValidRequest();
    }
    assert.notEqual(successCount, 0, 'No mutated request passed validation.');
  });
}
