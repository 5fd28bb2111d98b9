import { buildRun } from '../../dev/inMemoryApi/seedData';
import { advanceTime, goOffline, openTab } from './screenActions';
import { renderApp, restartApp } from './testApp';
import { createTestEnvironment } from './testEnvironment';

/** Matches the screen-reader label of every row of My Runs. */
export const RUN_ROW_LABEL = /\. (Outdoor|Treadmill)\. /;

/** Long enough for the query cache to be persisted and to become stale. */
const CACHE_AGE_MS = 60_000;

export function buildExcludedRun(status, statusReason = null, overrides = {}) {
  return buildRun({ status, statusReason, isBest: false, ...overrides });
}

export function buildRunWithoutDistance() {
  return buildExcludedRun('ineligible', 'noDistance', {
    distanceMi: null,
    paceSecPerMi: null,
    rawScore: null,
    scoreParts: null,
  });
}

export async function renderMyRuns(apiState = {}) {
  const app = renderApp(createTestEnvironment({ apiState }));
  await openTab('My Runs');
  return app;
}

export async function restartOfflineOnMyRuns(app) {
  await advanceTime(CACHE_AGE_MS);
  await goOffline(app.device);
  restartApp(app);
  await openTab('My Runs');
}
