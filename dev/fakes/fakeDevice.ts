import type { StoreApi } from 'zustand';
import type { HealthAccess } from '../../src/adapters/health/healthReader';
import type { Reminder } from '../../src/adapters/reminders/reminderScheduler';
import type { StoredSession } from '../../src/adapters/tokenStorage';
import type { MembershipState, SyncedRun } from '../../src/types/api';

/** The state of the phone behind every fake adapter. The dev panel and tests change it. */
export interface FakeDeviceState {
  clockOffsetMs: number;
  isOffline: boolean;
  storedSession: StoredSession | null;
  healthAccess: HealthAccess;
  workouts: SyncedRun[];
  deletedWorkoutIds: string[];
  billingState: MembershipState;
  /** A subscription's id is the id of the user who bought it. */
  purchaseId: string | null;
  /** The user who bought or restored the subscription. Null when a test set only `billingState`. */
  purchaseOwnerId: string | null;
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
  purchaseId: null,
  purchaseOwnerId: null,
  hasNotificationPermission: false,
  reminders: [],
};
