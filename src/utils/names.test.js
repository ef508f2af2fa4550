import { getFirstName, getInitial } from './names';

it.each([
  ['منى السيد', 'منى'],
  ['محمود عبد الله', 'محمود'],
  ['عبد الرحمن حسن', 'عبد الرحمن'],
  ['نور الدين علي', 'نور الدين'],
  ['Mona', 'Mona'],
])('takes the first name of %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});

it.each([
  ['منى السيد', 'م'],
  ['هالة مصطفى', 'هـ'],
  ['«أبو علي»', 'أ'],
  ['mona', 'M'],
])('takes the initial of %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
