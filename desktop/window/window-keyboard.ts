import type { Keyboard, KeyHandlers } from '../../src/services/keyboard';

declare global {
  interface Navigator {
    /** Chromium's Keyboard Map API, which TypeScript's DOM library lacks. */
    keyboard?: { getLayoutMap: () => Promise<ReadonlyMap<string, string>> };
  }
}

export function createWindowKeyboard(): Keyboard {
  return {
    subscribeToKeys,
    subscribeToEscapeKey,
    getLayout: async () => (await navigator.keyboard?.getLayoutMap()) ?? new Map(),
    commandKeyName: navigator.userAgent.includes('Macintosh') ? '⌘' : 'Ctrl',
  };
}

function subscribeToKeys({ onKeyDown, onKeyUp }: KeyHandlers): () => void {
  const controller = new AbortController();
  // The capture phase runs before the focused control, so a used key never also presses it.
  const options = { capture: true, signal: controller.signal };
  const usedCodes = new Set<string>();

  function releaseKey(code: string): void {
    usedCodes.delete(code);
    onKeyUp(code);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (isInside(event, 'input:not([type=range]), textarea')) return;
    const isUsed = onKeyDown({
      code: event.code,
      character: event.key,
      isShiftDown: event.shiftKey,
      isCommandDown: event.metaKey || event.ctrlKey || event.altKey,
      isRepeat: event.repeat,
      isInDialog: isInside(event, '[role=dialog], [role=alertdialog], [role=menu]'),
    });
    if (!isUsed) return;
    usedCodes.add(event.code);
    event.preventDefault();
    event.stopPropagation();
  }

  function handleKeyUp(event: KeyboardEvent): void {
    // macOS sends no key-up for a key that is lifted while ⌘ is down.
    if (event.key === 'Meta') [...usedCodes].forEach(releaseKey);
    if (usedCodes.has(event.code)) event.preventDefault();
    releaseKey(event.code);
  }

  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('keyup', handleKeyUp, options);
  return () => controller.abort();
}

function subscribeToEscapeKey(listener: () => void): () => void {
  function handleKeyDown({ key, repeat }: KeyboardEvent): void {
    if (key === 'Escape' && !repeat && !document.querySelector('[aria-modal=true]')) listener();
  }
  // In the capture phase, because a focused TextInput stops the event from bubbling.
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
}

function isInside(event: Event, selector: string): boolean {
  return event.target instanceof Element && event.target.closest(selector) !== null;
}
