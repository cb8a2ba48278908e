import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

type Props = {
  icon: IconComponent;
  title: string;
  value: string | null | undefined;
  emptyLabel?: string;
  onPress(): void;
  onClear(): void;
};

/** A picker row for an optional field. Once it has a value, its chevron becomes a clear button. */
export function ClearableRow({ value, emptyLabel = 'None', onClear, ...row }: Props) {
  if (!value) return <Row {...row} value={emptyLabel} hasChevron />;
  const label = `Clear ${row.title.toLowerCase()}`;
  return (
    <Row
      {...row}
      value={value}
      trailingControl={<IconButton icon={X} size={18} label={label} onPress={onClear} />}
    />
  );
}
