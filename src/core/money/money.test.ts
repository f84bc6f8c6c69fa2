import fc from 'fast-check';
import { decimal, readAmount, share } from '.';
import { formatInr, formatQuantity } from '../format';

test.each([
  ['₹50,00,000', { amount: '5000000' }],
  ['Rs. 5,100,000.50', { amount: '5100000.5' }],
  ['1.98e-6', { amount: '0.00000198' }],
  ['.5', { amount: '0.5' }],
  ['1,5', { error: 'ambiguousComma' }],
  ['0,125', { error: 'ambiguousComma' }],
  ['1.234,50', { error: 'ambiguousComma' }],
  ['-₹1', { error: 'negative' }],
  ['0x10', { error: 'notANumber' }],
  ['1e999999999', { error: 'tooManyDigits' }],
  [' ', { error: 'required' }],
])('%s reads as %j', (text, reading) =>
  expect(readAmount(text)).toEqual(reading),
);

test('any text gives an error or an amount that reads back as itself', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0019,.e-+₹ x') }),
      text => {
        const { amount, error } = readAmount(text);
        return Boolean(error) || decimal(amount).toFixed() === amount;
      },
    ),
    { seed: 2026, numRuns: 5000 },
  ));

test.each([
  ['0.0', '0'],
  ['100.000', '100'],
  ['43.7000000000', '43.7'],
  ['0.01020', '0.0102'],
  ['007.50', '7.5'],
  ['1.5.0', undefined],
  [`1${'0'.repeat(40)}.0`, undefined],
])('%s, padded with zeros, reads as %s', (text, amount) => {
  expect(readAmount(text).amount).toBe(amount);
});

test('a share is the exact fraction, rounded half up to the paisa', () => {
  const size = fc.oneof(fc.bigInt(1n, 20n), fc.bigInt(1n, 10n ** 30n));
  fc.assert(
    fc.property(size, size, size, (millis, part, whole) => {
      const paise = (2n * millis * part + 10n * whole) / (20n * whole);
      return share(
        decimal(`${millis}e-3`),
        decimal(`${part}e-8`),
        decimal(`${whole}e-8`),
      ).eq(`${paise}e-2`);
    }),
    { seed: 2026, numRuns: 5000 },
  );
});

test('amounts are shown in lakh and crore groups', () => {
  expect(formatInr(decimal('-123456789.005'))).toBe('−₹12,34,56,789.01');
  expect(formatInr(decimal('0.00091237'), { precision: 'price' })).toBe(
    '₹0.0009124',
  );
  expect(formatQuantity(decimal('100000.123456789'))).toBe(
    '1,00,000.12345678…',
  );
});
