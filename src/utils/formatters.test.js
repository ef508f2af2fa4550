import { formatCountdown, formatDistance, formatMoney, splitAddress } from './formatters';

it('groups the thousands of an amount', () => {
  expect(formatMoney(6420)).toBe('6,420 ج.م');
});

it.each([
  [4, '50 متر'],
  [412, '400 متر'],
  [980, '1.0 كم'],
  [3240, '3.2 كم'],
])('formats %i m as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});

it('pads the seconds of a countdown', () => {
  expect(formatCountdown(65)).toBe('1:05');
});

it('splits an address at its first separator', () => {
  expect(splitAddress('زهران مول، شارع النصر، سموحة')).toEqual({
    title: 'زهران مول',
    subtitle: 'شارع النصر، سموحة',
  });
});
