import { addHours, addMinutes, differenceInDays, min, subHours } from 'date-fns';
import { getNextAssignmentWeekId, getOpensAt } from '../rules/weeks.js';
import type { PurchaseStatus } from './purchaseVerifier.js';

const RETRY_DELAY_MINUTES = 15;
const PENDING_INTERVAL_HOURS = 1;
const REGULAR_INTERVAL_HOURS = 24;
/** Leaves time to recheck every member before the teams are formed. */
const TEAM_FORMATION_LEAD_HOURS = 3;
/** Longer than a billing retry (60 days) and a Google Play pause (three months). */
const EXPIRED_POLLING_DAYS = 120;

export function getRetryAt(now: Date): Date {
  return addMinutes(now, RETRY_DELAY_MINUTES);
}

function getTeamFormationCheckAt(now: Date): Date {
  const weekId = getNextAssignmentWeekId(addHours(now, TEAM_FORMATION_LEAD_HOURS));
  return subHours(getOpensAt(weekId), TEAM_FORMATION_LEAD_HOURS);
}

/** When to query the store again, or null to stop polling. */
export function calculateNextCheckAt(status: PurchaseStatus, now: Date): Date | null {
  const { state, expiresAt, needsAcknowledgement } = status;
  if (needsAcknowledgement) {
    return getRetryAt(now);
  }
  const regularCheckAt = min([addHours(now, REGULAR_INTERVAL_HOURS), getTeamFormationCheckAt(now)]);
  switch (state) {
    case 'pending':
      return addHours(now, PENDING_INTERVAL_HOURS);
    case 'pendingCancelled':
      return null;
    case 'expired':
      return expiresAt && differenceInDays(now, expiresAt) < EXPIRED_POLLING_DAYS
        ? regularCheckAt
        : null;
    case 'trial':
    case 'active': {
      // A store can report a subscription as active past expiresAt while it processes the renewal.
      const expiryCheckAt = expiresAt && expiresAt > now ? expiresAt : getRetryAt(now);
      return min([regularCheckAt, expiryCheckAt]);
    }
  }
}
