import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './apiError.js';
import type { Access, Route } from './route.js';

const COMMON_ERROR_CODES: ErrorCode[] = [
  'invalidRequest',
  'payloadTooLarge',
  'rateLimited',
  'serviceUnavailable',
];

const ERROR_CODES_BY_ACCESS: Record<Access, ErrorCode[]> = {
  public: [],
  user: ['unauthenticated', 'accountDeleted'],
  member: ['unauthenticated', 'accountDeleted', 'membershipRequired'],
};

function describeResponses(route: Route): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = route.response
    ? {
        200: {
          description: 'Success',
          content: { 'application/json': { schema: route.response } },
        },
      }
    : { 204: { description: 'Success' } };
  const errorCodes = [
    ...COMMON_ERROR_CODES,
    ...ERROR_CODES_BY_ACCESS[route.access],
    ...(route.errorCodes ?? []),
  ];
  for (const status of new Set(errorCodes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[status] = {
      description: errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

export function buildOpenApiDocument(
  routes: readonly Route[],
): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      method: route.method,
      path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
      operationId: route.operationId,
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ sessionToken: [] }],
      request: {
        params: route.params,
        query: route.query,
        body: route.body && {
          required: true,
          content: { 'application/json': { schema: route.body } },
        },
      },
      responses: describeResponses(route),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Relay Five API', version: '1.0.0' },
  });
}
