import { CheckboxMark } from '@/components/ui/Checkbox';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { ColorName } from '@/theme';

type Props = {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  isChecked?: boolean;
  /** Makes the row a checkbox. */
  onToggle?(): void;
};

/** One consequence of a merge or a delete. */
export function EffectRow({ icon, iconColor, isChecked = false, onToggle, ...labels }: Props) {
  const leading = <Icon icon={icon} color={iconColor} />;
  if (!onToggle) return <Row {...labels} leading={leading} />;
  return (
    <Row
      {...labels}
      role="checkbox"
      aria-checked={isChecked}
      leading={leading}
      trailing={<CheckboxMark isChecked={isChecked} />}
      onPress={onToggle}
    />
  );
}
