import { getBeatDurationMs, getNextStepIndex, getTimeAtBeat, type BeatTimeline } from './beat-grid';
import type { CancelTimer, Clock } from './clock';
import { LOOK_AHEAD_MS, REFILL_INTERVAL_MS } from './look-ahead';

/** Bounds the commands that one JavaScript turn sends to the audio thread's fixed-size queue. */
const MAX_STEPS_PER_REFILL = 2;
/** A step that JavaScript reaches later than this is skipped rather than played off the beat. */
const MAX_LATENESS_MS = 10;

export interface Step {
  /** Counted from beat 0 of the timeline. */
  index: number;
  startTimeMs: number;
  intervalMs: number;
}

export interface StepSequence<Value> {
  timeline: BeatTimeline;
  stepsPerBeat: number;
  /** The start of a step that the caller has just played off the grid. */
  previousStartTimeMs?: number;
  /** Schedules the step. Its result goes to `cancelStep`, and to the next step as `previousValue`. */
  scheduleStep: (step: Step, previousValue: Value | undefined) => Value;
}

/** Keeps the steps of a repeating pattern scheduled one look-ahead in advance. */
export interface StepRunner<Value> {
  /**
   * Cancels the steps that have not started and continues with `sequence`, from its first grid line
   * that is at least half a step after the previous step.
   */
  runSequence: (sequence: StepSequence<Value>) => void;
  /** Cancels every step, the one that is sounding included. */
  stopSequence: () => void;
}

interface ScheduledStep<Value> {
  startTimeMs: number;
  endTimeMs: number;
  value: Value;
}

export function createStepRunner<Value>(
  clock: Clock,
  cancelStep: (value: Value) => void,
): StepRunner<Value> {
  /** In time order: the steps that have not ended, and always the last one that started. */
  let steps: ScheduledStep<Value>[] = [];
  let cancelRefill: CancelTimer | null = null;

  function cancelStepsAfter(timeMs: number): void {
    cancelRefill?.();
    const cancelledSteps = steps.filter((step) => step.startTimeMs > timeMs);
    steps = steps.filter((step) => step.startTimeMs <= timeMs);
    cancelledSteps.forEach((step) => cancelStep(step.value));
  }

  function runSequence(sequence: StepSequence<Value>): void {
    cancelStepsAfter(clock.getTimeMs());

    const { timeline, stepsPerBeat, scheduleStep } = sequence;
    const intervalMs = getBeatDurationMs(timeline.tempoBpm) / stepsPerBeat;
    const previousStartTimeMs = Math.max(
      sequence.previousStartTimeMs ?? -Infinity,
      steps.at(-1)?.startTimeMs ?? -Infinity,
    );
    let index = getNextStepIndex(timeline, stepsPerBeat, previousStartTimeMs + intervalMs / 2);

    function refillSteps(): void {
      const timeMs = clock.getTimeMs();
      const lastStartedStep = steps.filter((step) => step.startTimeMs <= timeMs).at(-1);
      steps = steps.filter((step) => step.endTimeMs > timeMs || step === lastStartedStep);
      index = Math.max(index, getNextStepIndex(timeline, stepsPerBeat, timeMs - MAX_LATENESS_MS));

      for (let count = 0; count < MAX_STEPS_PER_REFILL; count += 1) {
        const startTimeMs = getTimeAtBeat(timeline, index / stepsPerBeat);
        if (startTimeMs > timeMs + LOOK_AHEAD_MS) return;
        const value = scheduleStep({ index, startTimeMs, intervalMs }, steps.at(-1)?.value);
        steps.push({ startTimeMs, endTimeMs: startTimeMs + intervalMs, value });
        index += 1;
      }
    }

    cancelRefill = clock.startInterval(refillSteps, REFILL_INTERVAL_MS);
    refillSteps();
  }

  return { runSequence, stopSequence: () => cancelStepsAfter(-Infinity) };
}
