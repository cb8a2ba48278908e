import { ConflictScreen } from '@/features/account/ConflictScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { SyncScreen } from '@/features/account/SyncScreen';

import type { ScreenDefinitions } from '../types';

export type AccountRoutes = {
  SignIn: undefined;
  Sync: undefined;
  SyncConflict: { conflictId: string };
};

export const ACCOUNT_SCREENS: ScreenDefinitions<AccountRoutes> = {
  SignIn: { component: SignInScreen, path: 'sign-in', isForm: true },
  Sync: { component: SyncScreen, path: 'sync' },
  SyncConflict: { component: ConflictScreen },
};
