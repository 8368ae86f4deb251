import { subscribe } from 'valtio/vanilla';
import type { Progression } from '../theory/progressions';
import { createCoreServices, type CoreServices } from './core-services';
import { createConnectionServices, type ConnectionServices } from './create-connection-services';
import { createRecordingServices, type RecordingServices } from './create-recording-services';
import type { Platform } from './platform';
import { startSound } from './start-sound';
import { createTour, type Tour } from './tour';

export interface Services extends CoreServices {
  recordings: RecordingServices;
  connections: ConnectionServices;
  tour: Tour;
  /** Starts the progression guide in place of any playback; `null` turns it off. */
  chooseProgression: (progression: Progression | null) => void;
}

export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  startSound(core);
  const recordings = createRecordingServices(core);
  const { guide } = core.instrument;
  const { player } = recordings;

  // Two accompaniments at once would clash, so the one started later replaces the other.
  subscribe(player.state, () => {
    if (player.state.isPlayingAlong && guide.state.progression) guide.chooseProgression(null);
  });
  function chooseProgression(progression: Progression | null): void {
    if (progression) player.closeRecording();
    guide.chooseProgression(progression);
  }

  return {
    ...core,
    recordings,
    chooseProgression,
    connections: createConnectionServices(core),
    tour: createTour(core, recordings.draft),
  };
}
