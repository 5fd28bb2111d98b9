import type { AxiosAdapter } from 'axios';
import type { ErrorResponse, ServerErrorCode } from '../../src/types/api';
import { ROUTE_HANDLERS, type ApiState, type RouteInput } from './routeHandlers';
import { buildHistoryWeek, buildHome, buildMatchup, buildRun, buildUser } from './seedData';

interface ApiResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Replaces a route's response. Calling `handleRequest` applies the route's normal behavior. */
type Interceptor = (handleRequest: () => ApiResponse) => ApiResponse | Promise<ApiResponse>;

interface InMemoryApi {
  state: ApiState;
  /** Every request so far. `route` is a key of ROUTE_HANDLERS, such as "GET /runs/:id". */
  requests: { route: string; body: unknown }[];
  interceptors: Map<string, Interceptor>;
  httpAdapter: AxiosAdapter;
}

export function buildErrorResponse(status: number, code: ServerErrorCode): ApiResponse {
  return {
    status,
    data: { error: { code, message: code, requestId: 'in-memory' } } satisfies ErrorResponse,
  };
}

function matchRoute(requestLine: string): { route: string; pathParameter: string } {
  for (const route of Object.keys(ROUTE_HANDLERS)) {
    const match = new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`).exec(requestLine);
    if (match) {
      return { route, pathParameter: decodeURIComponent(match[1] ?? '') };
    }
  }
  throw new Error(`The in-memory API has no route for ${requestLine}`);
}

function handleRoute(route: string, input: RouteInput<unknown>): ApiResponse {
  const data = ROUTE_HANDLERS[route]?.(input as RouteInput);
  if (data === undefined) {
    return buildErrorResponse(404, 'notFound');
  }
  return data === null ? { status: 204 } : { status: 200, data: JSON.stringify(data) };
}

/** A stand-in for the server in screen tests, with the same routes and two seeded teams. */
export function createInMemoryApi(stateOverrides: Partial<ApiState> = {}): InMemoryApi {
  const finalWeek = buildHistoryWeek();
  const state: ApiState = {
    user: buildUser(),
    home: buildHome(),
    matchups: [
      buildMatchup(),
      buildMatchup({
        weekId: finalWeek.weekId,
        weekState: 'final',
        closesAt: '2027-01-04T12:00:00Z',
        result: finalWeek.result,
        projection: null,
      }),
    ],
    runs: [buildRun()],
    historyWeeks: [finalWeek],
    syncedRunsById: new Map(),
    ...stateOverrides,
  };
  const requests: InMemoryApi['requests'] = [];
  const interceptors = new Map<string, Interceptor>();

  const httpAdapter: AxiosAdapter = async (config) => {
    const { route, pathParameter } = matchRoute(`${config.method?.toUpperCase()} ${config.url}`);
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const { cursor = null } = (config.params ?? {}) as { cursor?: string | null };
    requests.push({ route, body });

    const handleRequest = (): ApiResponse =>
      handleRoute(route, { state, body, pathParameter, cursor });
    const response = await (interceptors.get(route)?.(handleRequest) ?? handleRequest());
    return { data: '', headers: {}, statusText: '', config, ...response };
  };

  return { state, requests, interceptors, httpAdapter };
}
