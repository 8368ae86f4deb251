import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio/vanilla';

/**
 * Reads one value from a valtio proxy and renders again only when that value changes. Unlike
 * `useSnapshot`, it can derive a value, such as whether a list holds one index.
 * `selectValue` must return a primitive or a stable reference.
 */
export function useProxySelector<State extends object, Value>(
  state: State,
  selectValue: (state: State) => Value,
): Value {
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(state));
}
