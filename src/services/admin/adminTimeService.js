import { getRemainingMs, getServerTime } from '../../api/serverClock';
import { MAX_POSITION_AGE_MS } from '../../constants/dispatch';
import { addToIsoDate } from '../../utils/calendar';

export const DELETION_PERIOD_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_PROMOTION_DAYS = 7;
const CAIRO_DATE_OPTIONS = {
  timeZone: 'Africa/Cairo',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
};

/** Returns today in Cairo as `YYYY-MM-DD`, whatever the phone's clock and time zone are. */
export function getToday() {
  const date = new Date(getServerTime()).toLocaleDateString('en-US', CAIRO_DATE_OPTIONS);
  const [month, day, year] = date.split('/');
  return `${year}-${month}-${day}`;
}

export function getDefaultPromotionPeriod() {
  const validFrom = getToday();
  return { validFrom, validTo: addToIsoDate(validFrom, DEFAULT_PROMOTION_DAYS - 1, 'day') };
}

/** @returns {'scheduled' | 'active' | 'ended'} */
export function getPromotionStatus({ validFrom, validTo }) {
  const today = getToday();
  if (today < validFrom) return 'scheduled';
  return today > validTo ? 'ended' : 'active';
}

/** Counts a started day as a whole one, so 0 means overdue. */
export function getDeletionDaysLeft(deletionDueAt) {
  return Math.min(DELETION_PERIOD_DAYS, Math.ceil(getRemainingMs(deletionDueAt) / DAY_MS));
}

export function isLocationStale({ seenAt }) {
  return getServerTime() - Date.parse(seenAt) > MAX_POSITION_AGE_MS;
}
