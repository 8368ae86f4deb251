import { useEffect } from 'react';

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

/** Calls `onEscape` wherever the focus is, unless a dialog or menu is open. Phones have no `document`. */
export function useEscapeKey(onEscape: () => void): void {
  useEffect(() => {
    if (typeof document === 'undefined') return;
    function handleKeyDown({ key, repeat }: KeyboardEvent): void {
      if (key === 'Escape' && !repeat && !document.querySelector('[aria-modal="true"]')) onEscape();
    }
    // In the capture phase, because a focused TextInput stops the event from bubbling.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onEscape]);
}
