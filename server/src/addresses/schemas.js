import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';

export const addressSchema = z
  .strictObject({
    id: z.guid(),
    customerId: z.guid(),
    label: z.string(),
    line1: z.string(),
    line2: z.string().nullable(),
    area: z.string(),
    city: z.string(),
    postalCode: z.string(),
    landmark: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    instructions: z.string().nullable(),
    contactName: z.string().nullable(),
    contactPhone: z.string().nullable(),
    isDefault: z.boolean(),
    deleted: z.boolean(),
    version: z.int(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Address' });
