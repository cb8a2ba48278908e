import type { AutomationDefinition } from '@/domain/automations/automationInput';
import { AutomationsScreen } from '@/features/automations/AutomationsScreen';
import { AutomationEditScreen } from '@/features/automations/editor/AutomationEditScreen';
import { AutomationRunsScreen, RunLogScreen } from '@/features/automations/runLog/RunLogScreen';
import { TemplatesScreen } from '@/features/automations/TemplatesScreen';

import type { ScreenDefinitions, TopTabDefinition } from '../types';

export type AutomationTabs = Record<'Automations' | 'Templates' | 'RunLog', undefined>;

export type AutomationRoutes = {
  AutomationEdit: { automationId?: string; initialValues?: Partial<AutomationDefinition> };
  AutomationRuns: { automationId: string };
};

export const AUTOMATION_TABS: TopTabDefinition<keyof AutomationTabs>[] = [
  { name: 'Automations', label: 'Automations', path: 'automations', component: AutomationsScreen },
  { name: 'Templates', label: 'Templates', path: 'templates', component: TemplatesScreen },
  { name: 'RunLog', label: 'Run log', path: 'runs', component: RunLogScreen },
];

export const AUTOMATION_SCREENS: ScreenDefinitions<AutomationRoutes> = {
  AutomationEdit: { component: AutomationEditScreen, isForm: true },
  AutomationRuns: { component: AutomationRunsScreen },
};
