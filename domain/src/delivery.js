import { z } from 'zod';
import { createItemListSchema } from './booking.js';
import { MAX_EMPTIES_COLLECTED, MAX_ITEM_QUANTITY, MAX_LENGTHS } from './limits.js';
import { collectedAmountSchema } from './money.js';
import { createCountSchema } from './scalars.js';
import { createOptionalTextSchema, createRequiredTextSchema } from './text.js';

export const PAYMENT_MODES = ['cash', 'prepaid', 'none'];
export const FAIL_REASONS = ['customer_absent', 'wrong_address', 'refused', 'other'];

const noteOptions = { maxLength: MAX_LENGTHS.deliveryNote, isMultiline: true };

function validatePayment({ paymentMode, collectedAmount }, context) {
  const addIssue = (message) => context.addIssue({ code: 'custom', path: ['collectedAmount'], message });
  if (paymentMode === 'cash' && typeof collectedAmount !== 'number') addIssue('Enter the cash collected.');
  if (paymentMode === 'none' && collectedAmount > 0) addIssue('With no payment, the amount must be 0.');
}

const startTransitionSchema = z.strictObject({ to: z.literal('out_for_delivery') });

/** The server also checks `items` against the booked products and quantities. */
export const deliveredTransitionSchema = z
  .strictObject({
    to: z.literal('delivered'),
    items: createItemListSchema({
      deliveredQty: createCountSchema(0, MAX_ITEM_QUANTITY, 'Enter from 0 up to the ordered quantity.'),
    }),
    emptiesCollected: createCountSchema(
      0,
      MAX_EMPTIES_COLLECTED,
      `Enter from 0 to ${MAX_EMPTIES_COLLECTED} empties.`,
    ),
    paymentMode: z.enum(PAYMENT_MODES, { error: 'Choose how the customer paid.' }),
    collectedAmount: collectedAmountSchema.nullish(),
    note: createOptionalTextSchema(noteOptions),
  })
  .superRefine(validatePayment);

export const failedTransitionSchema = z
  .strictObject({
    to: z.literal('failed'),
    failReason: z.enum(FAIL_REASONS, { error: 'Choose a reason.' }),
    note: createOptionalTextSchema(noteOptions),
  })
  .refine(({ failReason, note }) => failReason !== 'other' || Boolean(note), {
    path: ['note'],
    error: 'Add a note that says what happened.',
  });

/** Body of `POST /bookings/:id/transition`. */
export const transitionSchema = z.discriminatedUnion('to', [
  startTransitionSchema,
  deliveredTransitionSchema,
  failedTransitionSchema,
]);

/** Body of `POST /bookings/:id/notes`. */
export const deliveryNoteSchema = z.strictObject({
  text: createRequiredTextSchema({ ...noteOptions, requiredMessage: 'Write the note.' }),
  customerVisible: z.boolean(),
});
