import { hasSettingChanged, type SettingsStore } from '../../settings/settings-store';
import type { ChordSpecification } from '../../theory/chords';
import type { BeatGrid } from '../../timing/beat-grid';
import type { Scheduler } from '../../timing/scheduler';
import type { SharedState } from './jam-message';

export interface SharedStateDependencies {
  settings: SettingsStore;
  beatGrid: BeatGrid;
  scheduler: Scheduler;
}

/** Watches what a host's guests follow, and keeps the host's beat running. */
export interface SharedStateSource {
  /** `undefined` while guests keep their own settings. */
  getSharedState: () => SharedState | undefined;
  stopWatching: () => void;
}

export function watchSharedState(
  { settings, beatGrid, scheduler }: SharedStateDependencies,
  onChange: () => void,
): SharedStateSource {
  let chord: ChordSpecification | null = null;

  const cleanups = [
    beatGrid.acquireGrid(0),
    beatGrid.subscribe(onChange),
    settings.subscribe((change) => {
      if (hasSettingChanged(change, ['key', 'scale', 'tempo', 'guestsFollowHost'])) onChange();
    }),
    scheduler.subscribe((event) => {
      if (event.type !== 'chord') return;
      chord = event.chord;
      onChange();
    }),
  ];

  return {
    getSharedState() {
      const { key, scale, tempo, guestsFollowHost } = settings.getSettings();
      if (!guestsFollowHost) return undefined;
      return { key, scale, tempo, timeline: beatGrid.getTimeline(), chord };
    },
    // In reverse, so that releasing the grid does not call `onChange`.
    stopWatching: () => cleanups.reverse().forEach((cleanup) => cleanup()),
  };
}
