import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestMember } from '../support/apiClient.js';
import { databaseUrl } from '../support/testServer.js';
import { createMatchup, reportName } from './leagueFixtures.js';

function runCommand(name, ...commandArguments) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', `src/commands/${name}.ts`, ...commandArguments],
    { env: { DATABASE_URL: databaseUrl }, encoding: 'utf8' },
  );
}

describe('list-reports', () => {
  it('prints the user id, the name and the number of reporters', async () => {
    const { team, opponent } = await createMatchup([0, 0], [0]);
    await reportName(team.members[0], opponent, 0).expect(204);
    await reportName(team.members[1], opponent, 0).expect(204);

    const { stdout } = runCommand('listReports');

    expect(stdout).toMatch(new RegExp(`${opponent.members[0].id}\\W+Foxes 0\\W+2\\b`));
  });

  it('omits a user who has been renamed', async () => {
    const { member, opponent } = await createMatchup([0], [0]);
    await reportName(member, opponent, 0).expect(204);

    runCommand('renameUser', opponent.members[0].id, 'Runner');

    expect(runCommand('listReports').stdout).toBe('No reported name is in use\n');
  });
});

describe('rename-user', () => {
  it('stores the normalized name', async () => {
    const member = await createTestMember();

    runCommand('renameUser', member.id, " Jose\u0301   O'Neil ");

    expect((await member.api.get('/me')).body.displayName).toBe("Jos\u00e9 O'Neil");
  });

  it.each([
    ['a name of one character', [randomUUID(), 'X'], 'at least 2 characters'],
    ['an unknown user', [randomUUID(), 'Runner'], 'No user'],
    ['a malformed user id', ['42', 'Runner'], 'Usage'],
    ['an unquoted name of two words', [randomUUID(), 'New', 'Name'], 'Usage'],
  ])('exits with status 1 for %s', (_description, commandArguments, expectedMessage) => {
    const result = runCommand('renameUser', ...commandArguments);

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
  });
});
