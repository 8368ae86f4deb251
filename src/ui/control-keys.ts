/** A screen reader's counterpart of the arrow keys, for a control with an adjustable value. */
export const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface KeyDownProps {
  onKeyDown: (event: { key: string; preventDefault: () => void }) => void;
}

/** Returns the props that run an action, by `KeyboardEvent.key`, while a view has the focus. */
export function createKeyDownProps(actionsByKey: Record<string, () => void>): KeyDownProps {
  return {
    onKeyDown(event) {
      const action = actionsByKey[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
