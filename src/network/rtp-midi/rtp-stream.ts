import type { CancelTimer, Clock } from '../../timing/clock';
import type { MidiCommand } from './midi-commands';
import { createRecoveryJournal } from './recovery-journal';
import { encodeRtpPacket } from './rtp-packet';
import { getTimestamp } from './timestamps';

/** The delay doubles from the first to the maximum, and stays there while the stream is idle. */
const FIRST_GUARD_DELAY_MS = 15;
const MAX_GUARD_DELAY_MS = 1000;
/**
 * Timestamps must not decrease. Backdating a guard packet lets an arpeggio step that a blocked
 * thread delivers after it keep its intended time.
 */
const GUARD_BACKDATING_MS = 1000;

interface RtpStream {
  /** Sends one packet at once. Guard packets, which hold only the journal, follow it. */
  sendCommands: (commands: MidiCommand[], timeMs: number) => void;
  stopGuardPackets: () => void;
}

interface RtpStreamOptions {
  clock: Clock;
  originMs: number;
  ssrc: number;
  firstSequenceNumber: number;
  sendData: (data: Uint8Array) => void;
}

export function createRtpStream(options: RtpStreamOptions): RtpStream {
  const { clock, originMs, ssrc, firstSequenceNumber, sendData } = options;
  const recoveryJournal = createRecoveryJournal(firstSequenceNumber);
  let sequenceNumber = firstSequenceNumber;
  let timestamp = 0;
  let cancelGuardTimer: CancelTimer | null = null;

  function sendPacket(commands: MidiCommand[], timeMs: number): void {
    timestamp = Math.max(timestamp, getTimestamp(timeMs, originMs));
    const journal = recoveryJournal.encodeJournal(sequenceNumber, clock.getTimeMs());
    sendData(encodeRtpPacket({ sequenceNumber, timestamp, ssrc, commands, journal }));
    recoveryJournal.recordCommands(commands, sequenceNumber, timeMs);
    sequenceNumber += 1;
  }

  function scheduleGuardPacket(delayMs: number): void {
    cancelGuardTimer?.();
    cancelGuardTimer = clock.startTimeout(() => {
      sendPacket([], clock.getTimeMs() - GUARD_BACKDATING_MS);
      scheduleGuardPacket(Math.min(delayMs * 2, MAX_GUARD_DELAY_MS));
    }, delayMs);
  }

  return {
    sendCommands(commands, timeMs) {
      sendPacket(commands, timeMs);
      scheduleGuardPacket(FIRST_GUARD_DELAY_MS);
    },
    stopGuardPackets: () => cancelGuardTimer?.(),
  };
}
