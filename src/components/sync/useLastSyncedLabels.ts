import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useRunSync } from '../../hooks/syncHooks';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useNow } from '../../hooks/useNow';

/** Both are "7:42 PM" for today. */
interface LastSyncedLabels {
  /** "Thu, Jan 7" */
  short: string;
  /** "Thu, Jan 7, 7:42 PM" */
  full: string;
}

/** Null before the first sync. */
export function useLastSyncedLabels(): LastSyncedLabels | null {
  const { t } = useTranslation();
  const { lastSyncedAt } = useRunSync();
  const { formatDay, formatLongDate, formatTime } = useDateFormatters();
  const now = useNow(millisecondsInMinute);
  if (lastSyncedAt === null) {
    return null;
  }
  const time = formatTime(lastSyncedAt);
  // `now` ticks once a minute, so a sync can be more recent.
  if (new Date(lastSyncedAt) > now || formatLongDate(lastSyncedAt) === formatLongDate(now)) {
    return { short: time, full: time };
  }
  const day = formatDay(lastSyncedAt);
  return { short: day, full: t('sync.dayAndTime', { day, time }) };
}
