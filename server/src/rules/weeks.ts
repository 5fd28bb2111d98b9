import { TZDate, tzOffset } from '@date-fns/tz';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

/** The ISO date of a week's Monday. Week ids sort chronologically as strings. */
export type WeekId = string;

export type WeekState = 'open' | 'closing' | 'final';

/** A week opens on the Sunday before at 09:00 UTC, one hour before Monday starts in UTC+14. */
const OPEN_LEAD_MS = 15 * millisecondsInHour;
const CLOSE_DELAY_MS = 12 * millisecondsInHour;

const SUNDAY = 0;
const MONDAY = 1;

/** Memoizes getRunDeadlineAt by weekId and time zone, because TZDate is slow. */
const runDeadlinesMsByKey = new Map<string, number>();

function formatIsoDate(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

function getUtcWeekId(timestampMs: number): WeekId {
  const daysSinceMonday = (new Date(timestampMs).getUTCDay() + 6) % 7;
  return formatIsoDate(timestampMs - daysSinceMonday * millisecondsInDay);
}

/** The week whose [Monday 00:00, next Monday 00:00) in `timeZone` contains `instant`. */
export function getWeekId(instant: Date, timeZone: string): WeekId {
  // tzOffset is slow, and an offset of less than a day can change the week only on these two days.
  const isNearWeekBoundary = [SUNDAY, MONDAY].includes(instant.getUTCDay());
  const offsetMinutes = isNearWeekBoundary ? tzOffset(timeZone, instant) : 0;
  return getUtcWeekId(instant.getTime() + offsetMinutes * millisecondsInMinute);
}

export function addWeeks(weekId: WeekId, weekCount: number): WeekId {
  return formatIsoDate(Date.parse(weekId) + weekCount * millisecondsInWeek);
}

export function getSeasonMonth(weekId: WeekId): string {
  return weekId.slice(0, 7);
}

export function getOpensAt(weekId: WeekId): Date {
  return new Date(Date.parse(weekId) - OPEN_LEAD_MS);
}

/** The next Monday at 00:00 UTC. */
export function getClosingStartsAt(weekId: WeekId): Date {
  return new Date(Date.parse(weekId) + millisecondsInWeek);
}

/** The next Monday at 12:00 UTC. Nothing received from this instant on changes the week. */
export function getClosesAt(weekId: WeekId): Date {
  return new Date(Date.parse(weekId) + millisecondsInWeek + CLOSE_DELAY_MS);
}

export function isPastClosesAt(weekId: WeekId, now: Date): boolean {
  return now >= getClosesAt(weekId);
}

/** The earliest week that is not past its closesAt at `now`. */
export function getNextClosingWeekId(now: Date): WeekId {
  return getUtcWeekId(now.getTime() - CLOSE_DELAY_MS);
}

/** The next Monday at 00:00 in `timeZone`. A run must start before this instant. */
export function getRunDeadlineAt(weekId: WeekId, timeZone: string): Date {
  const key = `${weekId} ${timeZone}`;
  if (!runDeadlinesMsByKey.has(key)) {
    const nextMonday = getClosingStartsAt(weekId);
    const deadline = new TZDate(
      nextMonday.getUTCFullYear(),
      nextMonday.getUTCMonth(),
      nextMonday.getUTCDate(),
      timeZone,
    );
    runDeadlinesMsByKey.set(key, deadline.getTime());
  }
  return new Date(runDeadlinesMsByKey.get(key)!);
}

/** The first week whose rosters are not yet due at `now`. */
export function getNextAssignmentWeekId(now: Date): WeekId {
  return addWeeks(getUtcWeekId(now.getTime() + OPEN_LEAD_MS), 1);
}
