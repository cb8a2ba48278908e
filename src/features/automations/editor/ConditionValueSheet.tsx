import Coins from 'lucide-react-native/icons/coins';
import { z } from 'zod';

import { AmountField } from '@/components/finance/AmountField';
import { TextField } from '@/components/forms/TextField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Sheet } from '@/components/sheets/Sheet';
import { useCurrencyPicker } from '@/components/sheets/useCurrencyPicker';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Condition } from '@/domain/automations/automation';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { optionalTitleSchema } from '@/domain/records/fieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';

export type ConditionValue = Pick<Condition, 'value' | 'currency'>;

type Props = {
  label: string;
  value: Condition['value'] | undefined;
  /** Makes the value an amount. Without it, the value is text. */
  currency?: string;
  onSubmit(value: ConditionValue): void;
};

export function ConditionValueSheet({
  label,
  value = '',
  currency: initialCurrency,
  onSubmit,
}: Props) {
  const { locale } = useFormatters();
  const pickCurrency = useCurrencyPicker();
  const isStoredAmount = initialCurrency !== undefined && typeof value === 'number';
  const form = useValidatedForm({
    schema: z
      .object({
        text: optionalTitleSchema.min(1, 'Enter a value'),
        currency: z.string().optional(),
      })
      .transform(({ text, currency }, context): ConditionValue =>
        currency
          ? {
              value: parseAmountField(context, { text, currency, locale, field: 'text' }),
              currency,
            }
          : { value: text },
      ),
    defaultValues: {
      text: isStoredAmount ? formatAmountInput(value, initialCurrency, locale) : String(value),
      currency: initialCurrency,
    },
    onSubmit: async (output) => onSubmit(output),
  });
  const { text, currency } = form.values;
  const fieldProps = {
    label,
    isLabelHidden: true,
    autoFocus: true,
    value: text,
    error: form.getError('text'),
    onChangeText: (nextText: string) => form.setValues({ text: nextText }),
    onSubmitEditing: form.submit,
  };

  return (
    <Sheet title={label} footer={<Button label="Set value" isFlexible onPress={form.submit} />}>
      {currency === undefined ? (
        <TextField {...fieldProps} />
      ) : (
        <>
          <AmountField {...fieldProps} currency={currency} />
          <RowGroup>
            <Row
              icon={Coins}
              title="Only in"
              value={currency}
              hasChevron
              onPress={async () =>
                form.setValues({ currency: (await pickCurrency(currency)) ?? currency })
              }
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
