import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';

export const userSchema = z
  .strictObject({
    id: z.guid(),
    phone: z.string(),
    role: z.enum(['customer', 'driver']),
    name: z.string(),
    altPhone: z.string().nullable(),
    email: z.string().nullable(),
    active: z.boolean(),
    pushEnabled: z.boolean(),
    createdAt: instantSchema,
    employeeCode: z.string().nullish().describe('Drivers only'),
    vehicleNumber: z.string().nullish().describe('Drivers only'),
  })
  .meta({ id: 'User' });
