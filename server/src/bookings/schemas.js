import { BOOKING_STATUSES, FAIL_REASONS, PAYMENT_MODES } from '@fullflame/domain';
import { z } from 'zod';
import { addressSchema } from '../addresses/schemas.js';
import { instantSchema } from '../http/schemas.js';

const statusSchema = z.enum(BOOKING_STATUSES).meta({ id: 'BookingStatus' });

export const productQuantitySchema = z.strictObject({
  productId: z.guid(),
  name: z.string(),
  sizeKg: z.number(),
  qty: z.int(),
});

export const savedNoteSchema = z
  .strictObject({
    id: z.guid(),
    bookingId: z.guid(),
    driverId: z.guid(),
    text: z.string(),
    customerVisible: z.boolean(),
    at: instantSchema,
  })
  .meta({ id: 'DeliveryNote' });

export const bookingRowSchema = z
  .strictObject({
    id: z.guid(),
    number: z.string(),
    customerId: z.guid(),
    addressSnapshot: addressSchema,
    items: z.array(productQuantitySchema.extend({ unitPrice: z.int(), deliveredQty: z.int().nullable() })),
    note: z.string().nullable(),
    preferredDate: z.iso.date(),
    scheduledDate: z.iso.date(),
    status: statusSchema,
    driverId: z.guid().nullable(),
    driverName: z.string().nullable(),
    sequence: z.int().nullable(),
    estimatedTotal: z.int(),
    collectedAmount: z.int().nullable(),
    paymentMode: z.enum(PAYMENT_MODES).nullable(),
    emptiesCollected: z.int().nullable(),
    failReason: z.enum(FAIL_REASONS).nullable(),
    cancelledBy: z.enum(['customer', 'staff']).nullable(),
    closedDate: z.iso
      .date()
      .nullable()
      .describe("The supplier's date of the delivery, failure or cancellation"),
    allowedTransitions: z.array(statusSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'BookingRow' });

export const bookingSchema = bookingRowSchema
  .extend({
    events: z.array(z.strictObject({ from: statusSchema.nullable(), to: statusSchema, at: instantSchema })),
    notes: z.array(savedNoteSchema),
    customer: z
      .strictObject({ name: z.string(), phone: z.string(), altPhone: z.string().nullable() })
      .optional()
      .describe('For drivers only'),
  })
  .meta({ id: 'Booking' });
