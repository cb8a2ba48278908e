import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from '@/theme';

import { IsInsideSheetContext } from '../sheets/SheetHost';
import { MAX_FONT_SCALE } from '../ui/Text';

export type PlainInputProps = TextInputProps & {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInput>;
};

/** A themed input with no frame. `label` is for screen readers. */
export function PlainInput({
  label,
  variant = 'input',
  color = 'text',
  style,
  ...props
}: PlainInputProps) {
  const { colors, colorScheme } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(IsInsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, minWidth: 0 } });
