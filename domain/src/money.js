import { z } from 'zod';
import { MAX_COLLECTED_AMOUNT } from './limits.js';
import { normalizeNumericText } from './text.js';

const CURRENCY_PREFIX = /^(?:\p{Sc}|[a-z]{2,3}\.?)\s*/iu;
// An ISO 4217 code counts only in upper case, so that "2 lac" is not read as 2.
const CURRENCY_SUFFIX = /(?:\p{Sc}|[Rr][Ss]\.?|[A-Z]{3}|\/[-=])$/u;
// The whole part is ungrouped digits, or groups that end in three digits: 123,456 and the Indian 1,23,456.
const DECIMAL_POINT_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;
// A comma before fewer than three final digits cannot be a group separator.
const DECIMAL_COMMA_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{0,2})$/;
const TOO_LARGE_MESSAGE = 'This amount is too large.';
const NEGATIVE_MESSAGE = 'The amount can’t be less than 0.';

/** A collected amount in minor units, as the API takes it. */
export const collectedAmountSchema = z
  .int({ error: 'Enter the amount as a whole number of minor units.' })
  .min(0, { error: NEGATIVE_MESSAGE })
  .max(MAX_COLLECTED_AMOUNT, { error: TOO_LARGE_MESSAGE });

/**
 * Parses a typed amount to minor units, with no floating-point arithmetic. `fractionDigits` is the currency's
 * exponent. Returns `{ amount }`, or `{ message }` with the cause.
 */
export function parseAmountText(text, fractionDigits) {
  const digits = normalizeNumericText(text).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '').trim();
  if (digits === '') return { message: 'Enter the amount collected.' };
  if (/^[-\u2212]/.test(digits)) return { message: NEGATIVE_MESSAGE };

  const [, whole = '', fraction = ''] =
    DECIMAL_POINT_AMOUNT.exec(digits) ?? DECIMAL_COMMA_AMOUNT.exec(digits) ?? [];
  if (whole + fraction === '') return { message: 'Enter the amount in digits, like 1800.' };
  // With three fraction digits, the comma in 1,800 could be either separator.
  if (fractionDigits === 3 && /^[\d ]+,\d{3}$/.test(digits)) {
    return { message: 'Remove the comma, or use a decimal point.' };
  }
  if (fraction && fractionDigits === 0) return { message: 'Enter a whole amount, like 1800.' };
  if (fraction.length > fractionDigits) {
    return { message: `Use at most ${fractionDigits} digits after the decimal point.` };
  }
  const amount = Number(whole.replace(/\D/g, '') + fraction.padEnd(fractionDigits, '0'));
  return amount > MAX_COLLECTED_AMOUNT ? { message: TOO_LARGE_MESSAGE } : { amount };
}

/** Inverse of `parseAmountText`, for prefilling a field: 180000 becomes `1800`, 180050 becomes `1800.50`. */
export function formatAmountText(amount, fractionDigits) {
  const majorAmount = amount / 10 ** fractionDigits;
  return Number.isInteger(majorAmount) ? String(majorAmount) : majorAmount.toFixed(fractionDigits);
}

/** Sums `qty` × `unitPrice` over `items`, in minor units. */
export function calculateTotal(items) {
  return items.reduce((total, item) => total + item.qty * item.unitPrice, 0);
}
