import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getSettings } from '@/database/repositories/settingsRepository';
import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { RootSurface } from '@/features/startup/RootSurface';
import { createQueryClient, invalidateOnCommit } from '@/hooks/queryClient';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { FormattersProvider } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { SettingsContext } from '@/hooks/useSettings';
import { RootNavigator } from '@/navigation/RootNavigator';
import { startForegroundWork } from '@/services/lifecycle';
import { StoreProvider } from '@/stores/defineStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

function ThemedNavigator() {
  const settingsQuery = useDatabaseQuery({
    key: ['settings'],
    topics: ['settings'],
    read: getSettings,
  });
  const settings = settingsQuery.data;
  if (!settings) {
    return settingsQuery.isError && <FatalErrorScreen onRetry={settingsQuery.refetch} />;
  }
  return (
    <SettingsContext value={settings}>
      <ThemeProvider mode={settings.theme} accent={settings.accent}>
        <RootSurface>
          <RootNavigator />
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
