import { expect, it } from 'vitest';
import { startServerProcess } from '../production/serverProcess.js';
import { createTestMember } from '../support/apiClient.js';
import { clock } from '../support/testServer.js';
import { startSyncLoad } from './syncLoad.js';

it('keeps every acknowledged run when the server gets SIGKILL during syncs', async () => {
  clock.setNow(Date.now());
  const members = await Promise.all(Array.from({ length: 8 }, () => createTestMember()));
  const server = await startServerProcess(['--import', 'tsx', '../../src/main.ts']);
  const load = startSyncLoad(members.map((member) => server.createApiClient(member.sessionToken)));
  await load.waitForOutcome(200);

  server.child.kill('SIGKILL');
  await load.waitForOutcome('noResponse');

  expect((await load.stop()).lostRunIds).toEqual([]);
});
