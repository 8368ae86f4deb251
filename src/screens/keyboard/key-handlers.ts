import { DEFAULT_VELOCITY } from '../../midi/events';
import type { Services } from '../../services/create-services';
import type { KeyHandlers, KeyPress } from '../../services/keyboard';
import { stepInversion, stepVoicing, toggleSetting } from '../../settings/settings-actions';
import { DEGREES, getScaleTones } from '../../theory/scales';
import { findKeyCellIndex, findKeyCommand, PAD_KEY_CODES, type KeyCommand } from './key-bindings';

export function createKeyHandlers(
  { instrument, settings, recordings }: Services,
  showShortcuts: () => void,
): KeyHandlers {
  const commands: Record<KeyCommand, () => void> = {
    toggleRecording: recordings.recorder.toggleRecording,
    toggleArpeggiator: () => toggleSetting(settings, 'arpOn'),
    raiseInversion: () => stepInversion(settings, 1),
    lowerInversion: () => stepInversion(settings, -1),
    selectNextVoicing: () => stepVoicing(settings, 1),
    selectPreviousVoicing: () => stepVoicing(settings, -1),
    showShortcuts,
  };

  function findAction(keyPress: KeyPress): (() => void) | undefined {
    const command = findKeyCommand(keyPress);
    if (command) return commands[command];
    if (keyPress.isCommandDown) return undefined;

    const inputId = getInputId(keyPress.code);
    const degree = DEGREES[PAD_KEY_CODES.indexOf(keyPress.code)];
    if (degree) return () => instrument.chordPads.pressPad(inputId, degree, DEFAULT_VELOCITY);

    const cellIndex = findKeyCellIndex(keyPress.code, getScaleTones(settings.getSettings()).length);
    if (cellIndex === undefined) return undefined;
    return () =>
      instrument.strip.pressCell(inputId, { cellIndex, modulation: 0 }, DEFAULT_VELOCITY);
  }

  return {
    onKeyDown(keyPress) {
      const action = findAction(keyPress);
      if (!keyPress.isRepeat) action?.();
      return action !== undefined;
    },
    onKeyUp: (code) => instrument.releaseInput(getInputId(code)),
  };
}

function getInputId(code: string): string {
  return `key:${code}`;
}
