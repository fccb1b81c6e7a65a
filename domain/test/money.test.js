import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { calculateTotal, formatAmountText, MAX_COLLECTED_AMOUNT, parseAmountText } from '../src/index.js';
import { PROPERTY_OPTIONS, testParsing } from './parsing.js';

/** Adapts `parseAmountText` to `testParsing`. */
function createAmountTextSchema(fractionDigits) {
  return z.string().transform((text, context) => {
    const { amount, message } = parseAmountText(text, fractionDigits);
    if (message) context.addIssue({ code: 'custom', message });
    return amount;
  });
}

describe('an amount in rupees', () => {
  testParsing(createAmountTextSchema(2), [
    ['1800', 180000],
    ['1,800', 180000],
    ['₹ 1,800.50', 180050],
    ['1800,50', 180050],
    ['1140.10', 114010],
    ['0', 0],
    ['1800.5', 180050],
    ['1800.', 180000],
    ['1800,', 180000],
    ['.50', 50],
    ['01800', 180000],
    ['Rs. 1,800/-', 180000],
    ['Rs.50', 5000],
    ['INR 1800', 180000],
    ['1800 INR', 180000],
    ['1800 rs', 180000],
    ['1,23,456.50', 12345650],
    ['1\u202f800,50', 180050],
    ['1.800,50', 180050],
    ['১৮০০', 180000],
    ['2,00,00,000', MAX_COLLECTED_AMOUNT],
    ['20000000.01', /too large/],
    ['1.800', /at most 2 digits after the decimal point/],
    ['-5', /less than 0/],
    ['₹ −5', /less than 0/],
    ['', /Enter the amount collected/],
    ['₹', /Enter the amount collected/],
    ...['.', '1e3', '2k', '2 lac', '900+900', '18 00', '0,800', '1,8000', '1,800,50', '1.800.50'].map(
      (input) => [input, /in digits/],
    ),
  ]);
});

describe('an amount in a currency with another exponent', () => {
  testParsing(createAmountTextSchema(0), [
    ['USh 1,800', 1800],
    ['1.800', /whole amount/],
    ['1800.5', /whole amount/],
  ]);
  testParsing(createAmountTextSchema(3), [
    ['1.800', 1800],
    ['1,800.250', 1800250],
    ['1,800', /decimal point/],
  ]);
});

describe('any amount', () => {
  const amountArbitrary = fc.integer({ min: 0, max: MAX_COLLECTED_AMOUNT });

  it('survives formatting and parsing', () => {
    const property = fc.property(amountArbitrary, fc.constantFrom(0, 2, 3), (amount, fractionDigits) => {
      assert.deepEqual(parseAmountText(formatAmountText(amount, fractionDigits), fractionDigits), { amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is read as each locale displays it', () => {
    for (const locale of ['en-IN', 'bn-IN', 'en-US', 'fr-FR', 'de-DE']) {
      const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency: 'INR' });
      const property = fc.property(amountArbitrary, (amount) => {
        assert.deepEqual(parseAmountText(format(amount / 100), 2), { amount });
      });
      fc.assert(property, PROPERTY_OPTIONS);
    }
  });
});

it('totals quantity times unit price', () => {
  const items = [
    { qty: 2, unitPrice: 90000 },
    { qty: 1, unitPrice: 33550 },
  ];
  assert.equal(calculateTotal(items), 213550);
});
