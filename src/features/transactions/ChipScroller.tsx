import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { createStyles } from '@/theme';

/** Chips that scroll beside a fixed button. A divider marks the edge at which they are clipped. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().container}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
}));
