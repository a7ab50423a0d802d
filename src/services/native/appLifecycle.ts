import { AppState } from 'react-native';
import type { AppLifecycle } from '../types';

// iOS reports `inactive` while a system dialog covers the still visible app.
export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active' || status === 'background') {
        listener(status === 'active');
      }
    });
    return () => subscription.remove();
  },
};
