import { proxy } from 'valtio/vanilla';
import type { SoundEngine } from '../../audio/sound-engine';
import type { NoteOutput } from '../../midi/note-output';
import type { Clock } from '../../timing/clock';
import type { SocketAddress } from '../network-platform';
import { createClockSync, type ClockSync } from './clock-sync';
import { createGuestChannel } from './guest-channel';
import type { GuestActivity, GuestSummary } from './host-state';
import type { GuestMessage } from './jam-message';
import { HEARTBEAT_TIMEOUT_MS, LATENCY_UPDATE_INTERVAL_MS } from './protocol-constants';
import { createRateLimiter } from './rate-limiter';

/** A change of name or preset costs a render, and a preset also a load from the sound bank. */
const PROFILE_RATE_LIMIT = { maxCount: 4, windowMs: 500 };

export type JamSoundEngine = NoteOutput & Pick<SoundEngine, 'retainPrograms' | 'setPlayerCount'>;

export interface RemoteGuestDependencies {
  clock: Clock;
  soundEngine: JamSoundEngine;
  onActivity: (activity: GuestActivity) => void;
}

/** One guest as its host sees it. */
export interface RemoteGuest {
  readonly peerId: string;
  /** A valtio proxy. No note changes it. */
  readonly summary: Readonly<GuestSummary>;
  readonly clockSync: ClockSync;
  address: SocketAddress;
  lastSequence: number | undefined;
  lastPacketAtMs: number;
  applyMessage: (message: GuestMessage, receivedAtMs: number) => void;
  setMuted: (isMuted: boolean) => void;
  /** Ends the notes that have timed out, and updates the summary. Called at each heartbeat. */
  updateStatus: () => void;
  releaseNotes: () => void;
  /** Releases the notes and the preset's samples. */
  releaseChannel: () => void;
}

export function createRemoteGuest(
  { clock, soundEngine, onActivity }: RemoteGuestDependencies,
  { peerId, address, channel }: { peerId: string; address: SocketAddress; channel: number },
): RemoteGuest {
  const summary = proxy<GuestSummary>({
    channel,
    name: `Guest ${channel}`,
    instrumentPreset: 0,
    latencyMs: null,
    isMuted: false,
    isReachable: true,
  });
  const guestChannel = createGuestChannel({
    channel,
    output: soundEngine,
    clock,
    onActivity: (noteCount) => onActivity({ channel, noteCount }),
  });
  const profileLimiter = createRateLimiter(clock, PROFILE_RATE_LIMIT);
  let retainedProgram: number | null = null;
  let hasHeartbeat = false;
  let latencyUpdatedAtMs = -Infinity;

  function updateProgram(program: number): void {
    if (program === retainedProgram || !profileLimiter.tryAcquire('program')) return;
    retainedProgram = program;
    summary.instrumentPreset = program;
    void soundEngine.retainPrograms(channel, [program]);
  }

  function updateName(name: string | undefined): void {
    if (name && name !== summary.name && profileLimiter.tryAcquire('name')) summary.name = name;
  }

  const guest: RemoteGuest = {
    peerId,
    summary,
    clockSync: createClockSync(),
    address,
    lastSequence: undefined,
    lastPacketAtMs: clock.getTimeMs(),
    applyMessage(message, receivedAtMs) {
      updateProgram(message.preset ?? summary.instrumentPreset);
      guestChannel.applyMessage(message, summary.instrumentPreset);
      if (message.t !== 'hello') return;
      hasHeartbeat = message.activeNotes !== undefined;
      updateName(message.name?.trim());
      guest.clockSync.recordHello(message, receivedAtMs);
    },
    setMuted(isMuted) {
      guestChannel.setMuted(isMuted);
      summary.isMuted = isMuted;
    },
    updateStatus() {
      const timeMs = clock.getTimeMs();
      summary.isReachable = !hasHeartbeat || timeMs - guest.lastPacketAtMs < HEARTBEAT_TIMEOUT_MS;
      if (summary.isReachable) guestChannel.releaseExpiredNotes();
      else guestChannel.resetChannel();

      if (summary.latencyMs === null || timeMs - latencyUpdatedAtMs >= LATENCY_UPDATE_INTERVAL_MS) {
        summary.latencyMs = guest.clockSync.getLatencyMs();
        latencyUpdatedAtMs = timeMs;
      }
    },
    releaseNotes: guestChannel.resetChannel,
    releaseChannel() {
      guestChannel.resetChannel();
      void soundEngine.retainPrograms(channel, []);
    },
  };
  return guest;
}
