import { AppState as NativeAppState, Platform } from 'react-native';
import type { AppState } from '../base/app-state';
import type { Unsubscribe } from '../base/emitter';

export function subscribeToPhoneAppState(listener: (appState: AppState) => void): Unsubscribe {
  function reportUnlessInBackground(appState: AppState): void {
    if (NativeAppState.currentState === 'active') listener(appState);
  }

  const subscriptions = [
    NativeAppState.addEventListener('change', (status) => {
      listener(status === 'active' || status === 'background' ? status : 'inactive');
    }),
  ];
  // Android has no `inactive` status: the notification shade only takes the window's focus.
  if (Platform.OS === 'android') {
    subscriptions.push(
      NativeAppState.addEventListener('blur', () => reportUnlessInBackground('inactive')),
      NativeAppState.addEventListener('focus', () => reportUnlessInBackground('active')),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
