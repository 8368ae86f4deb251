import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PORTRAIT_PHONE } from '../../../test/screens/render-app';
import { getLitCellIndices, renderPlay } from '../../../test/screens/render-play';
import { getViewPoint } from '../../../test/screens/touches';

test.each([
  ['the resting finger first', [0, 1]],
  ['the dragged finger first', [1, 0]],
])(
  'after a drag beside a held cell, lifting %s leaves nothing sounding or lit',
  async (_, liftOrder) => {
    const app = await renderPlay();
    const fingers = [await app.pressFinger('strip-cell-5'), await app.pressFinger('strip-cell-6')];
    await fingers[1].moveTo('strip-cell-7');

    for (const index of liftOrder) await fingers[index].lift();

    expect([app.getStartedNotes(), app.getSoundingNotes(), getLitCellIndices()]).toEqual([
      [69, 71, 72],
      [],
      [],
    ]);
  },
);

describe('when the system cancels nine fingers', () => {
  async function holdNineCells() {
    const app = await renderPlay();
    for (let cellIndex = 0; cellIndex < 9; cellIndex += 1)
      await app.pressFinger(`strip-cell-${cellIndex}`);
    return app;
  }

  test('every note ends', async () => {
    const app = await holdNineCells();
    expect(app.getSoundingNotes()).toHaveLength(9);

    await app.cancelAllTouches();

    expect(app.getSoundingNotes()).toEqual([]);
  });

  test('modulation returns to 0', async () => {
    const app = await holdNineCells();

    await app.cancelAllTouches();

    const events = app.services.eventHistory.getEvents();
    expect(events.findLast(({ type }) => type === 'modulation')).toMatchObject({ value: 0 });
  });
});

test('ten fingers work at once across the strip, a pad and a button', async () => {
  const app = await renderPlay();
  for (let cellIndex = 7; cellIndex < 15; cellIndex += 1)
    await app.pressFinger(`strip-cell-${cellIndex}`);
  await app.pressFinger('chord-pad-1');

  await app.tapView('voicing-button');

  expect(app.getSoundingNotes()).toEqual([72, 74, 76, 77, 79, 81, 83, 84, 52, 60, 67]);
});

test('an eleventh finger is ignored', async () => {
  const app = await renderPlay();

  for (let cellIndex = 0; cellIndex < 11; cellIndex += 1)
    await app.pressFinger(`strip-cell-${cellIndex}`);

  expect(app.getSoundingNotes()).toHaveLength(10);
});

test('a finger that slides off the strip keeps its edge note', async () => {
  const app = await renderPlay();
  const finger = await app.pressFinger('strip-cell-1');

  await finger.moveTo({ x: -20, y: 0 });

  expect(app.getSoundingNotes()).toEqual([60]);
});

test('a touch whose end was lost is released by the next event', async () => {
  const app = await renderPlay();
  const firstFinger = await app.pressFinger('strip-cell-0');
  (await app.pressFinger('strip-cell-1')).loseEndEvent();

  await firstFinger.lift();

  expect(app.getSoundingNotes()).toEqual([]);
});

test('tapping E4 over chord I leaves E4 sounding until the pad lifts', async () => {
  const app = await renderPlay();
  await app.pressFinger('chord-pad-1');

  await app.tapView('strip-cell-2');

  expect(app.getSoundingNotes()).toEqual([60, 64, 67]);
});

test('the finger’s height modulates the strip note and not the chord', async () => {
  const app = await renderPlay();
  await app.pressFinger('chord-pad-1');

  await app.pressFinger(getViewPoint('strip-cell-8', 0.5, 0.01));

  expect(app.audio.getSoundingNotes().map((note) => note.modulation)).toEqual([
    null,
    null,
    null,
    127,
  ]);
});

test('sliding across the pads changes the chord', async () => {
  const app = await renderPlay({ windowSize: PORTRAIT_PHONE });
  const finger = await app.pressFinger('chord-pad-1');

  await finger.moveTo('chord-pad-5');

  expect(app.getSoundingNotes()).toEqual([67, 71, 74]);
});

test('velocity is 100 unless the phone reports a force, which maps to 40..127', async () => {
  const app = await renderPlay();

  await app.pressFinger('strip-cell-0', 0);
  await app.pressFinger('strip-cell-1', 0.001);
  await app.pressFinger('strip-cell-2', 1);

  expect(app.audio.getStartedNotes().map((note) => note.velocity)).toEqual(
    Platform.OS === 'ios' ? [100, 40, 127] : [100, 100, 100],
  );
});

test.each([
  [true, 1],
  [false, 0],
])('with haptics %p, a change of cell gives %d ticks', async (hapticsOn, expectedTickCount) => {
  const app = await renderPlay({ settings: { tourCompleted: true, hapticsOn } });
  const finger = await app.pressFinger('strip-cell-0');

  await finger.moveTo(getViewPoint('strip-cell-0', 0.5, 0.2));
  await finger.moveTo('strip-cell-1');

  expect(app.counters.hapticTickCount).toBe(expectedTickCount);
});

test('a finger that slides away from a button does not press it', async () => {
  const app = await renderPlay();
  const finger = await app.pressFinger('arp-button');

  await finger.moveTo('strip');
  await finger.lift();

  expect(screen.getByTestId('arp-button')).not.toBeSelected();
});

test('opening a sheet releases the fingers that are down', async () => {
  const app = await renderPlay();
  await app.pressFinger('strip-cell-0');

  await app.tapView('setup-button');

  expect(app.getSoundingNotes()).toEqual([]);
});

test('beside a sheet the strip plays, and under it a new finger is ignored', async () => {
  const app = await renderPlay();
  await app.tapView('setup-button');

  await app.pressFinger('strip-cell-0');
  await app.pressFinger('strip-cell-14');

  expect(app.getStartedNotes()).toEqual([60]);
});
