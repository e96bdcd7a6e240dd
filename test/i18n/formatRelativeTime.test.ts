import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { createI18n } from '../../src/i18n/createI18n';
import {
  formatTimeSince,
  formatTimeUntil,
} from '../../src/i18n/formatRelativeTime';
import { buildTimestamp, START_TIME } from '../support/factories';

const english = createI18n('en');

test.each([
  [-millisecondsInHour, 'just now'],
  [millisecondsInMinute - 1, 'just now'],
  [millisecondsInMinute, '1 minute ago'],
  [millisecondsInHour - 1, '59 minutes ago'],
  [2 * millisecondsInHour - 1, '1 hour ago'],
  [29 * millisecondsInDay, '29 days ago'],
])('an age of %d ms is "%s"', (ageMs, expectedText) => {
  const timestamp = buildTimestamp(-ageMs);

  expect(formatTimeSince(timestamp, START_TIME, english)).toBe(expectedText);
});

test.each([
  [-millisecondsInHour, 'in 1 minute'],
  [59 * millisecondsInMinute, 'in 59 minutes'],
  [millisecondsInHour, 'in 1 hour'],
  [48 * millisecondsInHour - 1000, 'in 48 hours'],
  [50 * millisecondsInHour, 'in 48 hours'],
])('a remaining time of %d ms is "%s"', (remainingMs, expectedText) => {
  const time = START_TIME + remainingMs;

  expect(formatTimeUntil(time, START_TIME, english)).toBe(expectedText);
});

test.each([
  ['es', 'hace 3 días', 'en 2 horas'],
  ['de', 'vor 3 Tagen', 'in 2 Stunden'],
  ['fr', 'il y a 3 jours', 'dans 2 heures'],
] as const)('times are translated to %s', (language, pastText, futureText) => {
  const i18n = createI18n(language);
  const timestamp = buildTimestamp(-3 * millisecondsInDay);
  const time = START_TIME + 2 * millisecondsInHour;

  expect(formatTimeSince(timestamp, START_TIME, i18n)).toBe(pastText);
  expect(formatTimeUntil(time, START_TIME, i18n)).toBe(futureText);
});
