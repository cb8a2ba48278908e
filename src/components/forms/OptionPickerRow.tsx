import { useOptionPicker, type PickerOption } from '../sheets/useOptionPicker';
import type { IconComponent } from '../ui/Icon';
import { Row } from '../ui/Row';

type Props<Value> = {
  icon: IconComponent;
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function OptionPickerRow<Value>({ icon, title, options, value, onChange }: Props<Value>) {
  const pickOption = useOptionPicker();

  async function changeValue() {
    const selected = await pickOption({ title, options, selectedValue: value });
    if (selected !== undefined) onChange(selected);
  }

  const label = options.find((option) => option.value === value)?.label;
  return <Row icon={icon} title={title} value={label} hasChevron onPress={changeValue} />;
}
