import { addDays, addMinutes, addSeconds, subHours } from 'date-fns';
import { saveHealthAccess, saveProfile } from '../src/account/accountService.js';
import { listEarlierBestsTenths } from '../src/account/userQueries.js';
import { createSession } from '../src/auth/sessionService.js';
import type { Dependencies } from '../src/dependencies.js';
import { submitEntitlement } from '../src/membership/membershipService.js';
import { convertMilesToMicromiles, TENTHS_PER_POINT } from '../src/rules/arithmetic.js';
import { calculateHandicapTenths } from '../src/rules/handicap.js';
import { calculateRawScoreTenths } from '../src/rules/rawScore.js';
import {
  addWeeks,
  getOpensAt,
  getRunDeadlineAt,
  getWeekId,
  type WeekId,
} from '../src/rules/weeks.js';
import type { SyncedRun } from '../src/runs/runSchemas.js';
import { syncRuns } from '../src/runs/runWriteService.js';
import { runDueSteps } from '../src/scheduler/scheduler.js';
import { DEMO_RUNNERS, EARLIER_WEEK_COUNT, SEEDED_RUNNER, type DemoRunner } from './demoRunners.js';

type DemoMember = DemoRunner & { userId: string };

export const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const DEMO_PACE_SEC_PER_MI = 540;

function freezeClock(dependencies: Dependencies, now: Date): Dependencies {
  return { ...dependencies, clock: { getNow: () => now } };
}

function getWeekStartAt(weekId: WeekId): Date {
  return getRunDeadlineAt(addWeeks(weekId, -1), DEMO_TIME_ZONE);
}

function buildRun(startAt: Date, distanceMi: number, paceSecPerMi: number): SyncedRun {
  const durationSec = Math.round(distanceMi * paceSecPerMi);
  return {
    id: `demo-${startAt.getTime()}`,
    startAt: startAt.toISOString(),
    endAt: addSeconds(startAt, durationSec).toISOString(),
    type: 'outdoor',
    distanceMi,
    durationSec,
    avgHeartRate: 152,
    isManualEntry: false,
    sourceName: 'Workout',
  };
}

/** The shortest run at the demo pace, in hundredths of a mile, that reaches `rawScoreTenths`. */
function buildRunWithScore(startAt: Date, rawScoreTenths: number): SyncedRun {
  for (let hundredths = 100; ; hundredths += 1) {
    const run = buildRun(startAt, hundredths / 100, DEMO_PACE_SEC_PER_MI);
    const distanceMicromiles = convertMilesToMicromiles(hundredths / 100);
    if (
      calculateRawScoreTenths({ distanceMicromiles, durationSec: run.durationSec }) >=
      rawScoreTenths
    ) {
      return run;
    }
  }
}

/** A counted, a too-short and a flagged run. None of them is a weekly best. */
function buildStatusExamples(weekStartAt: Date): SyncedRun[] {
  const getEvening = (dayIndex: number): Date =>
    addMinutes(addDays(weekStartAt, dayIndex), 18 * 60);
  return [
    { ...buildRun(getEvening(0), 3, 600), type: 'treadmill' },
    buildRun(getEvening(1), 0.8, 570),
    { ...buildRun(getEvening(4), 5, 360), avgHeartRate: 70 },
  ];
}

async function enrollRunner(dependencies: Dependencies, runner: DemoRunner): Promise<DemoMember> {
  const { displayName } = runner;
  const identityToken = `demo-${displayName.toLowerCase()}`;
  const { user } = await createSession(dependencies, {
    provider: 'apple',
    identityToken,
    nonce: identityToken,
  });
  await saveHealthAccess(dependencies, user.id, { hasConsent: true, healthLinked: true });
  await saveProfile(dependencies, user.id, { displayName, units: 'mi', timeZone: DEMO_TIME_ZONE });
  await submitEntitlement(dependencies, user.id, {
    store: 'google',
    // The dev panel's billing control addresses a subscription by its user's id.
    purchaseToken: `active:${user.id}`,
  });
  return { ...runner, userId: user.id };
}

async function seedEarlierWeek(
  dependencies: Dependencies,
  members: DemoMember[],
  weekId: WeekId,
  weekIndex: number,
): Promise<void> {
  const weekStartAt = getWeekStartAt(weekId);
  const wednesdayMorning = addMinutes(addDays(weekStartAt, 2), 7 * 60);
  const saturdayDependencies = freezeClock(dependencies, addDays(weekStartAt, 5));
  await runDueSteps(saturdayDependencies);
  for (const { userId, displayName, earlierRawScores } of members) {
    const rawScore = earlierRawScores[weekIndex];
    const runs = rawScore ? [buildRunWithScore(wednesdayMorning, rawScore * TENTHS_PER_POINT)] : [];
    if (displayName === SEEDED_RUNNER.displayName && weekIndex === EARLIER_WEEK_COUNT - 1) {
      runs.push(...buildStatusExamples(weekStartAt));
    }
    await syncRuns(saturdayDependencies, { userId, timeZone: DEMO_TIME_ZONE }, { runs });
  }
}

async function seedCurrentWeek(
  dependencies: Dependencies,
  members: DemoMember[],
  weekId: WeekId,
): Promise<void> {
  // The midpoint of the elapsed part of the week is in the past on any day.
  const startAt = new Date(
    (getWeekStartAt(weekId).getTime() + dependencies.clock.getNow().getTime()) / 2,
  );
  await runDueSteps(dependencies);
  for (const { userId, adjustedScore } of members.filter((member) => member.adjustedScore > 0)) {
    const handicapTenths = calculateHandicapTenths(
      await listEarlierBestsTenths(dependencies.pool, userId, weekId),
    );
    const run = buildRunWithScore(
      startAt,
      Math.round(adjustedScore * TENTHS_PER_POINT) - handicapTenths,
    );
    await syncRuns(dependencies, { userId, timeZone: DEMO_TIME_ZONE }, { runs: [run] });
  }
}

/** Replays the weeks up to now through the real services, with the clock set back. */
export async function seedDemoLeague(dependencies: Dependencies): Promise<void> {
  const currentWeekId = getWeekId(dependencies.clock.getNow(), DEMO_TIME_ZONE);
  const firstWeekId = addWeeks(currentWeekId, -EARLIER_WEEK_COUNT);
  const enrollmentDependencies = freezeClock(dependencies, subHours(getOpensAt(firstWeekId), 1));
  const members = await Promise.all(
    DEMO_RUNNERS.map((runner) => enrollRunner(enrollmentDependencies, runner)),
  );
  for (let weekIndex = 0; weekIndex < EARLIER_WEEK_COUNT; weekIndex += 1) {
    await seedEarlierWeek(dependencies, members, addWeeks(firstWeekId, weekIndex), weekIndex);
  }
  await seedCurrentWeek(dependencies, members, currentWeekId);
}
