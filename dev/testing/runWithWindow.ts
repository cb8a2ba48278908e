import { Dimensions, type ScaledSize } from 'react-native';

/** Runs `operation` while the window has the size or font scale in `overrides`. */
export async function runWithWindow(
  overrides: Partial<ScaledSize>,
  operation: () => Promise<void>,
): Promise<void> {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, ...overrides } });
  try {
    await operation();
  } finally {
    Dimensions.set({ window });
  }
}
