import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDeviceValue } from '@/database/deviceValues';
import { getSettings } from '@/database/repositories/settingsRepository';
import { AppLockGate } from '@/features/lock/AppLockGate';
import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { RootSurface } from '@/features/startup/RootSurface';
import { createQueryClient, invalidateOnCommit } from '@/hooks/queryClient';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { FormattersProvider } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SettingsContext } from '@/hooks/useSettings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { IS_LOCK_ENABLED } from '@/services/appLock';
import { HAS_COMPLETED_WELCOME } from '@/services/firstLaunch';
import { startForegroundWork } from '@/services/lifecycle';
import { StoreProvider } from '@/stores/defineStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

function ThemedNavigator() {
  const query = useDatabaseQuery({
    key: ['appState'],
    topics: ['settings', 'device_value'],
    read: async (db) => ({
      settings: await getSettings(db),
      isLockEnabled: await getDeviceValue(db, IS_LOCK_ENABLED),
      hasCompletedWelcome: await getDeviceValue(db, HAS_COMPLETED_WELCOME),
    }),
  });
  if (!query.data) return query.isError && <FatalErrorScreen onRetry={query.refetch} />;
  const { settings, isLockEnabled, hasCompletedWelcome } = query.data;
  return (
    <SettingsContext value={settings}>
      <ThemeProvider mode={settings.theme} accent={settings.accent}>
        <RootSurface>
          <AppLockGate isEnabled={isLockEnabled}>
            <RootNavigator hasCompletedWelcome={hasCompletedWelcome} />
          </AppLockGate>
        </RootSurface>
      </ThemeProvider>
    </SettingsContext>
  );
}

/** The providers that need the open database, around the navigator. */
export function AppContent() {
  const services = useServices();
  const { database } = services;
  const [queryClient] = useState(createQueryClient);
  useEffect(() => invalidateOnCommit(queryClient, database), [queryClient, database]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => startForegroundWork(services), [services]);

  return (
    <QueryClientProvider client={queryClient}>
      <StoreProvider>
        <FormattersProvider>
          <ThemedNavigator />
        </FormattersProvider>
      </StoreProvider>
    </QueryClientProvider>
  );
}
