import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { i18n as I18n } from 'i18next';

const DATE_LOCALES: Record<string, Locale> = { en: enUS, es, de, fr };

/** Formats a past time, such as "5 minutes ago". */
export const formatTimeSince = (
  timestamp: string,
  currentTime: number,
  i18n: I18n,
): string =>
  currentTime - Date.parse(timestamp) < millisecondsInMinute
    ? i18n.t('common.justNow')
    : formatDistanceStrict(timestamp, currentTime, {
        addSuffix: true,
        roundingMethod: 'floor',
        locale: DATE_LOCALES[i18n.language],
      });

/** Formats a time up to two days ahead, such as "in 47 hours". The minimum is one minute. */
export const formatTimeUntil = (
  time: number,
  currentTime: number,
  i18n: I18n,
): string => {
  const remainingMs = Math.min(
    Math.max(time - currentTime, millisecondsInMinute),
    2 * millisecondsInDay,
  );
  return formatDistanceStrict(currentTime + remainingMs, currentTime, {
    addSuffix: true,
    unit: remainingMs < millisecondsInHour ? 'minute' : 'hour',
    locale: DATE_LOCALES[i18n.language],
  });
};
