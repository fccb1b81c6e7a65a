import { z } from 'zod';
import { MAX_LENGTHS, MIN_LENGTHS } from './limits.js';
import { createOptionalPhoneSchema, optionalPhoneTextSchema } from './phone.js';
import { versionSchema } from './scalars.js';
import { createOptionalTextSchema, createRequiredTextSchema } from './text.js';

function createRequiredField(fieldName, requiredMessage) {
  return createRequiredTextSchema({
    minLength: MIN_LENGTHS[fieldName],
    maxLength: MAX_LENGTHS[fieldName],
    requiredMessage,
  });
}

function createCoordinateSchema(axisName, bound) {
  const error = `${axisName} must be a number from -${bound} to ${bound}.`;
  return z.number({ error }).min(-bound, { error }).max(bound, { error }).nullish();
}

/** Requires `lat` and `lng` to be both numbers, both `null` or both absent. */
function validatePin({ lat, lng }, context) {
  if (typeof lat === typeof lng) return;
  const missingField = typeof lat === 'number' || lng === undefined ? 'lng' : 'lat';
  context.addIssue({
    code: 'custom',
    path: [missingField],
    message: 'A pin needs both latitude and longitude, or neither.',
  });
}

/** In a whole address, unlike an update, an absent coordinate means the same as `null`. */
function validateWholePin({ lat = null, lng = null }, context) {
  validatePin({ lat, lng }, context);
}

const addressFields = {
  label: createRequiredField('label', 'Choose or type a label, like Home.'),
  line1: createRequiredField('line1', 'Enter the house or flat and the street.'),
  line2: createOptionalTextSchema({ maxLength: MAX_LENGTHS.line2 }),
  area: createRequiredField('area', 'Enter the area.'),
  city: createRequiredField('city', 'Enter the city.'),
  postalCode: createRequiredField('postalCode', 'Enter the postal code.'),
  landmark: createOptionalTextSchema({ maxLength: MAX_LENGTHS.landmark }),
  lat: createCoordinateSchema('Latitude', 90),
  lng: createCoordinateSchema('Longitude', 180),
  instructions: createOptionalTextSchema({ maxLength: MAX_LENGTHS.instructions, isMultiline: true }),
  contactName: createOptionalTextSchema({ maxLength: MAX_LENGTHS.contactName }),
  contactPhone: optionalPhoneTextSchema,
  isDefault: z.boolean().optional(),
};

/** Body of `POST /addresses`. The server then converts `contactPhone` with the supplier's country. */
export const addressCreateSchema = z.strictObject(addressFields).superRefine(validateWholePin);

/** Body of `PATCH /addresses/:id`. */
export const addressUpdateSchema = z
  .strictObject({ ...addressFields, expectedVersion: versionSchema.nullable() })
  .partial()
  .superRefine(validatePin);

/** The fields of `addressCreateSchema`, with `contactPhone` converted to E.164 in the same pass. */
export function createAddressFormSchema(countryCode) {
  return z
    .object({ ...addressFields, contactPhone: createOptionalPhoneSchema(countryCode) })
    .superRefine(validateWholePin);
}
