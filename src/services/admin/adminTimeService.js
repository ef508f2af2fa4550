import { getRemainingMs, getServerTime } from '../../api/serverClock';
import { MAX_POSITION_AGE_MS } from '../../constants/dispatch';
import { addToIsoDate, formatIsoDate } from '../../utils/calendar';

export const DELETION_PERIOD_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_PROMOTION_DAYS = 7;

/** Returns today as `YYYY-MM-DD`, by the server's clock. */
export function getToday() {
  return formatIsoDate(getServerTime());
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
