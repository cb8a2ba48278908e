import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme';

import type { ValidatedForm } from './useValidatedForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenFooter } from '../ui/Screen';

const FOOTER_CLEARANCE = SIZES.button + SPACING.xxl + SPACING.lg;

/** Scrolling content that keeps the focused field above the keyboard and the footer. */
export function FormContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A row of buttons that stays above the keyboard, with the form's general error above it. */
export function FormFooter({ error, children }: { error?: string; children: ReactNode }) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {error !== undefined && (
        <View style={styles.error}>
          <Banner color="red" title={error} />
        </View>
      )}
      <ScreenFooter>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}

type FormBodyProps = {
  form: Pick<ValidatedForm<unknown>, 'formError' | 'submit'>;
  saveLabel: string;
  deleteAction?: { label: string; onPress(): void } | null;
  children: ReactNode;
};

/** An editor's fields above its Save and Delete buttons. Place it in a StackScreen. */
export function FormBody({ form, saveLabel, deleteAction, children }: FormBodyProps) {
  return (
    <>
      <FormContent>{children}</FormContent>
      <FormFooter error={form.formError}>
        {deleteAction && <IconButton icon={Trash2} color="red" isFilled {...deleteAction} />}
        <Button label={saveLabel} isFlexible onPress={form.submit} />
      </FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
  error: { paddingHorizontal: SPACING.lg },
});
