import { formatDayAndTime, formatTime } from './dates';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 15)));

it('labels the hour after noon as afternoon', () => {
  expect(formatTime(new Date(2027, 0, 9, 12, 30))).toBe('12:30\u00A0م');
});

it.each([
  ['today', new Date(2027, 0, 9, 10, 28), 'النهارده، 10:28\u00A0ص'],
  ['yesterday', new Date(2027, 0, 8, 18, 5), 'امبارح، 6:05\u00A0م'],
  ['this year', new Date(2027, 0, 5, 13, 40), 'الثلاثاء 5 يناير، 1:40\u00A0م'],
  ['an earlier year', new Date(2026, 11, 31, 9, 0), 'الخميس 31 ديسمبر 2026، 9:00\u00A0ص'],
])('formats a time of %s', (_description, value, expected) => {
  expect(formatDayAndTime(value)).toBe(expected);
});
