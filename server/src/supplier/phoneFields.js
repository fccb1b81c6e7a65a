import { createPhoneSchema } from '@fullflame/domain';
import { createValidationError } from '../http/ApiError.js';

/** Returns `body` with `fieldName` converted to E.164 for the supplier's current country. */
export async function normalizePhoneField(database, body, fieldName) {
  if (!body[fieldName]) return body;
  const { countryCode } = await database.queryRow(
    'SELECT country_code AS "countryCode" FROM supplier_settings',
  );
  const { data, error } = createPhoneSchema(countryCode).safeParse(body[fieldName]);
  if (error) throw createValidationError({ [fieldName]: error.issues[0].message });
  return { ...body, [fieldName]: data };
}
