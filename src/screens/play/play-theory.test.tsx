import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/screens/press-control';
import { TABLET } from '../../../test/screens/render-app';
import { getLitCellIndices, renderPlay } from '../../../test/screens/render-play';
import { getProgressions } from '../../theory/progressions';

const getReadoutLabel = () => screen.getByTestId('readout').props['aria-label'];

describe('the quality selector', () => {
  test('lists the qualities in the key first and marks the others', async () => {
    const app = await renderPlay();

    await app.tapView('quality-button-5');

    expect(
      screen.getAllByTestId(/^quality-option-/).map((option) => option.props['aria-label']),
    ).toEqual([
      'Major, G',
      '7th, G7',
      'sus4, Gsus4',
      'Minor, outside the key',
      'Maj7, outside the key',
      'm7, outside the key',
      'dim, outside the key',
    ]);
  });

  test('re-voices the chord that another finger holds', async () => {
    const app = await renderPlay();
    await app.pressFinger('chord-pad-5');

    await app.tapView('quality-button-5');
    await app.tapView('quality-option-dominant7');

    expect(app.getStartedNotes()).toEqual([67, 71, 74, 67, 71, 74, 77]);
  });

  test('does not play the strip beneath an option', async () => {
    const app = await renderPlay();
    await app.tapView('quality-button-5');

    await app.tapView('quality-option-dominant7');

    expect(app.getStartedNotes()).toEqual([]);
  });

  test('closes on a touch elsewhere', async () => {
    const app = await renderPlay();
    await app.tapView('quality-button-1');

    await app.pressFinger('strip-cell-14');

    expect(screen.queryByTestId('quality-option-major')).toBeNull();
  });

  test('lets a touch elsewhere play', async () => {
    const app = await renderPlay();
    await app.tapView('quality-button-1');

    await app.pressFinger('strip-cell-14');

    expect(app.getSoundingNotes()).toEqual([84]);
  });
});

describe('chord notes on the strip', () => {
  test('other octaves of a chord note get a ring', async () => {
    const app = await renderPlay();

    await app.pressFinger('chord-pad-1');

    expect(screen.getAllByTestId('chord-ring', { includeHiddenElements: true })).toHaveLength(4);
  });

  test('a chord note with no cell gets a marker', async () => {
    const app = await renderPlay({ settings: { tourCompleted: true, scale: 'pentatonicMajor' } });

    await app.pressFinger('chord-pad-4');

    expect(
      screen.getByTestId('chord-border-mark', { includeHiddenElements: true }),
    ).toHaveTextContent('F');
    expect(getLitCellIndices()).toEqual([4, 5]);
  });
});

describe('the readout', () => {
  test('names a chord by its real bass', async () => {
    const app = await renderPlay({ settings: { tourCompleted: true, inversion: 1 } });

    await app.pressFinger('chord-pad-1');

    expect(getReadoutLabel()).toContain('C/E, E, G, C, C major · 1st inversion');
  });

  test.each([
    [[2], /E, .*3/],
    [[0, 4], /Perfect (5th|fifth)/],
    [[1, 3, 5], /Dm/],
  ])('names cells %p', async (cellIndices, expectedText) => {
    const app = await renderPlay();

    for (const cellIndex of cellIndices) await app.pressFinger(`strip-cell-${cellIndex}`);

    expect(getReadoutLabel()).toMatch(expectedText);
  });

  test('opens the theory panel without ending a held chord', async () => {
    const app = await renderPlay();
    await app.pressFinger('chord-pad-1');

    await app.tapView('readout');

    expect(screen.getByTestId('theory-panel')).toBeOnTheScreen();
    expect(app.getSoundingNotes()).toEqual([60, 64, 67]);
  });
});

test('a tablet always shows the theory panel', async () => {
  await renderPlay({ windowSize: TABLET });

  expect(screen.getByTestId('theory-panel')).toBeOnTheScreen();
});

test.each([
  ['letters', 'E♭'],
  ['degrees', '♭3'],
  ['solfege', 'me'],
  ['none', ''],
] as const)(
  'with %s as note labels, the third of C minor shows "%s"',
  async (noteLabels, expectedText) => {
    await renderPlay({ settings: { tourCompleted: true, scale: 'naturalMinor', noteLabels } });

    expect(screen.getByTestId('strip-cell-2')).toHaveTextContent(expectedText);
  },
);

test('a one-octave strip has eight cells', async () => {
  await renderPlay({ settings: { tourCompleted: true, stripOctaveCount: 1 } });

  expect(screen.getAllByTestId(/^strip-cell-/)).toHaveLength(8);
});

describe('the progression guide', () => {
  const [progression] = getProgressions('major');

  async function renderWithGuide() {
    const app = await renderPlay({ initialUrl: '/progressions' });
    await pressControl(`progression-option-${progression.id}`);
    return app;
  }

  test('marks the next pad once the first is played', async () => {
    const app = await renderWithGuide();

    await app.tapView(`chord-pad-${progression.steps[0].degree}`);

    expect(screen.getByTestId(`chord-pad-${progression.steps[1].degree}`)).toHaveAccessibleName(
      /Next$/,
    );
  });

  test('"Play it for me" sounds and lights the chords under a solo', async () => {
    const app = await renderWithGuide();

    await app.tapView('guide-loop-button');
    await app.advanceByMs(2200);
    await app.pressFinger('strip-cell-0');

    expect([app.getSoundingNotes(), getLitCellIndices()]).toEqual([
      [67, 71, 74, 60],
      [0, 4, 6, 8],
    ]);
  });

  test('closing it stops the loop', async () => {
    const app = await renderWithGuide();
    await app.tapView('guide-loop-button');
    await app.advanceByMs(500);

    await app.tapView('guide-close-button');
    await app.advanceByMs(1000);

    expect(app.getSoundingNotes()).toEqual([]);
  });
});

describe('a screen reader', () => {
  test('hears each cell’s note and degree', async () => {
    await renderPlay({ settings: { tourCompleted: true, key: 3 } });

    expect(screen.getByTestId('strip-cell-0')).toHaveAccessibleName('E flat, degree 1');
  });

  test.each([
    ['strip-cell-0', 'accessibilityTap', [60]],
    ['chord-pad-1', 'accessibilityAction', [60, 64, 67]],
  ])('sounds %s for 600 ms by %s', async (testID, eventName, expectedNotes) => {
    const app = await renderPlay();

    fireEvent(screen.getByTestId(testID), eventName, { nativeEvent: { actionName: 'activate' } });
    await app.advanceByMs(590);
    const notesBeforeEnd = app.getSoundingNotes();
    await app.advanceByMs(20);

    expect([notesBeforeEnd, app.getSoundingNotes()]).toEqual([expectedNotes, []]);
  });
});
