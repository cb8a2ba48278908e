import type { ReactNode } from 'react';

import { Chip, ChipRow } from './Chip';

type Props<Value> = {
  options: readonly { value: Value; label: string }[];
  value: unknown;
  onChange(value: Value): void;
  isFullBleed?: boolean;
  /** Further chips after the options. */
  children?: ReactNode;
};

export function ChipRadioGroup<Value>({
  options,
  value,
  onChange,
  isFullBleed,
  children,
}: Props<Value>) {
  return (
    <ChipRow isFullBleed={isFullBleed}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
