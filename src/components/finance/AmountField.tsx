import Diff from 'lucide-react-native/icons/diff';
import { StyleSheet } from 'react-native';

import { formatAmountInput } from '@/domain/money/formatAmount';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme';

import { TextField, type TextFieldProps } from '../forms/TextField';
import { IconButton } from '../ui/IconButton';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

const LEADING_MINUS = /^\s*[-−–]/;

type Props = Omit<TextFieldProps, 'value' | 'onChangeText' | 'trailing'> & {
  currency: string;
  /** The text as typed. Read it with parseAmount, or in a form's schema with parseAmountField. */
  value: string;
  onChangeText(text: string): void;
  /** Adds a button that changes the sign, because the decimal keyboard of iOS has no minus key. */
  allowsNegative?: boolean;
};

export function AmountField({ currency, allowsNegative = false, ...fieldProps }: Props) {
  const { locale } = useFormatters();
  const { value, onChangeText } = fieldProps;
  const toggleSign = () =>
    onChangeText(LEADING_MINUS.test(value) ? value.replace(LEADING_MINUS, '') : `-${value}`);

  return (
    <TextField
      inputMode="decimal"
      placeholder={formatAmountInput(0, currency, locale)}
      trailing={
        <HStack>
          {allowsNegative && (
            <IconButton icon={Diff} size={18} label="Change sign" onPress={toggleSign} />
          )}
          <Text variant="label" color="textSecondary" style={styles.currency}>
            {currency}
          </Text>
        </HStack>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ currency: { paddingRight: SPACING.md } });
