import { setDeviceLocale } from '../../test/deviceSettings';
import { translateErrorCode } from './errorText';
import {
  formatDateTime,
  formatDayLabel,
  formatDistance,
  formatMinutes,
  formatQuantity,
  formatShortDateTime,
  formatTons,
} from './format';
import { getLanguage } from './index';

const NOW_MS = new Date(2027, 0, 11, 9, 6).getTime();

test.each([
  ['es-MX', 'es'],
  ['en-GB', 'en'],
  ['fr-CA', 'en'],
])('the language for %s is %s', (languageTag, expectedLanguage) => {
  setDeviceLocale(languageTag);

  expect(getLanguage()).toBe(expectedLanguage);
});

test.each([
  [18, '18.00'],
  [22.5, '22.50'],
  [22.5805, '22.5805'],
])('formats %p tons as %s', (tons, expectedText) => {
  expect(formatTons(tons)).toBe(expectedText);
});

test.each([
  ['es-US', '45,280.50'],
  ['es-MX', '45,280.50'],
  ['es-ES', '45.280,50'],
])('uses the separators of %s', (languageTag, expectedText) => {
  setDeviceLocale(languageTag);

  expect(formatTons(45280.5)).toBe(expectedText);
});

test.each([
  [1, 'ton', '1 ton'],
  [22.5, 'ton', '22.5 tons'],
  [14, 'yd3', '14 yd³'],
  [3, 'load', '3 loads'],
])('formats the quantity %p %s', (quantity, unit, expectedText) => {
  expect(formatQuantity(quantity, unit)).toBe(expectedText);
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 12, 0, 0), 'Tomorrow'],
  [new Date(2027, 0, 8, 12, 0), 'Friday, Jan 8'],
  [new Date(2026, 11, 30, 12, 0), 'Dec 30, 2026'],
])('labels the day of %p as %s', (date, expectedLabel) => {
  expect(formatDayLabel(date.toISOString(), NOW_MS)).toBe(expectedLabel);
});

test('a date and time names the day', () => {
  expect(formatDateTime(new Date(2027, 0, 8, 15, 12).getTime(), NOW_MS)).toMatch(
    /^Jan 8, 3:12\sPM$/,
  );
});

test('a short date and time omits the current day', () => {
  expect(formatShortDateTime(NOW_MS, NOW_MS)).toMatch(/^9:06\sAM$/);
});

test.each([
  ['es-US', 'us', 27, '17 mi'],
  ['en-GB', 'uk', 5, '3.1 mi'],
  ['en-US', 'metric', 27, '27 km'],
  ['en-US', null, 27, '17 mi'],
  ['es-MX', null, 27, '27 km'],
])('in %s with the measurement system %s, %p km is %s', (languageTag, system, km, expectedText) => {
  setDeviceLocale(languageTag, { measurementSystem: system });

  expect(formatDistance(km)).toBe(expectedText);
});

test.each([
  [0.2, '1 min'],
  [31, '31 min'],
  [119.7, '2 h 0 min'],
])('formats %p minutes as %s', (durationMin, expectedText) => {
  expect(formatMinutes(durationMin)).toBe(expectedText);
});

test('an unknown error code gets the generic text', () => {
  expect(translateErrorCode('code_from_a_later_server')).toMatch(/^Something went wrong/);
});
