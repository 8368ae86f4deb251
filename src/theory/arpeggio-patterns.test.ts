import { createChord } from '../../test/fakes/chord-fixtures';
import { createSeededRandom } from '../../test/fakes/seeded-random';
import { getPatternToneIndex } from './arpeggio-patterns';

function playPattern(pattern, quality, stepCount) {
  const { tones } = createChord({ quality });
  const random = createSeededRandom(1);
  let previousToneIndex = null;
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const position = { stepIndex, toneCount: tones.length, previousToneIndex };
    previousToneIndex = getPatternToneIndex(pattern, position, random);
    return tones[previousToneIndex].note;
  });
}

test.each([
  ['up', 'major', [60, 64, 67, 60, 64, 67, 60, 64]],
  ['down', 'major', [67, 64, 60, 67, 64, 60]],
  ['upDown', 'major', [60, 64, 67, 64, 60, 64, 67]],
  ['upDown', 'major7', [60, 64, 67, 71, 67, 64, 60]],
])('%s on C %s plays %j', (pattern, quality, expected) => {
  expect(playPattern(pattern, quality, expected.length)).toEqual(expected);
});

test('random never plays a note twice in a row', () => {
  const notes = playPattern('random', 'major', 500);

  expect(notes.filter((note, index) => note === notes[index - 1])).toEqual([]);
});

test('random moves from every chord tone to every other', () => {
  const notes = playPattern('random', 'major7', 500);
  const transitions = notes.slice(1).map((note, index) => `${notes[index]}-${note}`);

  expect(new Set(transitions).size).toBe(12);
});
