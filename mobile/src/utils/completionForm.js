import { calculateTotal, deliveredTransitionSchema, parseAmountText } from '@fullflame/domain';
import { z } from 'zod';

/** `quantities` follows the order of `booking.items`. `collectedAmount` is text, as typed. */
export function getCompletionFormValues(booking) {
  return {
    quantities: booking.items.map((item) => item.qty),
    emptiesCollected: 0,
    paymentMode: null,
    collectedAmount: '',
    isAmountEdited: false,
    note: '',
  };
}

export function calculateAmountDue(booking, quantities) {
  return calculateTotal(booking.items.map((item, index) => ({ ...item, qty: quantities[index] })));
}

/** Converts the form's values to the body of the `delivered` transition. Only cash has an amount. */
export function createCompletionSchema(booking, fractionDigits) {
  return z.preprocess(({ quantities, emptiesCollected, paymentMode, collectedAmount, note }, context) => {
    const { amount, message } =
      paymentMode === 'cash' ? parseAmountText(collectedAmount, fractionDigits) : {};
    if (message) context.addIssue({ code: 'custom', path: ['collectedAmount'], message });
    const items = booking.items.map(({ productId }, index) => ({
      productId,
      deliveredQty: quantities[index],
    }));
    return { to: 'delivered', items, emptiesCollected, paymentMode, collectedAmount: amount, note };
  }, deliveredTransitionSchema);
}

/** What the driver must confirm about a `delivered` transition. `cashDifference` is collected minus due. */
export function checkCompletion(booking, { items, paymentMode, collectedAmount }) {
  const quantities = items.map((item) => item.deliveredQty);
  const amountDue = calculateAmountDue(booking, quantities);
  return {
    amountDue,
    cashDifference: paymentMode === 'cash' ? collectedAmount - amountDue : 0,
    isNothingDelivered: quantities.every((qty) => qty === 0),
  };
}
