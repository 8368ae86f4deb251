import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { createChord, selectCells } from '../../../test/fakes/chord-fixtures';
import { Text } from '../../ui/text';
import { STAFF_GLYPHS } from './staff-glyphs';
import { TheoryPanel } from './theory-panel';

const C_MAJOR = { key: 0, scale: 'major' };
const NO_CHORDS = [];

function createPanel(props) {
  return (
    <TheoryPanel
      width={1140}
      height={150}
      tonality={C_MAJOR}
      chord={null}
      stripCells={[]}
      recentChords={NO_CHORDS}
      noteLabels="letters"
      {...props}
    />
  );
}

const countGlyphs = (name) =>
  screen.UNSAFE_getAllByType(Path).filter((path) => path.props.d === STAFF_GLYPHS[name]).length;

test('shows the key and a hint while nothing sounds', () => {
  render(createPanel({ tonality: { key: 3, scale: 'major' } }));

  expect(screen.getByText('E♭ Major')).toBeOnTheScreen();
  expect(screen.getByText('Hold a chord to see its notes')).toBeOnTheScreen();
});

test.each([
  [1140, 150],
  [650, 120],
  [296, 200],
])('names the chord and its function at %i × %i', (width, height) => {
  render(createPanel({ width, height, chord: createChord({ inversion: 1 }) }));

  expect(screen.getByText('C/E')).toBeOnTheScreen();
  expect(screen.getByText('C major, 1st inversion')).toBeOnTheScreen();
  expect(screen.getByText('Tonic: sounds like home')).toBeOnTheScreen();
});

test('draws the clef, the signature, the accidentals and the notes', () => {
  const tonality = { key: 0, scale: 'naturalMinor' };
  render(
    createPanel({
      tonality,
      chord: createChord({ ...tonality, degree: 5, quality: 'dominant7', octave: 1 }),
    }),
  );

  expect(['bassClef', 'eight', 'flat', 'natural', 'notehead'].map(countGlyphs)).toEqual([
    1, 1, 3, 1, 4,
  ]);
});

test('names the strip notes when no chord sounds', () => {
  render(createPanel({ stripCells: selectCells(C_MAJOR, [67, 60]) }));

  expect(screen.getByText('Perfect 5th')).toBeOnTheScreen();
});

test('labels the chord tones in the chosen style', () => {
  render(createPanel({ chord: createChord(), noteLabels: 'solfege' }));

  expect(screen.getAllByText(/^(do|mi|sol)$/)).toHaveLength(3);
});

test('lists the recent chords from the oldest', () => {
  const recentChords = [
    createChord({ degree: 6, quality: 'minor' }),
    createChord({ degree: 5, quality: 'dominant7' }),
  ];
  render(createPanel({ recentChords }));

  expect(screen.getAllByText(/^(Am|G7)$/).map((text) => text.props.children)).toEqual(['Am', 'G7']);
});

test('reads everything to a screen reader as one label', () => {
  const chord = createChord({ key: 3, inversion: 1 });
  render(createPanel({ tonality: chord.specification, chord, recentChords: [chord] }));

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'E flat major, 1st inversion. Tonic: sounds like home. Notes: G, B flat, E flat. You played E flat major',
  );
});

test('renders only one node of the circle again for a strip note over a held chord', () => {
  // A component that renders again gives its children new props objects.
  const getLeafProps = () =>
    [...screen.UNSAFE_getAllByType(Text), ...screen.UNSAFE_getAllByType(Path)].map(
      (leaf) => leaf.props,
    );
  const chord = createChord();
  render(createPanel({ chord }));
  const previousProps = getLeafProps();

  screen.rerender(createPanel({ chord, stripCells: selectCells(C_MAJOR, [69]) }));

  expect(getLeafProps().filter((props) => !previousProps.includes(props))).toMatchObject([
    { children: 'A' },
  ]);
});
