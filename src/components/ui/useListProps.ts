import { useListBottomPadding } from '@/hooks/useBottomInset';
import { useSyncRefreshControl } from '@/hooks/useSyncRefreshControl';
import { SPACING } from '@/theme';

/** The props that every full-screen FlashList shares. */
export function useListProps(paddingHorizontal: number = SPACING.lg) {
  return {
    // By default a row added at the top would be scrolled out of view.
    maintainVisibleContentPosition: { disabled: true },
    refreshControl: useSyncRefreshControl(),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingHorizontal, paddingBottom: useListBottomPadding() },
  } as const;
}
