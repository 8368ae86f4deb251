import {
  createNoteId,
  LOCAL_CHANNEL,
  type NoteAttack,
  type NoteIdentity,
  type Part,
} from '../midi/events';
import type { InstrumentContext } from './instrument-context';

/** Describes a new note of this device's instrument, in its current sound. */
export function createLocalNote(
  { settings }: InstrumentContext,
  part: Part,
  note: number,
  velocity: number,
): NoteAttack {
  const program = settings.getSettings().instrumentPreset;
  return { noteId: createNoteId(), channel: LOCAL_CHANNEL, part, note, velocity, program };
}

export function sendNoteOn(
  { output }: InstrumentContext,
  attack: NoteAttack,
  timeMs: number,
): void {
  output.sendEvent({ type: 'noteOn', timeMs, ...attack });
}

export function sendNoteOff(
  { output }: InstrumentContext,
  { noteId, channel, part, note }: NoteIdentity,
  timeMs: number,
): void {
  output.sendEvent({ type: 'noteOff', timeMs, noteId, channel, part, note });
}
