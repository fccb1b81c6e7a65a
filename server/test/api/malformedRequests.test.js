import assert from 'node:assert/strict';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { it } from 'node:test';
import { assertInvalidFields, assertOutcome } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { server, createAddress, createCustomer, createDriver } = await startCheckedStack();
const customer = await createCustomer();

async function sendRawBody(body, { contentType = 'application/json', method = 'PATCH', path = '/me' } = {}) {
  const headers = { authorization: `Bearer ${customer.token}`, 'content-type': contentType };
  const response = await fetch(`${server.url}${path}`, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

const INVALID_BODIES = {
  'truncated JSON': '{"name": "As',
  'no content': '',
  'a JSON null': 'null',
  'a JSON array': '[]',
  'a __proto__ key': '{"__proto__": {"role": "driver"}}',
  'a lone surrogate': '{"name": "Asha \\ud83d"}',
  '8,000 nested arrays': `{"name":${'['.repeat(8000)}${']'.repeat(8000)}}`,
  '2,700 nested objects': `${'{"a":'.repeat(2700)}1${'}'.repeat(2700)}`,
};

for (const [description, body] of Object.entries(INVALID_BODIES)) {
  it(`refuses a body with ${description}`, async () =>
    assertOutcome(await sendRawBody(body), '400 validation_failed'));
}

it('names the cause when a body is not UTF-8 or not declared as JSON', async () => {
  for (const response of [
    await sendRawBody(Buffer.from('{"name": "José"}', 'latin1')),
    await sendRawBody('{"name": "Asha"}', { contentType: 'text/plain' }),
    await sendRawBody('name=Asha', { contentType: 'application/x-www-form-urlencoded' }),
  ]) {
    assertOutcome(response, '400 validation_failed');
    assert.match(response.body.message, /UTF-8 with Content-Type application\/json/);
  }
});

it('accepts a byte order mark and a charset parameter', async () => {
  const { body } = await sendRawBody('\ufeff{"name": "José"}\r\n', {
    contentType: 'Application/JSON; charset=UTF-8',
  });
  assert.equal(body.name, 'José');
});

it('accepts the ways in which clients send a POST without a body', async () => {
  const path = `/addresses/${(await createAddress(customer)).id}/restore`;
  for (const [body, contentType] of [[''], ['{}'], ['null'], ['', 'application/x-www-form-urlencoded']]) {
    assertOutcome(await sendRawBody(body, { method: 'POST', path, contentType }), '200');
  }
});

it('takes a body of 16 KiB and refuses one byte more', async () => {
  assertOutcome(await sendRawBody('{}'.padEnd(16384)), '200');
  assertOutcome(await sendRawBody('{}'.padEnd(16385)), '413 payload_too_large');
});

it('refuses an overlong item list without a message for each item', async () => {
  const response = await customer.api.post('/bookings', { items: Array(5000).fill({}) });
  assertInvalidFields(response, ['addressId', 'items', 'preferredDate']);
});

it('names the malformed, repeated, unknown or oversized parameter', async () => {
  const driver = await createDriver();
  for (const [{ api }, path, parameterName] of [
    [customer, '/bookings/B-000001', 'id'],
    [customer, '/bookings?status=open', 'status'],
    [customer, '/bookings?status=active&status=history', 'status'],
    [customer, '/bookings?status[a][b]=active', 'status[a][b]'],
    [customer, `/bookings?cursor=${'9'.repeat(8000)}`, 'cursor'],
    [customer, '/notifications?cursor=%00', 'cursor'],
    [driver, '/driver/summary?date=2027-02-30', 'date'],
    [driver, '/driver/deliveries?date=%E0%A4', 'date'],
  ]) {
    assertInvalidFields(await api.get(path), [parameterName]);
  }
});

it('refuses an unknown, undecodable or oversized path', async () => {
  assertOutcome(await customer.api.get('/unknown'), '404 not_found');
  assertOutcome(await customer.api.delete('/me'), '404 not_found');
  assertOutcome(await customer.api.get('/bookings/%E0%A4'), '400 validation_failed');
  assertOutcome(await customer.api.get(`/bookings/${'a'.repeat(2000)}`), '400 validation_failed');
  assertOutcome(await customer.api.get(`/bookings?cursor=${'a'.repeat(20_000)}`), '413 payload_too_large');
});

it('answers a request that is not valid HTTP with an error code, and closes its connection', async () => {
  const socket = net.connect(new URL(server.url).port, '127.0.0.1');
  socket.write('GET /health HTTP/1.1\r\nContent-Length: none\r\n\r\n');
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  assertOutcome({ status: Number(head.split(' ')[1]), body: JSON.parse(body) }, '400 validation_failed');
});

it('names the cause when a proxy drops the upgrade headers of /live', async () => {
  const response = await customer.api.get('/live');
  assertOutcome(response, '400 validation_failed');
  assert.match(response.body.message, /Upgrade/);
});
