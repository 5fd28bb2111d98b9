import { accountRoutes } from './account/accountRoutes.js';
import { authRoutes } from './auth/authRoutes.js';
import { healthRoutes } from './http/healthRoutes.js';
import type { Route } from './http/route.js';
import { leagueRoutes } from './league/leagueRoutes.js';
import { membershipRoutes } from './membership/membershipRoutes.js';
import { runRoutes } from './runs/runRoutes.js';

/** Express tries routes in order, so the most frequent ones come first. */
export const apiRoutes: Route[] = [
  ...leagueRoutes,
  ...runRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...membershipRoutes,
];
