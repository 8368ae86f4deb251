import { getElement } from '../base/get-element';
import { buildChord, MAX_CHORD_OCTAVE, type Chord, type ChordSpecification } from './chords';
import { getTonicNote } from './scales';
import { arrangeTones } from './voicing';

const MAX_MIDI_NOTE = 127;

/**
 * The range of a chord's mean pitch, in semitones from that of the same chord shape on the tonic.
 * Unsmoothed chords span 0..11; the margin below admits B–D–G after C–E–G.
 */
const MIN_REGISTER_OFFSET = -4;
const MAX_REGISTER_OFFSET = 11.5;

const OCTAVE_OFFSETS = [0, -1, 1, -2];

/**
 * Returns `target` in the inversion and octave whose notes are nearest those of `previous`, among
 * those in the register of `target`. Pass `null` after the player changes that register.
 */
export function chooseSmoothChord(target: ChordSpecification, previous: Chord | null): Chord {
  if (previous === null) return buildChord(target);

  const { tones } = buildChord({ ...target, inversion: 0, voicing: 'close' });
  const arrangeNotes = (inversion: number): number[] =>
    arrangeTones(tones, inversion, target.voicing).map((tone) => tone.note);
  const previousNotes = previous.tones.map((tone) => tone.note);
  const targetNotes = arrangeNotes(target.inversion);
  const rootStep = getElement(tones, 0).note - getTonicNote(target.key, target.octave);
  const tonicMeanPitch = getMeanPitch(targetNotes) - rootStep;

  let nearestSpecification = target;
  let nearestMovement = measureMovement(previousNotes, targetNotes);
  for (let inversion = 0; inversion < tones.length; inversion++) {
    const invertedNotes = arrangeNotes(inversion);
    for (const octaveOffset of OCTAVE_OFFSETS) {
      const octave = target.octave + octaveOffset;
      const registerOffset = getMeanPitch(invertedNotes) + 12 * octaveOffset - tonicMeanPitch;
      if (registerOffset < MIN_REGISTER_OFFSET || registerOffset > MAX_REGISTER_OFFSET) continue;

      const notes = invertedNotes.map((note) => note + 12 * octaveOffset);
      if (octave < 0 || octave > MAX_CHORD_OCTAVE || Math.max(...notes) > MAX_MIDI_NOTE) continue;

      const movement = measureMovement(previousNotes, notes);
      if (movement < nearestMovement) {
        nearestSpecification = { ...target, octave, inversion };
        nearestMovement = movement;
      }
    }
  }
  return buildChord(nearestSpecification);
}

function getMeanPitch(notes: readonly number[]): number {
  return notes.reduce((sum, note) => sum + note, 0) / notes.length;
}

/**
 * Returns the semitones that the voices move between two ascending chords. Between a triad and a
 * seventh, each note of the seventh pairs with the nearest note of the triad.
 */
function measureMovement(first: readonly number[], second: readonly number[]): number {
  if (first.length === second.length) {
    return first.reduce((sum, note, index) => sum + Math.abs(note - getElement(second, index)), 0);
  }
  const [triad, seventh] = first.length < second.length ? [first, second] : [second, first];
  return seventh.reduce(
    (sum, note) => sum + Math.min(...triad.map((triadNote) => Math.abs(note - triadNote))),
    0,
  );
}
