import { randomUUID } from 'node:crypto';
import { addSeconds, subHours } from 'date-fns';

/** By default the reference run: 3.1 mi at 9:00/mi, which scores 142.1, in the week 2027-01-04. */
export function buildRun({
  startAt = '2027-01-06T07:00:00Z',
  durationSec = 1674,
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    startAt,
    endAt: addSeconds(startAt, durationSec).toISOString(),
    type: 'outdoor',
    distanceMi: 3.1,
    durationSec,
    avgHeartRate: null,
    isManualEntry: false,
    sourceName: 'Test Watch',
    ...overrides,
  };
}

export async function syncRuns(member, runs, deletedRunIds = []) {
  const { body } = await member.api.post('/runs/sync').send({ runs, deletedRunIds }).expect(200);
  return body;
}

export async function listRuns(member) {
  const { body } = await member.api.get('/runs').expect(200);
  return body.runs;
}

export async function getRun(member, runId) {
  const { body } = await member.api.get(`/runs/${encodeURIComponent(runId)}`).expect(200);
  return body;
}

export async function hideRun(member, runId) {
  const { body } = await member.api.post(`/runs/${encodeURIComponent(runId)}/hide`).expect(200);
  return body;
}

export async function unhideRun(member, runId) {
  const { body } = await member.api.post(`/runs/${encodeURIComponent(runId)}/unhide`).expect(200);
  return body;
}

/** `runCount` runs that do not overlap, newest first. */
export function buildRunSeries(
  runCount,
  { newestStartAt = '2027-01-08T07:00:00Z', intervalHours = 24 } = {},
) {
  return Array.from({ length: runCount }, (_, index) =>
    buildRun({ startAt: subHours(newestStartAt, index * intervalHours).toISOString() }),
  );
}
