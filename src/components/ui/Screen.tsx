import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListBottomPadding } from '@/hooks/useBottomInset';
import { useSyncRefreshControl } from '@/hooks/useSyncRefreshControl';
import { SPACING, useTheme } from '@/theme';

import { Header } from './Header';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';

type StackScreenProps = {
  title?: string;
  /** A form closes with a cross, and any other screen with a back arrow. */
  isForm?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** A screen above the tabs, with its header. */
export function StackScreen({ title, isForm = false, headerActions, children }: StackScreenProps) {
  const navigation = useNavigation();
  return (
    <VStack isFlexible>
      <Header
        title={title}
        leading={
          <IconButton
            icon={isForm ? X : ChevronLeft}
            label={isForm ? 'Close' : 'Back'}
            onPress={navigation.goBack}
          />
        }
        trailing={headerActions}
      />
      {children}
    </VStack>
  );
}

/** A screen's scrolling content, with the screen padding and a gap between its children. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const paddingBottom = useListBottomPadding();
  return (
    <ScrollView
      refreshControl={useSyncRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** The fixed row of filters and controls above a list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <HStack gap="xs" style={styles.toolbar}>
      {children}
    </HStack>
  );
}

/** The fixed row of buttons at the bottom of a StackScreen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <HStack gap="md" style={[styles.footer, { paddingBottom, backgroundColor }]}>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md },
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
