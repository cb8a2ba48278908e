import { RestoreBackupScreen } from '@/features/backup/RestoreBackupScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { DefaultViewsScreen } from '@/features/settings/DefaultViewsScreen';
import { NotificationSettingsScreen } from '@/features/settings/NotificationSettingsScreen';
import { RecentlyDeletedScreen } from '@/features/settings/RecentlyDeletedScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { WelcomeSetupScreen } from '@/features/welcome/WelcomeSetupScreen';

import type { ScreenDefinitions } from '../types';

export type SettingsRoutes = {
  Settings: undefined;
  DefaultViews: undefined;
  NotificationSettings: undefined;
  RecentlyDeleted: undefined;
  RestoreBackup: undefined;
  About: undefined;
  WelcomeSetup: undefined;
};

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  DefaultViews: { component: DefaultViewsScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
  RecentlyDeleted: { component: RecentlyDeletedScreen },
  RestoreBackup: { component: RestoreBackupScreen },
  About: { component: AboutScreen },
  WelcomeSetup: { component: WelcomeSetupScreen },
};
