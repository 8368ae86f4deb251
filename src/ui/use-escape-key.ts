import { createContext, use, useEffect } from 'react';
import type { Subscribe } from '../base/emitter';

/** The keyboard's Escape presses, or `null` on a device without a keyboard. */
export const EscapeKeyContext = createContext<Subscribe<void> | null>(null);

/** Calls `onEscape` wherever the focus is, unless a dialog or menu is open. */
export function useEscapeKey(onEscape: () => void): void {
  const subscribeToEscapeKey = use(EscapeKeyContext);
  useEffect(() => subscribeToEscapeKey?.(onEscape), [subscribeToEscapeKey, onEscape]);
}
