import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { createApiClient, createTestMember } from '../support/apiClient.js';
import { buildRun, buildRunSeries, syncRuns } from '../support/runFixtures.js';

const MAX_BODY_BYTES = 256 * 1024;

describe('the body size limit', () => {
  it.each([
    [200, MAX_BODY_BYTES],
    [413, MAX_BODY_BYTES + 1],
  ])('returns %i for %i bytes', async (expectedStatus, byteCount) => {
    const member = await createTestMember();
    const body = '{"runs":[]}'.padEnd(byteCount);

    const response = await member.api.post('/runs/sync').type('json').send(body);

    expect(response.status).toBe(expectedStatus);
  });

  it('applies to the decompressed size, and the error states it', async () => {
    const { body } = await createApiClient()
      .post('/auth/session')
      .type('json')
      .set('Content-Encoding', 'gzip')
      .serialize((fields) => gzipSync(JSON.stringify(fields)))
      .send({ padding: ' '.repeat(MAX_BODY_BYTES) });

    expect(body.error).toMatchObject({
      code: 'payloadTooLarge',
      message: 'The body must be at most 262144 bytes',
    });
  });

  it('accepts a full batch with the longest ids and Chinese source names', async () => {
    const member = await createTestMember();
    const runs = buildRunSeries(200).map((run) => ({
      ...run,
      id: run.id.padEnd(128, '0'),
      sourceName: '跑'.repeat(200),
    }));

    const body = await syncRuns(member, runs, Array(200).fill('d'.repeat(128)));

    expect(body.rejectedRuns).toEqual([]);
  });
});

describe('POST /runs/sync', () => {
  it.each([
    ['runs', 200, { runs: buildRunSeries(201) }],
    ['deletedRunIds', 200, { runs: [], deletedRunIds: Array(201).fill('id') }],
    ['runs.0.id', 128, { runs: [buildRun({ id: 'a'.repeat(129) })] }],
    ['runs.0.sourceName', 200, { runs: [buildRun({ sourceName: 'a'.repeat(201) })] }],
  ])('names %s and its limit of %i when it is too long', async (fieldPath, limit, requestBody) => {
    const member = await createTestMember();

    const { body } = await member.api.post('/runs/sync').send(requestBody).expect(400);

    expect(body.error.message).toMatch(new RegExp(`^body.${fieldPath}: .*${limit}`));
  });
});

describe('GET /runs', () => {
  it('returns at most 20 runs, whatever the query asks for', async () => {
    const member = await createTestMember();
    await syncRuns(member, buildRunSeries(21));

    const { body } = await member.api.get('/runs?limit=1000');

    expect(body.runs).toHaveLength(20);
  });
});
