import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { VStack } from '@/components/ui/Stack';
import type { TriggerType } from '@/domain/automations/automation';
import { VARIABLES_BY_TRIGGER } from '@/domain/automations/triggerEvent';

type Props = TextFieldProps & {
  triggerType: TriggerType;
  value: string;
  onChangeText(text: string): void;
};

/** A text field with chips that insert the trigger's values at the cursor. */
export function VariableTextField({ triggerType, ...fieldProps }: Props) {
  const { value, onChangeText } = fieldProps;
  const cursorIndexRef = useRef(Infinity);

  function insertVariable(name: string) {
    const textBefore = value.slice(0, cursorIndexRef.current);
    const textThroughVariable = `${textBefore}${/\S$/.test(textBefore) ? ' ' : ''}{${name}}`;
    cursorIndexRef.current = textThroughVariable.length;
    onChangeText(textThroughVariable + value.slice(textBefore.length));
  }

  return (
    <VStack gap="xs">
      <TextField
        {...fieldProps}
        onSelectionChange={({ nativeEvent }) => {
          cursorIndexRef.current = nativeEvent.selection.end;
        }}
      />
      <ChipRow>
        {VARIABLES_BY_TRIGGER[triggerType].map((name) => (
          <Chip
            key={name}
            icon={Plus}
            iconColor="accent"
            label={name}
            accessibilityLabel={`Insert ${name} in ${fieldProps.label}`}
            onPress={() => insertVariable(name)}
          />
        ))}
      </ChipRow>
    </VStack>
  );
}
