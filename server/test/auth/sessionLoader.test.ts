import { describe, expect, it } from 'vitest';
import { createSessionLoader } from '../../src/auth/sessionLoader.js';
import { deleteSession, insertSession } from '../../src/auth/sessionQueries.js';
import { createTestUser } from '../support/apiClient.js';
import { countStatements } from '../support/databaseProbes.js';
import { clock, pool } from '../support/testServer.js';

/** Returns the id of a new user who has a session with `tokenHash`. */
async function createUserWithSession(tokenHash) {
  const { id: userId } = await createTestUser();
  await insertSession(pool, { tokenHash, userId, expiresAt: clock.getNow() });
  return userId;
}

describe('createSessionLoader', () => {
  it('gives each concurrent lookup its own session, with unknown and repeated tokens', async () => {
    const firstUserId = await createUserWithSession('a');
    const secondUserId = await createUserWithSession('b');

    const sessions = await createSessionLoader(pool).loadMany(['unknown', 'b', 'a', 'b']);

    expect(sessions).toMatchObject([
      undefined,
      { userId: secondUserId },
      { userId: firstUserId },
      { userId: secondUserId },
    ]);
  });

  it('executes one statement for concurrent lookups', async () => {
    const sessionLoader = createSessionLoader(pool);

    expect(await countStatements(() => sessionLoader.loadMany(['a', 'b']))).toBe(1);
  });

  it('does not return a session that was deleted after an earlier lookup', async () => {
    await createUserWithSession('a');
    const sessionLoader = createSessionLoader(pool);
    await sessionLoader.load('a');

    await deleteSession(pool, 'a');

    expect(await sessionLoader.load('a')).toBeUndefined();
  });
});
