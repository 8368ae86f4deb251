import { LOCAL_CHANNEL } from '../midi/events';
import { hasSettingChanged } from '../settings/settings-store';
import type { CoreServices } from './core-services';

/** Starts the audio output, and keeps it in step with the settings and the app's life cycle. */
export function startSound({
  platform,
  settings,
  soundEngine,
  instrument,
  metronome,
}: CoreServices): void {
  function loadCurrentProgram(): void {
    void soundEngine.retainPrograms(LOCAL_CHANNEL, [settings.getSettings().instrumentPreset]);
  }

  settings.subscribe((change) => {
    if (hasSettingChanged(change, ['instrumentPreset'])) loadCurrentProgram();
    if (hasSettingChanged(change, ['latencyMode']))
      soundEngine.setLatencyMode(change.current.latencyMode);
  });
  soundEngine.subscribeToInterruptions(instrument.releaseAll);
  platform.subscribeToAppState((appState) => {
    switch (appState) {
      case 'active':
        soundEngine.resumeOutput();
        metronome.setSuspended(false);
        break;
      case 'inactive':
        instrument.releaseHeldNotes();
        break;
      case 'background':
      case 'terminating':
        instrument.releaseAll();
        metronome.setSuspended(true);
        soundEngine.suspendOutput();
        break;
    }
  });

  soundEngine.resumeOutput();
  loadCurrentProgram();
}
