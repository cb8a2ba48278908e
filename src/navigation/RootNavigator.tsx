import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';

import { SyncPrompts } from '@/components/account/SyncPrompts';
import { SheetHost } from '@/components/sheets/SheetHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { VStack } from '@/components/ui/Stack';
import { ProposalEditScope } from '@/features/agent/proposals/ProposalEditScope';
import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { useIsSheetOpen, useSheetStore } from '@/stores/sheetStore';
import { DURATION_MS, useTheme } from '@/theme';

import { LINKING } from './linking';
import { MainTabs } from './MainTabs';
import { NotificationResponder } from './NotificationResponder';
import { STACK_SCREENS } from './screens';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

// A form is a card, not a native modal, which on iOS would cover the sheets and the snackbar.
const FORM_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: DURATION_MS.long,
} as const;

export function RootNavigator({ hasCompletedWelcome }: { hasCompletedWelcome: boolean }) {
  const { colors, colorScheme } = useTheme();
  const isSheetOpen = useIsSheetOpen();
  const dismissSheets = useSheetStore((state) => state.dismissSheets);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(
    () => ({ ...LINKING, enabled: hasCompletedWelcome }),
    [hasCompletedWelcome],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <VStack isFlexible aria-hidden={isSheetOpen}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          // A sheet belongs to its screen, which a notification or a link can replace.
          screenListeners={{ blur: dismissSheets }}
        >
          {hasCompletedWelcome ? (
            <Stack.Screen name="Main" component={MainTabs} />
          ) : (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          )}
          {/* The key closes every open screen when the first screen changes. */}
          <Stack.Group
            navigationKey={String(hasCompletedWelcome)}
            screenLayout={({ route, children }) => (
              <ProposalEditScope params={route.params}>{children}</ProposalEditScope>
            )}
          >
            {STACK_SCREENS.map(([name, { component, isForm }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
                options={isForm ? FORM_OPTIONS : undefined}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </VStack>
      <SheetHost />
      <SnackbarHost />
      {isReady && <NotificationResponder />}
      <SyncPrompts />
    </NavigationContainer>
  );
}
