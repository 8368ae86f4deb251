import { createChord } from '../../test/fakes/chord-fixtures';
import { describeChord } from './chord-function';

test.each([
  ['major', 0, 'close', 'root position'],
  ['major', 1, 'close', '1st inversion'],
  ['major', 2, 'close', '2nd inversion'],
  ['major', 3, 'close', 'root position'],
  ['major7', 3, 'close', '3rd inversion'],
  ['major', 0, 'open', '1st inversion'],
  ['major', 2, 'spread', 'root position'],
])('reads %s, inversion %i, %s by its bass as %s', (quality, inversion, voicing, expected) => {
  expect(describeChord(createChord({ quality, inversion, voicing })).inversionText).toBe(expected);
});

test.each([
  ['major', 1, 'major', 'Tonic: sounds like home'],
  ['major', 5, 'dominant7', 'Dominant: wants to go home'],
  ['major', 5, 'sus4', 'Dominant: floats, waiting to land'],
  ['major', 7, 'diminished', 'Leading tone: pulls hard to home'],
  ['mixolydian', 7, 'major', 'Subtonic: steps up to home'],
  ['mixolydian', 1, 'dominant7', 'Tonic: a bluesy home'],
  ['dorian', 6, 'diminished', 'Submediant: tense, wants to move'],
  ['naturalMinor', 5, 'minor', 'Minor dominant: drifts gently home'],
  ['naturalMinor', 5, 'dominant7', 'Dominant: wants to go home'],
  ['naturalMinor', 1, 'major', 'Major tonic: a brighter home'],
  ['naturalMinor', 4, 'major', 'Borrowed chord: from the major key'],
  ['major', 4, 'minor', 'Borrowed chord: from the minor key'],
  ['major', 2, 'major', 'Secondary dominant: pulls to V'],
  ['major', 3, 'dominant7', 'Secondary dominant: pulls to vi'],
  ['major', 1, 'dominant7', 'Secondary dominant: pulls to IV'],
  ['naturalMinor', 3, 'dominant7', 'Secondary dominant: pulls to ♭VI'],
  ['blues', 1, 'dominant7', 'Tonic: a bluesy home'],
  ['blues', 4, 'dominant7', 'Subdominant: a bluesy step away'],
  ['major', 1, 'diminished', 'Outside the key: adds a surprise'],
  ['dorian', 3, 'dominant7', 'Outside the key: adds a surprise'],
])('in %s, degree %i as %s is "%s"', (scale, degree, quality, expected) => {
  const { functionName, functionText } = describeChord(createChord({ scale, degree, quality }));

  expect(`${functionName}: ${functionText}`).toBe(expected);
});
