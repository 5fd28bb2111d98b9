import type { Request } from 'express';
import type { z } from 'zod';
import type { Session } from '../auth/sessionQueries.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, type ErrorCode } from './apiError.js';

/** `user` needs a session. `member` also needs a trial or active membership. */
export type Access = 'public' | 'user' | 'member';

/** What the router enforces and openapi.json documents. Without `response`, the status is 204. */
interface RouteContract {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
  /** Errors that the handler raises, in addition to those of validation and access control. */
  errorCodes?: ErrorCode[];
}

export interface Route extends RouteContract {
  handleRequest(
    request: Request,
    session: Session | null,
    dependencies: Dependencies,
  ): Promise<unknown>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

type RouteHandler<Contract extends RouteContract> = (
  input: {
    session: Contract['access'] extends 'public' ? null : Session;
    params: Parsed<Contract['params']>;
    query: Parsed<Contract['query']>;
    body: Parsed<Contract['body']>;
  },
  dependencies: Dependencies,
) => Promise<Parsed<Contract['response']>>;

/** Throws an `invalidRequest` ApiError that names the first invalid field. */
export function parseRequestPart<Output>(
  request: Request,
  part: 'params' | 'query' | 'body',
  schema: z.ZodType<Output>,
): Output {
  const result = schema.safeParse(request[part]);
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw new ApiError('invalidRequest', `${[part, ...path].join('.')}: ${message}`);
  }
  return result.data;
}

/** Binds a handler to its contract, so that it receives validated, typed input. */
export function defineRoute<Contract extends RouteContract>(
  contract: Contract,
  handler: RouteHandler<Contract>,
): Route {
  return {
    ...contract,
    handleRequest(request, session, dependencies) {
      const input = {
        session,
        params: contract.params && parseRequestPart(request, 'params', contract.params),
        query: contract.query && parseRequestPart(request, 'query', contract.query),
        body: contract.body && parseRequestPart(request, 'body', contract.body),
      };
      return handler(input as Parameters<RouteHandler<Contract>>[0], dependencies);
    },
  };
}
