import { hasSettingChanged } from '../settings/settings-store';
import { STEPS_PER_BEAT } from '../theory/arpeggio-patterns';
import type { Chord } from '../theory/chords';
import {
  getBeatDurationMs,
  getNextStepIndex,
  getTimeAtBeat,
  type BeatTimeline,
} from '../timing/beat-grid';
import { createStepRunner } from '../timing/step-runner';
import { scheduleArpeggioStep, type ArpeggioStep } from './arpeggio-step';
import type { InstrumentContext } from './instrument-context';

export interface Arpeggiator {
  /** Plays the pattern's first note at once and later ones on the beat grid. Returns its time. */
  startChord: (chord: Chord, velocity: number) => number;
  /** Gives the steps that have not started the notes of `chord`, without restarting the pattern. */
  replaceChord: (chord: Chord) => void;
  stopChord: () => void;
}

interface Arpeggio {
  chord: Chord;
  velocity: number;
  /** Played on the press, so the step runner does not hold it. */
  firstStep: ArpeggioStep;
  firstStepTimeMs: number;
  releaseGrid: () => void;
}

export function createArpeggiator(context: InstrumentContext): Arpeggiator {
  const { clock, output, settings, beatGrid } = context;
  const stepRunner = createStepRunner<ArpeggioStep>(clock, (step) =>
    output.cancelNote(step.noteId),
  );
  let arpeggio: Arpeggio | null = null;

  function getStepsPerBeat(): number {
    return STEPS_PER_BEAT[settings.getSettings().arpRate];
  }

  function scheduleLaterSteps(): void {
    if (!arpeggio) return;
    const { chord, velocity, firstStep, firstStepTimeMs } = arpeggio;
    stepRunner.runSequence({
      timeline: beatGrid.getTimeline(),
      stepsPerBeat: getStepsPerBeat(),
      previousStartTimeMs: firstStepTimeMs,
      scheduleStep: (step, previousStep = firstStep) =>
        scheduleArpeggioStep(context, { ...step, chord, velocity, previousStep }),
    });
  }

  function cancelSteps(): void {
    if (arpeggio) output.cancelNote(arpeggio.firstStep.noteId);
    stepRunner.stopSequence();
  }

  beatGrid.subscribe(scheduleLaterSteps);
  settings.subscribe((change) => {
    if (hasSettingChanged(change, ['arpPattern', 'arpRate', 'instrumentPreset'])) {
      scheduleLaterSteps();
    }
  });

  return {
    startChord(chord, velocity) {
      const wasGridActive = beatGrid.isActive();
      const releaseGrid = arpeggio?.releaseGrid ?? beatGrid.acquireGrid(0, 'step');
      const timeline = beatGrid.getTimeline();
      const startTimeMs = wasGridActive ? clock.getTimeMs() : timeline.originMs;
      const intervalMs = getFirstStepIntervalMs(timeline, getStepsPerBeat(), startTimeMs);

      const firstStep = scheduleArpeggioStep(context, {
        chord,
        velocity,
        startTimeMs,
        intervalMs,
        previousStep: undefined,
      });
      cancelSteps();
      arpeggio = { chord, velocity, firstStep, firstStepTimeMs: startTimeMs, releaseGrid };
      scheduleLaterSteps();
      return startTimeMs;
    },
    replaceChord(chord) {
      if (arpeggio) arpeggio.chord = chord;
      scheduleLaterSteps();
    },
    stopChord() {
      cancelSteps();
      // Cleared first, because releasing the grid calls `scheduleLaterSteps`.
      const stoppedArpeggio = arpeggio;
      arpeggio = null;
      stoppedArpeggio?.releaseGrid();
    },
  };
}

/** A first step that starts off the grid is shortened so that it ends before the second. */
function getFirstStepIntervalMs(
  timeline: BeatTimeline,
  stepsPerBeat: number,
  startTimeMs: number,
): number {
  const intervalMs = getBeatDurationMs(timeline.tempoBpm) / stepsPerBeat;
  const secondStepIndex = getNextStepIndex(timeline, stepsPerBeat, startTimeMs + intervalMs / 2);
  return Math.min(
    intervalMs,
    getTimeAtBeat(timeline, secondStepIndex / stepsPerBeat) - startTimeMs,
  );
}
