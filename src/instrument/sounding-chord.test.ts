import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

test('the recent chords are the last four different ones', () => {
  const { pressPad, soundingChord } = createInstrumentFixture();

  for (const degree of [2, 6, 4, 4, 5, 1] as const) pressPad('a', degree);

  expect(soundingChord.state.recentChords.map((chord) => chord.symbol)).toEqual([
    'Am',
    'F',
    'G',
    'C',
  ]);
});
