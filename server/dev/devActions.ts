import { addMinutes, max, min } from 'date-fns';
import type { Dependencies } from '../src/dependencies.js';
import { ApiError } from '../src/http/apiError.js';
import { recheckDueEntitlements } from '../src/membership/entitlementRecheck.js';
import { getNextAssignmentWeekId, getOpensAt } from '../src/rules/weeks.js';
import { runDueSteps } from '../src/scheduler/scheduler.js';
import { seedDemoLeague } from './demoSeed.js';
import type { DevClock } from './devClock.js';
import { eraseDevData } from './devDatabase.js';

export interface DevDependencies extends Dependencies {
  clock: DevClock;
}

export async function resetData(
  dependencies: DevDependencies,
  scenario: 'empty' | 'demo',
  now: Date,
): Promise<void> {
  await eraseDevData(dependencies.pool);
  await dependencies.clock.runFrozenAt(now, async () => {
    if (scenario === 'demo') {
      await seedDemoLeague(dependencies);
    }
    await runDueSteps(dependencies);
  });
}

/** Advances one opensAt at a time, so that each week's rosters use that week's memberships. */
export async function advanceClock(dependencies: DevDependencies, targetTime: Date): Promise<void> {
  const { clock } = dependencies;
  // The clock advances between requests, so a targetTime up to a minute old is treated as now.
  if (addMinutes(targetTime, 1) < clock.getNow()) {
    throw new ApiError(
      'invalidRequest',
      `now must not be before ${clock.getNow().toISOString()}, received ${targetTime.toISOString()}`,
    );
  }
  const endTime = max([targetTime, clock.getNow()]);
  do {
    const nextOpensAt = getOpensAt(getNextAssignmentWeekId(clock.getNow()));
    await clock.runFrozenAt(min([endTime, nextOpensAt]), async () => {
      await recheckDueEntitlements(dependencies);
      await runDueSteps(dependencies);
    });
  } while (clock.getNow() < endTime);
}
