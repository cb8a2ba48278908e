import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ValidatedForm } from '@/components/forms/useValidatedForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES, SPACING } from '@/theme';

const MARK_SIZE = 56;
// Keeps the last field's error, its link and the submit button above the keyboard.
const KEYBOARD_CLEARANCE = SIZES.touchTarget + SIZES.button + SPACING.xxl;

type Link = { label: string; onPress(): void };

type Props = {
  title: string;
  hint: string;
  form: Pick<ValidatedForm<unknown>, 'formError' | 'isSubmitting' | 'submit'>;
  submitLabel: string;
  /** Shown directly below the fields. */
  fieldLink?: Link;
  footerLink: Link & { prompt: string };
  children: ReactNode;
};

export function AuthLayout({
  title,
  hint,
  form,
  submitLabel,
  fieldLink,
  footerLink,
  children,
}: Props) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Mark size={MARK_SIZE} />
      <VStack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{hint}</Text>
      </VStack>
      <VStack gap="xs">
        <VStack gap="lg" style={!fieldLink && styles.spaced}>
          {children}
        </VStack>
        {fieldLink && (
          <HStack>
            <TextButton {...fieldLink} />
          </HStack>
        )}
        <VStack gap="md">
          {form.formError !== undefined && <Banner color="red" title={form.formError} />}
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
        </VStack>
        <HStack gap="xs" justify="center" isWrapping>
          <Text variant="rowTitle" weight="regular" color="textSecondary">
            {footerLink.prompt}
          </Text>
          <TextButton variant="rowTitle" label={footerLink.label} onPress={footerLink.onPress} />
        </HStack>
      </VStack>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
  spaced: { marginBottom: SPACING.lg },
});
