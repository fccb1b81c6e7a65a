import { z } from 'zod';
import { MAX_LENGTHS, MIN_LENGTHS } from './limits.js';
import { createOptionalPhoneSchema, optionalPhoneTextSchema } from './phone.js';
import { createOptionalTextSchema, createRequiredTextSchema } from './text.js';

const nameSchema = createRequiredTextSchema({
  minLength: MIN_LENGTHS.name,
  maxLength: MAX_LENGTHS.name,
  requiredMessage: 'Enter your name.',
});

const emailSchema = createOptionalTextSchema({ maxLength: MAX_LENGTHS.email }).refine(
  (email) => !email || z.regexes.email.test(email),
  { error: 'Enter a full email address, like name@example.com.' },
);

/** Body of `PATCH /me`. */
export const accountUpdateSchema = z.strictObject({
  name: nameSchema.optional(),
  altPhone: optionalPhoneTextSchema,
  email: emailSchema,
  pushEnabled: z.boolean().optional(),
});

export function createAccountFormSchema(countryCode) {
  return z.object({ name: nameSchema, altPhone: createOptionalPhoneSchema(countryCode), email: emailSchema });
}

/** Body of `PUT /device-token`. */
export const deviceTokenSchema = z.strictObject({
  token: createRequiredTextSchema({ maxLength: MAX_LENGTHS.deviceToken, requiredMessage: 'Send a token.' }),
  platform: z.enum(['ios', 'android']),
});
