import type { z } from 'zod';

import { automationFieldsSchema } from './automation';
import { isSupportedCondition } from './conditions';

/** Stricter than the stored schema, which must also accept the conditions of a newer version. */
export const automationInputSchema = automationFieldsSchema
  .omit({ activeFrom: true })
  .refine(
    ({ trigger, conditions }) =>
      conditions.every((condition) => isSupportedCondition(trigger.type, condition)),
    { path: ['conditions'], error: 'A condition doesn’t fit this trigger' },
  );

export type AutomationInput = z.input<typeof automationInputSchema>;
export type AutomationDefinition = z.output<typeof automationInputSchema>;
