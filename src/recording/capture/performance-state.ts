import type { ChordEvent, ModulationEvent, NoteOnEvent, PerformanceEvent } from '../../midi/events';
import type { Tonality } from '../../theory/scales';
import type { BeatTimeline } from '../../timing/beat-grid';

export interface ContextEvent {
  type: 'context';
  timeMs: number;
  tonality: Tonality;
  tempoBpm: number;
  isArpeggiatorOn: boolean;
  /** The bars that the player hears, or `null` in free time. */
  barTimeline: BeatTimeline | null;
}

export type CapturedEvent = PerformanceEvent | ContextEvent;

/** What the events applied so far leave in effect. */
export interface PerformanceState {
  applyEvent: (event: CapturedEvent) => void;
  getContext: () => ContextEvent | null;
  /** Returns the events that restate this state at `timeMs`, with the held notes last. */
  getStateEvents: (timeMs: number) => CapturedEvent[];
}

export function createPerformanceState(): PerformanceState {
  const heldNotes = new Map<number, NoteOnEvent>();
  let context: ContextEvent | null = null;
  let modulation: ModulationEvent | null = null;
  let chord: ChordEvent | null = null;

  /** An arpeggio step keeps its own start, so that the steps after it stay on the grid. */
  function restateNote(note: NoteOnEvent, timeMs: number): NoteOnEvent {
    return context?.isArpeggiatorOn && note.part === 'chord' ? note : { ...note, timeMs };
  }

  return {
    applyEvent(event) {
      switch (event.type) {
        case 'noteOn':
          heldNotes.set(event.noteId, event);
          break;
        case 'noteOff':
          heldNotes.delete(event.noteId);
          break;
        case 'modulation':
          modulation = event.value === 0 ? null : event;
          break;
        case 'chord':
          chord = event.chord ? event : null;
          break;
        case 'context':
          context = event;
          break;
      }
    },
    getContext: () => context,
    getStateEvents(timeMs) {
      const controlEvents = [context, modulation, chord]
        .filter((event) => event !== null)
        .map((event) => ({ ...event, timeMs }));
      const noteEvents = [...heldNotes.values()]
        .map((note) => restateNote(note, timeMs))
        .sort((first, second) => first.timeMs - second.timeMs);
      return [...controlEvents, ...noteEvents];
    },
  };
}
