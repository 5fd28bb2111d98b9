import type { StoreApi } from 'zustand';
import type { HealthAccess } from '../../src/adapters/health/healthReader';
import type { Reminder } from '../../src/adapters/reminders/reminderScheduler';
import type { StoredSession } from '../../src/adapters/tokenStorage';
import type { MembershipState, SyncedRun } from '../../src/types/api';
import { SEEDED_RUNNER_TOKEN } from './fakeIdentityProvider';

/** The state of the phone behind every fake adapter. The dev panel and tests change it. */
export interface FakeDeviceState {
  clockOffsetMs: number;
  isOffline: boolean;
  storedSession: StoredSession | null;
  healthAccess: HealthAccess;
  workouts: SyncedRun[];
  deletedWorkoutIds: string[];
  billingState: MembershipState;
  purchaseId: string;
  /** The user who made the purchase, or null when `billingState` was only set directly. */
  purchaserUserId: string | null;
  hasNotificationPermission: boolean;
  reminders: readonly Reminder[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export const INITIAL_DEVICE_STATE: FakeDeviceState = {
  clockOffsetMs: 0,
  isOffline: false,
  storedSession: null,
  healthAccess: 'granted',
  workouts: [],
  deletedWorkoutIds: [],
  billingState: 'none',
  purchaseId: SEEDED_RUNNER_TOKEN,
  purchaserUserId: null,
  hasNotificationPermission: false,
  reminders: [],
};
