import { calculateTotal } from '@fullflame/domain';
import { formatProductName } from './products';

// An order is what New booking would send: `{ items, address, date }`, with each item a product and its `qty`.

/** Applies the customer's `choices` to the current products, addresses and date. */
export function buildOrder(choices, { products, addresses, today }) {
  return {
    items: products
      .map((product) => ({ ...product, qty: choices.quantities[product.id] }))
      .filter(({ qty }) => qty > 0),
    address: addresses.find(({ id, isDefault }) =>
      choices.addressId ? id === choices.addressId : isDefault,
    ),
    date: choices.date > today ? choices.date : today,
  };
}

/** Sentences for the customer about what differs between the order they accepted and the current one. */
export function listOrderChanges(acceptedOrder, order, { formatMoney, formatDate }) {
  const changes = [];
  for (const acceptedItem of acceptedOrder.items) {
    const item = order.items.find(({ id }) => id === acceptedItem.id);
    const name = formatProductName(acceptedItem);
    if (!item) changes.push(`${name} is no longer available.`);
    else if (item.unitPrice !== acceptedItem.unitPrice) {
      changes.push(
        `${name} now costs ${formatMoney(item.unitPrice)}, not ${formatMoney(acceptedItem.unitPrice)}.`,
      );
    }
  }
  const { label, version } = acceptedOrder.address;
  if (!order.address) changes.push(`The address ${label} was deleted.`);
  else if (order.address.version !== version)
    changes.push(`The address ${label} was changed. Check it below.`);
  if (order.date !== acceptedOrder.date) {
    changes.push(
      `${formatDate(acceptedOrder.date)} has passed, so the date is now ${formatDate(order.date)}.`,
    );
  }
  return changes;
}

/** The expected values make the server refuse an order that changed after the customer last saw it. */
export function buildBookingRequest({ items, address, date }, note) {
  return {
    addressId: address.id,
    items: items.map(({ id, qty }) => ({ productId: id, qty })),
    preferredDate: date,
    note,
    expectedTotal: calculateTotal(items),
    expectedAddressVersion: address.version,
  };
}
