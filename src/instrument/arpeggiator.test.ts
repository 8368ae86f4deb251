import { createInstrumentFixture } from '../../test/fakes/instrument-fixture';

test('Up-Down on Cmaj7 does not repeat its ends', () => {
  const { pressPad, padChords, clock, log } = createInstrumentFixture({
    arpOn: true,
    arpPattern: 'upDown',
  });
  padChords.chooseQuality(1, 'major7');

  pressPad('a', 1);
  clock.advanceByMs(1600);

  expect(log.getPlayedNotes()).toEqual([60, 64, 67, 71, 67, 64, 60]);
});

test.each([
  ['1/4', 600],
  ['1/8', 300],
  ['1/16', 150],
  ['1/8T', 200],
] as const)('rate %s at 100 BPM steps every %d ms', (arpRate, intervalMs) => {
  const { pressPad, clock, getOnsetTimesMs } = createInstrumentFixture({
    arpOn: true,
    arpRate,
    tempo: 100,
  });

  pressPad('a', 1);
  clock.advanceByMs(2.5 * intervalMs);

  expect(getOnsetTimesMs()).toEqual([
    0,
    expect.closeTo(intervalMs),
    expect.closeTo(2 * intervalMs),
  ]);
});

test('a note lasts 90% of its step', () => {
  const { pressPad, clock, log } = createInstrumentFixture({ arpOn: true });

  pressPad('a', 1);
  clock.advanceByMs(490);

  expect(log.getNoteOffs().map((event) => event.timeMs)).toEqual([225, 475]);
});

test('releasing the pad during the first step ends that step', () => {
  const { pressPad, releaseInput, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(50);

  releaseInput('a');

  expect(log.getSoundingNotes()).toEqual([]);
});

test('releasing the pad ends the sounding step and cancels the later ones', () => {
  const { pressPad, releaseInput, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(300);

  releaseInput('a');
  clock.advanceByMs(1000);

  expect(log.getNoteOffs().map((event) => event.timeMs)).toEqual([225, 300]);
});

test('releasing the pad leaves no timer running', () => {
  const { pressPad, releaseInput, clock } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);

  releaseInput('a');
  clock.advanceByMs(1000);

  expect(clock.getTimerCount()).toBe(0);
});

test.each([
  [100, [100, 250, 500]],
  [200, [200, 500]],
])(
  'pressed %d ms into a running beat, it joins the grid at least half a step later',
  (offsetMs, expectedTimesMs) => {
    const { pressPad, beatGrid, clock, getOnsetTimesMs } = createInstrumentFixture({ arpOn: true });
    beatGrid.acquireGrid(0);
    clock.advanceByMs(offsetMs);

    pressPad('a', 1);
    clock.advanceByMs(600 - offsetMs);

    expect(getOnsetTimesMs()).toEqual(expectedTimesMs);
  },
);

test('a chord change keeps the beat and restarts the pattern', () => {
  const { pressPad, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(460);

  pressPad('b', 5);
  clock.advanceByMs(550);

  expect(log.getNoteOns().map(({ timeMs, note }) => [timeMs, note])).toEqual([
    [0, 60],
    [250, 64],
    [460, 67],
    [750, 71],
    [1000, 74],
  ]);
});

test.each([
  [{ tempo: 60 }, [0, 250, 700, 1200]],
  [{ arpRate: '1/4' }, [0, 250, 500, 1000]],
  [{ arpPattern: 'down' }, [0, 250, 500, 750, 1000]],
  [{ inversion: 1 }, [0, 250, 500, 750, 1000]],
] as const)('after a change of %p at 300 ms, steps start at %j', (changes, expectedTimesMs) => {
  const { pressPad, settings, clock, getOnsetTimesMs } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(300);

  settings.updateSettings(changes);
  clock.advanceByMs(940);

  expect(getOnsetTimesMs()).toEqual(expectedTimesMs.map((timeMs) => expect.closeTo(timeMs)));
});

test('a change of pattern applies from the next step', () => {
  const { pressPad, settings, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(300);

  settings.updateSettings({ arpPattern: 'down' });
  clock.advanceByMs(700);

  expect(log.getPlayedNotes()).toEqual([60, 64, 60, 67, 64]);
});

test('a change of inversion keeps the position in the pattern', () => {
  const { pressPad, settings, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);
  clock.advanceByMs(300);

  settings.updateSettings({ inversion: 1 });
  clock.advanceByMs(500);

  expect(log.getPlayedNotes()).toEqual([60, 64, 72, 64]);
});

test('a change of program applies to the steps already scheduled', () => {
  const { pressPad, settings, clock, log } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);

  settings.updateSettings({ instrumentPreset: 12 });
  clock.advanceByMs(500);

  expect(log.getNoteOns().map((event) => event.program)).toEqual([0, 12, 12]);
});

test.each([
  [true, [60]],
  [false, [60, 64, 67]],
])('setting arpOn to %p during a held chord sounds %j at once', (arpOn, expectedNotes) => {
  const { pressPad, settings, clock, log } = createInstrumentFixture({ arpOn: !arpOn });
  pressPad('a', 1);
  clock.advanceByMs(300);

  settings.updateSettings({ arpOn });

  expect(log.getSoundingNotes()).toEqual(expectedNotes);
});

test('ons and offs balance after arpOn is set and cleared during a held chord', () => {
  const { pressPad, releaseInput, settings, clock, log } = createInstrumentFixture();
  pressPad('a', 1);

  settings.updateSettings({ arpOn: true });
  clock.advanceByMs(300);
  settings.updateSettings({ arpOn: false });
  releaseInput('a');

  expect(log.getNoteOffs().map((event) => event.note)).toEqual(log.getPlayedNotes());
});

test('no step is missed while JavaScript is blocked for 400 ms at a time', () => {
  const { pressPad, clock, getOnsetTimesMs } = createInstrumentFixture({
    arpOn: true,
    arpRate: '1/16',
    tempo: 240,
  });
  pressPad('a', 1);

  for (let blockIndex = 0; blockIndex < 5; blockIndex += 1) {
    clock.advanceByMs(200);
    clock.blockForMs(400);
  }
  clock.advanceByMs(10);

  expect(getOnsetTimesMs()).toEqual(Array.from({ length: 49 }, (_, index) => index * 62.5));
});

test('steps that become overdue while JavaScript is blocked are skipped', () => {
  const { pressPad, clock, getOnsetTimesMs } = createInstrumentFixture({ arpOn: true });
  pressPad('a', 1);

  clock.blockForMs(1900);
  clock.advanceByMs(200);

  expect(getOnsetTimesMs()).toEqual([0, 250, 500, 2000]);
});
