import { expect } from '@playwright/test';

export const ADDRESS_INPUT = {
  Label: 'Home',
  'Address line 1': 'Flat 3B, 14/2 Lake Road',
  Area: 'Ballygunge',
  City: 'Kolkata',
  'Postal code': '700029',
};
export const ADDRESS_TEXT = 'Flat 3B, 14/2 Lake Road, Ballygunge, Kolkata 700029';

/** Requests a code on Phone entry and returns the code that reached the SMS gateway. */
export async function requestCode(app, stack, user) {
  await app.getField('Mobile number').fill(user.phone.replace('+91', ''));
  await app.pressButton('Send code');
  await expect(app.getField('Sign-in code')).toBeVisible();
  return stack.smsGateway.listMessages(user.phone).at(-1).code;
}

export async function signInWithCode(app, stack, user) {
  await app.getField('Sign-in code').fill(await requestCode(app, stack, user));
}

/** From Home to the address step of New booking. */
export async function chooseRefills(app, quantity) {
  await app.pressButton('Book gas');
  for (let count = 0; count < quantity; count += 1) await app.pressButton('Increase Refill 14.2 kg');
  await app.pressButton('Continue');
}

/** From Home to Review, with the default address. */
export async function openReview(app, quantity) {
  await chooseRefills(app, quantity);
  await app.pressButton('Continue');
}

/** The list row or card of `booking`, for either role. */
export function getBookingCard(app, booking) {
  return app.getButton(new RegExp(booking.number)).and(app.page.locator(':not([data-testid="toast"])'));
}

export async function openBooking(app, booking) {
  await getBookingCard(app, booking).click();
  await expect(app.getByRole('heading', booking.number)).toBeVisible();
}

/** Waits until the user's app has an open socket and a registered device token. */
export async function waitForDeviceToken(stack, user) {
  await expect
    .poll(() => stack.office.query('SELECT FROM device_tokens WHERE user_id = $1', [user.id]))
    .not.toHaveLength(0);
}
