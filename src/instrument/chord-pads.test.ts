import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

describe('held pads', () => {
  test('the later of two pads sounds', () => {
    const { pressPad, log } = createInstrumentFixture();

    pressPad('a', 1);
    pressPad('b', 5);

    expect(log.getSoundingNotes()).toEqual([67, 71, 74]);
  });

  test('releasing the later pad returns to the earlier one', () => {
    const { pressPad, releaseInput, log } = createInstrumentFixture();
    pressPad('a', 1);
    pressPad('b', 5);

    releaseInput('b');

    expect(log.getSoundingNotes()).toEqual([60, 64, 67]);
  });

  test('releasing the earlier pad changes nothing', () => {
    const { pressPad, releaseInput, log } = createInstrumentFixture();
    pressPad('a', 1);
    pressPad('b', 5);
    const eventCount = log.events.length;

    releaseInput('a');

    expect(log.events).toHaveLength(eventCount);
  });

  test('sliding to another pad changes the chord', () => {
    const { pressPad, chordPads, log } = createInstrumentFixture();
    pressPad('a', 1);

    chordPads.moveInput('a', 2);

    expect(log.getSoundingNotes()).toEqual([62, 65, 69]);
  });

  test.each([
    [{ inversion: 1 }, [64, 67, 72]],
    [{ voicing: 'open' }, [52, 60, 67]],
  ] as const)('changing %p re-voices the chord', (changes, expectedNotes) => {
    const { pressPad, settings, log } = createInstrumentFixture();
    pressPad('a', 1);

    settings.updateSettings(changes);

    expect(log.getSoundingNotes()).toEqual(expectedNotes);
  });

  test('changing the quality re-voices the chord', () => {
    const { pressPad, padChords, log } = createInstrumentFixture();
    pressPad('a', 1);

    padChords.chooseQuality(1, 'major7');

    expect(log.getSoundingNotes()).toEqual([60, 64, 67, 71]);
  });

  test('changing the quality of another pad does not retrigger the chord', () => {
    const { pressPad, padChords, log } = createInstrumentFixture();
    pressPad('a', 1);

    padChords.chooseQuality(5, 'dominant7');

    expect(log.getPlayedNotes()).toEqual([60, 64, 67]);
  });

  test.each([{ key: 2 }, { scale: 'pentatonicMajor' }, { octave: 3 }] as const)(
    'changing %p releases the chord',
    (changes) => {
      const { pressPad, settings, log } = createInstrumentFixture();
      pressPad('a', 1);

      settings.updateSettings(changes);

      expect(log.getSoundingNotes()).toEqual([]);
    },
  );
});

describe('smooth chord changes', () => {
  test('a chord takes the inversion nearest the previous one', () => {
    const { pressPad, releaseInput, soundingChord } = createInstrumentFixture({
      smoothChordsOn: true,
    });
    pressPad('a', 1);
    releaseInput('a');

    pressPad('a', 5);

    expect(soundingChord.state.chord?.slashSymbol).toBe('G/B');
  });

  test('a held chord keeps its register when its quality changes', () => {
    const { pressPad, padChords, log } = createInstrumentFixture({ smoothChordsOn: true });
    pressPad('a', 1);
    pressPad('a', 5);

    padChords.chooseQuality(5, 'dominant7');

    expect(log.getSoundingNotes()).toEqual([59, 62, 65, 67]);
  });

  test('a quality chosen between two chords does not restart the smoothing', () => {
    const { pressPad, releaseInput, padChords, log } = createInstrumentFixture({
      smoothChordsOn: true,
    });
    pressPad('a', 1);
    releaseInput('a');
    padChords.chooseQuality(5, 'dominant7');

    pressPad('a', 5);

    expect(log.getSoundingNotes()).toEqual([59, 62, 65, 67]);
  });

  test('an octave chosen between two chords restarts the smoothing', () => {
    const { pressPad, releaseInput, settings, log } = createInstrumentFixture({
      smoothChordsOn: true,
    });
    pressPad('a', 1);
    releaseInput('a');
    settings.updateSettings({ octave: 5 });

    pressPad('a', 5);

    expect(log.getSoundingNotes()).toEqual([79, 83, 86]);
  });

  test('the inversion setting still re-voices a held chord', () => {
    const { pressPad, settings, log } = createInstrumentFixture({ smoothChordsOn: true });
    pressPad('a', 1);

    settings.updateSettings({ inversion: 2 });

    expect(log.getSoundingNotes()).toEqual([67, 72, 76]);
  });
});

describe('the chord latch', () => {
  function createLatchedFixture() {
    const fixture = createInstrumentFixture();
    fixture.chordPads.setLatchEnabled(true);
    fixture.pressPad('a', 1);
    fixture.releaseInput('a');
    return fixture;
  }
  type Fixture = ReturnType<typeof createLatchedFixture>;

  test('keeps the last chord sounding', () => {
    expect(createLatchedFixture().log.getSoundingNotes()).toEqual([60, 64, 67]);
  });

  test('moves to the next pad played', () => {
    const { pressPad, releaseInput, log } = createLatchedFixture();

    pressPad('a', 4);
    releaseInput('a');

    expect(log.getSoundingNotes()).toEqual([65, 69, 72]);
  });

  test.each<[string, (fixture: Fixture) => void]>([
    [
      'a tap on the latched pad',
      ({ pressPad, releaseInput }) => {
        pressPad('a', 1);
        releaseInput('a');
      },
    ],
    ['disabling it', ({ chordPads }) => chordPads.setLatchEnabled(false)],
    ['a key change', ({ settings }) => settings.updateSettings({ key: 7 })],
    [
      'a cancelled touch',
      ({ pressPad, cancelInput }) => {
        pressPad('a', 4);
        cancelInput('a');
      },
    ],
    ['releasing the held notes', ({ releaseHeldNotes }) => releaseHeldNotes()],
  ])('ends with %s', (_, performAction) => {
    const fixture = createLatchedFixture();

    performAction(fixture);

    expect(fixture.log.getSoundingNotes()).toEqual([]);
  });
});
