import { AppState } from 'react-native';

import type { AppLifecycle } from '../platform/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
