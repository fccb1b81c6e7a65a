import { z } from 'zod';
import { MAX_ITEM_QUANTITY, MAX_LENGTHS, MAX_TOTAL_QUANTITY } from './limits.js';
import { createCountSchema, dateSchema, idSchema, versionSchema } from './scalars.js';
import { createOptionalTextSchema } from './text.js';

export const ACTIVE_STATUSES = ['requested', 'confirmed', 'assigned', 'out_for_delivery'];
const HISTORY_STATUSES = ['delivered', 'failed', 'cancelled'];
export const BOOKING_STATUSES = [...ACTIVE_STATUSES, ...HISTORY_STATUSES];

export function sumQuantities(items) {
  return items.reduce((total, item) => total + item.qty, 0);
}

/** A non-empty list of `{ productId, ...itemFields }` that names each product once. */
export function createItemListSchema(itemFields) {
  return z
    .array(z.strictObject({ productId: idSchema, ...itemFields }))
    .min(1, { error: 'Choose at least one cylinder.' })
    .max(MAX_TOTAL_QUANTITY, { error: `Choose at most ${MAX_TOTAL_QUANTITY} products.` })
    .refine((items) => new Set(items.map((item) => item.productId)).size === items.length, {
      error: 'List each product once.',
    });
}

export const bookingItemsSchema = createItemListSchema({
  qty: createCountSchema(1, MAX_ITEM_QUANTITY, `Choose from 1 to ${MAX_ITEM_QUANTITY} of each cylinder.`),
}).refine((items) => sumQuantities(items) <= MAX_TOTAL_QUANTITY, {
  error: `One booking can have up to ${MAX_TOTAL_QUANTITY} cylinders.`,
});

export const bookingNoteSchema = createOptionalTextSchema({
  maxLength: MAX_LENGTHS.bookingNote,
  isMultiline: true,
});

/** Body of `POST /bookings`. The range of `preferredDate` depends on the supplier's date, so the server checks it. */
export const bookingCreateSchema = z.strictObject({
  addressId: idSchema,
  items: bookingItemsSchema,
  preferredDate: dateSchema,
  note: bookingNoteSchema,
  expectedTotal: z.int().min(0).nullish(),
  expectedAddressVersion: versionSchema.nullish(),
});
