import { Note } from 'tonal';
import { getScaleTones, type Degree, type DegreeTone, type Tonality } from './scales';

export interface CircleNode {
  name: string;
  /** `null` for a silent note outside the scale. */
  degree: Degree | null;
  isBlueNote: boolean;
  isSounding: boolean;
}

const DEFAULT_NAMES = 'C G D A E B F# Db Ab Eb Bb F'.split(' ');

/** Returns the index of the pitch class `name` on the circle: 0 for C, 1 for G, 11 for F. */
export function getCircleIndex(name: string): number {
  return (Note.get(name).chroma * 7) % 12;
}

/** Returns the 12 nodes clockwise from C, each spelled as it sounds, or else as the scale has it. */
export function getCircleNodes(
  tonality: Tonality,
  soundingTones: readonly DegreeTone[],
): CircleNode[] {
  const nodes = DEFAULT_NAMES.map((name): CircleNode => ({
    name,
    degree: null,
    isBlueNote: false,
    isSounding: false,
  }));
  for (const { name, degree, isBlueNote } of getScaleTones(tonality)) {
    nodes[getCircleIndex(name)] = { name, degree, isBlueNote, isSounding: false };
  }
  for (const { name, degree, isBlueNote = false } of soundingTones) {
    nodes[getCircleIndex(name)] = { name, degree, isBlueNote, isSounding: true };
  }
  return nodes;
}
