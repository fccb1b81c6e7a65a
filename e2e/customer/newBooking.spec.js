import { createLongestRecords } from '../accessibility/longestRecords.js';
import { chooseRefills, openReview } from '../support/flows.js';
import { disableLiveUpdates, dropReplies, holdRequests } from '../support/network.js';
import { expect, test } from './bookingFixtures.js';
import { disableToastTimeout } from '../support/disableToastTimeout.js';

const CREATE_REQUEST = /^POST \/bookings$/;

test('one cylinder for today at the default address takes five taps', async ({
  stack,
  customer,
  openApp,
}) => {
  await stack.createAddress(customer, { label: 'Shop', isDefault: true });
  const app = await openApp(customer);
  for (const name of ['Book gas', 'Increase Refill 14.2 kg', 'Continue', 'Continue', 'Confirm']) {
    await app.pressButton(name);
  }
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
  expect(await customer.listBookings()).toMatchObject([
    { items: [{ qty: 1 }], addressSnapshot: { label: 'Shop' }, preferredDate: '2027-01-07', note: null },
  ]);
});

test('quantities, date and note stay within their limits, and Back keeps them', async ({
  stack,
  customer,
  openApp,
}) => {
  await stack.office.insertRow('products', { name: 'Refill', size_kg: 5, unit_price: 35000 });
  await stack.office.insertRow('products', { name: 'Refill', size_kg: 19, unit_price: 180000 });
  await stack.createAddress(customer, { label: 'Shop' });
  const app = await openApp(customer);
  await app.pressButton('Book gas');
  await expect(app.getButton('Continue')).toBeDisabled();
  for (const name of ['Increase Refill 14.2 kg', 'Increase Refill 5 kg']) {
    for (let count = 0; count < 5; count += 1) await app.pressButton(name);
    await expect(app.getButton(name)).toBeDisabled();
  }
  await expect(app.getButton('Increase Refill 19 kg')).toBeDisabled();
  await app.pressButton('Continue');
  await app.selectOption(/^Shop/);
  await app.pressButton('Continue');

  await app.pressButton(/^Preferred date/);
  await expect(app.getField('Date')).toHaveAttribute('min', '2027-01-07');
  await expect(app.getField('Date')).toHaveAttribute('max', '2027-01-14');
  await app.getField('Date').fill('2027-01-14');
  await app.pressButton('Done');
  await app.getField('Note (optional)').fill('n'.repeat(201));
  await app.pressButton('Confirm');
  await expect(app.getText('Use 200 characters or fewer.')).toBeVisible();
  await app.getField('Note (optional)').fill('🔥'.repeat(200));

  await app.pressButton('Back');
  await expect(app.getByRole('radio', /^Shop/)).toBeChecked();
  await app.pressButton('Back');
  await expect(app.getValue('10 cylinders', '₹6,250')).toBeVisible();
  for (const name of ['Back', 'Keep editing', 'Continue', 'Continue', 'Confirm']) await app.pressButton(name);
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
  expect(await customer.listBookings()).toMatchObject([
    {
      estimatedTotal: 625000,
      addressSnapshot: { label: 'Shop' },
      preferredDate: '2027-01-14',
      note: '🔥'.repeat(200),
    },
  ]);
});

for (const isLive of [true, false]) {
  test(`a new price, a passed date and a withdrawn product are shown before booking, detected from ${isLive ? 'the socket' : 'the reply'}`, async ({
    stack,
    customer,
    openApp,
  }) => {
    const app = await openApp(customer, { beforeLoad: isLive ? undefined : disableLiveUpdates });
    const updateProduct = (changes) => stack.office.updateRow('products', stack.product.id, changes);
    async function acceptChange(message) {
      if (!isLive) {
        const releaseRefetch = await holdRequests(app, /^GET \/(products|config)$/);
        await Promise.all([app.page.waitForRequest(/\/(products|config)$/), app.pressButton('Confirm')]);
        await expect(app.getButton('Confirm')).toHaveAttribute('aria-busy', 'true');
        await releaseRefetch();
      }
      await expect(app.getByRole('alert')).toContainText([message]);
      await expect(app.getButton('Confirm')).toBeHidden();
      await app.pressButton('OK, continue');
      await expect(app.getByRole('alert')).toBeHidden();
    }

    await openReview(app, 2);
    await updateProduct({ unit_price: 95000 });
    await acceptChange('Refill 14.2 kg now costs ₹950, not ₹900.');
    await expect(app.getValue('Estimated total', '₹1,900')).toBeVisible();

    await stack.clock.startAt('2027-01-08T00:00:01+05:30');
    // A change of the settings makes a connected app fetch the supplier's date.
    await stack.office.query("UPDATE supplier_settings SET name = 'Hooghly Gas'");
    await acceptChange('Thu, 7 Jan has passed, so the date is now Fri, 8 Jan.');

    await stack.office.insertRow('products', { name: 'Refill', size_kg: 5, unit_price: 35000 });
    await updateProduct({ active: false });
    await acceptChange('Refill 14.2 kg is no longer available.');
    expect(await customer.listBookings()).toEqual([]);

    for (const name of ['Increase Refill 5 kg', 'Continue', 'Continue', 'Confirm'])
      await app.pressButton(name);
    await expect(app.getButton('Cancel booking')).toBeVisible();
    expect(await customer.listBookings()).toMatchObject([
      { estimatedTotal: 35000, preferredDate: '2027-01-08' },
    ]);
  });
}

test('a product withdrawn during the address step is named on Review', async ({
  stack,
  customer,
  openApp,
}) => {
  const app = await openApp(customer);
  await chooseRefills(app, 1);
  await stack.office.updateRow('products', stack.product.id, { active: false });
  await expect.poll(async () => JSON.stringify(await app.readStorage())).toContain(customer.address.id);
  await expect.poll(async () => JSON.stringify(await app.readStorage())).not.toContain(stack.product.id);
  await app.pressButton('Continue');
  await expect(app.getText('Refill 14.2 kg is no longer available.')).toBeVisible();
});

test('a double tap on Continue books nothing, and one on Confirm books once', async ({
  customer,
  openApp,
}) => {
  const app = await openApp(customer, { beforeLoad: (page) => page.clock.install() });
  await chooseRefills(app, 1);
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.getButton('Continue').dblclick();
  await app.page.clock.resume();
  await app.getField('Note (optional)').fill('Ring twice');

  const releaseRequests = await holdRequests(app, CREATE_REQUEST);
  await app.getButton('Confirm').dblclick();
  await releaseRequests();
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
  expect(await customer.listBookings()).toMatchObject([{ note: 'Ring twice' }]);
});

test('Retry after a lost reply books once, even if the order was edited', async ({ customer, openApp }) => {
  const app = await openApp(customer);
  async function confirmWithLostReply() {
    await openReview(app, 1);
    const restoreReplies = await dropReplies(app, CREATE_REQUEST);
    await app.pressButton('Confirm');
    await expect(app.getText(/^We couldn’t reach the supplier/)).toBeVisible();
    restoreReplies();
  }

  await confirmWithLostReply();
  await app.pressButton('Retry');
  await expect(app.getByRole('heading', 'B-000001')).toBeVisible();
  await app.pressButton('Back');

  await confirmWithLostReply();
  await disableToastTimeout(app);
  await app.getField('Note (optional)').fill('Ring twice');
  await app.pressButton('Retry');
  await expect(app.getByRole('heading', 'B-000002')).toBeVisible();
  await expect(app.getText('Your first try was booked')).toBeVisible();
  expect(await customer.listBookings()).toMatchObject([{ note: null }, { note: null }]);
});

test('at 320 wide, a long product name fits several words per line and a tall address shows its label', async ({
  stack,
  openApp,
}) => {
  const { customer, address } = await createLongestRecords(stack);
  const app = await openApp(customer, { viewport: { width: 320, height: 568 } });
  await app.pressButton('Book gas');
  expect((await app.getText(/^New commercial/).boundingBox()).width).toBeGreaterThan(120);
  await app.pressButton('Increase Refill 14.2 kg');
  await app.pressButton('Continue');
  await app.getButton('Continue').click({ trial: true });
  await expect(app.getText(address.label)).toBeInViewport({ ratio: 1 });
});
