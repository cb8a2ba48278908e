import { z } from 'zod';

import { deriveId } from './ids';
import { ACCENT_NAMES } from './palette';
import { createNestedSchema, currencySchema, type RecordMetadata } from './records/fieldSchemas';

export const SETTINGS_ID = deriveId('settings');

export const VIEWS_BY_MODULE = {
  productivity: ['Today', 'Calendar', 'Tasks', 'Projects', 'Habits'],
  finance: ['Accounts', 'Transactions', 'Budgets', 'Categories', 'Analytics', 'Investments'],
  automation: ['Automations', 'Templates', 'RunLog'],
  calendar: ['day', 'week', 'month', 'agenda'],
} as const;

const enabledByDefaultSchema = z.boolean().default(true);

export const settingsFieldsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  accent: z.enum(ACCENT_NAMES).default('indigo'),
  weekStart: z.literal([0, 1]),
  defaultCurrency: currencySchema,
  notify: createNestedSchema({
    reminders: enabledByDefaultSchema,
    tasks: enabledByDefaultSchema,
    habits: enabledByDefaultSchema,
    timers: enabledByDefaultSchema,
    automations: enabledByDefaultSchema,
  }).prefault({}),
  defaultViews: createNestedSchema({
    productivity: z.enum(VIEWS_BY_MODULE.productivity).default('Today'),
    finance: z.enum(VIEWS_BY_MODULE.finance).default('Accounts'),
    automation: z.enum(VIEWS_BY_MODULE.automation).default('Automations'),
    calendar: z.enum(VIEWS_BY_MODULE.calendar).default('day'),
  }).prefault({}),
  calendarFilters: createNestedSchema({
    task: enabledByDefaultSchema,
    reminder: enabledByDefaultSchema,
    habit: enabledByDefaultSchema,
    diary: enabledByDefaultSchema,
    timeLog: enabledByDefaultSchema,
    project: enabledByDefaultSchema,
    transaction: enabledByDefaultSchema,
  }).prefault({}),
});

export type SettingsFields = z.output<typeof settingsFieldsSchema>;
export type Settings = RecordMetadata & SettingsFields;
export type NotificationChannel = keyof SettingsFields['notify'];
export type RegionalSettings = Pick<SettingsFields, 'weekStart' | 'defaultCurrency'>;
