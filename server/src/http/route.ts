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

function parseInput(
  contract: RouteContract,
  request: Request,
  part: 'params' | 'query' | 'body',
): unknown {
  const result = contract[part]?.safeParse(request[part]);
  const issue = result?.error?.issues[0];
  if (issue) {
    throw new ApiError('invalidRequest', `${[part, ...issue.path].join('.')}: ${issue.message}`);
  }
  return result?.data;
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
        params: parseInput(contract, request, 'params'),
        query: parseInput(contract, request, 'query'),
        body: parseInput(contract, request, 'body'),
      };
      return handler(input as Parameters<RouteHandler<Contract>>[0], dependencies);
    },
  };
}
