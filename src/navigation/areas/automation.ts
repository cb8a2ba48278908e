import type { AutomationFields } from '@/domain/automations/automation';

import type { ScreenDefinitions, TopTabDefinition } from '../types';

export type AutomationTabs = Record<'Automations' | 'Templates' | 'RunLog', undefined>;

export type AutomationRoutes = {
  AutomationEdit: { automationId?: string; initialValues?: Partial<AutomationFields> };
};

export const AUTOMATION_TABS: TopTabDefinition<keyof AutomationTabs>[] = [];

export const AUTOMATION_SCREENS: ScreenDefinitions<AutomationRoutes> = {};
