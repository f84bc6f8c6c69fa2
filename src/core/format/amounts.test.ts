import fc from 'fast-check';
import { decimal } from '../money';
import { formatInr, toPlaces } from './amounts';

test('toPlaces spells an amount as toFixed does', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.integer({ min: -9, max: 3 }),
      fc.nat(6),
      (units, exponent, places) => {
        const amount = decimal(`${units}e${exponent}`);
        expect(toPlaces(amount, places)).toBe(amount.toFixed(places));
      },
    ),
  );
});

test.each([
  ['1234567.5', {}, '₹12,34,567.50'],
  ['-1234.565', {}, '−₹1,234.57'],
  ['5', { signed: true }, '+₹5.00'],
  ['-0.004', { signed: true }, '₹0.00'],
  ['0.4', { signed: true, precision: 'rupees' }, '₹0'],
])('%s with %j is %s', (amount, style, shown) => {
  expect(formatInr(decimal(amount), style)).toBe(shown);
});
