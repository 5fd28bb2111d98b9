import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { useClockSelector } from '../../hooks/clockHooks';
import { i18n } from '../../i18n';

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

export function useCountdownText(deadlineAt: string): string {
  return useClockSelector((now) => formatCountdown(Date.parse(deadlineAt) - now.getTime()));
}
