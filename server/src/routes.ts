import type { Route } from './http/defineRoute.js';
import { accountRoutes } from './modules/account/accountRoutes.js';
import { agentRoutes } from './modules/agent/agentRoutes.js';
import { authRoutes } from './modules/auth/authRoutes.js';
import { healthRoutes } from './modules/health/healthRoutes.js';
import { syncRoutes } from './modules/sync/syncRoutes.js';

/** The source of both the router and openapi.json. */
export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...agentRoutes,
];
