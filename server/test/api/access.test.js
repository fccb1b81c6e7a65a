import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createHttpClient } from '../../../dev/testing/httpClient.js';
import { openLiveSocket } from '../../../dev/testing/liveClient.js';
import { assertOutcome, formatOutcome } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';
import {
  buildRequest,
  createRouteFixture,
  readFixtureState,
  ROUTES,
  sendRequest,
} from '../support/routeTable.js';

const stack = await startCheckedStack();
const { publicApi, server, createCustomer, createDriver } = stack;

const assertSuccess = (response) => assert.match(formatOutcome(response), /^20[014]$/);

it('the route table lists every registered route', () => {
  assert.deepEqual([...Object.keys(ROUTES), 'GET /live'].sort(), [...stack.routeNames].sort());
});

for (const [routeName, { access, recordName, otherUserOutcome }] of Object.entries(ROUTES)) {
  if (access === 'public') {
    it(`${routeName} needs no token`, async () => {
      assertSuccess(await sendRequest(publicApi, buildRequest(routeName, await createRouteFixture(stack))));
    });
    continue;
  }

  it(`${routeName} reads and writes only a ${access}'s own records`, async () => {
    const fixture = await createRouteFixture(stack);
    const request = buildRequest(routeName, fixture);
    const initialState = await readFixtureState(fixture);

    for (const api of [publicApi, createHttpClient(server.url, 'unknown-token')]) {
      assertOutcome(await sendRequest(api, request), '401 unauthenticated');
    }
    for (const { api, role } of [await createCustomer(), await createDriver()]) {
      const response = await sendRequest(api, request);
      if (access !== 'user' && access !== role) assertOutcome(response, '403 forbidden');
      else if (recordName || otherUserOutcome) assertOutcome(response, otherUserOutcome ?? '404 not_found');
      else assertSuccess(response);
      assert.doesNotMatch(
        JSON.stringify(response),
        new RegExp(`${fixture.customer.id}|${fixture.driver.id}|Count":[1-9]`),
      );
    }

    assert.deepEqual(await readFixtureState(fixture), initialState);
    assertSuccess(await sendRequest(request.owner.api, request));
  });
}

it('GET /live sends nothing for an unknown token', async () => {
  const { socket, messages, closeCode } = await openLiveSocket(server.url);
  socket.send(JSON.stringify({ type: 'authenticate', token: 'unknown-token' }));
  assert.deepEqual([await closeCode, messages], [4401, []]);
});
