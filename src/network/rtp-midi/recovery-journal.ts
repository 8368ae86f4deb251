import { MODULATION_CONTROLLER } from '../../midi/events';
import type { MidiCommand } from './midi-commands';

// The layouts are those of RFC 6295, section 5 and appendices A.2, A.3 and A.6.

/** Receivers compare sequence numbers modulo 2^16, so an older checkpoint would read as future. */
const MAX_CHECKPOINT_DISTANCE = 32_767;
/** A lost note-on older than this is marked to be skipped, since it would sound out of time. */
const MAX_RECOVERED_NOTE_AGE_MS = 100;

const S_BIT = 0x80;
const Y_BIT = 0x80;
const HAS_CHANNEL_JOURNALS = 0x20;
const HAS_CHAPTER_P = 0x80;
const HAS_CHAPTER_C = 0x40;
const HAS_CHAPTER_N = 0x08;
const CHANNEL_HEADER_LENGTH = 3;
const NOTE_COUNT = 128;

/** LOW 0, HIGH 15. Wireshark misreads a bitfield with fewer octets than there are note logs. */
const FULL_OFF_BITS_RANGE = 0x0f;
/** LOW 15, HIGH 1: no bitfield. */
const EMPTY_OFF_BITS_RANGE = 0xf1;
/** LOW 15, HIGH 0: no bitfield, and a LEN of 127 means 128 note logs. */
const ALL_NOTES_ON_RANGE = 0xf0;

/** Sequence numbers here are extended: they do not wrap at 2^16. */
interface RecoveryJournal {
  /** Call after `encodeJournal` for the same packet: a journal covers only earlier packets. */
  recordCommands: (commands: MidiCommand[], sequenceNumber: number, timeMs: number) => void;
  encodeJournal: (sequenceNumber: number, timeMs: number) => number[];
}

interface LoggedValue {
  value: number;
  sequenceNumber: number;
}

/**
 * Codes the channel's whole state in every journal. All Notes Off is not coded, so that no receiver
 * replays it over held notes; the note-offs that precede it stay in chapter N instead.
 */
export function createRecoveryJournal(firstSequenceNumber: number): RecoveryJournal {
  /** By note, oldest first. `value` is the velocity. */
  const noteOns = new Map<number, LoggedValue & { timeMs: number }>();
  /** One bit per note whose last command was a note-off; the lowest note is the highest bit. */
  const offBits = new DataView(new ArrayBuffer(NOTE_COUNT / 8));
  let program: LoggedValue | null = null;
  let modulation: LoggedValue | null = null;
  let lastNoteOffSequenceNumber: number | null = null;
  let lastCommandSequenceNumber: number | null = null;

  function setOffBit(note: number, isOff: boolean): void {
    const mask = 0x80 >> (note % 8);
    const octet = offBits.getUint8(note >> 3);
    offBits.setUint8(note >> 3, isOff ? octet | mask : octet & ~mask);
  }

  function recordCommand(command: MidiCommand, sequenceNumber: number, timeMs: number): void {
    switch (command.type) {
      case 'noteOn':
        noteOns.set(command.note, { value: command.velocity, sequenceNumber, timeMs });
        setOffBit(command.note, false);
        break;
      case 'noteOff':
        noteOns.delete(command.note);
        setOffBit(command.note, true);
        lastNoteOffSequenceNumber = sequenceNumber;
        break;
      case 'modulation':
        modulation = { value: command.value, sequenceNumber };
        break;
      case 'programChange':
        program = { value: command.program, sequenceNumber };
        break;
      case 'allNotesOff':
        return;
    }
    lastCommandSequenceNumber = sequenceNumber;
  }

  function encodeChapterP(sequenceNumber: number): number[] {
    if (!program) return [];
    return [getSBit(program.sequenceNumber, sequenceNumber) | program.value, 0, 0];
  }

  function encodeChapterC(sequenceNumber: number): number[] {
    if (!modulation) return [];
    const sBit = getSBit(modulation.sequenceNumber, sequenceNumber);
    // The header's LEN is the number of controller logs minus one.
    return [sBit, sBit | MODULATION_CONTROLLER, modulation.value];
  }

  function encodeChapterN(sequenceNumber: number, timeMs: number): number[] {
    const hasOffBits = lastNoteOffSequenceNumber !== null;
    if (noteOns.size === 0 && !hasOffBits) return [];

    const noteLogs = [...noteOns].flatMap(([note, noteOn]) => [
      getSBit(noteOn.sequenceNumber, sequenceNumber) | note,
      (timeMs - noteOn.timeMs <= MAX_RECOVERED_NOTE_AGE_MS ? Y_BIT : 0) | noteOn.value,
    ]);
    const bBit = getSBit(lastNoteOffSequenceNumber, sequenceNumber);
    if (noteOns.size === NOTE_COUNT) return [bBit | 127, ALL_NOTES_ON_RANGE, ...noteLogs];
    if (!hasOffBits) return [bBit | noteOns.size, EMPTY_OFF_BITS_RANGE, ...noteLogs];
    const offOctets = new Uint8Array(offBits.buffer);
    return [bBit | noteOns.size, FULL_OFF_BITS_RANGE, ...noteLogs, ...offOctets];
  }

  return {
    recordCommands(commands, sequenceNumber, timeMs) {
      commands.forEach((command) => recordCommand(command, sequenceNumber, timeMs));
    },
    encodeJournal(sequenceNumber, timeMs) {
      const checkpoint = Math.max(firstSequenceNumber, sequenceNumber - MAX_CHECKPOINT_DISTANCE);
      const checkpointOctets = [(checkpoint >> 8) & 0xff, checkpoint & 0xff];
      if (lastCommandSequenceNumber === null) return [S_BIT, ...checkpointOctets];

      const chapterP = encodeChapterP(sequenceNumber);
      const chapterC = encodeChapterC(sequenceNumber);
      const chapterN = encodeChapterN(sequenceNumber, timeMs);
      const tableOfContents =
        (chapterP.length > 0 ? HAS_CHAPTER_P : 0) |
        (chapterC.length > 0 ? HAS_CHAPTER_C : 0) |
        (chapterN.length > 0 ? HAS_CHAPTER_N : 0);
      const chapters = [...chapterP, ...chapterC, ...chapterN];
      const length = CHANNEL_HEADER_LENGTH + chapters.length;
      const sBit = getSBit(lastCommandSequenceNumber, sequenceNumber);
      const journalHeader = [sBit | HAS_CHANNEL_JOURNALS, ...checkpointOctets];
      const channelHeader = [sBit | (length >> 8), length & 0xff, tableOfContents];
      return [...journalHeader, ...channelHeader, ...chapters];
    },
  };
}

/** An element's S bit is 0 exactly when it codes a command of the preceding packet. */
function getSBit(commandSequenceNumber: number | null, packetSequenceNumber: number): number {
  return commandSequenceNumber === packetSequenceNumber - 1 ? 0 : S_BIT;
}
