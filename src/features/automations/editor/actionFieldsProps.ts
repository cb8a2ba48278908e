import type { Action, TriggerType } from '@/domain/automations/automation';

import type { ActionDraft, MoneyContext } from './automationForm';

export type ActionFieldsProps<Type extends Action['type'] = Action['type']> = {
  action: Extract<ActionDraft, { type: Type }>;
  triggerType: TriggerType;
  money: MoneyContext;
  getError(field: string): string | undefined;
  onChange(action: ActionDraft): void;
};
