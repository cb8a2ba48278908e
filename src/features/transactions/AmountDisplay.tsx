import { useWindowDimensions } from 'react-native';

import { PlainInput } from '@/components/forms/PlainInput';
import { groupAmountInput } from '@/domain/money/formatAmount';
import { applyDisplayEdit } from '@/domain/money/keypadInput';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING, TYPOGRAPHY } from '@/theme';

import { useIsCompactHeight } from './AmountKeypad';

// An upper bound for the advance of a bold digit or currency sign, as a fraction of the font size.
const CHARACTER_WIDTH_EM = 0.68;

type Props = { text: string; currency: string; onChange(text: string): void };

/** The keypad's output. It is an input so that pasting and a hardware keyboard also work. */
export function AmountDisplay({ text, currency, onChange }: Props) {
  const { formatAmount, locale } = useFormatters();
  const availableWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const variant = useIsCompactHeight() ? 'display' : 'hero';
  const symbol = formatAmount(0, currency, { fraction: 'never' })
    .replace((0).toLocaleString(locale), '')
    .trim();
  const displayText = groupAmountInput(text, locale);
  const fittingSize = availableWidth / ((symbol + displayText).length * CHARACTER_WIDTH_EM);
  return (
    <PlainInput
      label="Amount"
      variant={variant}
      inputMode="none"
      caretHidden
      allowFontScaling={false}
      placeholder={`${symbol}0`}
      value={text === '' ? '' : symbol + displayText}
      onChangeText={(nextText) =>
        onChange(applyDisplayEdit(text, displayText, nextText.replace(symbol, '')))
      }
      style={{
        width: availableWidth,
        textAlign: 'center',
        fontSize: Math.min(TYPOGRAPHY[variant].fontSize, fittingSize),
      }}
    />
  );
}
