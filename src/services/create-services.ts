import { subscribe } from 'valtio/vanilla';
import type { ProgressionGuide } from '../instrument/progression-guide';
import type { Player } from '../recording/playback/player';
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
  keepOneAccompaniment(core.instrument.guide, recordings.player);

  return {
    ...core,
    recordings,
    connections: createConnectionServices(core),
    tour: createTour(core, recordings.draft),
  };
}

/** Two accompaniments at once would clash, so the one started later replaces the other. */
function keepOneAccompaniment(guide: ProgressionGuide, player: Player): void {
  const areBothOn = (): boolean => player.state.isPlayingAlong && guide.state.progression !== null;
  subscribe(player.state, () => areBothOn() && guide.chooseProgression(null));
  subscribe(guide.state, () => areBothOn() && player.closeRecording());
}
