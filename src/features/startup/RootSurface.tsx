import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme';

/** The app's background. Mounting it hides the splash screen. */
export function RootSurface({ children }: { children: ReactNode }) {
  const backgroundColor = useTheme().colors.background;
  useEffect(() => {
    void hideAsync();
  }, []);
  return (
    <VStack isFlexible style={{ backgroundColor }}>
      {children}
    </VStack>
  );
}
