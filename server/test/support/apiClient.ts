import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { clock, httpServer, pool } from './testServer.js';

export function createApiClient(sessionToken?: string) {
  const agent = supertest.agent(httpServer);
  return sessionToken ? agent.auth(sessionToken, { type: 'bearer' }) : agent;
}

/** Signs in. The user has no profile and no membership. */
export async function createTestUser({ provider = 'google', identityToken = randomUUID() } = {}) {
  const { body } = await createApiClient()
    .post('/auth/session')
    .send({ provider, identityToken, nonce: randomUUID() })
    .expect(200);
  return {
    id: body.user.id,
    sessionToken: body.sessionToken,
    api: createApiClient(body.sessionToken),
  };
}

/** Sets the state directly, with no entitlement for the scheduler to recheck. */
export async function setMembershipState(user, membershipState) {
  const isMember = ['trial', 'active'].includes(membershipState);
  await pool.query('UPDATE users SET membership_state = $2, member_since = $3 WHERE id = $1', [
    user.id,
    membershipState,
    isMember ? clock.getNow() : null,
  ]);
}

export async function saveProfile(user, overrides) {
  await user.api
    .put('/me')
    .send({ displayName: 'Test Runner', units: 'mi', timeZone: 'UTC', ...overrides })
    .expect(200);
}

export async function setParticipationPaused(user, isParticipationPaused) {
  await user.api.put('/me/participation').send({ isParticipationPaused }).expect(200);
}

export async function deleteAccount(user) {
  await user.api.delete('/me').expect(204);
}

/** Creates a user with a saved profile and an active membership that begins now. */
export async function createTestMember(profile = {}) {
  const user = await createTestUser();
  await saveProfile(user, profile);
  await setMembershipState(user, 'active');
  return user;
}
