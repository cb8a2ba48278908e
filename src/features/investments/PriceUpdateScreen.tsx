import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AmountField } from '@/components/finance/AmountField';
import { FormBody } from '@/components/forms/FormBody';
import { useEditorForm } from '@/components/forms/useEditorForm';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/domain/collections';
import { holdingFieldsSchema } from '@/domain/finance/holding';
import type { ValuedHolding } from '@/domain/finance/portfolio';
import { createAmountTextSchema } from '@/domain/money/parseAmountField';
import { useExecuteCommand } from '@/hooks/useCommand';
import { updatePrices, type PriceUpdate } from '@/services/finance/holdings';

import { useHoldingFormatters } from './useHoldingFormatters';
import { useHoldings } from './useHoldings';

/** Reads texts keyed by holding id. A blank text produces no update. */
function createPricesSchema(holdings: readonly ValuedHolding[], locale: string) {
  const fieldEntries = holdings.map(({ id, currency }) => {
    const priceSchema = createAmountTextSchema(currency, locale).pipe(
      holdingFieldsSchema.shape.currentPriceMinor,
    );
    return [
      id,
      z.preprocess((text?: string) => text?.trim() || null, priceSchema.nullable()),
    ] as const;
  });
  return z
    .object(Object.fromEntries(fieldEntries))
    .transform((pricesById) =>
      Object.entries(pricesById).flatMap(([id, currentPriceMinor]) =>
        currentPriceMinor === null ? [] : [{ id, currentPriceMinor }],
      ),
    );
}

function PriceForm({ holdings }: { holdings: readonly ValuedHolding[] }) {
  const execute = useExecuteCommand();
  const { locale, formatAmount, formatPriceAge } = useHoldingFormatters();
  const form = useEditorForm<Record<string, string>, PriceUpdate[]>({
    schema: createPricesSchema(holdings, locale),
    defaultValues: Object.fromEntries(holdings.map(({ id }) => [id, ''])),
    onSubmit: (updates) =>
      execute((tx) => updatePrices(tx, updates), { undoMessage: 'Prices updated' }),
  });

  function renderField({ id, symbol, currency, currentPriceMinor, priceUpdatedAt }: ValuedHolding) {
    return (
      <HStack key={id} gap="md" align="flex-start">
        <VStack isFlexible>
          <Text variant="rowTitle" numberOfLines={1}>
            {symbol}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatAmount(currentPriceMinor, currency)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            Priced {formatPriceAge(priceUpdatedAt)}
          </Text>
        </VStack>
        <VStack style={styles.field}>
          <AmountField
            label={`New price of ${symbol}`}
            isLabelHidden
            placeholder="Price"
            currency={currency}
            value={form.values[id] ?? ''}
            onChangeText={(text) => form.setValues({ [id]: text })}
            error={form.getError(id)}
          />
        </VStack>
      </HStack>
    );
  }

  return (
    <FormBody form={form} saveLabel="Save prices">
      <Text color="textSecondary">
        Enter today’s price per unit. A blank field keeps its price.
      </Text>
      {[...groupBy(holdings, ({ accountId }) => accountId)].map(([accountId, accountHoldings]) => (
        <Section key={accountId} title={accountHoldings[0]?.accountName ?? ''}>
          <VStack gap="lg">{accountHoldings.map(renderField)}</VStack>
        </Section>
      ))}
    </FormBody>
  );
}

export function PriceUpdateScreen() {
  return (
    <StackScreen title="Update prices" isForm>
      <QueryView query={useHoldings()}>{(holdings) => <PriceForm holdings={holdings} />}</QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ field: { width: '55%' } });
