import type { ThumbnailNote } from '../../recording/thumbnail';
import { createNotePaths } from './piano-roll-paths';

function createNote(values: Partial<ThumbnailNote>): ThumbnailNote {
  return { start: 0, end: 1, note: 60, part: 'strip', degree: 1, isBlueNote: false, ...values };
}

function getY({ data }: { data: string }) {
  return Number(/ ([\d.]+)h/.exec(data)?.[1]);
}

test('centres a single note, and keeps its caps inside the width', () => {
  expect(createNotePaths([createNote({})], 100, 60)).toMatchObject([
    { color: '#ff6362', thickness: 6, data: 'M3.0 30.0h92.0' },
  ]);
});

test('draws the melody above the chords, whatever their pitches', () => {
  const notes = [createNote({ note: 40 }), createNote({ note: 90, part: 'chord' })];

  expect(createNotePaths(notes, 100, 60).map(getY)).toEqual([14, 46]);
});

test('fits the whole MIDI range into the height, with high notes at the top', () => {
  const notes = [createNote({ note: 127 }), createNote({ note: 0, degree: 2 })];

  expect(createNotePaths(notes, 100, 60).map(getY)).toEqual([3, 57]);
});
