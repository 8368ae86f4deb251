import type { Accompaniment } from '../../instrument/accompaniment';
import type { SettingsStore } from '../../settings/settings-store';
import { BEATS_PER_BAR, getBeatDurationMs, type BeatGrid } from '../../timing/beat-grid';
import { findIndexAtTime, getChangeAtTime } from '../find-index-at-time';
import type { Sequence, SequenceChord } from '../sequence';

/** Passes of a loop at one tempo share their bar lines, apart from floating-point error. */
const BAR_ALIGNMENT_TOLERANCE_MS = 0.01;

export interface PlayAlongDependencies {
  settings: SettingsStore;
  beatGrid: BeatGrid;
  accompaniment: Accompaniment;
}

/** Makes the instrument follow a playing sequence's key, tempo, bars and chords. */
export interface PlayAlong {
  followPosition: (positionMs: number, originMs: number) => void;
  /** Restores the user's own key, scale and tempo. */
  endPlayAlong: () => void;
}

export function startPlayAlong(
  { settings, beatGrid, accompaniment }: PlayAlongDependencies,
  sequence: Sequence,
): PlayAlong {
  const releaseGrid = beatGrid.acquireGrid(0);
  let lastChord: SequenceChord | null = null;

  function followKeyAndTempo(positionMs: number, tempo: number): void {
    const { key, scale } = getChangeAtTime(sequence.tonalities, positionMs).value;
    const current = settings.state;
    const isCurrent = current.key === key && current.scale === scale && current.tempo === tempo;
    if (isCurrent && current.overrideSource === 'playAlong') return;
    settings.setOverride('playAlong', { key, scale, tempo });
  }

  function followBars(originMs: number, tempoBpm: number): void {
    const timeline = beatGrid.getTimeline();
    const barDurationMs = BEATS_PER_BAR * getBeatDurationMs(tempoBpm);
    const offsetMs = originMs - timeline.originMs;
    const errorMs = Math.abs(offsetMs - Math.round(offsetMs / barDurationMs) * barDurationMs);
    if (timeline.tempoBpm === tempoBpm && errorMs < BAR_ALIGNMENT_TOLERANCE_MS) return;
    beatGrid.setTimeline({ originMs, tempoBpm });
  }

  function followChord(positionMs: number): void {
    const latestChord = sequence.chords[findIndexAtTime(sequence.chords, positionMs)];
    const chord = latestChord && positionMs < latestChord.endTimeMs ? latestChord : null;
    if (chord === lastChord) return;
    lastChord = chord;
    accompaniment.setChord('playAlong', chord?.chord ?? null);
  }

  return {
    followPosition(positionMs, originMs) {
      const tempoChange = getChangeAtTime(sequence.tempoMap, positionMs);
      followKeyAndTempo(positionMs, tempoChange.tempoBpm);
      followBars(originMs + tempoChange.originMs, tempoChange.tempoBpm);
      followChord(positionMs);
    },
    endPlayAlong() {
      accompaniment.setChord('playAlong', null);
      settings.setOverride('playAlong', null);
      releaseGrid();
    },
  };
}
