import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  accountUpdateSchema,
  addressCreateSchema,
  bookingNoteSchema,
  deliveryNoteSchema,
} from '../src/index.js';
import { getFieldMessages, PROPERTY_OPTIONS, testParsing } from './parsing.js';

const schemas = {
  ...accountUpdateSchema.shape,
  ...addressCreateSchema.shape,
  bookingNote: bookingNoteSchema,
  deliveryNote: deliveryNoteSchema.shape.text,
};

const CASES_BY_FIELD = {
  line1: [
    ['  Flat 3B, 14/2 Lake Road ', 'Flat 3B, 14/2 Lake Road'],
    ['Flat 3B\n14/2 Lake Road', 'Flat 3B 14/2 Lake Road'],
    ['Flat 3B \r\n\r\n14/2\tLake Road', 'Flat 3B 14/2 Lake Road'],
    ['\ufeff\u202aLake Road\u202c\u00a0', 'Lake Road'],
    ['১৪/২ লেক রোড', '১৪/২ লেক রোড'],
    ['র\u200d্যাব রোড', 'র\u200d্যাব রোড'],
    ["St. Mary's <Annexe> & Sons #4", "St. Mary's <Annexe> & Sons #4"],
    ['   ', /Enter the house or flat/],
    ['\u200b\u200d', /Enter the house or flat/],
    [null, /Enter the house or flat/],
    ['Lake\u0000Road', /hidden character/],
    ['Lake\ud83dRoad', /hidden character/],
  ],
  label: [
    ['Maa 🏠', 'Maa 🏠'],
    ['👩‍👩‍👧', '👩‍👩‍👧'],
  ],
  landmark: [
    [' ', null],
    [null, null],
    [undefined, undefined],
  ],
  postalCode: [
    ['700 029', '700 029'],
    ['01234', '01234'],
    ['SW1A 1AA', 'SW1A 1AA'],
    [' 123 ', /at least 4/],
    [700029, /as text/],
  ],
  name: [
    [" Anne-Marie D'Souza ", "Anne-Marie D'Souza"],
    ['A ', /at least 2/],
    ['😀', /at least 2/],
  ],
  email: [
    [' asha+gas@example.com ', 'asha+gas@example.com'],
    ["Asha.D'Souza@mail.example.co.in", "Asha.D'Souza@mail.example.co.in"],
    ['', null],
    ['asha@example', /full email address/],
    ['asha@example.com, ravi@example.com', /full email address/],
  ],
  bookingNote: [[' Ring twice \r\nThird floor\n', 'Ring twice\nThird floor']],
};

for (const [fieldName, cases] of Object.entries(CASES_BY_FIELD)) {
  describe(fieldName, () => testParsing(schemas[fieldName], cases));
}

describe('length limits', () => {
  const maxLengths = {
    name: 60,
    label: 40,
    line1: 120,
    line2: 120,
    landmark: 120,
    area: 80,
    city: 80,
    postalCode: 10,
    instructions: 200,
    contactName: 60,
    bookingNote: 200,
    deliveryNote: 500,
  };
  for (const [fieldName, maxLength] of Object.entries(maxLengths)) {
    it(`${fieldName} takes ${maxLength} code points after trimming`, () => {
      const text = '🏠'.repeat(maxLength);
      assert.equal(schemas[fieldName].parse(` ${text}\n`), text);
      assert.deepEqual(getFieldMessages(schemas[fieldName], `${text}a`), {
        '': `Use ${maxLength} characters or fewer.`,
      });
    });
  }

  it('email takes 254 characters', () => {
    const email = '@example.com'.padStart(254, 'a');
    assert.equal(schemas.email.parse(email), email);
    assert.deepEqual(getFieldMessages(schemas.email, `a${email}`), { '': 'Use 254 characters or fewer.' });
  });
});

it('normalisation is idempotent, so the server accepts what the form has parsed', () => {
  const unit = fc.constantFrom(...'aক🏠 \t\n\r\u0085\u00a0\u200b\u200c\u2028\u202a\ufeff');
  const fieldArbitrary = fc.constantFrom('line1', 'landmark', 'instructions', 'deliveryNote', 'name');
  const property = fc.property(fieldArbitrary, fc.string({ unit, maxLength: 20 }), (fieldName, text) => {
    const { success, data } = schemas[fieldName].safeParse(text);
    fc.pre(success);
    assert.equal(schemas[fieldName].parse(data), data);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
