import { useOptionPicker, type PickerOption } from '@/components/sheets/useOptionPicker';
import type { IconComponent } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

type Props<Value> = {
  icon: IconComponent;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function OptionSettingRow<Value>({ icon, title, options, value, onChange }: Props<Value>) {
  const pickOption = useOptionPicker();

  async function changeValue() {
    const selected = await pickOption({ title, options, selectedValue: value });
    if (selected !== undefined) onChange(selected);
  }

  const label = options.find((option) => option.value === value)?.label;
  return <Row icon={icon} title={title} value={label} hasChevron onPress={changeValue} />;
}
