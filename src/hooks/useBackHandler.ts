import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while `isActive`. The most recently activated handler wins. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onBack]);
}
