import dayjs from 'dayjs';

import { getDeviceLocale } from './deviceLocale';
import { translate } from './index';

const KM_PER_MILE = 1.609344;
const MINUTES_PER_HOUR = 60;

const QUANTITY_UNIT_KEYS = {
  ton: 'common.units.ton',
  yd3: 'common.units.yd3',
  load: 'common.units.load',
};

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.days.yesterday'],
  [0, 'common.days.today'],
  [1, 'common.days.tomorrow'],
]);

/** Constructing an Intl formatter is slow on Hermes, so one is kept per cache key. */
function memoizeFormatter(getCacheKey, createFormatter) {
  const formatters = new Map();
  return (value) => {
    const cacheKey = getCacheKey();
    if (!formatters.has(cacheKey)) {
      formatters.set(cacheKey, createFormatter(getDeviceLocale().languageTag));
    }
    return formatters.get(cacheKey).format(value);
  };
}

function createNumberFormatter(options) {
  return memoizeFormatter(
    () => getDeviceLocale().languageTag,
    (languageTag) => new Intl.NumberFormat(languageTag, options),
  );
}

function createDateFormatter(options) {
  const format = memoizeFormatter(
    // A formatter keeps the time zone of its construction, and a truck can cross time zones.
    () => `${getDeviceLocale().languageTag} ${new Date().getTimezoneOffset()}`,
    (languageTag) => new Intl.DateTimeFormat(languageTag, options),
  );
  return (timestamp) => format(new Date(timestamp));
}

/** `45,280` or `22.5`: at most four decimals, without trailing zeros. */
export const formatNumber = createNumberFormatter({ maximumFractionDigits: 4 });

/** `22.50` or `22.5805`: one pound is 0.0005 tons, so four decimals hide no digit. */
export const formatTons = createNumberFormatter({
  minimumFractionDigits: 2,
  maximumFractionDigits: 4,
});

/** `7:30 AM`. Every date function takes an ISO string or epoch milliseconds. */
export const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

/** `Monday, Jan 11` */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'long',
  month: 'short',
  day: 'numeric',
});

const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

function formatRelativeDay(timestamp, nowMs, formatDateInCurrentYear) {
  const day = dayjs(timestamp).startOf('day');
  const dayOffset = Math.round(day.diff(dayjs(nowMs).startOf('day'), 'day', true));
  if (RELATIVE_DAY_KEYS.has(dayOffset)) {
    return translate(RELATIVE_DAY_KEYS.get(dayOffset));
  }
  return day.isSame(nowMs, 'year') ? formatDateInCurrentYear(timestamp) : formatFullDate(timestamp);
}

/** `Today`, `Yesterday`, `Tomorrow`, `Friday, Jan 8`, or `Dec 30, 2026` in another year. */
export function formatDayLabel(timestamp, nowMs = Date.now()) {
  return formatRelativeDay(timestamp, nowMs, formatWeekdayDate);
}

/** `Today, 7:30 AM` or `Jan 8, 3:12 PM` */
export function formatDateTime(timestamp, nowMs = Date.now()) {
  return `${formatRelativeDay(timestamp, nowMs, formatMonthDay)}, ${formatTime(timestamp)}`;
}

/** `7:30 AM` on the current day, otherwise as formatDateTime. */
export function formatShortDateTime(timestamp, nowMs = Date.now()) {
  return dayjs(timestamp).isSame(nowMs, 'day')
    ? formatTime(timestamp)
    : formatDateTime(timestamp, nowMs);
}

/** `22.58 tons` */
export function formatTonsWithUnit(tons) {
  return `${formatTons(tons)} ${translate('common.tons')}`;
}

/** `tons`, `yd³` or `loads`, in the grammatical number of quantity. */
export function formatQuantityUnit(quantity, unit) {
  return translate(QUANTITY_UNIT_KEYS[unit], { count: quantity });
}

/** `22 tons` */
export function formatQuantity(quantity, unit) {
  return `${formatNumber(quantity)} ${formatQuantityUnit(quantity, unit)}`;
}

function isMileLocale() {
  const { measurementSystem, regionCode } = getDeviceLocale();
  return measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US';
}

/** `17 mi` or `27 km`, with one decimal below 10. */
export function formatDistance(distanceKm) {
  const isMiles = isMileLocale();
  const distance = isMiles ? distanceKm / KM_PER_MILE : distanceKm;
  const roundedDistance = Number(distance.toFixed(distance < 10 ? 1 : 0));
  return translate(isMiles ? 'common.units.miles' : 'common.units.kilometers', {
    distance: formatNumber(roundedDistance),
  });
}

/** `31 min` or `1 h 5 min` */
export function formatMinutes(durationMin) {
  const totalMinutes = Math.max(1, Math.round(durationMin));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours === 0
    ? translate('common.units.minutes', { minutes })
    : translate('common.units.hoursAndMinutes', { hours, minutes });
}

/** `L-2041 · 7:30 AM`: joins the parts that are present. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present with commas, at which a screen reader pauses. */
export function joinAccessibleName(...parts) {
  return parts.filter(Boolean).join(', ');
}
