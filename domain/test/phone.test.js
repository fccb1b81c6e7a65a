import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  createOptionalPhoneSchema,
  createPhoneSchema,
  formatPhoneNumber,
  getCallingCode,
  getNationalNumber,
} from '../src/index.js';
import { PROPERTY_OPTIONS, testParsing } from './parsing.js';

const phoneSchema = createPhoneSchema('IN');

describe('a phone number in India', () => {
  const spellings = [
    '98765 43210',
    '098765-43210',
    '+91 98765 43210',
    '91 9876543210',
    '\u202a+91 98765 43210\u202c',
    '0091 98765 43210',
    '(+91) 98765-43210',
    '+91 (0) 98765 43210',
    '+91\u00a098765\u202f43210',
    '98765\u200943210',
    '98765\u201143210',
    '987.654.3210',
    '\t9876543210\r\n',
    'tel:+919876543210',
    'Mob: 98765 43210',
    '৯৮৭৬৫ ৪৩২১০',
    '९८७६५४३२१०',
    '＋９１ ９８７６５４３２１０',
  ];
  const incompleteOrSeveral = [
    '98765',
    '98765 432101',
    '9876543210 / 9830000001',
    '9876543210, 9830000001',
    '9876543210 or 9830000001',
    '98765 43210 ext. 12',
    '98765 4321O',
    '9.87654E+09',
    '+49 30 123456789012',
    '+43 1110',
  ];
  testParsing(phoneSchema, [
    ...spellings.map((input) => [input, '+919876543210']),
    ...incompleteOrSeveral.map((input) => [input, /one complete phone number/]),
    ['9198765432', '+919198765432'],
    ['033 2400 0000', '+913324000000'],
    ['+44 7911 123456', '+447911123456'],
    ['＋65 9123 4567', '+6591234567'],
    [' ', /Enter your mobile number/],
  ]);

  it('reads back its E.164, display and national forms', () => {
    const property = fc.property(fc.integer({ min: 6e9, max: 1e10 - 1 }), (nationalNumber) => {
      const phone = `+91${nationalNumber}`;
      for (const text of [phone, formatPhoneNumber(phone), getNationalNumber(phone), `0${nationalNumber}`]) {
        assert.equal(phoneSchema.parse(text), phone);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is displayed in groups, after the calling code', () => {
    assert.equal(formatPhoneNumber('+919876543210'), '+91 98765 43210');
    assert.equal(getCallingCode('IN'), '+91');
  });
});

describe('a phone number in another country', () => {
  testParsing(createPhoneSchema('US'), [['(213) 373-4253', '+12133734253']]);
  testParsing(createPhoneSchema('KE'), [['0712 345678', '+254712345678']]);
});

describe('an optional phone number', () => {
  testParsing(createOptionalPhoneSchema('IN'), [
    ['98765 43210', '+919876543210'],
    [' ', null],
    [null, null],
    [undefined, undefined],
    ['none', /one complete phone number/],
  ]);
});
