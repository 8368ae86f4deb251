import type { Subscribe, Unsubscribe } from '../base/emitter';

export interface KeyPress {
  /** The physical key, as in `KeyboardEvent.code`. */
  code: string;
  /** The character that the user's layout gives it, as in `KeyboardEvent.key`. */
  character: string;
  isShiftDown: boolean;
  /** ⌘, Ctrl or Alt. */
  isCommandDown: boolean;
  isRepeat: boolean;
  /** Focus is inside a sheet or dialog, whose controls use Space and the arrow keys. */
  isInDialog: boolean;
}

export interface KeyHandlers {
  /** Returns whether the app used the key, which suppresses its default action. Not called for typing in a field. */
  onKeyDown: (keyPress: KeyPress) => boolean;
  onKeyUp: (code: string) => void;
}

export interface Keyboard {
  subscribeToKeys: (handlers: KeyHandlers) => Unsubscribe;
  /** Notifies of Escape, also in a field, unless a modal dialog is open and handles it itself. */
  subscribeToEscapeKey: Subscribe<void>;
  /** The character printed on each physical key, by code. Empty where the layout is unknown. */
  getLayout: () => Promise<ReadonlyMap<string, string>>;
  /** The name of the shortcut modifier on this computer. */
  commandKeyName: '⌘' | 'Ctrl';
}
