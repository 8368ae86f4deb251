import type { Unsubscribe } from '../../base/emitter';
import type { SocketAddress } from '../network-platform';
import { startClockSynchronization } from './clock-synchronization';
import { createRtpStream } from './rtp-stream';
import { createRandomUint32, type SessionContext } from './session-context';
import { encodeSessionPacket, type ClockPacket } from './session-packets';

/** All Notes Off is not in the journal, so it is repeated at these delays, to outlast a burst. */
const ALL_NOTES_OFF_REPEAT_DELAYS_MS = [50, 100, 200];
/** `BY` uses the other port, and would overtake the last packets if it were sent with them. */
export const DRAIN_DURATION_MS = 250;

/** The data port's side of a session: clock synchronisation and the MIDI stream. */
export interface DataLink {
  handleClockPacket: (packet: ClockPacket, receivedAtMs: number) => void;
  /** Ends the notes at once, since timers may not run in the background, and stops the link. */
  closeLink: () => void;
  /** As `closeLink`, then repeats the ending against packet loss and calls `onDrained`. */
  drainLink: (onDrained: () => void) => void;
}

interface DataLinkOptions {
  ssrc: number;
  remote: SocketAddress;
  onLatency: (latencyMs: number) => void;
  /** The link keeps trying, and calls `onLatency` if the peer answers again. */
  onTimeout: () => void;
}

/** MIDI flows while the peer answers clock synchronisation, without which it cannot time it. */
export function startDataLink(context: SessionContext, options: DataLinkOptions): DataLink {
  const { clock, performanceSource } = context;
  const { ssrc, remote } = options;
  const originMs = clock.getTimeMs();
  const firstSequenceNumber = createRandomUint32(context.random) >>> 16;
  const stream = createRtpStream({ clock, originMs, ssrc, firstSequenceNumber, sendData });
  let unsubscribe: Unsubscribe | null = null;

  const synchronization = startClockSynchronization({
    clock,
    originMs,
    ssrc,
    sendPacket: (packet) => sendData(encodeSessionPacket(packet)),
    onRoundTrip(roundTripMs) {
      if (!unsubscribe) startPerformance();
      options.onLatency(roundTripMs / 2);
    },
    onTimeout() {
      stopPerformance();
      options.onTimeout();
    },
  });

  function sendData(data: Uint8Array): void {
    context.sendDatagram('data', data, remote);
  }

  function sendAllNotesOff(): void {
    stream.sendCommands([{ type: 'allNotesOff' }], clock.getTimeMs());
  }

  function startPerformance(): void {
    // Ends what an outage or a crash left sounding. It is sent twice, since one packet can be lost.
    sendAllNotesOff();
    sendAllNotesOff();
    unsubscribe = performanceSource.subscribe(stream.sendCommands);
  }

  function stopPerformance(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  function endNotes(): void {
    synchronization.stopSynchronization();
    stopPerformance();
    sendAllNotesOff();
  }

  return {
    handleClockPacket: synchronization.handleClockPacket,
    closeLink() {
      endNotes();
      stream.stopGuardPackets();
    },
    drainLink(onDrained) {
      endNotes();
      for (const delayMs of ALL_NOTES_OFF_REPEAT_DELAYS_MS) {
        clock.startTimeout(sendAllNotesOff, delayMs);
      }
      clock.startTimeout(() => {
        stream.stopGuardPackets();
        onDrained();
      }, DRAIN_DURATION_MS);
    },
  };
}
