import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/apiError.js';
import { convertTenthsToPoints } from '../rules/arithmetic.js';
import { findDisplayNameViolation, normalizeDisplayName } from '../rules/displayName.js';
import { calculateBaselineTenths } from '../rules/handicap.js';
import { findTimeZoneName } from '../rules/timeZones.js';
import { getNextAssignmentWeekId, getWeekId } from '../rules/weeks.js';
import type {
  HealthAccessUpdate,
  ParticipationUpdate,
  ProfileUpdate,
  User,
} from './accountSchemas.js';
import {
  findUser,
  listEarlierBestsTenths,
  updateUserHealthAccess,
  updateUserParticipation,
  updateUserProfile,
} from './userQueries.js';

type AccountDependencies = Pick<Dependencies, 'pool' | 'clock'>;

export async function getUser({ pool, clock }: AccountDependencies, userId: string): Promise<User> {
  const user = await findUser(pool, userId);
  if (!user) {
    throw new ApiError('accountDeleted', 'The account of this session has been deleted');
  }
  const now = clock.getNow();
  const earlierBestsTenths = await listEarlierBestsTenths(
    pool,
    userId,
    getWeekId(now, user.timeZone),
  );
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    healthConsentAt: user.healthConsentAt?.toISOString() ?? null,
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
    baselineWeeks: earlierBestsTenths.length,
    baseline: convertTenthsToPoints(calculateBaselineTenths(earlierBestsTenths)),
    nextAssignmentWeekId: getNextAssignmentWeekId(now),
  };
}

export async function saveProfile(
  dependencies: AccountDependencies,
  userId: string,
  profile: ProfileUpdate,
): Promise<User> {
  const displayName = normalizeDisplayName(profile.displayName);
  const violation = findDisplayNameViolation(displayName);
  if (violation) {
    throw new ApiError(violation.code, violation.message);
  }
  const timeZone = findTimeZoneName(profile.timeZone);
  if (!timeZone) {
    throw new ApiError(
      'unknownTimeZone',
      `timeZone must be an IANA name such as Europe/Madrid, received "${profile.timeZone}"`,
    );
  }
  await updateUserProfile(dependencies.pool, userId, { ...profile, displayName, timeZone });
  return getUser(dependencies, userId);
}

export async function saveHealthAccess(
  dependencies: AccountDependencies,
  userId: string,
  update: HealthAccessUpdate,
): Promise<User> {
  await updateUserHealthAccess(dependencies.pool, userId, update, dependencies.clock.getNow());
  return getUser(dependencies, userId);
}

export async function saveParticipation(
  dependencies: AccountDependencies,
  userId: string,
  update: ParticipationUpdate,
): Promise<User> {
  await updateUserParticipation(dependencies.pool, userId, update.isParticipationPaused);
  return getUser(dependencies, userId);
}
