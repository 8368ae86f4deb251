import { subscribe } from 'valtio/vanilla';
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
}

export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  startSound(core);
  const recordings = createRecordingServices(core);

  // Two accompaniments at once would clash, so playing along replaces the progression guide.
  subscribe(recordings.player.state, () => {
    const { guide } = core.instrument;
    if (recordings.player.state.isPlayingAlong && guide.state.progression)
      guide.chooseProgression(null);
  });

  return {
    ...core,
    recordings,
    connections: createConnectionServices(core),
    tour: createTour(core, recordings.draft),
  };
}
