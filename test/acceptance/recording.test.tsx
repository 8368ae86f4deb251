import { screen } from 'expo-router/testing-library';
import { parseMidi } from 'midi-file';
import { pressControl } from '../screens/press-control';
import { renderPlay } from '../screens/render-play';

type App = Awaited<ReturnType<typeof renderPlay>>;

async function holdView(app: App, testID: string, durationMs: number) {
  const finger = await app.pressFinger(testID);
  await app.advanceByMs(durationMs);
  await finger.lift();
}

async function recordFiveNotes(app: App) {
  await app.tapView('record-button');
  for (const cellIndex of [0, 1, 2, 3, 4]) await holdView(app, `strip-cell-${cellIndex}`, 500);
  await app.tapView('record-button');
}

test('acceptance check 6: Rec, five notes and Rec give one "Sketch 1" with 5 notes', async () => {
  const app = await renderPlay();

  await recordFiveNotes(app);
  await app.tapView('recordings-button');

  expect(screen.getByTestId('recording-row')).toHaveTextContent(/^Sketch 1.* 5 notes$/);
});

test('acceptance check 7: exporting Sketch 1 shares a .mid file with its 5 notes', async () => {
  const app = await renderPlay();
  await recordFiveNotes(app);
  await app.tapView('recordings-button');

  await pressControl('export-midi-button');

  expect(app.exportedFiles).toMatchObject([{ fileName: 'Sketch 1.mid', mimeType: 'audio/midi' }]);
  const noteOns = parseMidi(app.exportedFiles[0].data).tracks[0].filter(
    (event) => event.type === 'noteOn',
  );
  expect(noteOns.map(({ noteNumber }) => noteNumber)).toEqual([60, 62, 64, 65, 67]);
});

test('acceptance check 8: Rec twice says "Nothing recorded." and lists nothing', async () => {
  const app = await renderPlay();

  await app.tapView('record-button');
  await app.tapView('record-button');
  await app.tapView('recordings-button');

  expect(screen.getByText('Nothing recorded.')).toBeOnTheScreen();
  expect(screen.getByText('No recordings yet — tap Rec on the Play screen.')).toBeOnTheScreen();
});

test('the metronome’s clicks are not recorded', async () => {
  const app = await renderPlay();
  await app.tapView('metronome-button');

  await app.tapView('record-button');
  await app.advanceByMs(2000);
  await app.tapView('record-button');

  expect(app.audio.getClicks()).toHaveLength(4);
  expect(screen.getByText('Nothing recorded.')).toBeOnTheScreen();
});

test('an arpeggio is recorded on the metronome’s grid', async () => {
  const app = await renderPlay({ settings: { tourCompleted: true, arpOn: true } });
  await app.tapView('metronome-button');
  await app.tapView('record-button');
  await app.advanceByMs(2500);
  await holdView(app, 'chord-pad-1', 1100);
  await app.tapView('record-button');

  const { library } = app.services.recordings;
  const { notes } = await library.loadSequence(library.state.recordings[0].id);

  expect(notes.map(({ note }) => note)).toEqual([60, 64, 67, 60, 64]);
  expect(notes.slice(1).map(({ timeMs }) => timeMs)).toEqual([750, 1000, 1250, 1500]);
});
