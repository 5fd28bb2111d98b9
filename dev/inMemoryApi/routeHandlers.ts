import { addMonths } from 'date-fns/addMonths';
import type {
  EntitlementRequest,
  HealthAccessUpdate,
  HistoryPage,
  HistoryWeek,
  Home,
  Matchup,
  MembershipState,
  NameReport,
  ParticipationUpdate,
  ProfileUpdate,
  Run,
  RunPage,
  SessionRequest,
  SessionResponse,
  SyncedRun,
  SyncRequest,
  SyncResponse,
  User,
} from '../../src/types/api';
import { SEEDED_RUNNER_TOKEN } from '../fakes/fakeIdentityProvider';
import { buildNewUser, SEED_NOW } from './seedData';

export interface ApiState {
  user: User;
  home: Home;
  matchups: Matchup[];
  runs: Run[];
  historyWeeks: HistoryWeek[];
  /** Uploads, as received. They are not scored, so they do not appear in `runs`. */
  syncedRunsById: Map<string, SyncedRun>;
}

export interface RouteInput<Body = never> {
  state: ApiState;
  body: Body;
  /** The value of the route's one path parameter. */
  pathParameter: string;
  cursor: string | null;
}

const PAGE_SIZE = 20;

function selectPage<Item>(items: Item[], cursor: string | null): [Item[], string | null] {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return [items.slice(Number(cursor), endIndex), endIndex < items.length ? String(endIndex) : null];
}

function findRun({ state, pathParameter }: RouteInput): Run | undefined {
  return state.runs.find((run) => run.id === pathParameter);
}

function findMatchup({ state, pathParameter }: RouteInput<unknown>): Matchup | undefined {
  return state.matchups.find((matchup) => matchup.weekId === pathParameter);
}

function updateRun(input: RouteInput, update: Partial<Run>): Run | undefined {
  const run = findRun(input);
  return run && Object.assign(run, update);
}

function updateUser(state: ApiState, update: Partial<User>): User {
  return Object.assign(state.user, update);
}

/** A handler returns the response body, null for 204, or undefined for 404. */
export const ROUTE_HANDLERS: Record<string, (input: RouteInput) => object | null | undefined> = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /auth/session': ({ state, body }: RouteInput<SessionRequest>): SessionResponse => ({
    sessionToken: `session-${body.identityToken}`,
    user:
      body.identityToken === SEEDED_RUNNER_TOKEN ? state.user : updateUser(state, buildNewUser()),
  }),
  'DELETE /auth/session': () => null,

  'GET /me': ({ state }): User => state.user,
  'PUT /me': ({ state, body }: RouteInput<ProfileUpdate>) => updateUser(state, body),
  'PUT /me/participation': ({ state, body }: RouteInput<ParticipationUpdate>) =>
    updateUser(state, body),
  'PUT /me/health-access': ({ state, body }: RouteInput<HealthAccessUpdate>) =>
    updateUser(state, {
      healthLinked: body.healthLinked,
      ...(body.hasConsent !== undefined && { healthConsentAt: body.hasConsent ? SEED_NOW : null }),
    }),
  'PUT /me/entitlement': ({ state, body }: RouteInput<EntitlementRequest>) => {
    const token = body.store === 'google' ? body.purchaseToken : body.transactionId;
    const membershipState = token.split(':')[0] as MembershipState;
    const trialEndsAt = membershipState === 'trial' ? addMonths(SEED_NOW, 2).toISOString() : null;
    return updateUser(state, { membershipState, trialEndsAt });
  },
  'DELETE /me': () => null,

  'POST /runs/sync': ({ state, body }: RouteInput<SyncRequest>): SyncResponse => {
    body.runs.forEach((run) => state.syncedRunsById.set(run.id, run));
    body.deletedRunIds?.forEach((runId) => state.syncedRunsById.delete(runId));
    return { rejectedRuns: [] };
  },
  'GET /runs': ({ state, cursor }): RunPage => {
    const [runs, nextCursor] = selectPage(state.runs, cursor);
    return { runs, nextCursor, currentWeekId: state.home.weekId };
  },
  'GET /runs/:id': findRun,
  'POST /runs/:id/hide': (input) =>
    updateRun(input, { status: 'hidden', statusReason: null, isBest: false }),
  'POST /runs/:id/unhide': (input) => updateRun(input, { status: 'counted' }),

  'GET /home': ({ state }): Home => state.home,
  'POST /recap/:weekId/dismiss': ({ state }) => {
    state.home.recap = null;
    return null;
  },
  'GET /matchup/:weekId': findMatchup,
  'POST /matchup/:weekId/reports': (input: RouteInput<NameReport>) => {
    const matchup = findMatchup(input);
    const team = [matchup?.team, matchup?.opponent].find((side) => side?.id === input.body.teamId);
    const slot = team?.slots[input.body.slotIndex];
    if (!slot) {
      return undefined;
    }
    slot.displayName = null;
    return null;
  },
  'GET /history': ({ state, cursor }): HistoryPage => {
    const [weeks, nextCursor] = selectPage(state.historyWeeks, cursor);
    return { weeks, nextCursor };
  },
};
