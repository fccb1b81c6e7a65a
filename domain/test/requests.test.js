import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addressCreateSchema,
  addressUpdateSchema,
  bookingItemsSchema,
  createAccountFormSchema,
  createAddressFormSchema,
  dateSchema,
  transitionSchema,
} from '../src/index.js';
import { getFieldMessages, testParsing } from './parsing.js';

const listInvalidFields = (schema, input) => Object.keys(getFieldMessages(schema, input)).sort();
const buildProductId = (index) => `00000000-0000-4000-8000-00000000000${index}`;

describe('an address', () => {
  const address = {
    label: 'Home',
    line1: '14 Lake Road',
    area: 'Lake',
    city: 'Kolkata',
    postalCode: '700029',
  };
  const formSchema = createAddressFormSchema('IN');

  for (const [name, schema] of Object.entries({ addressCreateSchema, addressUpdateSchema, formSchema })) {
    it(`${name} takes both coordinates or neither`, () => {
      for (const pin of [{ lat: 0, lng: 32.58 }, { lat: -90, lng: 180 }, { lat: null, lng: null }, {}]) {
        assert.deepEqual(schema.parse({ ...address, ...pin }), { ...address, ...pin });
      }
      assert.deepEqual(listInvalidFields(schema, { ...address, lat: 22.51 }), ['lng']);
      assert.deepEqual(listInvalidFields(schema, { ...address, lat: null, lng: 0 }), ['lat']);
      assert.deepEqual(listInvalidFields(schema, { ...address, lat: 122.5, lng: 88.3 }), ['lat']);
    });
  }

  it('treats one null coordinate as no pin when new, and as half a pin in an update', () => {
    assert.deepEqual(listInvalidFields(addressCreateSchema, { ...address, lat: null }), []);
    assert.deepEqual(listInvalidFields(addressUpdateSchema, { lat: null }), ['lng']);
    assert.deepEqual(listInvalidFields(addressUpdateSchema, { lng: null }), ['lat']);
  });

  it('reports every invalid form field at once', () => {
    const input = { ...address, label: '', postalCode: '1', contactPhone: '98765' };
    assert.deepEqual(listInvalidFields(formSchema, input), ['contactPhone', 'label', 'postalCode']);
  });
});

it('the account form converts its phone and clears a blank email', () => {
  const input = { name: ' Asha Sen', altPhone: '98765 43210', email: '' };
  assert.deepEqual(createAccountFormSchema('IN').parse(input), {
    name: 'Asha Sen',
    altPhone: '+919876543210',
    email: null,
  });
});

describe('booking items', () => {
  for (const [quantities, expectedFields] of [
    [[1], []],
    [[5, 5], []],
    [[], ['']],
    [[5, 5, 1], ['']],
    [[0], ['0.qty']],
    [[1, 6], ['1.qty']],
    [[1.5], ['0.qty']],
  ]) {
    it(`${expectedFields.length ? 'refuse' : 'accept'} quantities [${quantities}]`, () => {
      const items = quantities.map((qty, index) => ({ productId: buildProductId(index), qty }));
      assert.deepEqual(listInvalidFields(bookingItemsSchema, items), expectedFields);
    });
  }

  it('name the type, not the range, when a quantity is text', () => {
    const items = [{ productId: buildProductId(0), qty: '2' }];
    assert.deepEqual(getFieldMessages(bookingItemsSchema, items), { '0.qty': 'Send this as a number.' });
  });

  it('refuse a repeated product, whatever the case of its id', () => {
    const items = ['a', 'A'].map((digit) => ({ productId: buildProductId(digit), qty: 5 }));
    assert.deepEqual(getFieldMessages(bookingItemsSchema, items), { '': 'List each product once.' });
  });
});

describe('a transition', () => {
  const delivered = {
    to: 'delivered',
    items: [{ productId: buildProductId(0), deliveredQty: 0 }],
    emptiesCollected: 99,
  };
  for (const [base, fields, expectedFields] of [
    [delivered, { paymentMode: 'cash', collectedAmount: 0 }, []],
    [delivered, { paymentMode: 'cash' }, ['collectedAmount']],
    [delivered, { paymentMode: 'cash', collectedAmount: 2_000_000_001 }, ['collectedAmount']],
    [delivered, { paymentMode: 'none', collectedAmount: 0 }, []],
    [delivered, { paymentMode: 'none', collectedAmount: 1 }, ['collectedAmount']],
    [delivered, { paymentMode: 'prepaid' }, []],
    [delivered, { paymentMode: 'prepaid', emptiesCollected: 100 }, ['emptiesCollected']],
    [delivered, {}, ['paymentMode']],
    [{ to: 'failed' }, { failReason: 'refused' }, []],
    [{ to: 'failed' }, { failReason: 'other', note: ' ' }, ['note']],
    [{ to: 'failed' }, { failReason: 'other', note: 'Road closed' }, []],
  ]) {
    it(`to ${base.to} with ${JSON.stringify(fields)} has invalid fields [${expectedFields}]`, () => {
      assert.deepEqual(listInvalidFields(transitionSchema, { ...base, ...fields }), expectedFields);
    });
  }
});

describe('a date', () => {
  testParsing(dateSchema, [
    ['2028-02-29', '2028-02-29'],
    ...['2027-02-29', '0000-01-01', '08/01/2027', '2027-01-08T00:00:00Z'].map((text) => [text, /YYYY-MM-DD/]),
  ]);
});
