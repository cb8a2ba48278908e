import { createContext, useContext } from 'react';

import type { Settings, SettingsFields } from '@/domain/settings';
import { updateSettings } from '@/services/settings';

import { useRunCommand } from './useCommand';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (settings === null) throw new Error('useSettings must be called inside SettingsContext');
  return settings;
}

export function useUpdateSettings() {
  const runCommand = useRunCommand();
  return (changes: Partial<SettingsFields>) => runCommand((tx) => updateSettings(tx, changes));
}
