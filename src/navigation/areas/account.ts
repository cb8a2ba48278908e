import type { ScreenDefinitions } from '../types';

export type AccountRoutes = { SignIn: undefined; Sync: undefined };

export const ACCOUNT_SCREENS: ScreenDefinitions<AccountRoutes> = {};
