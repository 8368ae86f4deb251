import type { NoteOnEvent, PerformanceEvent } from '../../midi/events';

export interface MonitoredNote extends NoteOnEvent {
  /** The modulation value when the note started. */
  modulation: number;
  isSounding: boolean;
}

export interface EventSummary {
  /** Newest first. */
  notes: MonitoredNote[];
  modulation: number;
  /** Oldest first. */
  modulationValues: number[];
}

const MAX_NOTE_COUNT = 12;

/** `events` are in time order. */
export function summarizeEvents(events: readonly PerformanceEvent[]): EventSummary {
  const notesById = new Map<number, MonitoredNote>();
  const modulationValues: number[] = [];
  let modulation = 0;

  for (const event of events) {
    if (event.type === 'modulation') {
      modulation = event.value;
      modulationValues.push(modulation);
    } else if (event.type === 'noteOn') {
      notesById.set(event.noteId, { ...event, modulation, isSounding: true });
    } else if (event.type === 'noteOff') {
      const note = notesById.get(event.noteId);
      if (note) note.isSounding = false;
    }
  }

  return {
    notes: [...notesById.values()].slice(-MAX_NOTE_COUNT).reverse(),
    modulation,
    modulationValues,
  };
}
