import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertInvalidFields, assertOutcome, assertProperties } from '../support/assertions.js';
import { startCheckedStack } from '../support/checkedStack.js';

const { office, routeNames, createBooking, createCustomer, createDriver, recordTransition } =
  await startCheckedStack();
const driver = await createDriver();

const postNote = ({ id }, text, customerVisible) =>
  driver.api.post(`/bookings/${id}/notes`, { text, customerVisible });

it('shows the driver every note, and no hidden note in any reply to the customer', async () => {
  const customer = await createCustomer();
  const booking = await createBooking({ customer, driver, status: 'out_for_delivery' });
  await postNote(booking, 'Hidden: dog', false);
  await recordTransition(driver, booking, 'failed', { failReason: 'other', note: 'Hidden: gate' });
  await office.updateBooking(booking, { status: 'assigned' });
  await recordTransition(driver, booking, 'out_for_delivery');
  await recordTransition(driver, booking, 'delivered', { note: 'Hidden: change' });
  await postNote(booking, 'Left with the guard', true);

  const listTexts = async ({ api }) =>
    (await api.get(`/bookings/${booking.id}`)).body.notes.map((note) => note.text);
  assert.deepEqual(await listTexts(driver), [
    'Hidden: dog',
    'Hidden: gate',
    'Hidden: change',
    'Left with the guard',
  ]);
  assert.deepEqual(await listTexts(customer), ['Left with the guard']);

  for (const routeName of routeNames) {
    if (['GET /live', 'POST /auth/sign-out'].includes(routeName)) continue;
    const [method, path] = routeName.replace(':id', booking.id).split(' ');
    const response = await customer.api.send(method, path);
    assert.doesNotMatch(JSON.stringify(response), /Hidden/, routeName);
  }
});

it('takes up to 500 characters over several lines, and needs the visibility', async () => {
  const booking = await createBooking({ driver, status: 'assigned' });
  const text = `a\n${'🐕'.repeat(498)}`;
  assertProperties((await postNote(booking, text, false)).body, {
    text,
    bookingId: booking.id,
    driverId: driver.id,
  });
  assertInvalidFields(await postNote(booking, `${text}a`, false), ['text']);
  assertInvalidFields(await postNote(booking, ' '), ['text', 'customerVisible']);
});

it('passes the notes to the next driver, and ends access for the former one', async () => {
  const booking = await createBooking({ driver, status: 'assigned' });
  const { body: note } = await postNote(booking, 'Use the side gate', false);
  const nextDriver = await createDriver();
  await office.updateBooking(booking, { driver_id: nextDriver.id });
  assertOutcome(await postNote(booking, 'Too late', true), '404 not_found');
  assertOutcome(await driver.api.get(`/bookings/${booking.id}`), '404 not_found');
  assert.deepEqual((await nextDriver.api.get(`/bookings/${booking.id}`)).body.notes, [note]);
});
