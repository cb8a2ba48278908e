import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppLockGate } from '@/features/lock/AppLockGate';
import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { RootSurface } from '@/features/startup/RootSurface';
import { createQueryClient, invalidateOnCommit } from '@/hooks/queryClient';
import { FormattersProvider } from '@/hooks/useFormatters';
import { useRootState } from '@/hooks/useRootState';
import { useServices } from '@/hooks/useServices';
import { SettingsContext } from '@/hooks/useSettings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { startForegroundWork } from '@/services/lifecycle';
import { StoreProvider } from '@/stores/defineStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

function ThemedNavigator() {
  const query = useRootState();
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
