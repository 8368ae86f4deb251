import { clampNumber } from '../base/clamp-number';
import { getElement } from '../base/get-element';
import { MAX_INVERSION, VOICINGS } from '../theory/voicing';
import type { SettingsStore } from './settings-store';

/** Stops at 0 and at `MAX_INVERSION`. */
export function stepInversion(settings: SettingsStore, step: 1 | -1): void {
  settings.updateSettings({
    inversion: clampNumber(settings.getSettings().inversion + step, 0, MAX_INVERSION),
  });
}

/** Wraps around. */
export function stepVoicing(settings: SettingsStore, step: 1 | -1): void {
  const index = VOICINGS.indexOf(settings.getSettings().voicing) + step;
  settings.updateSettings({
    voicing: getElement(VOICINGS, (index + VOICINGS.length) % VOICINGS.length),
  });
}

export function toggleSetting(settings: SettingsStore, name: 'arpOn' | 'metronomeOn'): void {
  settings.updateSettings({ [name]: !settings.getSettings()[name] });
}
