import { subscribe } from 'valtio/vanilla';
import type { Settings } from '../settings/settings-schema';
import type { SettingsStore } from '../settings/settings-store';
import type { Scheduler } from '../timing/scheduler';
import type { MidiModeState } from './connection-modes';
import type { JamGuestState } from './jam/guest-state';

interface LocalSoundDependencies {
  settings: SettingsStore;
  scheduler: Pick<Scheduler, 'setLocalSoundEnabled'>;
  guestState: JamGuestState;
  midiState: MidiModeState;
}

/** The value of "Play sound on this device". Until the user sets it, only a jam guest is silent. */
export function isLocalSoundOn(
  localSoundOn: Settings['localSoundOn'],
  mode: 'join' | 'midi',
): boolean {
  return localSoundOn ?? mode === 'midi';
}

/** Silences this device only while another one receives its notes, so that a note always sounds. */
export function startLocalSoundControl(dependencies: LocalSoundDependencies): void {
  const { settings, scheduler, guestState, midiState } = dependencies;

  function shouldSoundLocally(): boolean {
    const { localSoundOn } = settings.getSettings();
    if (guestState.status === 'joined') return isLocalSoundOn(localSoundOn, 'join');
    const isSendingMidi = midiState.sender?.state.connection.status === 'connected';
    return !isSendingMidi || isLocalSoundOn(localSoundOn, 'midi');
  }

  const updateLocalSound = (): void => scheduler.setLocalSoundEnabled(shouldSoundLocally());
  const isSynchronous = true;
  subscribe(guestState, updateLocalSound, isSynchronous);
  subscribe(midiState, updateLocalSound, isSynchronous);
  settings.subscribe(updateLocalSound);
}
