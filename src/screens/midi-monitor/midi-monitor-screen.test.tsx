import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/screens/press-control';
import { PORTRAIT_PHONE, renderApp, type RenderedApp } from '../../../test/screens/render-app';

const INPUT_ID = 'finger';

async function holdCell(app: RenderedApp, cellIndex: number, modulation = 0) {
  await act(async () =>
    app.services.instrument.strip.pressCell(INPUT_ID, { cellIndex, modulation }, 100),
  );
  await app.advanceByMs(100);
}

async function tapCell(app: RenderedApp, cellIndex: number, modulation = 0) {
  await holdCell(app, cellIndex, modulation);
  await act(async () => app.services.instrument.releaseInput(INPUT_ID));
  await app.advanceByMs(100);
}

function getNoteLabels() {
  return screen.getAllByTestId('monitor-note').map((row) => row.props['aria-label']);
}

test('asks for a note while it is empty', async () => {
  await renderApp({ initialUrl: '/midi-monitor' });

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('shows the modulation of a held note', async () => {
  const app = await renderApp({ initialUrl: '/midi-monitor' });

  await holdCell(app, 0, 127);

  expect(screen.getByTestId('modulation-value')).toHaveTextContent('127');
});

test('lists notes newest first, spelled for the key', async () => {
  const app = await renderApp({
    initialUrl: '/midi-monitor',
    settings: { tourCompleted: true, key: 3 },
  });

  await tapCell(app, 0);
  await holdCell(app, 2, 64);

  expect(getNoteLabels()).toEqual([
    'G4, Strip note 67, Velocity 100 · Modulation 64, On',
    'E flat 4, Strip note 63, Velocity 100 · Modulation 0, Off',
  ]);
});

test('keeps the last 12 notes', async () => {
  const app = await renderApp({ initialUrl: '/midi-monitor' });

  for (let cellIndex = 0; cellIndex < 15; cellIndex += 1) await tapCell(app, cellIndex);

  expect(getNoteLabels()).toHaveLength(12);
  expect(getNoteLabels().at(-1)).toMatch(/^F4/);
});

test('shows the modulation played before it opened', async () => {
  const app = await renderApp({ initialUrl: '/settings', windowSize: PORTRAIT_PHONE });
  await tapCell(app, 0, 127);

  await pressControl('midi-monitor-button');

  expect(screen.getByTestId('modulation-history')).toHaveTextContent('Highest 127 · Latest 127, 0');
});
