import type { Session } from '../auth/sessionQueries.js';
import type { ErrorCode } from './apiError.js';

declare global {
  namespace Express {
    interface Locals {
      requestId: string;
      /** Set once a route that needs a session has authorized the request. */
      session?: Session;
      errorCode?: ErrorCode;
    }
  }
}
