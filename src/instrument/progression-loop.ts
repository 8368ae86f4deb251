import { getElement } from '../base/get-element';
import { DEFAULT_VELOCITY } from '../midi/events';
import { STEPS_PER_BEAT } from '../theory/arpeggio-patterns';
import type { Chord } from '../theory/chords';
import { BEATS_PER_BAR, getBeatAtTime } from '../timing/beat-grid';
import type { CancelTimer } from '../timing/clock';
import { START_DELAY_MS } from '../timing/look-ahead';
import { createStepRunner, type Step } from '../timing/step-runner';
import { GATE_RATIO, scheduleArpeggioStep, type ArpeggioStep } from './arpeggio-step';
import type { InstrumentContext } from './instrument-context';
import { createLocalNote } from './local-notes';

/** Block chords start on beats 1 and 3. */
const BLOCK_STEPS_PER_BEAT = 0.5;
/** The loop accompanies a solo, so it plays below the strip's level. */
const LOOP_VELOCITY = Math.round(DEFAULT_VELOCITY * 0.8);

export interface ProgressionLoop {
  /** Gives the steps that have not started new chords, and applies the current settings to them. */
  replaceChords: (chords: readonly Chord[]) => void;
  /** Ends the notes that sound. The loop continues from its next step. */
  releaseNotes: () => void;
  stopLoop: () => void;
}

interface LoopStep {
  barIndex: number;
  noteIds: number[];
  arpeggioStep?: ArpeggioStep;
  cancelNotification?: CancelTimer;
}

/**
 * Plays `initialChords` on the beat grid, one bar each, from the nearest bar line.
 * `onChordDue` is called as each step starts.
 */
export function startProgressionLoop(
  context: InstrumentContext,
  initialChords: readonly Chord[],
  onChordDue: (chordIndex: number, chord: Chord, timeMs: number) => void,
): ProgressionLoop {
  const { clock, output, settings, beatGrid } = context;
  const releaseGrid = beatGrid.acquireGrid(START_DELAY_MS);
  let timeline = beatGrid.getTimeline();
  let firstBarIndex = Math.round(getBeatAtTime(timeline, clock.getTimeMs()) / BEATS_PER_BAR);
  let chords = initialChords;
  let isStopped = false;

  const stepRunner = createStepRunner<LoopStep>(clock, (step) => {
    step.cancelNotification?.();
    step.noteIds.forEach(output.cancelNote);
  });

  function scheduleBlockChord(chord: Chord, { startTimeMs, intervalMs }: Step): number[] {
    return chord.tones.map((tone) => {
      const note = createLocalNote(context, 'chord', tone.note, LOOP_VELOCITY);
      output.scheduleNote({ ...note, startTimeMs, durationMs: intervalMs * GATE_RATIO });
      return note.noteId;
    });
  }

  function scheduleSteps(): void {
    const { arpOn, arpRate } = settings.getSettings();
    const stepsPerBeat = arpOn ? STEPS_PER_BEAT[arpRate] : BLOCK_STEPS_PER_BEAT;

    function scheduleStep(step: Step, previous: LoopStep | undefined): LoopStep {
      const barIndex = Math.floor(step.index / (stepsPerBeat * BEATS_PER_BAR)) - firstBarIndex;
      if (barIndex < 0) return { barIndex, noteIds: [] };

      const chordIndex = barIndex % chords.length;
      const chord = getElement(chords, chordIndex);
      const cancelNotification = clock.startTimeout(
        // After JavaScript was blocked, this timer can outlive its step and the loop.
        () => !isStopped && onChordDue(chordIndex, chord, step.startTimeMs),
        step.startTimeMs - clock.getTimeMs(),
      );
      if (!arpOn) return { barIndex, noteIds: scheduleBlockChord(chord, step), cancelNotification };

      const previousStep = previous?.barIndex === barIndex ? previous.arpeggioStep : undefined;
      const arpeggioStep = scheduleArpeggioStep(context, {
        ...step,
        chord,
        velocity: LOOP_VELOCITY,
        previousStep,
      });
      return { barIndex, noteIds: [arpeggioStep.noteId], arpeggioStep, cancelNotification };
    }

    stepRunner.runSequence({ timeline, stepsPerBeat, scheduleStep });
  }

  /** A jam's timeline numbers its bars differently, and the loop keeps its position through that. */
  function followGrid(): void {
    const timeMs = clock.getTimeMs();
    const previousBeat = getBeatAtTime(timeline, timeMs);
    timeline = beatGrid.getTimeline();
    firstBarIndex += Math.round((getBeatAtTime(timeline, timeMs) - previousBeat) / BEATS_PER_BAR);
    scheduleSteps();
  }

  const unsubscribeFromGrid = beatGrid.subscribe(followGrid);
  scheduleSteps();

  return {
    replaceChords(nextChords) {
      chords = nextChords;
      scheduleSteps();
    },
    releaseNotes() {
      stepRunner.stopSequence();
      scheduleSteps();
    },
    stopLoop() {
      isStopped = true;
      unsubscribeFromGrid();
      stepRunner.stopSequence();
      releaseGrid();
    },
  };
}
