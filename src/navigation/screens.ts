import { ACCOUNT_SCREENS } from './areas/account';
import { AUTOMATION_SCREENS } from './areas/automation';
import { FINANCE_SCREENS } from './areas/finance';
import { PRODUCTIVITY_SCREENS } from './areas/productivity';
import { SETTINGS_SCREENS } from './areas/settings';
import type { RootStackParams, ScreenDefinition } from './types';

/** Every screen above the tabs, as pairs of route name and definition. */
export const STACK_SCREENS = Object.entries({
  ...PRODUCTIVITY_SCREENS,
  ...FINANCE_SCREENS,
  ...AUTOMATION_SCREENS,
  ...ACCOUNT_SCREENS,
  ...SETTINGS_SCREENS,
}) as [keyof RootStackParams, ScreenDefinition<unknown>][];
