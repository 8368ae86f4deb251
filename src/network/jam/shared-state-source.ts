import { hasSettingChanged, type SettingsStore } from '../../settings/settings-store';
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
  const releaseGrid = beatGrid.acquireGrid(0);
  const subscriptions = [
    beatGrid.subscribe(onChange),
    settings.subscribe((change) => {
      if (hasSettingChanged(change, ['key', 'scale', 'tempo', 'guestsFollowHost'])) onChange();
    }),
    scheduler.subscribe((event) => {
      if (event.type === 'chord') onChange();
    }),
  ];

  return {
    getSharedState() {
      const { key, scale, tempo, guestsFollowHost } = settings.getSettings();
      if (!guestsFollowHost) return undefined;
      return {
        key,
        scale,
        tempo,
        timeline: beatGrid.getTimeline(),
        chord: scheduler.getCurrentChord(),
      };
    },
    stopWatching() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      releaseGrid();
    },
  };
}
