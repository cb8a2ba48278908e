import { z } from 'zod';

import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import type { Action } from '@/domain/automations/automation';
import {
  automationInputSchema,
  type AutomationDefinition,
  type AutomationInput,
} from '@/domain/automations/automationInput';
import { DEFAULT_SCHEDULE } from '@/domain/automations/templates';
import type { Account } from '@/domain/finance/account';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';

/** `amountText` is a transaction action's amount as typed. */
export type ActionDraft = Action & { amountText: string };
export type AutomationFormValues = Omit<AutomationDefinition, 'actions'> & {
  actions: ActionDraft[];
};
export type AutomationForm = ValidatedForm<AutomationFormValues>;

export type MoneyContext = {
  accounts: readonly Account[];
  defaultCurrency: string;
  locale: string;
};

export function getAccountCurrency(
  { accounts, defaultCurrency }: MoneyContext,
  accountId: string,
): string {
  return accounts.find(({ id }) => id === accountId)?.currency ?? defaultCurrency;
}

/** A transaction action with no account starts with the first active one. */
export function createActionDraft(action: Action, money: MoneyContext): ActionDraft {
  if (action.type !== 'create_transaction') return { ...action, amountText: '' };
  const accountId =
    action.accountId || (money.accounts.find(({ archived }) => !archived)?.id ?? '');
  const currency = getAccountCurrency(money, accountId);
  const amountText =
    action.amountMinor > 0 ? formatAmountInput(action.amountMinor, currency, money.locale) : '';
  return { ...action, accountId, amountText };
}

export function createFormValues(
  {
    name = '',
    enabled = true,
    trigger = DEFAULT_SCHEDULE,
    conditions = [],
    actions = [],
  }: Partial<AutomationDefinition>,
  money: MoneyContext,
): AutomationFormValues {
  return {
    name,
    enabled,
    trigger,
    conditions,
    actions: actions.map((action) => createActionDraft(action, money)),
  };
}

export function createFormSchema(money: MoneyContext) {
  return z
    .custom<AutomationFormValues>()
    .transform((values, context): AutomationInput => {
      const actions = values.actions.map(({ amountText, ...action }, index) => {
        if (action.type !== 'create_transaction') return action;
        const amountMinor = parseAmountField(context, {
          text: amountText,
          currency: getAccountCurrency(money, action.accountId),
          locale: money.locale,
          field: `actions.${index}.amountMinor`,
        });
        return { ...action, amountMinor };
      });
      return { ...values, actions };
    })
    .pipe(automationInputSchema);
}
