import { useTranslation } from 'react-i18next';
import { useClockSelector } from '../../hooks/clockHooks';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useRunSync } from '../../hooks/syncHooks';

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
  const currentDate = useClockSelector(formatLongDate);
  if (lastSyncedAt === null) {
    return null;
  }
  const time = formatTime(lastSyncedAt);
  if (formatLongDate(lastSyncedAt) === currentDate) {
    return { short: time, full: time };
  }
  const day = formatDay(lastSyncedAt);
  return { short: day, full: t('sync.dayAndTime', { day, time }) };
}
