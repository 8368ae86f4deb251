import { startTransition, useEffect, useState } from 'react';
import { subscribe } from 'valtio/vanilla';

/**
 * Like `useProxySelector`, for values that change with every note. It renders in a transition, so
 * the changes of all fingers share one render, and the next finger's note never waits for it.
 * `selectValue` must keep its identity, and return a primitive or a stable reference.
 */
export function useDeferredSelector<State extends object, Value>(
  state: State,
  selectValue: (state: State) => Value,
): Value {
  const [value, setValue] = useState(() => selectValue(state));

  useEffect(() => {
    let latestValue: Value;
    function publishValue(): void {
      latestValue = selectValue(state);
      startTransition(() => setValue(latestValue));
    }
    publishValue();
    return subscribe(state, () => selectValue(state) !== latestValue && publishValue());
  }, [state, selectValue]);

  return value;
}
