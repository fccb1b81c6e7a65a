import { expect } from '@playwright/test';
import { openBooking } from '../support/flows.js';

export const TRANSITION_REQUEST = /^POST .*\/transition$/;
export const DAY_REQUEST = /^GET \/driver\//;

export async function openCompletionForm(app, booking) {
  await openBooking(app, booking);
  await app.pressButton('Mark delivered');
}

/** From Deliveries, submits a complete delivery that is paid in cash. */
export async function submitCashDelivery(app, booking) {
  await openCompletionForm(app, booking);
  await app.selectOption('Cash');
  await app.pressButton('Submit');
}

/** From a form, through Delivery detail, to Deliveries. */
export async function returnToDeliveries(app) {
  await app.pressButton('Back');
  await expect(app.getByRole('heading', /^(B-\d+|Delivery)$/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('heading', 'Deliveries')).toBeVisible();
}

export async function expectCounts(app, { assigned, delivered = 0, failed = 0 }) {
  for (const name of [`${assigned} Assigned`, `${delivered} Delivered`, `${failed} Failed`]) {
    await expect(app.getButton(name)).toBeVisible();
  }
}

/** `expectedRows` are group headings and bookings, from top to bottom. A recycled list's DOM order is arbitrary. */
export async function expectRows(app, expectedRows) {
  const readRows = () =>
    app
      .getText(/ · (B-)?\d+$/)
      .evaluateAll((elements) =>
        elements
          .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
          .map(({ textContent }) => textContent.match(/B-\d+/)?.[0] ?? textContent),
      );
  await expect.poll(readRows).toEqual(expectedRows.map((row) => row.number ?? row));
}

export async function expectNoDrafts(app) {
  await expect.poll(async () => (await app.readStorage())['storage:drafts']).toBe('{}');
  await expect(app.getButton('Review entry')).toBeHidden();
}
