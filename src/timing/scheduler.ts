import { createEmitter, type Subscribe, type Unsubscribe } from '../base/emitter';
import type { ChordEvent, NoteOffEvent, NoteOnEvent, PerformanceEvent } from '../midi/events';
import type { NoteOutput } from '../midi/note-output';
import type { CancelTimer, Clock } from './clock';

/** Routes what the instrument plays. The sound output always receives a call first. */
export interface Scheduler extends NoteOutput {
  /** Receives every event when it is due, in time order; a scheduled note arrives as an on and an off. */
  subscribe: Subscribe<PerformanceEvent>;
  /** Adds an output that receives scheduled notes ahead of time, and their cancellations. */
  addOutput: (output: NoteOutput) => Unsubscribe;
  /** While `false`, the sound output starts no note. Notes that it has started still end. */
  setLocalSoundEnabled: (isEnabled: boolean) => void;
  /** Delivers what is due now, without waiting for the timer. */
  flushDueEvents: () => void;
  /** The chord of the latest chord event, for a listener that starts while one is sounding. */
  getCurrentChord: () => ChordEvent['chord'];
}

export function createScheduler(clock: Clock, soundOutput: NoteOutput): Scheduler {
  const dueEvents = createEmitter<PerformanceEvent>();
  const additionalOutputs = new Set<NoteOutput>();
  /** Sorted by `timeMs`. It holds one look-ahead of notes, so linear searches are short. */
  let pendingEvents: (NoteOnEvent | NoteOffEvent)[] = [];
  let cancelTimer: CancelTimer | null = null;
  let isLocalSoundEnabled = true;
  let currentChord: ChordEvent['chord'] = null;

  function emitEventsUntil(timeMs: number): void {
    for (let event = pendingEvents[0]; event && event.timeMs <= timeMs; event = pendingEvents[0]) {
      pendingEvents.shift();
      dueEvents.emit(event);
    }
  }

  function flushDueEvents(): void {
    emitEventsUntil(clock.getTimeMs());
    cancelTimer?.();
    const nextEvent = pendingEvents[0];
    cancelTimer = nextEvent
      ? clock.startTimeout(flushDueEvents, nextEvent.timeMs - clock.getTimeMs())
      : null;
  }

  return {
    sendEvent(event) {
      if (isLocalSoundEnabled || event.type !== 'noteOn') soundOutput.sendEvent(event);
      additionalOutputs.forEach((output) => output.sendEvent(event));
      emitEventsUntil(event.timeMs);
      if (event.type === 'chord') currentChord = event.chord;
      dueEvents.emit(event);
    },
    scheduleNote(scheduledNote) {
      if (isLocalSoundEnabled) soundOutput.scheduleNote(scheduledNote);
      additionalOutputs.forEach((output) => output.scheduleNote(scheduledNote));

      const { startTimeMs, durationMs, velocity, program, ...identity } = scheduledNote;
      pendingEvents.push(
        { type: 'noteOn', timeMs: startTimeMs, velocity, program, ...identity },
        { type: 'noteOff', timeMs: startTimeMs + durationMs, ...identity },
      );
      pendingEvents.sort((first, second) => first.timeMs - second.timeMs);
      flushDueEvents();
    },
    cancelNote(noteId) {
      soundOutput.cancelNote(noteId);
      additionalOutputs.forEach((output) => output.cancelNote(noteId));

      const timeMs = clock.getTimeMs();
      emitEventsUntil(timeMs);
      const nextEventOfNote = pendingEvents.find((event) => event.noteId === noteId);
      pendingEvents = pendingEvents.filter((event) => event.noteId !== noteId);
      if (nextEventOfNote?.type === 'noteOff') dueEvents.emit({ ...nextEventOfNote, timeMs });
    },
    subscribe: dueEvents.subscribe,
    addOutput(output) {
      additionalOutputs.add(output);
      return () => void additionalOutputs.delete(output);
    },
    setLocalSoundEnabled(isEnabled) {
      isLocalSoundEnabled = isEnabled;
    },
    flushDueEvents,
    getCurrentChord: () => currentChord,
  };
}
