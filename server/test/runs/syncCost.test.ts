import { beforeEach, expect, it, vi } from 'vitest';
import { listRunsByWeekOrId } from '../../src/runs/runQueries.js';
import { createTestMember } from '../support/apiClient.js';
import { countStatements } from '../support/databaseProbes.js';
import { buildRun, buildRunSeries, syncRuns } from '../support/runFixtures.js';
import { pool } from '../support/testServer.js';

vi.mock('../../src/runs/runQueries.js', { spy: true });

let member;

beforeEach(async () => {
  member = await createTestMember();
});

/** xmin is the transaction that wrote a row's current version. */
async function getRowVersion(runId) {
  const { rows } = await pool.query('SELECT xmin FROM runs WHERE id = $1', [runId]);
  return rows[0].xmin;
}

it('executes as many statements for 200 runs as for one', async () => {
  const singleRunStatementCount = await countStatements(() => syncRuns(member, [buildRun()]));

  const statementCount = await countStatements(() => syncRuns(member, buildRunSeries(200)));

  expect(statementCount).toBe(singleRunStatementCount);
});

it('does not rewrite an unchanged run when another run of the batch changed', async () => {
  const unchangedRun = buildRun({ avgHeartRate: 150.1, distanceMi: 3.10685596 });
  const editedRun = buildRun({ startAt: '2027-01-07T07:00:00Z' });
  await syncRuns(member, [unchangedRun, editedRun]);
  const expectedVersion = await getRowVersion(unchangedRun.id);

  await syncRuns(member, [unchangedRun, { ...editedRun, distanceMi: 3.2 }]);

  expect(await getRowVersion(unchangedRun.id)).toBe(expectedVersion);
});

it('reads only the adjacent weeks of a five-year history', async () => {
  await syncRuns(member, buildRunSeries(200, { intervalHours: 220 }));

  await syncRuns(member, [buildRun()]);

  const loadedRuns = await listRunsByWeekOrId.mock.results.at(-1).value;
  expect(loadedRuns.map((run) => run.weekId).sort()).toEqual(['2026-12-28', '2027-01-04']);
});
