import { getElement } from '../base/get-element';
import { getPatternToneIndex } from '../theory/arpeggio-patterns';
import type { Chord } from '../theory/chords';
import type { Step } from '../timing/step-runner';
import type { InstrumentContext } from './instrument-context';
import { createLocalNote } from './local-notes';

/** The share of a step for which its notes sound. */
export const GATE_RATIO = 0.9;

export interface ArpeggioStep {
  noteId: number;
  /** Steps since the pattern began. */
  stepIndex: number;
  toneIndex: number;
}

interface ArpeggioStepOptions extends Pick<Step, 'startTimeMs' | 'intervalMs'> {
  chord: Chord;
  velocity: number;
  /** `undefined` begins the pattern. */
  previousStep: ArpeggioStep | undefined;
}

export function scheduleArpeggioStep(
  context: InstrumentContext,
  { chord, velocity, previousStep, startTimeMs, intervalMs }: ArpeggioStepOptions,
): ArpeggioStep {
  const stepIndex = previousStep ? previousStep.stepIndex + 1 : 0;
  const toneIndex = getPatternToneIndex(
    context.settings.getSettings().arpPattern,
    {
      stepIndex,
      toneCount: chord.tones.length,
      previousToneIndex: previousStep?.toneIndex ?? null,
    },
    context.random,
  );
  const note = createLocalNote(context, 'chord', getElement(chord.tones, toneIndex).note, velocity);
  context.output.scheduleNote({ ...note, startTimeMs, durationMs: intervalMs * GATE_RATIO });
  return { noteId: note.noteId, stepIndex, toneIndex };
}
