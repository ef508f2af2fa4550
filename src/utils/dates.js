import dayjs from 'dayjs';
import arabicLocale from 'dayjs/locale/ar';
import { i18n } from '../i18n';

// The bundled locale labels the hour after noon as morning.
dayjs.locale({
  ...arabicLocale,
  meridiem: (hour) => i18n.t(hour < 12 ? 'common:date.am' : 'common:date.pm'),
});

/** The no-break space keeps the one-letter day period on the line of its time. */
export function formatTime(value) {
  return dayjs(value).format('h:mm\u00A0A');
}

/** Formats the day and month of a timestamp or `YYYY-MM-DD`, with the year unless it is this one. */
export function formatDate(value) {
  return dayjs(value).format(dayjs().isSame(value, 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

export function formatWeekdayAndDate(value) {
  return `${dayjs(value).format('dddd')} ${formatDate(value)}`;
}

function formatRelativeDay(value) {
  if (dayjs().isSame(value, 'day')) return i18n.t('common:date.today');
  if (dayjs().subtract(1, 'day').isSame(value, 'day')) return i18n.t('common:date.yesterday');
  return formatWeekdayAndDate(value);
}

export function formatDayAndTime(value) {
  return i18n.t('common:date.dayAndTime', {
    day: formatRelativeDay(value),
    time: formatTime(value),
  });
}
