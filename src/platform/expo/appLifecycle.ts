import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
};
