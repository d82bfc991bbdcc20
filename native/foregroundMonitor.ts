import { AppState } from 'react-native';
import type { ForegroundMonitor } from '../services/ForegroundMonitor';

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    // iOS reports `inactive` while a system prompt covers the app, which is still in the foreground.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
