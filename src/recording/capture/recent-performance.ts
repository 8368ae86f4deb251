import { proxy } from 'valtio/vanilla';
import type { Notifier } from '../../notifications/notifier';
import type { Clock } from '../../timing/clock';
import { findIndexAtTime } from '../find-index-at-time';
import { processInSlices } from '../process-in-slices';
import type { Take } from '../recording';
import { createEventTranscriber } from './event-transcriber';
import type { PerformanceCapture } from './performance-capture';
import { createPerformanceState, type CapturedEvent } from './performance-state';

const WINDOW_DURATION_MS = 2 * 60_000;
const EVICTION_INTERVAL_MS = 5000;

export interface RecentPerformanceDependencies {
  clock: Clock;
  createUuid: () => string;
  notifier: Notifier;
  capture: PerformanceCapture;
  saveTake: (take: Take) => Promise<void>;
}

/** The last two minutes of playing. They stay in memory unless the user keeps them. */
export interface RecentPerformance {
  /** A valtio proxy. */
  state: Readonly<{ hasNotes: boolean }>;
  /** Saves the buffer as a recording and empties it. */
  keepRecentPerformance: () => Promise<void>;
}

export function createRecentPerformance(
  dependencies: RecentPerformanceDependencies,
): RecentPerformance {
  const { clock, createUuid, notifier, capture, saveTake } = dependencies;
  const state = proxy({ hasNotes: false });
  const stateAtWindowStart = createPerformanceState();
  const bufferedEvents: CapturedEvent[] = [];
  let lastKeepTimeMs = -Infinity;
  let isEvictionScheduled = false;

  function evictOldestEvents(eventCount: number): void {
    bufferedEvents.splice(0, eventCount).forEach(stateAtWindowStart.applyEvent);
    state.hasNotes = bufferedEvents.some(({ type }) => type === 'noteOn' || type === 'noteOff');
  }

  function evictExpiredEvents(): void {
    evictOldestEvents(findIndexAtTime(bufferedEvents, clock.getTimeMs() - WINDOW_DURATION_MS) + 1);
  }

  function scheduleEviction(): void {
    isEvictionScheduled = true;
    clock.startTimeout(() => {
      isEvictionScheduled = false;
      evictExpiredEvents();
      if (bufferedEvents.length > 0) scheduleEviction();
    }, EVICTION_INTERVAL_MS);
  }

  capture.getStateEvents().forEach(stateAtWindowStart.applyEvent);
  capture.subscribe((event) => {
    bufferedEvents.push(event);
    if (event.type === 'noteOn') state.hasNotes = true;
    if (!isEvictionScheduled) scheduleEviction();
  });

  return {
    state,
    async keepRecentPerformance() {
      capture.flushDueEvents();
      evictExpiredEvents();
      const endTimeMs = clock.getTimeMs();
      const startTimeMs = Math.max(endTimeMs - WINDOW_DURATION_MS, lastKeepTimeMs);
      const windowEvents = stateAtWindowStart.getStateEvents(startTimeMs).concat(bufferedEvents);
      evictOldestEvents(bufferedEvents.length);
      lastKeepTimeMs = endTimeMs;

      const transcriber = createEventTranscriber();
      await processInSlices(clock, windowEvents, transcriber.addEvent);
      transcriber.closeOpenNotes(endTimeMs);
      const { events } = transcriber;
      if (events.length === 0) {
        notifier.showNotification({
          kind: 'info',
          message: 'Nothing played in the last two minutes.',
        });
        return;
      }
      const createdAtEpochMs = clock.getEpochMs();
      await saveTake({ id: createUuid(), createdAtEpochMs, events, storedEventCount: 0 });
    },
  };
}
