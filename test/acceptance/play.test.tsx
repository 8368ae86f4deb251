import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '../screens/press-control';
import { getLitCellIndices, renderPlay } from '../screens/render-play';
import { getViewPoint } from '../screens/touches';

test('acceptance check 2: a slide in C Pentatonic Major sounds only C, D, E, G and A', async () => {
  const app = await renderPlay();
  await app.tapView('setup-button');
  await pressControl('scale-option-pentatonicMajor');
  await pressControl('close-button');

  const finger = await app.pressFinger(getViewPoint('strip', 0));
  for (let step = 1; step <= 40; step += 1) {
    await app.advanceByMs(16);
    await finger.moveTo(getViewPoint('strip', step / 40));
  }

  expect(app.getStartedNotes()).toEqual([60, 62, 64, 67, 69, 72, 74, 76, 79, 81, 84]);
});

test('acceptance check 3: the MIDI monitor reads 0 at the bottom of the strip and 127 at its top', async () => {
  const app = await renderPlay();
  await act(async () => router.push('/midi-monitor'));

  const finger = await app.pressFinger(getViewPoint('strip', 0.1, 0.99));
  await app.advanceByMs(200);
  expect(screen.getByTestId('modulation-value')).toHaveTextContent('0');
  await finger.lift();

  await app.pressFinger(getViewPoint('strip', 0.1, 0.01));
  await app.advanceByMs(200);
  expect(screen.getByTestId('modulation-value')).toHaveTextContent('127');
});

test('acceptance check 4: pad I in first inversion sounds and lights E4, G4 and C5', async () => {
  const app = await renderPlay();
  await app.tapView('inversion-up');

  await app.pressFinger('chord-pad-1');

  expect(app.getSoundingNotes()).toEqual([64, 67, 72]);
  expect(getLitCellIndices()).toEqual([2, 4, 7]);
});

test('acceptance check 5: Arp Up at 1/8 and 120 BPM plays 8 notes 250 ms apart, and stops on release', async () => {
  const app = await renderPlay();
  await app.tapView('arp-button');
  const startTimeMs = app.clock.getTimeMs();

  const finger = await app.pressFinger('chord-pad-1');
  await app.advanceByMs(1970);
  await finger.lift();
  await app.advanceByMs(1000);

  expect(
    app.audio
      .getStartedNotes()
      .map((note) => [note.note, Math.round(note.startTimeMs - startTimeMs)]),
  ).toEqual([
    [60, 0],
    [64, 250],
    [67, 500],
    [60, 750],
    [64, 1000],
    [67, 1250],
    [60, 1500],
    [64, 1750],
  ]);
  expect(app.getSoundingNotes()).toEqual([]);
});

test('acceptance check 12: changing the key stops a held note', async () => {
  const app = await renderPlay();
  await app.tapView('setup-button');
  await app.pressFinger('strip-cell-0');
  await app.advanceByMs(100);
  expect(app.getSoundingNotes()).toEqual([60]);

  await pressControl('key-option-2');

  expect([app.getSoundingNotes(), getLitCellIndices()]).toEqual([[], []]);
});
