import type { AppState } from '../../src/base/app-state';
import type { Unsubscribe } from '../../src/base/emitter';

/** A window without focus keeps running, so only closing or reloading it counts as `background`. */
export function subscribeToWindowAppState(listener: (appState: AppState) => void): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  window.addEventListener('focus', () => listener('active'), { signal });
  window.addEventListener('blur', () => listener('inactive'), { signal });
  window.addEventListener(
    'pagehide',
    () => {
      listener('terminating');
      listener('background');
    },
    { signal },
  );
  return () => controller.abort();
}
