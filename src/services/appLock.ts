import { createStore } from 'zustand/vanilla';

import type { DeviceValue } from '@/database/deviceValues';
import type { AppStatus, PlatformAdapters } from '@/platform/types';

export const IS_LOCK_ENABLED: DeviceValue<boolean> = { key: 'lockEnabled', defaultValue: false };

const LOCK_TIMEOUT_MS = 30_000;

type AppLockState = {
  isLocked: boolean;
  isInForeground: boolean;
  handleAppStatus(status: AppStatus): void;
  requestUnlock(): Promise<void>;
};

/** Passes on a device that no longer has a passcode, so the user is never locked out for good. */
export async function verifyDeviceOwner(
  { deviceAuthenticator }: PlatformAdapters,
  promptMessage: string,
): Promise<boolean> {
  if (!(await deviceAuthenticator.isAvailable())) return true;
  return deviceAuthenticator.authenticate(promptMessage);
}

export function createAppLockStore(adapters: PlatformAdapters, isInitiallyLocked: boolean) {
  let backgroundedAtMs: number | null = null;
  let isAuthenticating = false;

  return createStore<AppLockState>((set) => ({
    isLocked: isInitiallyLocked,
    isInForeground: true,

    handleAppStatus(status) {
      const nowMs = adapters.clock.getNow().getTime();
      // Android's passcode screen is another activity, which puts the app in the background.
      if (status === 'background' && !isAuthenticating) backgroundedAtMs ??= nowMs;
      if (status === 'active' && backgroundedAtMs !== null) {
        const elapsedMs = nowMs - backgroundedAtMs;
        // A negative value means that the clock was set back.
        if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) set({ isLocked: true });
        backgroundedAtMs = null;
      }
      set({ isInForeground: status === 'active' });
    },

    async requestUnlock() {
      if (isAuthenticating) return;
      isAuthenticating = true;
      try {
        if (await verifyDeviceOwner(adapters, 'Unlock Tessera')) set({ isLocked: false });
      } finally {
        isAuthenticating = false;
      }
    },
  }));
}
