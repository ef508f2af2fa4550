import dayjs from 'dayjs';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** The `Date#getDay` value of each calendar column. An Egyptian week starts on Saturday. */
export const WEEKDAY_INDEXES = [6, 0, 1, 2, 3, 4, 5];

/** Formats as `YYYY-MM-DD`. Such strings compare in date order. */
export function formatIsoDate(value) {
  return dayjs(value).format('YYYY-MM-DD');
}

/** @param {'day' | 'month'} unit */
export function addToIsoDate(isoDate, amount, unit) {
  return formatIsoDate(dayjs(isoDate).add(amount, unit));
}

/**
 * Returns the month of `isoDate` as rows of ISO dates, with null in the cells outside it. There
 * are always six rows, so a calendar keeps its height from month to month.
 */
export function getMonthWeeks(isoDate) {
  const firstDay = dayjs(isoDate).startOf('month');
  const leadingCellCount = WEEKDAY_INDEXES.indexOf(firstDay.day());

  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    WEEKDAY_INDEXES.map((_weekday, columnIndex) => {
      const day = firstDay.add(weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount, 'day');
      return day.month() === firstDay.month() ? formatIsoDate(day) : null;
    }),
  );
}
