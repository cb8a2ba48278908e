import { z } from 'zod';

import { useEditorForm } from '@/components/forms/useEditorForm';
import type { WriteTransaction } from '@/database/types';
import type { Account } from '@/domain/finance/account';
import { holdingFieldsSchema, type Holding, type HoldingInput } from '@/domain/finance/holding';
import { formatQuantityInput, parseQuantity } from '@/domain/finance/quantity';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { createAmountTextSchema } from '@/domain/money/parseAmountField';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createHolding, updateHolding } from '@/services/finance/holdings';

type HoldingValues = Record<'symbol' | 'quantityText' | 'costText' | 'priceText', string> & {
  /** Null selects the default account, which can be created while the form is open. */
  accountId: string | null;
  recordsCost: boolean;
  /** Null selects the holding's account. */
  paymentAccountId: string | null;
};

type HoldingOutput = { input: HoldingInput; paymentAccountId: string | null };

function createTextFieldsSchema(currency: string, locale: string) {
  const { shape } = holdingFieldsSchema;
  return z.object({
    accountId: shape.accountId,
    symbol: shape.symbol,
    quantityText: z.string().transform((text, context) => {
      const parsed = parseQuantity(text, locale);
      if ('quantity' in parsed) return parsed.quantity;
      context.addIssue(parsed.error);
      return z.NEVER;
    }),
    costText: createAmountTextSchema(currency, locale).pipe(shape.costBasisMinor),
    priceText: createAmountTextSchema(currency, locale).pipe(shape.currentPriceMinor),
  });
}

async function saveChanges(tx: WriteTransaction, baseline: Holding, input: HoldingInput) {
  const changes = await resolveEditorChanges(tx, 'holding', baseline, { ...baseline, ...input });
  return updateHolding(tx, baseline.id, changes);
}

export function useHoldingForm(holding: Holding | null, accounts: readonly Account[]) {
  const execute = useExecuteCommand();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const activeAccounts = accounts.filter(({ archived }) => !archived);
  const defaultAccount =
    activeAccounts.find(({ type }) => type === 'investment') ?? activeAccounts[0];
  const findAccount = (accountId: string | null) =>
    accountId === null ? defaultAccount : accounts.find(({ id }) => id === accountId);
  const getCurrency = (accountId: string | null) =>
    findAccount(accountId)?.currency ?? defaultCurrency;
  const formatField = (field: 'costBasisMinor' | 'currentPriceMinor') =>
    holding ? formatAmountInput(holding[field], getCurrency(holding.accountId), locale) : '';

  // The fields' schema depends on the chosen account's currency, so it is built per validation.
  function parseValues(values: HoldingValues, context: z.RefinementCtx): HoldingOutput {
    const schema = createTextFieldsSchema(getCurrency(values.accountId), locale);
    const { data, error } = schema.safeParse({
      ...values,
      accountId: findAccount(values.accountId)?.id,
    });
    if (error) {
      for (const { message, path } of error.issues)
        context.addIssue({ code: 'custom', message, path });
      return z.NEVER;
    }
    const {
      accountId,
      symbol,
      quantityText: quantity,
      costText: costBasisMinor,
      priceText: currentPriceMinor,
    } = data;
    return {
      input: { accountId, symbol, quantity, costBasisMinor, currentPriceMinor },
      paymentAccountId: values.recordsCost ? (values.paymentAccountId ?? accountId) : null,
    };
  }

  const form = useEditorForm<HoldingValues, HoldingOutput>({
    schema: z.custom<HoldingValues>().transform(parseValues),
    defaultValues: {
      symbol: holding?.symbol ?? '',
      quantityText: formatQuantityInput(holding?.quantity ?? '', locale),
      costText: formatField('costBasisMinor'),
      priceText: formatField('currentPriceMinor'),
      accountId: holding?.accountId ?? null,
      recordsCost: true,
      paymentAccountId: null,
    },
    onSubmit: ({ input, paymentAccountId }) =>
      holding
        ? execute((tx) => saveChanges(tx, holding, input), { undoMessage: 'Holding saved' })
        : execute((tx) => createHolding(tx, input, paymentAccountId), {
            undoMessage: 'Holding added',
          }),
  });
  const { accountId, paymentAccountId } = form.values;

  return {
    ...form,
    account: findAccount(accountId),
    paymentAccount: findAccount(paymentAccountId ?? accountId),
    currency: getCurrency(accountId),
  };
}
