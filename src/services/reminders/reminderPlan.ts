// Unlike @date-fns/tz, date-fns-tz needs no Intl polyfill on Hermes.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { set } from 'date-fns/set';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Reminder } from '../../adapters/reminders/reminderScheduler';
import { i18n } from '../../i18n';
import type { Home, User } from '../../types/api';
import { isMember } from '../../utils/membership';
import { resolveTimeZone } from '../../utils/timeZones';

interface LocalReminder {
  kind: 'run' | 'sync' | 'result' | 'trialEnd';
  /** Distinguishes the reminders of one kind. */
  key: string;
  /** A Date whose local fields are the wall-clock time in the profile's zone. */
  localTime: Date;
}

/** Relative to the current week. The previous week's result can still be pending. */
const WEEK_OFFSETS = [-1, 0, 1, 2, 3, 4];
const SATURDAY_OFFSET = 5;
const SUNDAY_OFFSET = 6;
const TRIAL_NOTICE_DAY_COUNT = 3;

const MORNING_HOUR = 8;
const EVENING_HOUR = 19;
const NIGHT_HOUR = 21;

/** The server closes a week on the next Monday at 12:00 UTC, and then needs time to score it. */
const RESULT_TIME_UTC = '12:15:00Z';

function formatWeekId(localMonday: Date): string {
  return formatISO(localMonday, { representation: 'date' });
}

function getLocalTime(localDate: Date, dayOffset: number, hours: number): Date {
  return set(addDays(localDate, dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

function deferToDaytime(localTime: Date): Date {
  if (localTime.getHours() < MORNING_HOUR) {
    return getLocalTime(localTime, 0, MORNING_HOUR);
  }
  return localTime.getHours() >= NIGHT_HOUR ? getLocalTime(localTime, 1, MORNING_HOUR) : localTime;
}

function isTeamExpected(weekId: string, user: User, home: Home): boolean {
  if (weekId < home.weekId) {
    return weekId === home.previousWeek?.weekId || weekId === home.recap?.weekId;
  }
  if (weekId === home.weekId) {
    return home.team !== null;
  }
  // Rosters are fixed on Sunday at 09:00 UTC. A later pause or resumption does not change them.
  if (weekId < home.nextAssignmentWeekId) {
    return weekId === home.nextTeamWeekId;
  }
  return !user.isParticipationPaused;
}

function planWeekReminders(localMonday: Date, user: User, home: Home): LocalReminder[] {
  const weekId = formatWeekId(localMonday);
  if (!isTeamExpected(weekId, user, home)) {
    return [];
  }
  const resultAt = new Date(`${formatWeekId(addWeeks(localMonday, 1))}T${RESULT_TIME_UTC}`);
  const reminders: LocalReminder[] = [
    {
      kind: 'run',
      key: weekId,
      localTime: getLocalTime(localMonday, SATURDAY_OFFSET, MORNING_HOUR),
    },
    {
      kind: 'sync',
      key: weekId,
      localTime: getLocalTime(localMonday, SUNDAY_OFFSET, EVENING_HOUR),
    },
    {
      kind: 'result',
      key: weekId,
      localTime: deferToDaytime(toZonedTime(resultAt, user.timeZone)),
    },
  ];
  const hasCountedRun = weekId === home.weekId && home.bestRun !== null;
  return hasCountedRun ? reminders.filter(({ kind }) => kind !== 'run') : reminders;
}

function planTrialReminders({ membershipState, trialEndsAt, timeZone }: User): LocalReminder[] {
  if (membershipState !== 'trial' || trialEndsAt === null) {
    return [];
  }
  const localTrialEnd = toZonedTime(trialEndsAt, timeZone);
  const localTime = getLocalTime(localTrialEnd, -TRIAL_NOTICE_DAY_COUNT, MORNING_HOUR);
  return [{ kind: 'trialEnd', key: trialEndsAt, localTime }];
}

function buildReminder({ kind, key, localTime }: LocalReminder, timeZone: string): Reminder {
  return {
    id: `${kind}:${key}`,
    triggerAt: fromZonedTime(localTime, timeZone),
    title: i18n.t(`reminders.notifications.${kind}.title`),
    body: i18n.t(`reminders.notifications.${kind}.body`),
  };
}

/** Plans several weeks ahead, because nothing reschedules while the app stays closed. */
export function planReminders(storedUser: User, home: Home, now: Date): Reminder[] {
  if (!isMember(storedUser)) {
    return [];
  }
  const timeZone =
    resolveTimeZone(storedUser.timeZone) ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const user = { ...storedUser, timeZone };
  const localMonday = startOfISOWeek(toZonedTime(now, user.timeZone));
  const weekReminders = WEEK_OFFSETS.flatMap((weekOffset) =>
    planWeekReminders(addWeeks(localMonday, weekOffset), user, home),
  );
  return [...weekReminders, ...planTrialReminders(user)]
    .map((localReminder) => buildReminder(localReminder, timeZone))
    .filter(({ triggerAt }) => triggerAt > now);
}
