import { addSeconds } from 'date-fns';
import { convertMilesToMicromiles } from '../../src/rules/arithmetic.js';

export const METERS_PER_MILE = 1609.344;

/** By default the reference run: 3.1 mi in 1,674 s, starting on 2027-01-06 at 07:00 UTC. */
export function buildRunRecord({
  startOffsetSec = 0,
  distanceMi = 3.1,
  durationSec = 1674,
  elapsedSec = durationSec,
  ...overrides
} = {}) {
  const startAt = addSeconds('2027-01-06T07:00:00Z', startOffsetSec);
  return {
    id: 'run',
    weekId: '2027-01-04',
    startAt,
    endAt: addSeconds(startAt, elapsedSec),
    type: 'outdoor',
    distanceMicromiles: distanceMi === null ? null : convertMilesToMicromiles(distanceMi),
    durationSec,
    avgHeartRate: null,
    isManualEntry: false,
    sourceName: 'Test Watch',
    ...overrides,
  };
}
