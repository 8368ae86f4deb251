import fc from 'fast-check';
import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';
import { ARPEGGIO_PATTERNS, ARPEGGIO_RATES } from '../theory/arpeggio-patterns';
import { CHORD_QUALITY_IDS } from '../theory/chord-qualities';
import { getProgressions } from '../theory/progressions';
import { DEGREES, SCALE_IDS } from '../theory/scales';
import { VOICINGS } from '../theory/voicing';

type Fixture = ReturnType<typeof createInstrumentFixture>;

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const INPUT_IDS = ['a', 'b', 'c', 'd'];
const SCALE_STEPS = {
  major: [0, 2, 4, 5, 7, 9, 11],
  naturalMinor: [0, 2, 3, 5, 7, 8, 10],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  pentatonicMajor: [0, 2, 4, 7, 9],
  pentatonicMinor: [0, 3, 5, 7, 10],
  blues: [0, 3, 5, 6, 7, 10],
};

const inputId = fc.constantFrom(...INPUT_IDS);
const degree = fc.constantFrom(...DEGREES);
const settingsChange = fc.oneof(
  fc.record({ key: fc.nat(11) }),
  fc.record({ scale: fc.constantFrom(...SCALE_IDS) }),
  fc.record({ octave: fc.integer({ min: 1, max: 6 }) }),
  fc.record({ tempo: fc.integer({ min: 40, max: 240 }) }),
  fc.record({ arpOn: fc.boolean() }),
  fc.record({
    arpPattern: fc.constantFrom(...ARPEGGIO_PATTERNS),
    arpRate: fc.constantFrom(...ARPEGGIO_RATES),
  }),
  fc.record({ inversion: fc.nat(3), voicing: fc.constantFrom(...VOICINGS) }),
  fc.record({ smoothChordsOn: fc.boolean(), instrumentPreset: fc.nat(127) }),
  fc.record({ stripOctaveCount: fc.constantFrom(1, 2) }),
);

/** An action that prints its name and arguments in a counterexample. */
function defineAction<Args extends unknown[]>(
  name: string,
  args: fc.Arbitrary<Args>,
  perform: (fixture: Fixture, ...args: Args) => void,
) {
  return args.map((values) => ({
    perform: (fixture: Fixture) => perform(fixture, ...values),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

const actions = fc.array(
  fc.oneof(
    defineAction('pressCell', fc.tuple(inputId, fc.nat(16), fc.nat(127)), (fixture, ...args) =>
      fixture.pressCell(...args),
    ),
    defineAction('moveToCell', fc.tuple(inputId, fc.nat(14), fc.nat(127)), (fixture, ...args) =>
      fixture.moveToCell(...args),
    ),
    defineAction('pressPad', fc.tuple(inputId, degree), (fixture, ...args) =>
      fixture.pressPad(...args),
    ),
    defineAction('moveToPad', fc.tuple(inputId, degree), ({ chordPads }, ...args) =>
      chordPads.moveInput(...args),
    ),
    defineAction('releaseInput', fc.tuple(inputId), (fixture, id) => fixture.releaseInput(id)),
    defineAction('cancelInput', fc.tuple(inputId), (fixture, id) => fixture.cancelInput(id)),
    defineAction('updateSettings', fc.tuple(settingsChange), ({ settings }, changes) =>
      settings.updateSettings(changes),
    ),
    defineAction(
      'chooseQuality',
      fc.tuple(degree, fc.constantFrom(...CHORD_QUALITY_IDS)),
      ({ padChords }, ...args) => padChords.chooseQuality(...args),
    ),
    defineAction('setLatchEnabled', fc.tuple(fc.boolean()), ({ chordPads }, isEnabled) =>
      chordPads.setLatchEnabled(isEnabled),
    ),
    defineAction('chooseProgression', fc.tuple(fc.nat(8)), ({ guide, settings }, index) =>
      guide.chooseProgression(getProgressions(settings.getSettings().scale)[index] ?? null),
    ),
    defineAction('setLooping', fc.tuple(fc.boolean()), ({ guide }, isLooping) =>
      isLooping ? guide.startLoop() : guide.stopLoop(),
    ),
    defineAction('advanceByMs', fc.tuple(fc.nat(1500)), ({ clock }, durationMs) =>
      clock.advanceByMs(durationMs),
    ),
    defineAction('blockForMs', fc.tuple(fc.nat(800)), ({ clock }, durationMs) =>
      clock.blockForMs(durationMs),
    ),
  ),
  { maxLength: 80, size: 'max' },
);

/** What a player does to stop: lift every finger, and turn Hold and the loop off. */
function stopPlaying({ releaseInput, chordPads, guide }: Fixture) {
  INPUT_IDS.forEach(releaseInput);
  chordPads.setLatchEnabled(false);
  guide.stopLoop();
}

test.each([
  ['the player stops', stopPlaying],
  ['everything is released', (fixture: Fixture) => fixture.releaseAll()],
])('after any actions, every note-on has had one note-off once %s', (_, stop) => {
  fc.assert(
    fc.property(actions, (sequence) => {
      const fixture = createInstrumentFixture();
      sequence.forEach((action) => action.perform(fixture));

      stop(fixture);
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
      sequence.forEach((action) => action.perform(fixture));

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

test('after any actions, every strip note was in the scale of its time', () => {
  fc.assert(
    fc.property(actions, (sequence) => {
      const fixture = createInstrumentFixture();
      const wrongNotes: number[] = [];
      fixture.log.output.subscribe((event) => {
        if (event.type !== 'noteOn' || event.part !== 'strip') return;
        const { key, scale } = fixture.settings.getSettings();
        if (!SCALE_STEPS[scale].includes((event.note - key) % 12)) wrongNotes.push(event.note);
      });

      sequence.forEach((action) => action.perform(fixture));

      expect(wrongNotes).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
