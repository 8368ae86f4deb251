import { getElement } from '../base/get-element';
import { TOP_LINE_POSITION } from './clefs';

/** Lengths in this file are in staff spaces, and `x` is a left edge. */
export const NOTEHEAD_WIDTH = 1.3;

export const ACCIDENTAL_WIDTHS = {
  doubleFlat: 1.48,
  flat: 0.81,
  natural: 0.68,
  sharp: 0.98,
  doubleSharp: 1.1,
} as const;
export type AccidentalSign = keyof typeof ACCIDENTAL_WIDTHS;

export interface Accidental {
  sign: AccidentalSign;
  position: number;
  x: number;
}

export interface StackNote<Tone> {
  tone: Tone;
  position: number;
  sign: AccidentalSign | null;
}

export interface Notehead<Tone> {
  tone: Tone;
  position: number;
  x: number;
  accidental: Accidental | null;
}

export interface LedgerLine {
  position: number;
  x: number;
  width: number;
}

export interface NoteStack<Tone> {
  noteheads: Notehead<Tone>[];
  ledgerLines: LedgerLine[];
  left: number;
  right: number;
}

const LEDGER_LINE_EXTENSION = 0.35;
const ACCIDENTAL_GAP = 0.16;
/** The noteheads of a second interlock slightly. */
const SECOND_OFFSET = 1.2;
/** Accidentals a seventh or more apart can share a column. */
const MIN_ACCIDENTAL_DISTANCE = 6;

/** Engraves `notes`, which ascend and have distinct positions, as one chord at `x`. */
export function layOutNoteStack<Tone>(
  notes: readonly StackNote<Tone>[],
  x: number,
): NoteStack<Tone> {
  const { accidentals, left } = layOutAccidentals(notes, x - LEDGER_LINE_EXTENSION);
  const noteheads: Notehead<Tone>[] = [];
  for (const { tone, position } of notes) {
    const below = noteheads.at(-1);
    const isDisplaced = below?.position === position - 1 && below.x === x;
    noteheads.push({
      tone,
      position,
      x: isDisplaced ? x + SECOND_OFFSET : x,
      accidental: accidentals.find((accidental) => accidental.position === position) ?? null,
    });
  }
  const rightmostX = Math.max(x, ...noteheads.map((notehead) => notehead.x));
  return {
    noteheads,
    ledgerLines: layOutLedgerLines(noteheads),
    left,
    right: rightmostX + NOTEHEAD_WIDTH + LEDGER_LINE_EXTENSION,
  };
}

/** Fills columns leftwards from `right` in the engraver's order: highest, lowest, next highest… */
function layOutAccidentals<Tone>(
  notes: readonly StackNote<Tone>[],
  right: number,
): { accidentals: Accidental[]; left: number } {
  const ascending = notes.flatMap(({ sign, position }) => (sign ? [{ sign, position }] : []));
  const columns: Omit<Accidental, 'x'>[][] = [];
  for (let index = 0; index < ascending.length; index++) {
    const depth = Math.floor(index / 2);
    const accidental = getElement(
      ascending,
      index % 2 === 0 ? ascending.length - 1 - depth : depth,
    );
    const freeColumn = columns.find((column) =>
      column.every(
        (other) => Math.abs(other.position - accidental.position) >= MIN_ACCIDENTAL_DISTANCE,
      ),
    );
    if (freeColumn) freeColumn.push(accidental);
    else columns.push([accidental]);
  }

  const accidentals: Accidental[] = [];
  let left = right;
  for (const column of columns) {
    const columnRight = left - ACCIDENTAL_GAP;
    for (const accidental of column) {
      const x = columnRight - ACCIDENTAL_WIDTHS[accidental.sign];
      accidentals.push({ ...accidental, x });
      left = Math.min(left, x);
    }
  }
  return { accidentals, left };
}

function layOutLedgerLines<Tone>(noteheads: readonly Notehead<Tone>[]): LedgerLine[] {
  const ledgerLines: LedgerLine[] = [];
  for (const [edgePosition, direction] of [
    [0, -1],
    [TOP_LINE_POSITION, 1],
  ] as const) {
    for (let position = edgePosition + 2 * direction; ; position += 2 * direction) {
      // A ledger line spans every notehead on it or beyond it.
      const offsets = noteheads
        .filter((notehead) => (notehead.position - position) * direction >= 0)
        .map((notehead) => notehead.x);
      if (offsets.length === 0) break;
      const x = Math.min(...offsets) - LEDGER_LINE_EXTENSION;
      const right = Math.max(...offsets) + NOTEHEAD_WIDTH + LEDGER_LINE_EXTENSION;
      ledgerLines.push({ position, x, width: right - x });
    }
  }
  return ledgerLines;
}
