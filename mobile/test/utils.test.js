import { bookingNoteSchema, parseAmountText } from '@fullflame/domain';
import { filterAddresses } from '../src/utils/addresses';
import {
  formatDate,
  formatRelativeDate,
  getSupplierDateTime,
  getSupplierDay,
  shiftDate,
} from '../src/utils/dates';
import { createCurrency } from '../src/utils/money';
import { getInitials } from '../src/utils/text';
import { config, TODAY } from './support/records';

test.each([
  ['IN', 'INR', 2, 0, '₹0'],
  ['IN', 'INR', 2, 180050, '₹1,800.50'],
  ['IN', 'INR', 2, 12345600, '₹1,23,456'],
  ['JP', 'JPY', 0, 1800, '¥1,800'],
  ['KW', 'KWD', 3, 1800, 'KWD\u00a01.800'],
  ['KW', 'KWD', 3, 2000, 'KWD\u00a02'],
])(
  '%s %s has %i fraction digits, and %i minor units are %s',
  (countryCode, currencyCode, digitCount, amount, expected) => {
    const { fractionDigits, formatMoney } = createCurrency({ countryCode, currencyCode });
    expect([fractionDigits, formatMoney(amount)]).toEqual([digitCount, expected]);
  },
);

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-10', 30, '2027-04-09'],
])('%s shifted by %i days is %s', (date, dayCount, expected) => {
  expect(shiftDate(date, dayCount)).toBe(expected);
});

test('a date names its year only outside the current one, and adjacent days by name', () => {
  expect(formatDate('2026-12-31', TODAY)).toBe('Thu, 31 Dec 2026');
  expect([-1, 0, 1, 2].map((dayCount) => formatRelativeDate(shiftDate(TODAY, dayCount), TODAY))).toEqual([
    'Yesterday · Wed, 6 Jan',
    'Today · Thu, 7 Jan',
    'Tomorrow · Fri, 8 Jan',
    'Sat, 9 Jan',
  ]);
});

test('an instant is shown in the supplier’s zone', () => {
  expect(getSupplierDateTime('2027-01-07T18:30:00Z', 330)).toEqual({ date: '2027-01-08', time: '00:00' });
  expect(getSupplierDateTime('2027-01-07T02:00:00Z', -210)).toEqual({ date: '2027-01-06', time: '22:30' });
});

test.each([
  ['2027-01-07T18:29:59.999Z', 0, '2027-01-07'],
  ['2027-01-07T18:30:00.000Z', 0, '2027-01-08'],
  ['2027-01-10T06:00:00.000Z', 0, '2027-01-10'],
  ['2027-01-07T18:00:00.000Z', 3_600_000, '2027-01-08'],
])('at %s on a phone that is %i ms slow, the supplier’s date is %s', (instant, clockOffsetMs, expected) => {
  expect(getSupplierDay({ ...config, clockOffsetMs }, Date.parse(instant)).today).toBe(expected);
});

test.each([
  ['  ravi  kumar das ', 'RD'],
  ['Ravi', 'R'],
  ['(Md.) Ali 2', 'MA'],
  ['“Bapi” Das 🔥', 'BD'],
  ['émile – ørsted', 'ÉØ'],
  ['রবি দাস', 'রদ'],
  ['123', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('the domain’s Unicode patterns still hold after Babel has rewritten them for Hermes', () => {
  expect(parseAmountText('₹ 1,800/-', 2)).toEqual({ amount: 180000 });
  expect(bookingNoteSchema.parse('গেট 🔥🔥')).toBe('গেট 🔥🔥');
  expect(bookingNoteSchema.safeParse('gate \ud83d').success).toBe(false);
});

test('the address search matches digits in any script', () => {
  const addresses = ['১৪/২ লেক রোড', '14/2 Lake Road', '9 Park Street'].map((line1) => ({
    label: 'Home',
    line1,
    area: 'Gariahat',
    city: 'Kolkata',
    postalCode: '700029',
  }));
  for (const searchText of ['14/2', '১৪/২'])
    expect(filterAddresses(addresses, searchText)).toEqual(addresses.slice(0, 2));
});
