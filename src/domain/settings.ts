import { z } from 'zod';

import { deriveId } from './ids';
import { ACCENT_NAMES } from './palette';
import { currencySchema, type RecordMetadata } from './records/fieldSchemas';

export const SETTINGS_ID = deriveId('settings');

const enabledByDefaultSchema = z.boolean().default(true);

export const settingsFieldsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  accent: z.enum(ACCENT_NAMES).default('indigo'),
  weekStart: z.literal([0, 1]),
  defaultCurrency: currencySchema,
  notify: z
    .object({
      reminders: enabledByDefaultSchema,
      tasks: enabledByDefaultSchema,
      habits: enabledByDefaultSchema,
      timers: enabledByDefaultSchema,
      automations: enabledByDefaultSchema,
    })
    .prefault({}),
  defaultViews: z
    .object({
      productivity: z.enum(['Today', 'Calendar', 'Tasks', 'Projects', 'Habits']).default('Today'),
      finance: z
        .enum(['Accounts', 'Transactions', 'Budgets', 'Categories', 'Analytics', 'Investments'])
        .default('Accounts'),
      automation: z.enum(['Automations', 'Templates', 'RunLog']).default('Automations'),
      calendar: z.enum(['day', 'week', 'month', 'agenda']).default('day'),
    })
    .prefault({}),
  calendarFilters: z
    .object({
      task: enabledByDefaultSchema,
      reminder: enabledByDefaultSchema,
      habit: enabledByDefaultSchema,
      diary: enabledByDefaultSchema,
      timeLog: enabledByDefaultSchema,
      project: enabledByDefaultSchema,
      transaction: enabledByDefaultSchema,
    })
    .prefault({}),
});

export type SettingsFields = z.output<typeof settingsFieldsSchema>;
export type Settings = RecordMetadata & SettingsFields;
export type NotificationChannel = keyof SettingsFields['notify'];
export type RegionalSettings = Pick<SettingsFields, 'weekStart' | 'defaultCurrency'>;
