import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

test('a slide plays each cell and leaves only the last one sounding', () => {
  const { pressCell, moveToCell, log } = createInstrumentFixture();

  pressCell('a', 0);
  moveToCell('a', 1);
  moveToCell('a', 2);

  expect([log.getPlayedNotes(), log.getSoundingNotes()]).toEqual([[60, 62, 64], [64]]);
});

test('moving within a cell does not retrigger it', () => {
  const { pressCell, moveToCell, log } = createInstrumentFixture();

  pressCell('a', 0);
  moveToCell('a', 0, 90);

  expect(log.getPlayedNotes()).toEqual([60]);
});

test('a second finger on a cell retriggers it', () => {
  const { pressCell, log } = createInstrumentFixture();

  pressCell('a', 0);
  pressCell('b', 0);

  expect(log.events.map((event) => event.type)).toEqual(['noteOn', 'noteOff', 'noteOn']);
});

test('a cell with two fingers sounds until the last one lifts', () => {
  const { pressCell, releaseInput, log } = createInstrumentFixture();
  pressCell('a', 0);
  pressCell('b', 0);

  releaseInput('b');
  const notesAfterFirstLift = log.getSoundingNotes();
  releaseInput('a');

  expect([notesAfterFirstLift, log.getSoundingNotes()]).toEqual([[60], []]);
});

test('modulation is sent before the note-on', () => {
  const { pressCell, log } = createInstrumentFixture();

  pressCell('a', 0, 64);

  expect(log.events.map((event) => event.type)).toEqual(['modulation', 'noteOn']);
});

test('modulation follows the highest finger', () => {
  const { pressCell, moveToCell, releaseInput, log } = createInstrumentFixture();

  pressCell('a', 0, 30);
  pressCell('b', 1, 100);
  moveToCell('a', 0, 50);
  releaseInput('b');

  expect(log.getModulationValues()).toEqual([30, 100, 50]);
});

test('an unchanged modulation is not sent again', () => {
  const { pressCell, moveToCell, log } = createInstrumentFixture();
  pressCell('a', 0, 30);

  moveToCell('a', 1, 30);

  expect(log.getModulationValues()).toEqual([30]);
});

test('modulation returns to 0 when the last finger lifts', () => {
  const { pressCell, releaseInput, log } = createInstrumentFixture();
  pressCell('a', 0, 30);

  releaseInput('a');

  expect(log.getModulationValues()).toEqual([30, 0]);
});

test.each([{ key: 2 }, { scale: 'blues' }, { octave: 5 }, { stripOctaveCount: 1 }] as const)(
  'changing %p releases the pitch that was started',
  (changes) => {
    const { pressCell, settings, log } = createInstrumentFixture();
    pressCell('a', 2);

    settings.updateSettings(changes);

    expect(log.getNoteOffs().map((event) => event.note)).toEqual([64]);
  },
);

test('a finger that a key change released stays silent while it moves', () => {
  const { pressCell, moveToCell, settings, log } = createInstrumentFixture();
  pressCell('a', 0);
  settings.updateSettings({ key: 2 });

  moveToCell('a', 1);

  expect(log.getPlayedNotes()).toEqual([60]);
});

test('pressing a cell beyond the strip sends no event', () => {
  const { pressCell, log } = createInstrumentFixture({ stripOctaveCount: 1 });

  pressCell('a', 8, 64);

  expect(log.events).toEqual([]);
});

test('throttledCellIndices reaches the last cell of a fast slide within 100 ms', () => {
  const { pressCell, strip, clock } = createInstrumentFixture();
  for (let index = 0; index < 30; index += 1) pressCell('a', index % 2);
  pressCell('a', 5);

  clock.advanceByMs(100);

  expect(strip.state.throttledCellIndices).toEqual([5]);
});

test('a note reaches the output before the screen state changes', () => {
  const { pressCell, strip, log } = createInstrumentFixture();
  const heldCellsAtNoteOn: unknown[] = [];
  log.output.subscribe(() => heldCellsAtNoteOn.push(strip.state.heldCellIndices));

  pressCell('a', 0);

  expect(heldCellsAtNoteOn).toEqual([[]]);
});
