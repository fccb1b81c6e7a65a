import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startCheckedStack, TOMORROW } from '../support/checkedStack.js';

const { office, clock, createBooking, createDriver } = await startCheckedStack();
const driver = await createDriver();
const otherDriver = await createDriver({ name: 'Imran Ali' });

/** Returns "<recipient's first name>: <body>" for each notification, with the booking number as #. */
async function listMessages(booking) {
  const rows = await office.query(
    'SELECT name, body FROM notifications JOIN users ON users.id = user_id WHERE booking_id = $1 ORDER BY serial_number',
    [booking.id],
  );
  return rows.map(({ name, body }) => `${name.split(' ')[0]}: ${body.replace(booking.number, '#')}`);
}

it('notifies the customer of each status change but not of creation, and the driver of the assignment', async () => {
  assert.deepEqual(await listMessages(await createBooking({ status: 'delivered', driver })), [
    'Asha: # is confirmed for Wed, 10 Mar.',
    'Asha: Ravi will deliver #.',
    'Ravi: # in Ballygunge, due Wed, 10 Mar.',
    'Asha: Ravi is on the way with #.',
    'Asha: # has been delivered.',
  ]);
  const messages = await listMessages(await createBooking({ status: 'failed', driver }));
  assert.equal(messages.at(-1), 'Asha: We could not deliver #. Open it to see why.');
});

const CANCELLATION = ['Asha: The office cancelled #.', 'Ravi: The office cancelled # in Ballygunge.'];
const REASSIGNMENT = ['Imran: # in Ballygunge, due Wed, 10 Mar.', 'Ravi: # has gone to another driver.'];

for (const [behaviour, status, changes, expectedMessages] of [
  ['an early cancellation notifies the customer', 'confirmed', { status: 'cancelled' }, [CANCELLATION[0]]],
  [
    'cancelling an assigned booking notifies its driver too',
    'assigned',
    { status: 'cancelled' },
    CANCELLATION,
  ],
  [
    'a cancellation that clears driver_id still notifies the driver',
    'assigned',
    { status: 'cancelled', driver_id: null },
    CANCELLATION,
  ],
  ['a reassignment notifies both drivers', 'assigned', { driver_id: otherDriver.id }, REASSIGNMENT],
  [
    'a reassignment during delivery notifies both drivers',
    'out_for_delivery',
    { driver_id: otherDriver.id },
    REASSIGNMENT,
  ],
  [
    'a new date notifies the customer',
    'assigned',
    { scheduled_date: TOMORROW },
    ['Asha: # is now due on Thu, 11 Mar.'],
  ],
  [
    'a rebook with a new date notifies the customer and the driver once',
    'failed',
    { status: 'assigned', scheduled_date: TOMORROW },
    ['Asha: Ravi will try # again on Thu, 11 Mar.', 'Ravi: # in Ballygunge, due Thu, 11 Mar.'],
  ],
  [
    'a rebook to another driver notifies all three',
    'failed',
    { status: 'assigned', driver_id: otherDriver.id },
    ['Asha: Imran will try # again on Wed, 10 Mar.', ...REASSIGNMENT],
  ],
  [
    'a new sequence notifies nobody',
    'assigned',
    { status: 'assigned', driver_id: driver.id, sequence: 9 },
    [],
  ],
  ['a correction notifies nobody', 'delivered', { empties_collected: 2 }, []],
]) {
  it(behaviour, async () => {
    const booking = await createBooking({ status, driver });
    const previousCount = (await listMessages(booking)).length;
    await office.updateBooking(booking, changes);
    assert.deepEqual((await listMessages(booking)).slice(previousCount), expectedMessages);
  });
}

it('names today, not a date that has passed, when the office acts late', async () => {
  const booking = await createBooking();
  await clock.freezeAt(`${TOMORROW}T09:00:00+05:30`);
  await office.updateBooking(booking, { status: 'confirmed' });
  await office.updateBooking(booking, { status: 'assigned', driver_id: driver.id });
  assert.deepEqual(await listMessages(booking), [
    'Asha: # is confirmed for Thu, 11 Mar.',
    'Asha: Ravi will deliver #.',
    'Ravi: # in Ballygunge, due Thu, 11 Mar.',
  ]);
});
