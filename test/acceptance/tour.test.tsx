import { screen } from '@testing-library/react-native';
import { openMemoryDatabase } from '../fakes/memory-database';
import { LANDSCAPE_PHONE, PORTRAIT_PHONE, TABLET } from '../screens/render-app';
import { renderPlay } from '../screens/render-play';
import { getViewPoint } from '../screens/touches';

type App = Awaited<ReturnType<typeof renderPlay>>;

async function recordInLastStep(app: App) {
  for (let step = 1; step < 5; step += 1) await app.tapView('tour-next');
  await app.tapView('record-button');
  await app.advanceByMs(100);
  const finger = await app.pressFinger('strip-cell-4');
  await app.advanceByMs(300);
  await finger.lift();
  await app.tapView('record-button');
  await app.advanceByMs(100);
  await app.advanceByMs(1000);
}

test('acceptance check 1: the tour appears on a fresh install, and not after Skip and a relaunch', async () => {
  const database = await openMemoryDatabase();
  const launchApp = () =>
    renderPlay({ settings: {}, platform: { openDatabase: async () => database } });
  const app = await launchApp();
  expect(screen.getByText('Slide along the strip')).toBeOnTheScreen();

  await app.tapView('tour-skip');
  expect(screen.queryByTestId('tour')).toBeNull();
  app.view.unmount();

  await launchApp();
  expect(screen.getByTestId('strip')).toBeOnTheScreen();
  expect(screen.queryByTestId('tour')).toBeNull();
});

test.each([LANDSCAPE_PHONE, PORTRAIT_PHONE, TABLET])(
  'at $width × $height each step advances on its action',
  async (windowSize) => {
    const app = await renderPlay({ settings: {}, windowSize });
    const actions = [
      async () => {
        const finger = await app.pressFinger('strip-cell-0');
        for (const cellIndex of [1, 2, 3]) await finger.moveTo(`strip-cell-${cellIndex}`);
        return finger;
      },
      () => app.pressFinger(getViewPoint('strip', 0.5, 0.1)),
      () => app.pressFinger('chord-pad-7'),
      async () => {
        await app.tapView('arp-button');
        return app.pressFinger('chord-pad-1');
      },
    ];
    const announcedSteps = [];

    for (const performAction of actions) {
      const finger = await performAction();
      await app.advanceByMs(2500);
      await finger.lift();
      announcedSteps.push(
        screen.getByLabelText(/^Step/).props['aria-label'].slice(0, 'Step 1'.length),
      );
    }

    expect(announcedSteps).toEqual(['Step 2', 'Step 3', 'Step 4', 'Step 5']);
  },
);

test('a dimmed control does not respond', async () => {
  const app = await renderPlay({ settings: {} });

  await app.tapView('setup-button');

  expect(screen.queryByTestId('setup-screen')).toBeNull();
});

test('the last step plays the recording back and points at Export, without sharing anything', async () => {
  const app = await renderPlay({ settings: {} });

  await recordInLastStep(app);

  expect([app.getStartedNotes(), app.exportedFiles]).toEqual([[67, 67], []]);
  expect(screen.getByText(/Export/)).toBeOnTheScreen();
});

test.each([
  ['tour-done', []],
  ['tour-keep', [{ name: 'Sketch 1' }]],
])('%s ends the tour and leaves the recordings %p', async (testID, expectedRows) => {
  const app = await renderPlay({ settings: {} });
  await recordInLastStep(app);

  await app.tapView(testID);
  await app.advanceByMs(100);

  expect(screen.queryByTestId('tour')).toBeNull();
  expect(await app.database.executeQuery('SELECT name FROM recordings')).toEqual(expectedRows);
});
