import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

const MINUTE_MS = 60_000;

/** Returns text such as "2 minutes ago" for an ISO 8601 timestamp, and updates it each minute. */
export function useRelativeTime(timestamp: string | null): string | null {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  if (timestamp === null) return null;
  const minutes = Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('sync.time.justNow');
  if (hours < 1) return t('sync.time.minutesAgo', { count: minutes });
  if (hours < 24) return t('sync.time.hoursAgo', { count: hours });
  return t('sync.time.onDate', { date: formatShortDate(timestamp) });
}
