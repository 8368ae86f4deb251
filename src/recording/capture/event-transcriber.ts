import type { NoteOnEvent } from '../../midi/events';
import {
  BEATS_PER_BAR,
  getBeatAtTime,
  getTimeAtBeat,
  type BeatTimeline,
} from '../../timing/beat-grid';
import type { RecordedEvent } from '../recording';
import { createPerformanceState, type CapturedEvent, type ContextEvent } from './performance-state';

/** A first note less than a thirty-second note early counts as on the bar line. */
const EARLY_TOLERANCE_BEATS = 1 / 8;

/** Turns captured events into a recording's events, which count from its time zero. */
export interface EventTranscriber {
  /** Empty until the first note. */
  events: RecordedEvent[];
  addEvent: (event: CapturedEvent) => void;
  /** Time zero on the monotonic clock, or `null` until the first note. */
  getOriginMs: () => number | null;
  closeOpenNotes: (timeMs: number) => void;
}

export function createEventTranscriber(): EventTranscriber {
  const events: RecordedEvent[] = [];
  const stateBeforeFirstNote = createPerformanceState();
  const openNotes = new Map<number, NoteOnEvent>();
  let originMs: number | null = null;
  let lastTimeMs = 0;
  let lastProgram: number | null = null;
  let lastContext: ContextEvent | null = null;

  function transcribeContext(context: ContextEvent, timeMs: number): void {
    const { tempoBpm, tonality } = context;
    if (tempoBpm !== lastContext?.tempoBpm) events.push({ type: 'tempo', timeMs, value: tempoBpm });
    if (
      tonality.key !== lastContext?.tonality.key ||
      tonality.scale !== lastContext.tonality.scale
    ) {
      events.push({ type: 'key', timeMs, tonality });
    }
    lastContext = context;
  }

  function transcribeNoteOn(event: NoteOnEvent, timeMs: number): void {
    const { part, note, velocity, program } = event;
    if (program !== lastProgram) events.push({ type: 'program', timeMs, value: program });
    lastProgram = program;
    openNotes.set(event.noteId, event);
    events.push({ type: 'on', timeMs, part, note, velocity });
  }

  function transcribeEvent(event: CapturedEvent, timeMs: number): void {
    switch (event.type) {
      case 'context':
        transcribeContext(event, timeMs);
        break;
      case 'noteOn':
        transcribeNoteOn(event, timeMs);
        break;
      case 'noteOff':
        if (openNotes.delete(event.noteId)) {
          events.push({ type: 'off', timeMs, part: event.part, note: event.note });
        }
        break;
      case 'modulation':
        events.push({ type: 'cc', timeMs, value: event.value });
        break;
      case 'chord':
        events.push({ type: 'chord', timeMs, chord: event.chord });
        break;
    }
  }

  function addEvent(event: CapturedEvent): void {
    if (originMs === null) {
      if (event.type !== 'noteOn') return stateBeforeFirstNote.applyEvent(event);
      originMs = findOriginMs(event.timeMs, stateBeforeFirstNote.getContext()?.barTimeline ?? null);
      for (const stateEvent of stateBeforeFirstNote.getStateEvents(event.timeMs)) {
        if (stateEvent.type === 'context') transcribeEvent(stateEvent, 0);
        else addEvent(stateEvent);
      }
    }
    lastTimeMs = Math.max(lastTimeMs, Math.round(event.timeMs - originMs));
    transcribeEvent(event, lastTimeMs);
  }

  return {
    events,
    addEvent,
    getOriginMs: () => originMs,
    closeOpenNotes(timeMs) {
      for (const note of [...openNotes.values()]) addEvent({ ...note, type: 'noteOff', timeMs });
    },
  };
}

function findOriginMs(firstNoteTimeMs: number, barTimeline: BeatTimeline | null): number {
  if (!barTimeline) return firstNoteTimeMs;
  const beat = getBeatAtTime(barTimeline, firstNoteTimeMs);
  const barIndex = Math.ceil((beat + EARLY_TOLERANCE_BEATS) / BEATS_PER_BAR) - 1;
  return getTimeAtBeat(barTimeline, barIndex * BEATS_PER_BAR);
}
