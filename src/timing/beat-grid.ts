import { createEmitter, type Subscribe } from '../base/emitter';
import type { Clock } from './clock';

export const BEATS_PER_BAR = 4;

export interface BeatTimeline {
  /** Monotonic time of beat 0, which is the first beat of a bar. */
  originMs: number;
  tempoBpm: number;
}

/** What a holder of the grid lets the player hear. An arpeggio has steps, but no bars. */
type GridUnit = 'bar' | 'step';

/** The beat that the metronome, the arpeggiator, a loop and a jam share. */
export interface BeatGrid {
  getTimeline: () => BeatTimeline;
  setTimeline: (timeline: BeatTimeline) => void;
  /** Changes the tempo and keeps the current beat position. */
  setTempo: (tempoBpm: number) => void;
  /**
   * Makes the grid active until the returned function is called. On an inactive grid, beat 0
   * moves to `startDelayMs` from now; an active grid keeps its beat.
   */
  acquireGrid: (startDelayMs: number, unit?: GridUnit) => () => void;
  isActive: () => boolean;
  /** Whether a holder's `unit` is `bar`, the default. */
  hasBars: () => boolean;
  /** Notifies of a new timeline and of a change of `isActive` or `hasBars`. */
  subscribe: Subscribe<void>;
}

export function getBeatDurationMs(tempoBpm: number): number {
  return 60_000 / tempoBpm;
}

export function getBeatAtTime(timeline: BeatTimeline, timeMs: number): number {
  return (timeMs - timeline.originMs) / getBeatDurationMs(timeline.tempoBpm);
}

export function getTimeAtBeat(timeline: BeatTimeline, beat: number): number {
  return timeline.originMs + beat * getBeatDurationMs(timeline.tempoBpm);
}

/** Returns the index of the first grid line at or after `timeMs`; line 0 is beat 0. */
export function getNextStepIndex(
  timeline: BeatTimeline,
  stepsPerBeat: number,
  timeMs: number,
): number {
  return Math.ceil(getBeatAtTime(timeline, timeMs) * stepsPerBeat);
}

/** Returns a timeline at `tempoBpm` that has the same beat position as `timeline` at `timeMs`. */
export function changeTempo(
  timeline: BeatTimeline,
  tempoBpm: number,
  timeMs: number,
): BeatTimeline {
  const originMs = timeMs - getBeatAtTime(timeline, timeMs) * getBeatDurationMs(tempoBpm);
  return { originMs, tempoBpm };
}

export function createBeatGrid(clock: Clock, initialTempoBpm: number): BeatGrid {
  const changes = createEmitter();
  const unitsByHolder = new Map<symbol, GridUnit>();
  let timeline: BeatTimeline = { originMs: clock.getTimeMs(), tempoBpm: initialTempoBpm };

  function setTimeline(nextTimeline: BeatTimeline): void {
    timeline = nextTimeline;
    changes.emit();
  }

  function hasBars(): boolean {
    return [...unitsByHolder.values()].includes('bar');
  }

  function removeHolder(holder: symbol): void {
    const hadBars = hasBars();
    if (unitsByHolder.delete(holder) && (unitsByHolder.size === 0 || hasBars() !== hadBars)) {
      changes.emit();
    }
  }

  return {
    getTimeline: () => timeline,
    setTimeline,
    setTempo(tempoBpm) {
      if (tempoBpm === timeline.tempoBpm) return;
      setTimeline(changeTempo(timeline, tempoBpm, clock.getTimeMs()));
    },
    acquireGrid(startDelayMs, unit = 'bar') {
      const holder = Symbol();
      const hadBars = hasBars();
      unitsByHolder.set(holder, unit);
      if (unitsByHolder.size === 1) {
        setTimeline({ originMs: clock.getTimeMs() + startDelayMs, tempoBpm: timeline.tempoBpm });
      } else if (hasBars() !== hadBars) {
        changes.emit();
      }
      return () => removeHolder(holder);
    },
    isActive: () => unitsByHolder.size > 0,
    hasBars,
    subscribe: changes.subscribe,
  };
}
