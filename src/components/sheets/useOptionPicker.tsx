import { useState } from 'react';

import { matchesSearch } from '@/domain/text';
import { useShowSheet } from '@/stores/sheetStore';
import type { ColorName } from '@/theme';

import { Sheet } from './Sheet';
import { SearchField } from '../forms/SearchField';
import { RowGroup } from '../ui/Card';
import { RadioMark } from '../ui/Checkbox';
import { NoResults } from '../ui/EmptyState';
import type { IconComponent } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

export type PickerOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  color?: ColorName;
};

type PickerOptions<Value> = {
  title: string;
  message?: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  /** Shown when there are no options. */
  emptyHint?: string;
};

type OptionRowProps = Omit<PickerOption<unknown>, 'value'> & {
  isSelected: boolean;
  onPress(): void;
};

export function OptionRow({
  label,
  description,
  icon,
  color,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={description}
      leading={icon && <IconTile icon={icon} color={color} />}
      trailing={<RadioMark isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}

function OptionSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  emptyHint,
  onSelect,
}: PickerOptions<Value> & { onSelect(value: Value): void }) {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, searchText),
  );
  return (
    <Sheet
      title={title}
      message={message}
      toolbar={
        options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField label="Search" value={searchText} onChange={setSearchText} />
        )
      }
    >
      {matchingOptions.length === 0 && (
        <NoResults hint={options.length > 0 ? 'Try another word.' : emptyHint} />
      )}
      <RowGroup>
        {matchingOptions.map(({ value, ...option }) => (
          <OptionRow
            key={JSON.stringify(value)}
            {...option}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The returned function resolves to the chosen value, or to undefined when dismissed. */
export function useOptionPicker() {
  const showSheet = useShowSheet();
  return <Value,>(options: PickerOptions<Value>) =>
    showSheet<Value>((close) => <OptionSheet {...options} onSelect={close} />);
}
