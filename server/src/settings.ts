import type { AuthProvider } from './account/accountSchemas.js';

/** The person or company that runs the service, as the public pages name them. */
export interface Operator {
  name: string;
  supportEmail: string;
}

/** Requests per minute, counted by each server process. */
export interface RateLimits {
  perUser: number;
  signInPerAddress: number;
}

export interface Settings {
  /** The origin at which phones reach the server, with no trailing slash. */
  publicUrl: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** Apple's Services ID and Google's web client id. */
  signInClientIds: Record<AuthProvider, string>;
  operator: Operator;
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustedProxyCount: number;
  /** Null disables rate limiting. */
  rateLimits: RateLimits | null;
}
