import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { Mark } from '@/components/ui/Mark';
import { VStack } from '@/components/ui/Stack';
import { useAdapters } from '@/hooks/useServices';
import { createAppLockStore } from '@/services/appLock';
import { logError } from '@/services/logError';
import { useTheme } from '@/theme';

/** Covers `children`, which stay mounted so that an open form keeps its input. */
export function AppLockGate({ isEnabled, children }: { isEnabled: boolean; children: ReactNode }) {
  const adapters = useAdapters();
  const backgroundColor = useTheme().colors.background;
  const [store] = useState(() => createAppLockStore(adapters, isEnabled));
  const { isLocked, isInForeground, handleAppStatus, requestUnlock } = useStore(store);
  const isCovered = isEnabled && (isLocked || !isInForeground);

  useEffect(() => {
    adapters.deviceAuthenticator
      .setPreviewHidden(isEnabled)
      .catch((error) => logError('Hiding the app switcher preview', error));
    if (!isEnabled) return undefined;
    // The app is in the foreground whenever the lock becomes enabled.
    handleAppStatus('active');
    return adapters.appLifecycle.subscribe(handleAppStatus);
  }, [adapters, isEnabled, handleAppStatus]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void requestUnlock();
  }, [isLocked, requestUnlock]);

  return (
    <>
      <VStack isFlexible aria-hidden={isCovered}>
        {children}
      </VStack>
      {isCovered && (
        <VStack
          align="center"
          justify="center"
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
        >
          {isLocked ? (
            <EmptyState
              icon={Lock}
              title="Tessera is locked"
              hint="Use your passcode, face or fingerprint."
              action={{ label: 'Unlock', icon: LockOpen, onPress: requestUnlock }}
            />
          ) : (
            <Mark />
          )}
        </VStack>
      )}
    </>
  );
}
