import { daysInWeek } from 'date-fns/constants';
import type { TrialPeriod } from './billing';

/** Google Play combines weeks and days: it reports a 30-day trial as "P4W2D". */
const ISO_PERIOD_PATTERN = /^P(?=\d)(?:(\d+)Y|(\d+)M|(?:(\d+)W)?(?:(\d+)D)?)$/;

/** The total length of `periodCount` periods of the ISO 8601 duration `isoPeriod`. */
export function parseTrialPeriod(isoPeriod: string, periodCount: number): TrialPeriod {
  const match = ISO_PERIOD_PATTERN.exec(isoPeriod);
  if (!match) {
    throw new Error(`isoPeriod must be in years, months, or weeks and days, received ${isoPeriod}`);
  }
  const [, years, months, weeks = '0', days] = match;
  if (years) {
    return { unit: 'year', count: Number(years) * periodCount };
  }
  if (months) {
    return { unit: 'month', count: Number(months) * periodCount };
  }
  if (days) {
    return { unit: 'day', count: (Number(weeks) * daysInWeek + Number(days)) * periodCount };
  }
  return { unit: 'week', count: Number(weeks) * periodCount };
}
