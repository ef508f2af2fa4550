import { formatPhoneInput, parseOtpInput } from './signInInput';

it.each([
  ['010', '010'],
  ['0101', '010\u00A01'],
  ['01012345678', '010\u00A01234\u00A05678'],
])('groups the digits of %s', (phone, expectedText) => {
  expect(formatPhoneInput(phone)).toBe(expectedText);
});

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['Arabic-Indic digits', '', '١٢٣٤٥٦', '123456'],
  ['a code with a separator', '', '123-456', '123456'],
  ['a code pasted after typed digits', '12', '12481902', '481902'],
  ['a pasted message', '', 'صالح 10 دقائق: \u200F481902 هو كودك', '481902'],
])('parses %s', (_description, previousCode, text, expectedCode) => {
  expect(parseOtpInput(text, previousCode)).toBe(expectedCode);
});
