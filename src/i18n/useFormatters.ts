import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCalendarDate } from '../lib/calendarDate';

export interface Formatters {
  /** The BCP 47 tag that the formatters use. */
  locale: string;
  formatPrice: (cents: number) => string;
  formatNumber: (value: number) => string;
  /** Takes a YYYY-MM-DD calendar date or an ISO 8601 timestamp. */
  formatDate: (date: string) => string;
  formatShortDate: (date: string) => string;
}

function parseDate(date: string): Date {
  return date.includes('T') ? new Date(date) : parseCalendarDate(date);
}

/** French writes the first day of a month as an ordinal, which Intl does not. */
function formatDay(format: Intl.DateTimeFormat, date: string, locale: string): string {
  const text = format.format(parseDate(date));
  return locale === 'fr-FR' ? text.replace(/^1(?=\s)/, '1er') : text;
}

export function createFormatters(locale: string): Formatters {
  const price = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const number = new Intl.NumberFormat(locale);
  const longDate = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const shortDate = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return {
    locale,
    formatPrice: (cents) => price.format(cents / 100),
    formatNumber: (value) => number.format(value),
    formatDate: (date) => formatDay(longDate, date, locale),
    formatShortDate: (date) => formatDay(shortDate, date, locale),
  };
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language === 'fr' ? 'fr-FR' : 'en-GB'), [language]);
}
