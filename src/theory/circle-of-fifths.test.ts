import { createChord } from '../../test/fakes/chord-fixtures';
import { getCircleNodes } from './circle-of-fifths';

const joinNames = (nodes) => nodes.map((node) => node.name).join(' ');

test('ascends by fifths from C', () => {
  expect(joinNames(getCircleNodes({ key: 0, scale: 'major' }, []))).toBe(
    'C G D A E B F# Db Ab Eb Bb F',
  );
});

test('gives the notes of the scale their spelling and degree', () => {
  const nodes = getCircleNodes({ key: 6, scale: 'major' }, []).filter(
    (node) => node.degree !== null,
  );

  expect(nodes.map((node) => node.name + node.degree).join(' ')).toBe('B4 F#1 C#5 G#2 D#6 A#3 E#7');
});

test('spells a sounding note outside the scale as its chord does', () => {
  const nodes = getCircleNodes({ key: 0, scale: 'major' }, createChord({ degree: 3 }).tones);

  expect(joinNames(nodes.filter((node) => node.isSounding))).toBe('E B G#');
});
