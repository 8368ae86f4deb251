import type { MidiEvent } from 'midi-file';
import { MODULATION_CONTROLLER } from '../../midi/events';
import { createUnisonMerger } from '../../midi/unison-merger';
import type { Sequence, SequenceNote } from '../sequence';
import { convertTimeToTick, type TickedEvent } from './midi-ticks';

interface NoteBoundary {
  tick: number;
  type: 'noteOn' | 'noteOff';
  note: SequenceNote;
}

/** Notes and program changes. Ons and offs alternate per pitch, and a note lasts at least 1 tick. */
export function* createNoteEvents(
  sequence: Sequence,
  notes: readonly SequenceNote[],
  channel: number,
): Generator<TickedEvent> {
  const unisonMerger = createUnisonMerger();
  const lastOnTicks = new Map<number, number>();
  let programNumber = notes[0]?.program;
  if (programNumber === undefined) return;
  yield { tick: 0, event: { deltaTime: 0, type: 'programChange', channel, programNumber } };

  for (const { tick, type, note } of createNoteBoundaries(sequence, notes)) {
    const messageTypes = unisonMerger.mergeMessage({ type, note: note.note });
    if (type === 'noteOn') {
      // Striking a pitch again within its first tick would leave a note of no length.
      if (lastOnTicks.get(note.note) === tick) continue;
      lastOnTicks.set(note.note, tick);
    }
    for (const messageType of messageTypes) {
      if (messageType === 'noteOn' && note.program !== programNumber) {
        programNumber = note.program;
        yield { tick, event: { deltaTime: 0, type: 'programChange', channel, programNumber } };
      }
      const velocity = messageType === 'noteOn' ? note.velocity : 0;
      yield {
        tick,
        event: { deltaTime: 0, type: messageType, channel, noteNumber: note.note, velocity },
      };
    }
  }
}

/** Modulation up to the last note's end, where it returns to 0. */
export function* createModulationEvents(
  { modulations, tempoMap, durationMs }: Sequence,
  channel: number,
): Generator<TickedEvent> {
  function createEvent(timeMs: number, value: number): TickedEvent {
    const controllerType = MODULATION_CONTROLLER;
    const event: MidiEvent = { deltaTime: 0, type: 'controller', channel, controllerType, value };
    return { tick: convertTimeToTick(tempoMap, timeMs), event };
  }

  let lastValue = 0;
  for (const { timeMs, value } of modulations) {
    if (timeMs >= durationMs) break;
    lastValue = value;
    yield createEvent(timeMs, value);
  }
  if (lastValue !== 0) yield createEvent(durationMs, 0);
}

/** Yields starts and ends in tick order. At one tick, the ends come first. */
function* createNoteBoundaries(
  { tempoMap }: Sequence,
  notes: readonly SequenceNote[],
): Generator<NoteBoundary> {
  /** In tick order. It holds only the notes that sound at once. */
  const pendingOffs: NoteBoundary[] = [];
  for (const note of notes) {
    const tick = convertTimeToTick(tempoMap, note.timeMs);
    for (let off = pendingOffs[0]; off && off.tick <= tick; off = pendingOffs[0]) {
      pendingOffs.shift();
      yield off;
    }
    yield { tick, type: 'noteOn', note };

    const endTick = Math.max(convertTimeToTick(tempoMap, note.endTimeMs), tick + 1);
    const index = pendingOffs.findLastIndex((off) => off.tick <= endTick) + 1;
    pendingOffs.splice(index, 0, { tick: endTick, type: 'noteOff', note });
  }
  yield* pendingOffs;
}
