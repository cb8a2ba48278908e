import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '@/domain/settings';

import { createTheme, ThemeContext } from './theme';

type Props = { mode?: Settings['theme']; accent?: Settings['accent']; children: ReactNode };

export function ThemeProvider({ mode = 'system', accent = 'indigo', children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = mode === 'system' ? systemScheme : mode;
  const theme = useMemo(() => createTheme(colorScheme, accent), [colorScheme, accent]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
