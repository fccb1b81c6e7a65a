import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { MAX_LENGTHS } from './limits.js';
import { createOptionalTextSchema, createRequiredTextSchema, normalizeNumericText } from './text.js';

// The database stores 7 to 15 digits. libphonenumber also accepts some shorter and longer numbers.
const STORABLE_PHONE = /^\+\d{7,15}$/;

/** A phone number as typed. Conversion to E.164 needs the supplier's country: see `createPhoneSchema`. */
export const phoneTextSchema = createRequiredTextSchema({
  maxLength: MAX_LENGTHS.phone,
  requiredMessage: 'Enter your mobile number.',
});

export const optionalPhoneTextSchema = createOptionalTextSchema({ maxLength: MAX_LENGTHS.phone });

function convertToE164(text, countryCode, context) {
  if (!text) return text;
  const phoneNumber = parsePhoneNumberFromString(normalizeNumericText(text), countryCode);
  if (phoneNumber?.isValid() && !phoneNumber.ext && STORABLE_PHONE.test(phoneNumber.number)) {
    return phoneNumber.number;
  }
  context.addIssue({ code: 'custom', message: 'Enter one complete phone number. Check the digits.' });
  return z.NEVER;
}

/** Parses a required phone number to E.164. `countryCode` (ISO 3166) applies when there is no `+` prefix. */
export function createPhoneSchema(countryCode) {
  return phoneTextSchema.transform((text, context) => convertToE164(text, countryCode, context));
}

/** As `createPhoneSchema`, but blank input becomes `null`. */
export function createOptionalPhoneSchema(countryCode) {
  return optionalPhoneTextSchema
    .transform((text, context) => convertToE164(text, countryCode, context))
    .optional();
}

export function getCallingCode(countryCode) {
  return `+${getCountryCallingCode(countryCode)}`;
}

/** Formats an E.164 number for display: `+919876543210` becomes `+91 98765 43210`. */
export function formatPhoneNumber(e164Phone) {
  return parsePhoneNumberFromString(e164Phone)?.formatInternational() ?? e164Phone;
}

export function getNationalNumber(e164Phone) {
  return parsePhoneNumberFromString(e164Phone).nationalNumber;
}
