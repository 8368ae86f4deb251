import type { Notifier } from '../../notifications/notifier';
import type { CancelTimer, Clock } from '../../timing/clock';
import { MAX_RECORDING_DURATION_MS, type Take } from '../recording';
import type { RecordingRepository } from '../recording-repository';
import { createEventTranscriber } from './event-transcriber';
import type { PerformanceCapture } from './performance-capture';

export interface SessionDependencies {
  clock: Clock;
  createUuid: () => string;
  notifier: Notifier;
  capture: PerformanceCapture;
  repository: RecordingRepository;
}

export interface SessionOptions {
  /** Whether the events are written to the database each second, so that they survive a crash. */
  isPersisted: boolean;
  onSecondElapsed: (elapsedSeconds: number) => void;
  onLimitReached: () => void;
}

/** One run of the recorder, from Rec to stop. */
export interface RecordingSession {
  /** Stops capturing and closes the held notes. A take without a note has no events. */
  finishTake: () => Take;
}

export function startRecordingSession(
  { clock, createUuid, notifier, capture, repository }: SessionDependencies,
  options: SessionOptions,
): RecordingSession {
  const startTimeMs = clock.getTimeMs();
  const transcriber = createEventTranscriber();
  const take: Take = {
    id: createUuid(),
    createdAtEpochMs: clock.getEpochMs(),
    events: transcriber.events,
    storedEventCount: 0,
  };
  let cancelTimer: CancelTimer;
  let isWriting = false;
  let hasWriteFailed = false;

  /** Time zero can be a bar line before Rec was tapped; the limit counts from the earlier of the two. */
  function getLimitTimeMs(): number {
    const originMs = transcriber.getOriginMs() ?? startTimeMs;
    return Math.min(originMs, startTimeMs) + MAX_RECORDING_DURATION_MS;
  }

  async function writeNewEvents(): Promise<void> {
    const originMs = transcriber.getOriginMs();
    if (originMs === null || isWriting) return;
    isWriting = true;
    try {
      await repository.appendEvents(take, Math.round(clock.getTimeMs() - originMs));
    } catch (cause) {
      if (!hasWriteFailed) {
        notifier.showNotification({
          kind: 'error',
          message: 'This recording isn’t being saved.',
          detail: 'Storage may be full. Keep the app open and nothing is lost.',
          cause,
        });
      }
      hasWriteFailed = true;
    } finally {
      isWriting = false;
    }
  }

  function scheduleNextSecond(elapsedSeconds: number): void {
    const dueTimeMs = Math.min(startTimeMs + (elapsedSeconds + 1) * 1000, getLimitTimeMs());
    cancelTimer = clock.startTimeout(() => {
      // A timer can fire a fraction of a millisecond early.
      const timeMs = Math.max(clock.getTimeMs(), dueTimeMs);
      if (timeMs >= getLimitTimeMs()) return options.onLimitReached();
      const nextSeconds = Math.max(Math.floor((timeMs - startTimeMs) / 1000), elapsedSeconds + 1);
      options.onSecondElapsed(nextSeconds);
      if (options.isPersisted) void writeNewEvents();
      scheduleNextSecond(nextSeconds);
    }, dueTimeMs - clock.getTimeMs());
  }

  capture.getStateEvents().forEach(transcriber.addEvent);
  const unsubscribe = capture.subscribe((event) => {
    if (event.timeMs <= getLimitTimeMs()) transcriber.addEvent(event);
  });
  scheduleNextSecond(0);

  return {
    finishTake() {
      capture.flushDueEvents();
      unsubscribe();
      cancelTimer();
      transcriber.closeOpenNotes(Math.min(clock.getTimeMs(), getLimitTimeMs()));
      return take;
    },
  };
}
