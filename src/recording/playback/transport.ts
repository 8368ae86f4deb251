import type { SoundEngine } from '../../audio/sound-engine';
import { PLAYBACK_CHANNEL } from '../../midi/events';
import type { Clock } from '../../timing/clock';
import { REFILL_INTERVAL_MS, START_DELAY_MS } from '../../timing/look-ahead';
import { findIndexAtTime } from '../find-index-at-time';
import type { Sequence } from '../sequence';
import { getLoopDurationMs } from './loop-duration';
import { createNoteFeeder, type NoteFeeder } from './note-feeder';
import { getUpcomingPrograms } from './upcoming-programs';

export interface TransportOptions {
  clock: Clock;
  soundEngine: SoundEngine;
  sequence: Sequence;
  startPositionMs: number;
  /** Read at every refill, so it can change during playback. */
  isLooping: () => boolean;
  /** Called at every refill. `originMs` is the monotonic time of time zero in this pass. */
  onAdvance: (positionMs: number, originMs: number) => void;
  onEnd: () => void;
}

/** One uninterrupted run of a sequence, from play or seek to pause, seek or the end. */
export interface Transport {
  getPositionMs: () => number;
  stopTransport: () => void;
}

export function startTransport(options: TransportOptions): Transport {
  const { clock, soundEngine, sequence, isLooping } = options;
  const loopDurationMs = getLoopDurationMs(sequence);
  const firstOriginMs = clock.getTimeMs() + START_DELAY_MS - options.startPositionMs;
  let startPositionMs = options.startPositionMs;
  let currentPass = createNoteFeeder(soundEngine, sequence.notes, firstOriginMs, startPositionMs);
  let nextPass: NoteFeeder | null = null;
  /** Its last notes can ring past the loop's end. */
  let previousPass: NoteFeeder | null = null;
  let modulationValue = 0;
  let programIndex: number | null = null;

  function getPositionMs(): number {
    return Math.max(clock.getTimeMs() - currentPass.originMs, startPositionMs);
  }

  function createNextPass(): NoteFeeder {
    return createNoteFeeder(soundEngine, sequence.notes, currentPass.originMs + loopDurationMs, 0);
  }

  function refillPasses(timeMs: number): void {
    if (isLooping()) {
      nextPass ??= createNextPass();
      while (timeMs >= nextPass.originMs) {
        previousPass = currentPass;
        currentPass = nextPass;
        nextPass = createNextPass();
        startPositionMs = 0;
      }
    } else {
      nextPass?.cancelNotes();
      nextPass = null;
    }
    currentPass.refillNotes(timeMs);
    nextPass?.refillNotes(timeMs);
  }

  function sendModulation(value: number): void {
    if (value === modulationValue) return;
    modulationValue = value;
    const timeMs = clock.getTimeMs();
    soundEngine.sendEvent({ type: 'modulation', timeMs, channel: PLAYBACK_CHANNEL, value });
  }

  function retainUpcomingPrograms(positionMs: number): void {
    const index = findIndexAtTime(sequence.programs, positionMs);
    if (index === programIndex) return;
    programIndex = index;
    void soundEngine.retainPrograms(PLAYBACK_CHANNEL, getUpcomingPrograms(sequence, positionMs));
  }

  function advanceTransport(): void {
    refillPasses(clock.getTimeMs());
    const positionMs = getPositionMs();
    if (!isLooping() && positionMs > sequence.durationMs) return options.onEnd();
    const { modulations } = sequence;
    sendModulation(modulations[findIndexAtTime(modulations, positionMs)]?.value ?? 0);
    retainUpcomingPrograms(positionMs);
    options.onAdvance(positionMs, currentPass.originMs);
  }

  const cancelTimer = clock.startInterval(advanceTransport, REFILL_INTERVAL_MS);
  refillPasses(clock.getTimeMs());
  options.onAdvance(startPositionMs, firstOriginMs);

  return {
    getPositionMs,
    stopTransport() {
      cancelTimer();
      [previousPass, currentPass, nextPass].forEach((pass) => pass?.cancelNotes());
      sendModulation(0);
    },
  };
}
