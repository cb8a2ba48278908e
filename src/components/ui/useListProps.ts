import { useListBottomPadding } from '@/hooks/useBottomInset';
import { SPACING } from '@/theme';

/** The props that every full-screen FlashList shares. */
export function useListProps(paddingHorizontal: number = SPACING.lg) {
  return {
    // By default a row added at the top would be scrolled out of view.
    maintainVisibleContentPosition: { disabled: true },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingHorizontal, paddingBottom: useListBottomPadding() },
  } as const;
}
