import * as fc from 'fast-check';
import { INSTRUMENT_ACTIONS, stopPlaying } from '../../test/fakes/instrument-actions';
import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

type Fixture = ReturnType<typeof createInstrumentFixture>;

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const SCALE_STEPS = {
  major: [0, 2, 4, 5, 7, 9, 11],
  naturalMinor: [0, 2, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  pentatonicMajor: [0, 2, 4, 7, 9],
  pentatonicMinor: [0, 3, 5, 7, 10],
  blues: [0, 3, 5, 6, 7, 10],
};

const actions = fc.array(INSTRUMENT_ACTIONS, { maxLength: 80, size: 'max' });

test.each([
  ['the player stops', stopPlaying],
  ['everything is released', (fixture: Fixture) => fixture.releaseAll()],
])('after any actions, every note-on has had one note-off once %s', (_, stopInstrument) => {
  fc.assert(
    fc.property(actions, (sequence) => {
      const fixture = createInstrumentFixture();
      sequence.forEach((action) => action.performAction(fixture));

      stopInstrument(fixture);
      const endedNoteIds = fixture.log.getNoteOffs().map((event) => event.noteId);
      fixture.clock.advanceByMs(5000);

      expect(endedNoteIds.sort()).toEqual(
        fixture.log
          .getNoteOns()
          .map((event) => event.noteId)
          .sort(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('after any actions, stopping leaves nothing lit, modulated or running', () => {
  fc.assert(
    fc.property(actions, (sequence) => {
      const fixture = createInstrumentFixture();
      sequence.forEach((action) => action.performAction(fixture));

      stopPlaying(fixture);
      fixture.clock.advanceByMs(5000);

      expect({
        heldCellIndices: fixture.strip.state.heldCellIndices,
        chord: fixture.soundingChord.state.chord,
        modulation: fixture.log.getModulationValues().at(-1) ?? 0,
        isGridActive: fixture.beatGrid.isActive(),
        timerCount: fixture.clock.getTimerCount(),
      }).toEqual({
        heldCellIndices: [],
        chord: null,
        modulation: 0,
        isGridActive: false,
        timerCount: 0,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('after any actions, every strip note was in the scale that was current at its note-on', () => {
  fc.assert(
    fc.property(actions, (sequence) => {
      const fixture = createInstrumentFixture();
      const outOfScaleNotes: number[] = [];
      fixture.log.output.subscribe((event) => {
        if (event.type !== 'noteOn' || event.part !== 'strip') return;
        const { key, scale } = fixture.settings.getSettings();
        if (!SCALE_STEPS[scale].includes((event.note - key) % 12)) outOfScaleNotes.push(event.note);
      });

      sequence.forEach((action) => action.performAction(fixture));

      expect(outOfScaleNotes).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
