import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { SheetHost } from '@/components/sheets/SheetHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { VStack } from '@/components/ui/Stack';
import { useSheetStore } from '@/stores/sheetStore';
import { DURATION_MS, useTheme } from '@/theme';

import { LINKING } from './linking';
import { MainTabs } from './MainTabs';
import { STACK_SCREENS } from './screens';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

// A form is a card, not a native modal, which on iOS would cover the sheets and the snackbar.
const FORM_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: DURATION_MS.long,
} as const;

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const isSheetOpen = useSheetStore(({ sheets }) => sheets.some((sheet) => !sheet.isClosing));
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <VStack isFlexible aria-hidden={isSheetOpen}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainTabs} />
          {STACK_SCREENS.map(([name, { component, isForm }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={isForm ? FORM_OPTIONS : undefined}
            />
          ))}
        </Stack.Navigator>
      </VStack>
      <SheetHost />
      <SnackbarHost />
    </NavigationContainer>
  );
}
