import { expect, it } from 'vitest';
import { parsePhone, parsePhoneFragment } from '../../src/users/phoneNumbers.js';

it.each([
  '01012345678',
  '٠١٠١٢٣٤٥٦٧٨',
  '۰۱۰۱۲۳۴۵۶۷۸',
  '010-1234-5678',
  '+20 10 1234 5678',
  '+20 (0)10 1234 5678',
  '00201012345678',
  '201012345678',
  '+2001012345678',
  '\u202a+20 101 234 5678\u202c',
])('parses %j as +201012345678', (text) => {
  expect(parsePhone(text)).toBe('+201012345678');
});

it.each(['', '0123', '01312345678', '010123456789', '+441012345678', 'محمد'])(
  'refuses %j as a mobile number',
  (text) => {
    expect(parsePhone(text)).toBeUndefined();
  },
);

it.each(['0020', '2001', '2010'])('does not read the fragment %s as a country code', (digits) => {
  expect(parsePhoneFragment(digits)).toBe(digits);
});
