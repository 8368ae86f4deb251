import { createContext, use, useEffect } from 'react';
import type { Subscribe } from '../base/emitter';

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

/** The keyboard's Escape presses, or `null` on a device without a keyboard. */
export const EscapeKeyContext = createContext<Subscribe<void> | null>(null);

/** Calls `onEscape` wherever the focus is, unless a dialog or menu is open. */
export function useEscapeKey(onEscape: () => void): void {
  const subscribeToEscapeKey = use(EscapeKeyContext);
  useEffect(() => subscribeToEscapeKey?.(onEscape), [subscribeToEscapeKey, onEscape]);
}
