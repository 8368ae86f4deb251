import type { Accompaniment } from '../../instrument/accompaniment';
import type { SettingsStore } from '../../settings/settings-store';
import type { BeatGrid, BeatTimeline } from '../../timing/beat-grid';
import type { SharedState } from './jam-message';

export interface HostFollowerDependencies {
  settings: SettingsStore;
  beatGrid: BeatGrid;
  accompaniment: Accompaniment;
}

/** Applies a host's key, scale, tempo, beat and chord to this device. */
export interface HostFollower {
  /** Changes only what differs, so an unchanged `sharedState` reschedules nothing. */
  followHost: (sharedState: SharedState, hostClockOffsetMs: number) => void;
  stopFollowing: () => void;
}

export function createHostFollower(dependencies: HostFollowerDependencies): HostFollower {
  const { settings, beatGrid, accompaniment } = dependencies;
  let releaseGrid: (() => void) | null = null;

  function followSettings({ key, scale, tempo }: SharedState): void {
    const current = settings.getSettings();
    const isCurrent = current.key === key && current.scale === scale && current.tempo === tempo;
    if (isCurrent && settings.state.overrideSource === 'jam') return;
    settings.setOverride('jam', { key, scale, tempo });
  }

  function followTimeline(timeline: BeatTimeline): void {
    // While the grid is held, starting an arpeggio or the metronome does not move the beat.
    releaseGrid ??= beatGrid.acquireGrid(0);
    const { originMs, tempoBpm } = beatGrid.getTimeline();
    if (originMs === timeline.originMs && tempoBpm === timeline.tempoBpm) return;
    beatGrid.setTimeline(timeline);
  }

  return {
    followHost(sharedState, hostClockOffsetMs) {
      const { timeline, chord } = sharedState;
      followSettings(sharedState);
      followTimeline({ ...timeline, originMs: timeline.originMs - hostClockOffsetMs });
      accompaniment.setChord('jam', chord);
    },
    stopFollowing() {
      if (!releaseGrid) return;
      accompaniment.setChord('jam', null);
      settings.setOverride('jam', null);
      beatGrid.setTempo(settings.getSettings().tempo);
      releaseGrid();
      releaseGrid = null;
    },
  };
}
