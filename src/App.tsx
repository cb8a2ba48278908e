import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from '@/AppContent';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { FatalErrorScreen } from '@/features/startup/FatalErrorScreen';
import { ServicesContext } from '@/hooks/useServices';
import { getAppServices, type AppServices } from '@/services/appServices';
import type { AppDependencies } from '@/services/coreServices';
import { logError } from '@/services/logError';
import { FONT_ASSETS } from '@/theme/fonts';

function ServicesLoader({ adapters, api }: AppDependencies) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [services, setServices] = useState<AppServices>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    getAppServices({ adapters, api }).then(setServices, (error) => {
      logError('Opening the database', error);
      setHasFailed(true);
    });
  }, [adapters, api, hasFailed]);

  if (hasFailed) {
    return (
      <FatalErrorScreen
        title="Tessera couldn’t open your data"
        hint="Nothing was changed. Check that your phone has free space and Tessera is up to date."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  // The splash screen is still showing.
  if (!services || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <AppContent />
    </ServicesContext>
  );
}

export function App(dependencies: AppDependencies) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary renderFallback={(resetError) => <FatalErrorScreen onRetry={resetError} />}>
            <ServicesLoader {...dependencies} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
