import { RowAmount } from '@/components/finance/RowAmount';
import type { CurrencyAmount } from '@/domain/money/currencyAmounts';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';

type Props = { amounts: readonly CurrencyAmount[] | undefined; isMuted?: boolean };

/** A category's total. A second currency goes below it, and further ones are counted. */
export function CategoryAmount({ amounts = [], isMuted = false }: Props) {
  const [text, ...otherTexts] = useAmountsFormatter()(amounts);
  return (
    <RowAmount
      text={text}
      caption={otherTexts.length > 1 ? `+${otherTexts.length} currencies` : otherTexts[0]}
      color={isMuted ? 'textSecondary' : 'text'}
      weight={isMuted ? 'medium' : undefined}
    />
  );
}
