import { screen } from '@testing-library/react-native';
import { renderPlay } from '../../../test/screens/render-play';

async function openRecordingsDuringPlayback() {
  const app = await renderPlay({ settings: { tourCompleted: false } });
  for (let stepNumber = 1; stepNumber < 5; stepNumber += 1) await app.tapView('tour-next');
  await app.tapView('record-button');
  await app.tapView('strip-cell-4');
  await app.advanceByMs(300);
  await app.tapView('record-button');
  await app.advanceByMs(100);
  await app.tapView('recordings-button');
  await app.advanceByMs(100);
}

test('the Recordings button lists the recording made in the tour', async () => {
  await openRecordingsDuringPlayback();

  expect(screen.getByTestId('recording-row')).toHaveTextContent(/^Sketch 1/);
});

test('the Recordings button finishes the tour', async () => {
  await openRecordingsDuringPlayback();

  expect(screen.queryByTestId('tour')).toBeNull();
});
