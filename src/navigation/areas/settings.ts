import type { ScreenDefinitions } from '../types';

export type SettingsRoutes = { Settings: undefined };

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {};
