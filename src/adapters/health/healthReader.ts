import type { SyncedRun } from '../../types/api';

export type HealthStoreKind = 'appleHealth' | 'healthConnect';

export type HealthAccess =
  | 'granted'
  /** Workouts and distance are readable, so runs still count. */
  | 'grantedWithoutHeartRate'
  /** Workouts or distance are unreadable, so no run can be scored. */
  | 'partlyGranted'
  | 'notRequested'
  /** Denied or revoked. Only Health Connect reports this. */
  | 'denied'
  /** Apple Health hides a denial: it is indistinguishable from a store without workouts. */
  | 'noWorkoutsVisible'
  | 'updateRequired'
  | 'unavailable';

/** Whether runs are known to be readable. The server stores this as `healthLinked`. */
export function isHealthLinked(
  access: HealthAccess,
): access is 'granted' | 'grantedWithoutHeartRate' {
  return access === 'granted' || access === 'grantedWithoutHeartRate';
}

export interface WorkoutQuery {
  startAt: Date;
  endAt: Date;
  /** The `nextChangeToken` of the previous read, or null for the first one. */
  changeToken: string | null;
  /** Workouts to leave out of the result. Reading their details would only use up read quota. */
  skippedWorkoutIds: ReadonlySet<string>;
}

export interface WorkoutReadResult {
  /** Every readable running workout in the queried interval. */
  runs: SyncedRun[];
  /** Ids from the store's explicit deletion records since `changeToken`. */
  deletedWorkoutIds: string[];
  /** Running workouts whose details could not be read. A later sync reads them again. */
  unreadableWorkoutIds: string[];
  nextChangeToken: string | null;
}

export interface HealthReader {
  readonly storeKind: HealthStoreKind;
  /** Rejects on a transient failure, such as a locked phone. That says nothing about access. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<HealthAccess>;
  /** Opens the system page on which the runner can change `access`. */
  openSettings(access: HealthAccess): Promise<void>;
  readWorkouts(query: WorkoutQuery): Promise<WorkoutReadResult>;
  /** Calls `listener` when a workout changes, also in the background. Only Apple Health can. */
  observeWorkouts?(listener: () => void): void;
}
