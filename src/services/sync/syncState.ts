import type { RejectedRun, SyncedRun } from '../../types/api';
import { logError } from '../../utils/logError';
import type { UserStorage } from '../userStorage';

const STORAGE_KEY = 'syncState';
/** A stored state of another version is discarded. Increase it when `SyncState` changes shape. */
const FORMAT_VERSION = 1;

/** `invalidRequest` means that the server rejected a batch that held only this run. */
export type RejectionCode = RejectedRun['code'] | 'invalidRequest';

export interface Rejection {
  id: string;
  startAt: string;
  code: RejectionCode;
  isDismissed: boolean;
}

/** Stored as one value, so `changeToken` is never saved without the changes that it covers. */
export interface SyncState {
  queuedRuns: SyncedRun[];
  queuedDeletionIds: string[];
  /** The last uploaded version of each recent run. A run is queued only if it differs. */
  uploadedRuns: SyncedRun[];
  rejections: Rejection[];
  unreadableWorkoutIds: string[];
  /** Unreadable workouts that may replace a deleted one. While any exists, no deletion is sent. */
  possibleReplacementIds: string[];
  changeToken: string | null;
  lastCompleteReadAt: string | null;
  lastSyncedAt: string | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  queuedRuns: [],
  queuedDeletionIds: [],
  uploadedRuns: [],
  rejections: [],
  unreadableWorkoutIds: [],
  possibleReplacementIds: [],
  changeToken: null,
  lastCompleteReadAt: null,
  lastSyncedAt: null,
};

function parseSyncState(json: string): SyncState {
  const { formatVersion, ...state } = JSON.parse(json) as SyncState & { formatVersion: number };
  if (formatVersion !== FORMAT_VERSION) {
    throw new SyntaxError(`formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`);
  }
  return state;
}

/** Android writes a row of any size, but cannot read one of more than 2 MB. */
function isPermanentReadError(error: unknown): boolean {
  return error instanceof SyntaxError || /row too big/i.test(String(error));
}

/**
 * A permanently unreadable value yields the initial state, and the next sync rebuilds the queue from
 * the health store. Any other storage failure rejects, so that an intact queue is not overwritten.
 */
export async function loadSyncState(storage: UserStorage): Promise<SyncState> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? INITIAL_SYNC_STATE : parseSyncState(json);
  } catch (error) {
    if (!isPermanentReadError(error)) {
      throw error;
    }
    logError('loadSyncState', error);
    return INITIAL_SYNC_STATE;
  }
}

export function saveSyncState(storage: UserStorage, state: SyncState): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, ...state }));
}
