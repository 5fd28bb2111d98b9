import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n';
import { AppText } from '../common/AppText';

interface CountdownProps {
  deadlineAt: string;
}

const TICK_INTERVAL_MS = 10_000;

function formatCountdown(remainingMs: number): string {
  if (remainingMs <= 0) {
    return i18n.t('home.countdown.ended');
  }
  const totalMinutes = Math.ceil(remainingMs / millisecondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (days > 0) {
    return i18n.t('home.countdown.days', { days, hours });
  }
  return hours > 0
    ? i18n.t('home.countdown.hours', { hours, minutes })
    : i18n.t('home.countdown.minutes', { minutes });
}

/** Holds the current time itself, so that a tick rerenders nothing else on Home. */
export function Countdown({ deadlineAt }: CountdownProps): ReactElement {
  const now = useNow(TICK_INTERVAL_MS);
  return (
    <AppText variant="label" color="highlightOnGradient">
      {formatCountdown(Date.parse(deadlineAt) - now.getTime())}
    </AppText>
  );
}
