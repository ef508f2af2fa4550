import { convertToLocalPhone } from './phone';

it.each([
  '01012345678',
  '٠١٠١٢٣٤٥٦٧٨',
  '۰۱۰۱۲۳۴۵۶۷۸',
  '+20 10 1234 5678',
  '00201012345678',
  '+2001012345678',
  '1012345678',
  '(010) 1234-5678',
  '\u202A+20 10 1234 5678\u202C\u200F',
])('converts %s to the local form', (text) => {
  expect(convertToLocalPhone(text)).toBe('01012345678');
});

it('keeps the digits of a number that is not Egyptian', () => {
  expect(convertToLocalPhone('+966 50 123 4567')).toBe('966501234567');
});
