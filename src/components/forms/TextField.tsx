import { useState, type ReactNode } from 'react';

import { createStyles, RADIUS, SIZES, SPACING } from '@/theme';

import { FieldError } from './FieldError';
import { PlainInput, type PlainInputProps } from './PlainInput';
import { Icon, type IconComponent } from '../ui/Icon';
import { HStack, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

export type TextFieldProps = PlainInputProps & {
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
};

export function TextField({
  isLabelHidden = false,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <VStack gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {inputProps.label}
        </Text>
      )}
      <HStack
        gap="md"
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon icon={icon} />}
        <PlainInput
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </HStack>
      <FieldError message={error} />
    </VStack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  input: { flex: 1, minHeight: SIZES.button, marginRight: SPACING.sm },
  multilineInput: { minHeight: 2 * SIZES.touchTarget, paddingVertical: SPACING.md },
}));
