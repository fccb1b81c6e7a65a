import { z } from 'zod';
import { bookingSchema, productQuantitySchema } from '../bookings/schemas.js';

const stopSchema = bookingSchema
  .extend({ dayStatus: z.enum(['remaining', 'delivered', 'failed']), overdue: z.boolean() })
  .meta({ id: 'Stop' });

export const deliveryListSchema = z.strictObject({ date: z.iso.date(), items: z.array(stopSchema) });

export const daySummarySchema = z
  .strictObject({
    date: z.iso.date(),
    assignedCount: z.int(),
    remainingCount: z.int(),
    deliveredCount: z.int(),
    failedCount: z.int(),
    overdueCount: z.int(),
    reassignedCount: z.int(),
    cashCollected: z.int(),
    emptiesCollected: z.int(),
    cylindersDelivered: z.int(),
    remainingItems: z.array(productQuantitySchema),
  })
  .meta({ id: 'DaySummary' });
