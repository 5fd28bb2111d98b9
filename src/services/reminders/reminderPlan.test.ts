import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { buildHome, buildUser, SEED_NOW } from '../../../dev/inMemoryApi/seedData';
import { planReminders } from './reminderPlan';

const TRIAL = { membershipState: 'trial', trialEndsAt: '2027-03-08T17:00:00Z' };

/** Maps each planned reminder's id to its trigger instant. */
function planTriggerTimes({ user = {}, home = {}, now = SEED_NOW } = {}) {
  const reminders = planReminders(buildUser(user), buildHome(home), new Date(now));
  return Object.fromEntries(
    reminders.map(({ id, triggerAt }) => [id, triggerAt.toISOString().replace(':00.000', '')]),
  );
}

describe('trigger times', () => {
  it.each([
    ['America/New_York', '2027-01-09T13:00Z', '2027-01-11T00:00Z', '2027-01-11T13:00Z'],
    ['Pacific/Honolulu', '2027-01-09T18:00Z', '2027-01-11T05:00Z', '2027-01-11T18:00Z'],
    ['Europe/Berlin', '2027-01-09T07:00Z', '2027-01-10T18:00Z', '2027-01-11T12:15Z'],
    ['Asia/Kolkata', '2027-01-09T02:30Z', '2027-01-10T13:30Z', '2027-01-11T12:15Z'],
    ['Asia/Tokyo', '2027-01-08T23:00Z', '2027-01-10T10:00Z', '2027-01-11T23:00Z'],
    ['Pacific/Kiritimati', '2027-01-08T18:00Z', '2027-01-10T05:00Z', '2027-01-11T18:00Z'],
  ])(
    'in %s are %s to run, %s to sync and %s for the result',
    (timeZone, runAt, syncAt, resultAt) => {
      expect(planTriggerTimes({ user: { timeZone }, home: { bestRun: null } })).toMatchObject({
        'run:2027-01-04': runAt,
        'sync:2027-01-04': syncAt,
        'result:2027-01-04': resultAt,
      });
    },
  );

  it('keep their wall-clock hours when daylight saving starts in New York', () => {
    expect(planTriggerTimes({ now: '2027-03-03T12:00:00Z' })).toMatchObject({
      'run:2027-03-08': '2027-03-13T13:00Z',
      'sync:2027-03-08': '2027-03-14T23:00Z',
      'result:2027-03-08': '2027-03-15T12:15Z',
      'run:2027-03-15': '2027-03-20T12:00Z',
    });
  });

  it('keep their wall-clock hours when daylight saving ends in Sydney', () => {
    const user = { timeZone: 'Australia/Sydney' };

    expect(planTriggerTimes({ user, now: '2027-03-31T00:00:00Z' })).toMatchObject({
      'run:2027-03-29': '2027-04-02T21:00Z',
      'sync:2027-03-29': '2027-04-04T09:00Z',
      'result:2027-03-29': '2027-04-05T22:00Z',
    });
  });

  it('are never between 21:00 and 08:00 in any zone', () => {
    const localHours = Intl.supportedValuesOf('timeZone').flatMap((timeZone) =>
      Object.values(planTriggerTimes({ user: { timeZone, ...TRIAL } })).map((triggerAt) =>
        toZonedTime(triggerAt, timeZone).getHours(),
      ),
    );

    expect([Math.min(...localHours), Math.max(...localHours)]).toEqual([8, 20]);
  });

  it("use the phone's zone when the phone lacks the profile's zone", () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

    const triggerTimes = planTriggerTimes({ user: { timeZone: 'America/Unknown' } });

    expect(triggerTimes).toEqual(planTriggerTimes({ user: { timeZone } }));
  });

  it('exclude instants that have passed', () => {
    const triggerTimes = planTriggerTimes({ home: { bestRun: null }, now: '2027-01-09T13:00:00Z' });

    expect(triggerTimes).not.toHaveProperty('run:2027-01-04');
  });
});

describe('league reminders', () => {
  it("omit only this week's Saturday once a run has counted", () => {
    const runReminderIds = Object.keys(planTriggerTimes()).filter((id) => id.startsWith('run:'));

    expect(runReminderIds).toEqual([
      'run:2027-01-11',
      'run:2027-01-18',
      'run:2027-01-25',
      'run:2027-02-01',
    ]);
  });

  it.each([
    ['is not final', { previousWeek: { weekId: '2027-01-04' } }],
    ['has an undismissed recap', { recap: { weekId: '2027-01-04' } }],
  ])("keep the previous week's result on Monday while that week %s", (_condition, home) => {
    const triggerTimes = planTriggerTimes({
      home: { weekId: '2027-01-11', ...home },
      now: '2027-01-11T12:00:00Z',
    });

    expect(triggerTimes).toHaveProperty('result:2027-01-04');
  });

  it('start with the next assignment for a runner who waits for a team', () => {
    const home = { team: null, nextAssignmentWeekId: '2027-01-18' };

    expect(Object.keys(planTriggerTimes({ home }))[0]).toBe('run:2027-01-18');
  });

  it('end with the current matchup when a break is about to start', () => {
    const triggerTimes = planTriggerTimes({ user: { isParticipationPaused: true } });

    expect(Object.keys(triggerTimes)).toEqual(['sync:2027-01-04', 'result:2027-01-04']);
  });

  it('include the next week for a runner who pauses after its rosters are fixed', () => {
    const triggerTimes = planTriggerTimes({
      user: { isParticipationPaused: true },
      home: { nextTeamWeekId: '2027-01-11', nextAssignmentWeekId: '2027-01-18' },
      now: '2027-01-10T09:00:00Z',
    });

    expect(Object.keys(triggerTimes).at(-1)).toBe('result:2027-01-11');
  });

  it('omit the next week for a runner who resumes after its rosters are fixed', () => {
    const triggerTimes = planTriggerTimes({
      home: { nextTeamWeekId: null, nextAssignmentWeekId: '2027-01-18' },
      now: '2027-01-10T09:00:00Z',
    });

    expect(triggerTimes).not.toHaveProperty('sync:2027-01-11');
  });

  it('are absent during a break', () => {
    const user = { isParticipationPaused: true };

    expect(planTriggerTimes({ user, home: { team: null } })).toEqual({});
  });

  it.each(['expired', 'none'])('are absent when the membership is %s', (membershipState) => {
    expect(planTriggerTimes({ user: { membershipState } })).toEqual({});
  });

  it('contain no score', () => {
    const reminders = planReminders(buildUser(), buildHome(), new Date(SEED_NOW));

    expect(reminders.map(({ title, body }) => title + body).join()).not.toMatch(/\d/);
  });
});

describe('the trial reminder', () => {
  it('is planned three days before the free period ends, also during a break', () => {
    const user = { ...TRIAL, isParticipationPaused: true };

    expect(Object.values(planTriggerTimes({ user, home: { team: null } }))).toEqual([
      '2027-03-05T13:00Z',
    ]);
  });

  it('is absent for a paying member', () => {
    const triggerTimes = planTriggerTimes({ user: { ...TRIAL, membershipState: 'active' } });

    expect(triggerTimes).not.toHaveProperty(`trialEnd:${TRIAL.trialEndsAt}`);
  });
});
