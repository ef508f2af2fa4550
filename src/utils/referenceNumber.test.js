import { parseReferenceNumber } from './referenceNumber';

it.each(['100245', '#100245', '100 245', '١٠٠٢٤٥', 'عندي مشكلة في مشوار تروسي رقم 100245'])(
  'reads the reference number in %j',
  (text) => {
    expect(parseReferenceNumber(text)).toBe('100245');
  },
);

it.each(['مشوار', '1234567890123'])('returns null for %j', (text) => {
  expect(parseReferenceNumber(text)).toBeNull();
});
