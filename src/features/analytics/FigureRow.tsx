import { LegendSwatch } from '@/components/finance/LegendSwatch';
import { RowAmount } from '@/components/finance/RowAmount';
import { Row } from '@/components/ui/Row';
import type { ColorName } from '@/theme';

type Props = {
  title: string;
  subtitle: string;
  figure: string;
  swatchColor?: ColorName;
  onPress(): void;
};

/** A figure below a chart, which opens what it sums. */
export function FigureRow({ title, subtitle, figure, swatchColor, onPress }: Props) {
  return (
    <Row
      aria-label={`${title}, ${figure}, ${subtitle}`}
      title={title}
      subtitle={subtitle}
      leading={swatchColor && <LegendSwatch color={swatchColor} />}
      trailing={<RowAmount text={figure} />}
      hasChevron
      onPress={onPress}
    />
  );
}
