import { getBeatAtTime, getBeatDurationMs } from '../../src/timing/beat-grid';
import type { GuestDevice, HostDevice } from './jam-fixture';

/** How far apart the two devices' beat positions are at this instant. */
export function getBeatErrorMs(host: HostDevice, guest: GuestDevice) {
  const [hostBeat, guestBeat] = [host, guest].map(({ beatGrid, clock }) =>
    getBeatAtTime(beatGrid.getTimeline(), clock.getTimeMs()),
  );
  return Math.abs(hostBeat - guestBeat) * getBeatDurationMs(host.beatGrid.getTimeline().tempoBpm);
}
