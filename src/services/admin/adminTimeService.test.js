import { synchronizeServerClock } from '../../api/serverClock';
import {
  getDefaultPromotionPeriod,
  getDeletionDaysLeft,
  getPromotionStatus,
  getToday,
  isLocationStale,
} from './adminTimeService';

const SERVER_TIME_MS = Date.parse('2030-01-09T10:00:00Z');
const MINUTES_PER_DAY = 24 * 60;

function getTimeAfter(minutes) {
  return new Date(SERVER_TIME_MS + minutes * 60_000).toISOString();
}

beforeEach(() => synchronizeServerClock(SERVER_TIME_MS));

it.each([
  ['2030-01-10', '2030-01-12', 'scheduled'],
  ['2030-01-09', '2030-01-12', 'active'],
  ['2030-01-01', '2030-01-09', 'active'],
  ['2030-01-01', '2030-01-08', 'ended'],
])('on 9 January, a promotion from %s to %s is %s', (validFrom, validTo, expectedStatus) => {
  expect(getPromotionStatus({ validFrom, validTo })).toBe(expectedStatus);
});

it('gives a new promotion seven days, today included', () => {
  expect(getDefaultPromotionPeriod()).toEqual({ validFrom: '2030-01-09', validTo: '2030-01-15' });
});

it.each([
  [30 * MINUTES_PER_DAY + 1, 30],
  [3 * MINUTES_PER_DAY, 3],
  [1, 1],
  [-1, 0],
])('counts a deletion due in %d minutes as %d days left', (minutes, expectedDays) => {
  expect(getDeletionDaysLeft(getTimeAfter(minutes))).toBe(expectedDays);
});

it.each([
  [1, false],
  [3, true],
])('treats a location that is %d minutes old as stale: %s', (ageMinutes, expectedResult) => {
  expect(isLocationStale({ seenAt: getTimeAfter(-ageMinutes) })).toBe(expectedResult);
});

it.each([
  ['2027-07-01T21:30:00Z', '2027-07-02'],
  ['2027-01-01T21:30:00Z', '2027-01-01'],
])('takes the day of %s in Cairo', (time, expectedDate) => {
  synchronizeServerClock(Date.parse(time));

  expect(getToday()).toBe(expectedDate);
});
