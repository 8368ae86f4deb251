import type { KeyPress } from '../../services/keyboard';

// Keys are bound by `KeyboardEvent.code`, so they keep their position on every keyboard layout.

function getLetterCodes(letters: string): string[] {
  return [...letters].map((letter) => `Key${letter}`);
}

/** Index 0 holds chord 1. */
export const PAD_KEY_CODES = getLetterCodes('ZXCVBNM');
/** Index 0 plays cell 0. */
export const LOW_STRIP_KEY_CODES = getLetterCodes('ASDFGHJKL');
/** The same cells an octave up, as far as the last cell of the longest strip. */
export const HIGH_STRIP_KEY_CODES = getLetterCodes('QWERTYUI');

export type KeyCommand =
  | 'toggleRecording'
  | 'toggleArpeggiator'
  | 'raiseInversion'
  | 'lowerInversion'
  | 'selectNextVoicing'
  | 'selectPreviousVoicing'
  | 'showShortcuts';

export interface KeyCombination {
  /** A `KeyboardEvent.code`; or "?", which is matched by character because it moves between layouts. */
  code: string;
  isShiftDown?: boolean;
  isCommandDown?: boolean;
}

interface CommandBinding {
  command: KeyCommand;
  /** Shown in the shortcut list. */
  description: string;
  combinations: readonly KeyCombination[];
}

export const COMMAND_BINDINGS: readonly CommandBinding[] = [
  {
    command: 'toggleRecording',
    description: 'Start or stop recording',
    combinations: [{ code: 'Space' }],
  },
  {
    command: 'toggleArpeggiator',
    description: 'Turn Arp on or off',
    combinations: [{ code: 'KeyP' }],
  },
  { command: 'raiseInversion', description: 'Inversion up', combinations: [{ code: 'ArrowUp' }] },
  {
    command: 'lowerInversion',
    description: 'Inversion down',
    combinations: [{ code: 'ArrowDown' }],
  },
  {
    command: 'selectNextVoicing',
    description: 'Next voicing',
    combinations: [{ code: 'ArrowRight' }, { code: 'KeyV', isShiftDown: true }],
  },
  {
    command: 'selectPreviousVoicing',
    description: 'Previous voicing',
    combinations: [{ code: 'ArrowLeft' }],
  },
  {
    command: 'showShortcuts',
    description: 'Show this list',
    combinations: [{ code: '?', isCommandDown: true }, { code: '?' }, { code: 'F1' }],
  },
];

/** A focused control in a sheet uses these keys itself. */
const DIALOG_KEY_PATTERN = /^(Space|Arrow)/;

export function findKeyCommand(keyPress: KeyPress): KeyCommand | undefined {
  if (keyPress.isInDialog && DIALOG_KEY_PATTERN.test(keyPress.code)) return undefined;
  return COMMAND_BINDINGS.find(({ combinations }) =>
    combinations.some((combination) => matchesCombination(keyPress, combination)),
  )?.command;
}

function matchesCombination(keyPress: KeyPress, combination: KeyCombination): boolean {
  if (keyPress.isCommandDown !== Boolean(combination.isCommandDown)) return false;
  if (combination.code !== '?') {
    return keyPress.code === combination.code && (keyPress.isShiftDown || !combination.isShiftDown);
  }
  // While ⌘ is down, macOS reports the key's unshifted character.
  return (
    keyPress.character === '?' ||
    (keyPress.isCommandDown && keyPress.isShiftDown && keyPress.character === '/')
  );
}

/** `scaleLength` is the number of cells in an octave. */
export function findKeyCellIndex(code: string, scaleLength: number): number | undefined {
  if (LOW_STRIP_KEY_CODES.includes(code)) return LOW_STRIP_KEY_CODES.indexOf(code);
  if (HIGH_STRIP_KEY_CODES.includes(code)) return HIGH_STRIP_KEY_CODES.indexOf(code) + scaleLength;
  return undefined;
}

export function getCellKeyCode(cellIndex: number, scaleLength: number): string | undefined {
  return LOW_STRIP_KEY_CODES[cellIndex] ?? HIGH_STRIP_KEY_CODES[cellIndex - scaleLength];
}
