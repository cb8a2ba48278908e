import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme';

/** The height covered by the home indicator and, inside a tab, by the tab bar. */
export function useBottomInset(): number {
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInsideTab ? SIZES.tabBar : 0);
}

/** The padding after which a list's last row scrolls clear of "+" and the tab bar. */
export function useListBottomPadding(): number {
  return useBottomInset() + SIZES.fab + SPACING.xxl;
}
