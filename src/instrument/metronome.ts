import type { SoundEngine } from '../audio/sound-engine';
import { createNoteId } from '../midi/events';
import { hasSettingChanged, type SettingsStore } from '../settings/settings-store';
import { BEATS_PER_BAR, type BeatGrid } from '../timing/beat-grid';
import type { Clock } from '../timing/clock';
import { START_DELAY_MS } from '../timing/look-ahead';
import { createStepRunner } from '../timing/step-runner';

interface MetronomeOptions {
  clock: Clock;
  settings: SettingsStore;
  beatGrid: BeatGrid;
  /** Clicks go only here, so none can be recorded or sent to another device. */
  clickOutput: Pick<SoundEngine, 'scheduleClick' | 'cancelNote'>;
}

/** Clicks on each beat of the grid while the `metronomeOn` setting is on. */
export interface Metronome {
  /** A suspended metronome is silent whatever the setting. */
  setSuspended: (isSuspended: boolean) => void;
}

export function createMetronome({
  clock,
  settings,
  beatGrid,
  clickOutput,
}: MetronomeOptions): Metronome {
  const stepRunner = createStepRunner<number>(clock, clickOutput.cancelNote);
  let releaseGrid: (() => void) | null = null;
  let isSuspended = false;

  function scheduleClicks(): void {
    if (!releaseGrid) return;
    stepRunner.runSequence({
      timeline: beatGrid.getTimeline(),
      stepsPerBeat: 1,
      scheduleStep({ index, startTimeMs }) {
        const noteId = createNoteId();
        const volume = settings.getSettings().metronomeVolume;
        clickOutput.scheduleClick({
          noteId,
          startTimeMs,
          isAccented: index % BEATS_PER_BAR === 0,
          volume,
        });
        return noteId;
      },
    });
  }

  function applySettings(): void {
    if (settings.getSettings().metronomeOn && !isSuspended) {
      releaseGrid ??= beatGrid.acquireGrid(START_DELAY_MS);
      scheduleClicks();
      return;
    }
    stepRunner.stopSequence();
    // Cleared first, because releasing the grid calls `scheduleClicks`.
    const releaseHeldGrid = releaseGrid;
    releaseGrid = null;
    releaseHeldGrid?.();
  }

  beatGrid.subscribe(scheduleClicks);
  settings.subscribe((change) => {
    if (hasSettingChanged(change, ['metronomeOn', 'metronomeVolume'])) applySettings();
  });

  return {
    setSuspended(shouldSuspend) {
      if (shouldSuspend === isSuspended) return;
      isSuspended = shouldSuspend;
      applySettings();
    },
  };
}
