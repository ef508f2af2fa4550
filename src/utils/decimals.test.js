import { parseDecimal } from './decimals';

it.each([
  ['12', 12],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['١٢٫٥', 12.5],
  ['١٢،٥', 12.5],
  ['۱۲.۵', 12.5],
  [' \u200F12.5\u200E ', 12.5],
  ['.5', 0.5],
  ['12.', 12],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text).value).toBe(expectedValue);
});

it.each(['', ' ', '.', '-5', '1e3', '0x10', '1.2.3', '1 2', '١٬٠٠٠', 'خمسة'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it('counts trailing zeros as typed decimals', () => {
  expect(parseDecimal('1,000').decimalCount).toBe(3);
});
