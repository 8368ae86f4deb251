// Temporary: replaced by the real adapters as they land.
import { proxy } from 'valtio/vanilla';
import type { SoundEngine } from '../audio/sound-engine';

export type AudioPlatform = object;
export const PENDING_ADAPTER = {} as never;

export function createSoundEngine(_options: object): SoundEngine {
  const ignore = (): void => {};
  return {
    state: proxy({ loadingPrograms: [], hasBankFailed: false }),
    sendEvent: ignore,
    scheduleNote: ignore,
    cancelNote: ignore,
    retainPrograms: async () => {},
    scheduleClick: ignore,
    setPlayerCount: ignore,
    setLatencyMode: ignore,
    resumeOutput: ignore,
    suspendOutput: ignore,
    subscribeToInterruptions: () => ignore,
  };
}
