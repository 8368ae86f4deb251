import { Note } from 'tonal';
import { getElement } from '../base/get-element';
import { chooseClef, getStaffPosition, type Clef } from './clefs';
import { getSignatureAlteration, getSignatureSharpCount } from './key-signature';
import type { SpelledNote } from './note-names';
import {
  ACCIDENTAL_WIDTHS,
  layOutNoteStack,
  NOTEHEAD_WIDTH,
  type Accidental,
  type AccidentalSign,
  type LedgerLine,
  type Notehead,
  type NoteStack,
  type StackNote,
} from './note-stack';
import type { Tonality } from './scales';

/** Lengths are in staff spaces from the staff's left end. */
export interface StaffLayout<Tone> {
  clef: Clef;
  keySignature: Accidental[];
  noteheads: Notehead<Tone>[];
  ledgerLines: LedgerLine[];
  width: number;
}

export const CLEF_X = 0.5;
export const CLEF_WIDTH = 2.66;
const GROUP_GAP = 0.6;
/** Keeps a note's accidental from reading as part of the key signature. */
const NOTE_GAP = 0.9;
const SIGNATURE_GAP = 0.1;

/** In the treble clef; the bass clef's are a line lower. */
const SHARP_POSITIONS = [8, 5, 9, 6, 3, 7, 4];
const FLAT_POSITIONS = [4, 7, 3, 6, 2, 5, 1];

/** Indexed by alteration + 2. */
const SIGNS: readonly AccidentalSign[] = ['doubleFlat', 'flat', 'natural', 'sharp', 'doubleSharp'];

/** Engraves `tones` as one chord on a staff that is `minWidth` wide, or wider if they need it. */
export function layOutStaff<Tone extends SpelledNote>(
  tones: readonly Tone[],
  tonality: Tonality,
  minWidth: number,
): StaffLayout<Tone> {
  const clef = chooseClef(tones);
  const sharpCount = getSignatureSharpCount(tonality);
  const { keySignature, right: signatureRight } = layOutKeySignature(sharpCount, clef);

  const notes = [...tones]
    .sort((first, second) => first.note - second.note)
    .filter((tone, index, sortedTones) => tone.note !== sortedTones[index - 1]?.note)
    .map((tone) => ({
      tone,
      position: getStaffPosition(tone, clef),
      sign: chooseSign(tone, tones, sharpCount),
    }));

  // Notes are centred in the space after the key signature, as far as their accidentals allow.
  const extent = layOutNotes(notes, 0);
  const centeredX = (signatureRight + minWidth - NOTEHEAD_WIDTH) / 2;
  const minX = signatureRight + NOTE_GAP - extent.left;
  const maxX = minWidth - GROUP_GAP - extent.right;
  const x = Math.max(minX, Math.min(centeredX, maxX));
  const { noteheads, ledgerLines } = layOutNotes(notes, x);
  return { clef, keySignature, noteheads, ledgerLines, width: minWidth + Math.max(0, x - maxX) };
}

function layOutKeySignature(
  sharpCount: number,
  clef: Clef,
): { keySignature: Accidental[]; right: number } {
  const sign = sharpCount > 0 ? 'sharp' : 'flat';
  const positions = (sharpCount > 0 ? SHARP_POSITIONS : FLAT_POSITIONS).slice(
    0,
    Math.abs(sharpCount),
  );
  const left = CLEF_X + CLEF_WIDTH + GROUP_GAP;
  const advance = ACCIDENTAL_WIDTHS[sign] + SIGNATURE_GAP;
  return {
    keySignature: positions.map((position, index) => ({
      sign,
      position: clef.sign === 'bass' ? position - 2 : position,
      x: left + index * advance,
    })),
    right: left + positions.length * advance,
  };
}

/** A note that follows the signature still takes its sign beside another form of its letter. */
function chooseSign(
  tone: SpelledNote,
  tones: readonly SpelledNote[],
  sharpCount: number,
): AccidentalSign | null {
  const { letter, alt: alteration } = Note.get(tone.name);
  const isAmbiguous = tones.some(({ name }) => name.startsWith(letter) && name !== tone.name);
  const followsSignature = alteration === getSignatureAlteration(sharpCount, letter);
  return followsSignature && !isAmbiguous ? null : getElement(SIGNS, alteration + 2);
}

/** Where two notes share a position (G♭ and G), the higher follows the chord with its own sign. */
function layOutNotes<Tone>(notes: readonly StackNote<Tone>[], x: number): NoteStack<Tone> {
  const unisonNotes = notes.filter((note, index) => note.position === notes[index - 1]?.position);
  const stack = layOutNoteStack(
    notes.filter((note) => !unisonNotes.includes(note)),
    x,
  );
  if (unisonNotes.length === 0) return stack;

  const unisonStack = layOutNoteStack(
    unisonNotes,
    stack.right - layOutNoteStack(unisonNotes, 0).left,
  );
  return {
    noteheads: [...stack.noteheads, ...unisonStack.noteheads],
    ledgerLines: [...stack.ledgerLines, ...unisonStack.ledgerLines],
    left: stack.left,
    right: unisonStack.right,
  };
}
