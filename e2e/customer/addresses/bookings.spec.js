import { ADDRESS_INPUT, chooseRefills, openBooking, openReview } from '../../support/flows.js';
import { disableLiveUpdates } from '../../support/network.js';
import { expect, panMapEast, test } from './addressFlows.js';

/** Confirms Review and returns the booking that it creates. */
async function confirmBooking(app, customer) {
  await app.pressButton('Confirm');
  await expect(app.getButton('Cancel booking')).toBeVisible();
  return (await customer.api.get('/bookings?status=active')).body.items[0];
}

test('an address added from New booking is selected there, with the quantities kept', async ({
  customer,
  openApp,
}) => {
  await customer.addAddress();
  const app = await openApp(customer);
  await chooseRefills(app, 3);
  await app.pressButton('Add address');
  await app.fillFields({ ...ADDRESS_INPUT, Label: 'Maa' });
  await app.pressButton('Choose on map');
  await panMapEast(app);
  await app.pressButton('Confirm pin');
  await app.pressButton('Save address');
  await expect(app.getByRole('radio', /^Maa/)).toBeChecked();
  await app.pressButton('Continue');
  expect(await confirmBooking(app, customer)).toMatchObject({
    items: [{ qty: 3 }],
    addressSnapshot: { label: 'Maa', lng: 88.3939, isDefault: false },
  });
});

for (const isLive of [true, false]) {
  test(`a change or deletion after Review is shown before booking, ${isLive ? 'with' : 'without'} live updates`, async ({
    stack,
    customer,
    openApp,
  }) => {
    const home = await customer.addAddress();
    const work = await customer.addAddress({ label: 'Work' });
    const app = await openApp(customer, { beforeLoad: isLive ? undefined : disableLiveUpdates });
    await openReview(app, 1);
    await expect(app.getButton('Confirm')).toBeVisible();

    await customer.editAddress(home, { line1: '9 Park Street' });
    if (!isLive) await app.pressButton('Confirm');
    await expect(app.getText(/The address Home was changed/)).toBeVisible();
    await expect(app.getText(/^9 Park Street/)).toBeVisible();
    await app.pressButton('OK, continue');

    await customer.editAddress(work, { isDefault: true });
    await customer.deleteAddress(home);
    if (!isLive) await app.pressButton('Confirm');
    await expect(app.getText(/The address Home was deleted/)).toBeVisible();
    await app.pressButton('OK, continue');
    await expect(app.getButton('Continue')).toBeDisabled();
    expect(await stack.office.query('SELECT FROM bookings')).toHaveLength(0);

    await app.selectOption(/^Work/);
    await app.pressButton('Continue');
    expect((await confirmBooking(app, customer)).addressSnapshot.id).toBe(work.id);
  });
}

test.describe('after a delivery failed for a wrong address', () => {
  let address;
  let booking;

  test.beforeEach(async ({ stack, customer }) => {
    await customer.addAddress({ label: 'Work' });
    address = await customer.addAddress();
    const driver = await stack.createDriver();
    booking = await stack.createBooking({
      customer,
      address,
      driver,
      status: 'failed',
      outcome: { failReason: 'wrong_address' },
    });
  });

  async function startRebooking(app) {
    await app.selectTab('Bookings');
    await app.selectTab('History');
    await openBooking(app, booking);
    await app.pressButton('Fix address and book again');
  }

  async function finishRebooking(app, customer) {
    await app.pressButton('Continue');
    await expect(app.getByRole('radio', /^Home/)).toBeChecked();
    await app.pressButton('Continue');
    return confirmBooking(app, customer);
  }

  test('the customer is led to correct it and books the same cylinders again', async ({
    customer,
    openApp,
  }) => {
    const app = await openApp(customer);
    await startRebooking(app);
    await app.pressButton('Save address');
    await expect(app.sheet).toContainText('You haven’t changed the address');
    await app.pressButton('Correct the address');
    await app.getField('Address line 1').fill('41/2 Lake Road');
    await app.pressButton('Save address');
    expect(await finishRebooking(app, customer)).toMatchObject({
      items: [{ qty: 2 }],
      addressSnapshot: { id: address.id, line1: '41/2 Lake Road' },
    });
  });

  test('an address that was deleted since is added again from the booking’s copy', async ({
    customer,
    openApp,
  }) => {
    await customer.deleteAddress(address);
    const app = await openApp(customer);
    await startRebooking(app);
    await expect(app.getText('This address was deleted, so saving adds it again')).toBeVisible();
    await app.getField('Landmark (optional)').fill('Blue gate');
    await app.pressButton('Save address');
    const { addressSnapshot } = await finishRebooking(app, customer);
    expect(addressSnapshot).toMatchObject({ line1: address.line1, landmark: 'Blue gate' });
    expect(addressSnapshot.id).not.toBe(address.id);
  });
});
