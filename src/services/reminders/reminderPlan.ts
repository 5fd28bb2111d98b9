import { tz, TZDate } from '@date-fns/tz';
import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { set } from 'date-fns/set';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Reminder } from '../../adapters/reminders/reminderScheduler';
import { i18n } from '../../i18n';
import type { Home, User } from '../../types/api';
import { isMember } from '../../utils/membership';

type ReminderKind = 'run' | 'sync' | 'result' | 'trialEnd';

/** Relative to the current week. The previous week's result can still be pending. */
const WEEK_OFFSETS = [-1, 0, 1, 2, 3, 4];
const SATURDAY_OFFSET = 5;
const SUNDAY_OFFSET = 6;
const TRIAL_NOTICE_DAY_COUNT = 3;

const MORNING_HOUR = 8;
const EVENING_HOUR = 19;
const NIGHT_HOUR = 21;

/** From a week's Monday, 00:00 UTC. The server closes it at 12:00 and needs a moment to score it. */
const RESULT_DELAY = { weeks: 1, hours: 12, minutes: 15 };

function buildReminder(kind: ReminderKind, key: string, triggerAt: Date): Reminder {
  return {
    id: `${kind}:${key}`,
    triggerAt: new Date(triggerAt.getTime()),
    title: i18n.t(`reminders.notifications.${kind}.title`),
    body: i18n.t(`reminders.notifications.${kind}.body`),
  };
}

/** The wall-clock `hours`, `dayOffset` calendar days after `date`, in the zone of `date`. */
function getLocalTime(date: TZDate, dayOffset: number, hours: number): Date {
  return set(addDays(date, dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
}

function deferToDaytime(time: TZDate): Date {
  if (time.getHours() < MORNING_HOUR) {
    return getLocalTime(time, 0, MORNING_HOUR);
  }
  return time.getHours() >= NIGHT_HOUR ? getLocalTime(time, 1, MORNING_HOUR) : time;
}

function isTeamExpected(weekId: string, user: User, home: Home): boolean {
  if (weekId < home.weekId) {
    return weekId === home.previousWeek?.weekId || weekId === home.recap?.weekId;
  }
  // A break starts with the next assignment, so it leaves the current week's reminders in place.
  if (weekId === home.weekId) {
    return home.team !== null;
  }
  return !user.isParticipationPaused && (home.team !== null || weekId >= home.nextAssignmentWeekId);
}

function planWeekReminders(localMonday: TZDate, user: User, home: Home): Reminder[] {
  const weekId = formatISO(localMonday, { representation: 'date' });
  if (!isTeamExpected(weekId, user, home)) {
    return [];
  }
  const resultAt = add(weekId, RESULT_DELAY, { in: tz('UTC') }).withTimeZone(user.timeZone);
  const runAt = getLocalTime(localMonday, SATURDAY_OFFSET, MORNING_HOUR);
  const hasCountedRun = weekId === home.weekId && home.bestRun !== null;
  return [
    ...(hasCountedRun ? [] : [buildReminder('run', weekId, runAt)]),
    buildReminder('sync', weekId, getLocalTime(localMonday, SUNDAY_OFFSET, EVENING_HOUR)),
    buildReminder('result', weekId, deferToDaytime(resultAt)),
  ];
}

function planTrialReminders({ membershipState, trialEndsAt, timeZone }: User): Reminder[] {
  if (membershipState !== 'trial' || trialEndsAt === null) {
    return [];
  }
  const localTrialEnd = new TZDate(trialEndsAt, timeZone);
  const triggerAt = getLocalTime(localTrialEnd, -TRIAL_NOTICE_DAY_COUNT, MORNING_HOUR);
  return [buildReminder('trialEnd', trialEndsAt, triggerAt)];
}

/** Plans several weeks ahead, because nothing reschedules while the app stays closed. */
export function planReminders(user: User, home: Home, now: Date): Reminder[] {
  if (!isMember(user)) {
    return [];
  }
  const localMonday = startOfISOWeek(new TZDate(now, user.timeZone));
  const weekReminders = WEEK_OFFSETS.flatMap((weekOffset) =>
    planWeekReminders(addWeeks(localMonday, weekOffset), user, home),
  );
  return [...weekReminders, ...planTrialReminders(user)].filter(({ triggerAt }) => triggerAt > now);
}
