import { ALL_NOTES_OFF_CONTROLLER, MODULATION_CONTROLLER } from '../../midi/events';

/** Every command is on MIDI channel 1. */
export type MidiCommand =
  | { type: 'noteOn'; note: number; velocity: number }
  | { type: 'noteOff'; note: number }
  | { type: 'modulation'; value: number }
  | { type: 'programChange'; program: number }
  | { type: 'allNotesOff' };

const NOTE_OFF_STATUS = 0x80;
const NOTE_ON_STATUS = 0x90;
const CONTROL_CHANGE_STATUS = 0xb0;
const PROGRAM_CHANGE_STATUS = 0xc0;
/** MIDI's value for an instrument that does not measure release velocity. */
const DEFAULT_RELEASE_VELOCITY = 64;

export function encodeMidiCommand(command: MidiCommand): number[] {
  switch (command.type) {
    case 'noteOn':
      return [NOTE_ON_STATUS, command.note, command.velocity];
    case 'noteOff':
      return [NOTE_OFF_STATUS, command.note, DEFAULT_RELEASE_VELOCITY];
    case 'modulation':
      return [CONTROL_CHANGE_STATUS, MODULATION_CONTROLLER, command.value];
    case 'programChange':
      return [PROGRAM_CHANGE_STATUS, command.program];
    case 'allNotesOff':
      return [CONTROL_CHANGE_STATUS, ALL_NOTES_OFF_CONTROLLER, 0];
  }
}
