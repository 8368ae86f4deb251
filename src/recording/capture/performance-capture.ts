import { createEmitter, type Subscribe } from '../../base/emitter';
import { LOCAL_CHANNEL } from '../../midi/events';
import type { SettingsStore } from '../../settings/settings-store';
import type { BeatGrid } from '../../timing/beat-grid';
import type { Clock } from '../../timing/clock';
import type { Scheduler } from '../../timing/scheduler';
import { createPerformanceState, type CapturedEvent, type ContextEvent } from './performance-state';

export interface CaptureDependencies {
  clock: Clock;
  scheduler: Scheduler;
  settings: SettingsStore;
  beatGrid: BeatGrid;
}

/** One time-ordered stream of what this device's player plays, and of the context it is played in. */
export interface PerformanceCapture {
  subscribe: Subscribe<CapturedEvent>;
  /** Returns the events that restate, at the current time, the context and what is held. */
  getStateEvents: () => CapturedEvent[];
  /** Emits the arpeggio steps that are due and whose timer has not fired yet. */
  flushDueEvents: () => void;
}

export function createPerformanceCapture(dependencies: CaptureDependencies): PerformanceCapture {
  const { clock, scheduler, settings, beatGrid } = dependencies;
  const events = createEmitter<CapturedEvent>();
  const performanceState = createPerformanceState();

  function createContextEvent(): ContextEvent {
    const { key, scale, tempo, arpOn } = settings.getSettings();
    return {
      type: 'context',
      timeMs: clock.getTimeMs(),
      tonality: { key, scale },
      tempoBpm: tempo,
      isArpeggiatorOn: arpOn,
      barTimeline: beatGrid.hasBars() ? beatGrid.getTimeline() : null,
    };
  }

  function captureEvent(event: CapturedEvent): void {
    performanceState.applyEvent(event);
    events.emit(event);
  }

  function captureContext(): void {
    scheduler.flushDueEvents();
    captureEvent(createContextEvent());
  }

  captureContext();
  settings.subscribe(captureContext);
  beatGrid.subscribe(captureContext);
  scheduler.subscribe((event) => {
    if (event.type === 'chord' || event.channel === LOCAL_CHANNEL) captureEvent(event);
  });

  return {
    subscribe: events.subscribe,
    getStateEvents() {
      captureContext();
      return performanceState.getStateEvents(clock.getTimeMs());
    },
    flushDueEvents: scheduler.flushDueEvents,
  };
}
