import { clampNumber } from '../../base/clamp-number';
import type { Part } from '../../midi/events';
import type { ThumbnailNote } from '../../recording/thumbnail';
import { colors, getDegreePalette } from '../../ui/tokens';

/** All the notes of one part and colour, as one SVG path of round-capped lines. */
export interface NotePath {
  key: string;
  part: Part;
  color: string;
  thickness: number;
  data: string;
}

interface Lane {
  top: number;
  height: number;
}

const LANE_GAP = 4;
const NOTE_GAP = 2;
const MIN_THICKNESS = 2.5;
const MAX_THICKNESS = 7;

/** Draws the melody above the chords. A part that plays alone takes the whole height. */
export function createNotePaths(
  notes: readonly ThumbnailNote[],
  width: number,
  height: number,
): NotePath[] {
  const thickness = getThickness(notes.length, height);
  const melodyNotes = notes.filter(({ part }) => part === 'strip');
  const chordNotes = notes.filter(({ part }) => part === 'chord');
  if (melodyNotes.length === 0 || chordNotes.length === 0) {
    return createLanePaths(notes, width, { top: 0, height }, thickness);
  }
  const laneHeight = (height - LANE_GAP) / 2;
  const chordLane = { top: laneHeight + LANE_GAP, height: laneHeight };
  return [
    ...createLanePaths(melodyNotes, width, { top: 0, height: laneHeight }, thickness),
    ...createLanePaths(chordNotes, width, chordLane, thickness * 0.85),
  ];
}

/** Few notes are drawn bolder, and many finer. */
function getThickness(noteCount: number, height: number): number {
  const rowCount = clampNumber(9 + noteCount / 10, 10, 20);
  return clampNumber(height / rowCount, MIN_THICKNESS, MAX_THICKNESS);
}

function createLanePaths(
  notes: readonly ThumbnailNote[],
  width: number,
  lane: Lane,
  thickness: number,
): NotePath[] {
  const pitches = notes.map(({ note }) => note);
  const highestPitch = Math.max(...pitches);
  const lowestPitch = Math.min(...pitches);
  const middlePitch = (highestPitch + lowestPitch) / 2;
  const semitoneHeight = Math.min(
    (lane.height - thickness) / Math.max(highestPitch - lowestPitch, 1),
    thickness,
  );
  const pathsByKey = new Map<string, NotePath>();

  for (const { start, end, note, part, degree, isBlueNote } of notes) {
    const color =
      degree === null ? colors.secondaryText : getDegreePalette(degree, isBlueNote).vivid;
    const key = part + color;
    const path = pathsByKey.get(key) ?? { key, part, color, thickness, data: '' };
    // A round cap reaches half the thickness past each end of its line.
    const x = Math.min(start * width, width - thickness) + thickness / 2;
    const y = lane.top + lane.height / 2 - (note - middlePitch) * semitoneHeight;
    const length = Math.max((end - start) * width - thickness - NOTE_GAP, 0.1);
    path.data += `M${x.toFixed(1)} ${y.toFixed(1)}h${length.toFixed(1)}`;
    pathsByKey.set(key, path);
  }
  return [...pathsByKey.values()];
}
