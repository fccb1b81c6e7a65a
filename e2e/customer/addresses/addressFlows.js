import { readSuccessBody } from '../../../dev/testing/httpClient.js';
import { test as baseTest, expect } from '../../support/fixtures.js';

export const PIN = { lat: 22.51, lng: 88.35 };
export const UNREACHABLE_TEXT = /We couldn’t reach the supplier/;

export const test = baseTest.extend({
  /** A customer, with the address calls that their other phone would make. */
  async customer({ stack }, use) {
    const customer = await stack.createCustomer();
    const { api } = customer;
    await use({
      ...customer,
      addAddress: (fields) => stack.createAddress(customer, fields),
      editAddress: ({ id }, changes) => readSuccessBody(api.patch(`/addresses/${id}`, changes)),
      deleteAddress: ({ id }) => readSuccessBody(api.delete(`/addresses/${id}`)),
      listAddresses: async () => (await readSuccessBody(api.get('/addresses'))).items,
    });
  },

  /** Opens the Addresses tab on a new phone of `customer`, with the options of `openApp`. */
  async openAddressList({ customer, openApp }, use) {
    await use(async (options) => {
      const app = await openApp(customer, options);
      await app.selectTab('Addresses');
      return app;
    });
  },
});

export { expect };

export function getAddressCard(app, label) {
  return app.getByRole('group', label);
}

/** Asserts the cards' labels from top to bottom. The DOM order of a recycled list is not its visual order. */
export async function expectCardOrder(app, expectedLabels) {
  const readLabels = () =>
    app.page
      .getByRole('group')
      .evaluateAll((cards) =>
        cards
          .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
          .map((card) => card.ariaLabel),
      );
  await expect.poll(readLabels).toEqual(expectedLabels);
}

export async function expectFieldValues(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await expect(app.getField(label)).toHaveValue(value);
}

/** Presses `buttonName` and waits until the address list is shown. */
export async function saveAndReturn(app, buttonName = 'Save address') {
  await app.pressButton(buttonName);
  await expect(app.getByRole('heading', 'Addresses')).toBeVisible();
}

export function getPinMap(app) {
  return app.getByRole('img', /^Map with the pin/);
}

export function getPickerMap(app) {
  return app.page.getByTestId('pin-picker-map');
}

/** Drags the picker's map 100 px to the left, which moves its centre east by a quarter of its span. */
export async function panMapEast(app) {
  const map = getPickerMap(app);
  await map.dragTo(map, { sourcePosition: { x: 250, y: 300 }, targetPosition: { x: 150, y: 300 } });
}
