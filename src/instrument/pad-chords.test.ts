import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

test('a chosen quality survives a key change', () => {
  const { padChords, settings } = createInstrumentFixture();
  padChords.chooseQuality(5, 'dominant7');

  settings.updateSettings({ key: 3 });

  expect(padChords.getChord(5).symbol).toBe('B♭7');
});

test('a chosen quality belongs to its scale', () => {
  const { padChords, settings } = createInstrumentFixture();
  padChords.chooseQuality(5, 'dominant7');

  settings.updateSettings({ scale: 'naturalMinor' });

  expect(padChords.getChord(5).symbol).toBe('Gm');
});

test('reset restores the diatonic triads', () => {
  const { padChords } = createInstrumentFixture();
  padChords.chooseQuality(2, 'major');

  padChords.resetQualities();

  expect(padChords.state.chords.map((chord) => chord.symbol).join(' ')).toBe('C Dm Em F G Am Bdim');
});
