import { createEmitter, type Subscribe } from '../base/emitter';
import type { PerformanceEvent } from './events';

const MAX_EVENT_COUNT = 200;

/** The latest events that the instrument sent, for the MIDI monitor. */
export interface EventHistory {
  /** Oldest first. Returns the same array until an event arrives. */
  getEvents: () => readonly PerformanceEvent[];
  subscribe: Subscribe<void>;
}

export function createEventHistory(subscribeToEvents: Subscribe<PerformanceEvent>): EventHistory {
  const changes = createEmitter();
  const events: PerformanceEvent[] = [];
  let snapshot: PerformanceEvent[] | null = null;

  subscribeToEvents((event) => {
    events.push(event);
    if (events.length > MAX_EVENT_COUNT) events.shift();
    snapshot = null;
    changes.emit();
  });

  return { getEvents: () => (snapshot ??= [...events]), subscribe: changes.subscribe };
}
