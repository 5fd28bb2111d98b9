import { subHours } from 'date-fns';
import { vi } from 'vitest';
import { buildRun } from '../support/runFixtures.js';
import { clock, pool } from '../support/testServer.js';

const WAIT_TIMEOUT_MS = 30_000;

/** Each of `apiClients` syncs one new run after another. An outcome is a status or `noResponse`. */
export function startSyncLoad(apiClients) {
  const outcomes = [];
  const acknowledgedRunIds = [];
  let isStopped = false;

  const workers = apiClients.map(async (api) => {
    for (let hourOffset = 1; !isStopped; hourOffset += 1) {
      const run = buildRun({ startAt: subHours(clock.getNow(), hourOffset).toISOString() });
      const outcome = await api
        .post('/runs/sync')
        .send({ runs: [run] })
        .then(
          (response) => response.status,
          () => 'noResponse',
        );
      outcomes.push(outcome);
      if (outcome === 200) {
        acknowledgedRunIds.push(run.id);
      }
    }
  });

  return {
    /** Resolves when 20 further requests have ended with `expectedOutcome`. */
    async waitForOutcome(expectedOutcome) {
      const startIndex = outcomes.length;
      await vi.waitUntil(
        () =>
          outcomes.slice(startIndex).filter((outcome) => outcome === expectedOutcome).length >= 20,
        WAIT_TIMEOUT_MS,
      );
    },
    async stop() {
      isStopped = true;
      await Promise.all(workers);
      const { rows } = await pool.query(
        'SELECT unnest($1::text[]) AS id EXCEPT SELECT id FROM runs',
        [acknowledgedRunIds],
      );
      return { outcomes: new Set(outcomes), lostRunIds: rows.map((row) => row.id) };
    },
  };
}
