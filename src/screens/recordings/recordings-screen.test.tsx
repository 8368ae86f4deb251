import { act, fireEvent, screen } from 'expo-router/testing-library';
import { parseMidi } from 'midi-file';
import { Modal } from 'react-native';
import { pressControl } from '../../../test/screens/press-control';
import type { RenderedApp } from '../../../test/screens/render-app';
import { renderRecordings, saveSketch } from '../../../test/screens/render-recordings';
import { SwipeToDelete } from './swipe-to-delete';

async function pressByName(name: string | RegExp, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function selectMenuItem(name: RegExp) {
  await pressControl('recording-menu-button');
  await pressByName(name, 'menuitem');
  // The iOS modal reports its dismissal; the test renderer does not.
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal && !modal.props.visible) await act(async () => fireEvent(modal, 'dismiss'));
}

function setReadOnly({ database }: RenderedApp, isReadOnly: boolean) {
  return database.executeScript(`PRAGMA query_only = ${isReadOnly}`);
}

describe('the list', () => {
  test('shows a recording’s name, date, length and note count', async () => {
    await renderRecordings();

    expect(screen.getByTestId('recording-row')).toHaveTextContent(
      /^Sketch 1Today, \d\d:\d\d · 0:04 · 2 notes$/,
    );
  });

  test('says that it is loading while the database is busy', async () => {
    await renderRecordings(({ services }) => {
      void services.storage.runTransaction(() => new Promise(() => {}));
    });

    expect(screen.getByText('Loading recordings…')).toBeOnTheScreen();
  });

  test('offers another try after it failed to load', async () => {
    const app = await renderRecordings(async (app) => {
      await saveSketch(app);
      await app.database.executeScript('ALTER TABLE recordings RENAME TO unavailable');
    });
    expect(screen.getByText('Couldn’t load your recordings')).toBeOnTheScreen();
    await app.database.executeScript('ALTER TABLE unavailable RENAME TO recordings');

    await pressByName('Try again');

    expect(screen.queryByText('Couldn’t load your recordings')).toBeNull();
    expect(screen.getByText('Sketch 1')).toBeOnTheScreen();
  });

  test('renders only the first rows of 1,000 recordings', async () => {
    const app = await renderRecordings(({ database }) =>
      database.executeScript(`
        WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 1000)
        INSERT INTO recordings SELECT n, 'Sketch ' || n, n, 1000, 120, 0, 1, '[]' FROM numbers`),
    );

    expect(app.services.recordings.library.state.recordings).toHaveLength(1000);
    expect(screen.getAllByTestId('recording-row').length).toBeLessThan(20);
  });

  test('keeps what was just played', async () => {
    await renderRecordings(({ services, clock }) =>
      act(async () => {
        const note = { noteId: 1, channel: 0, part: 'strip', note: 60, velocity: 100 } as const;
        const timing = { startTimeMs: clock.getTimeMs(), durationMs: 100 };
        services.scheduler.scheduleNote({ ...note, ...timing, program: 0 });
        clock.advanceByMs(200);
      }),
    );

    await pressControl('keep-recent-button');

    expect(screen.getByTestId('recording-row')).toHaveTextContent(/^Sketch 1.* 1 note$/);
    expect(screen.queryByTestId('keep-recent-button')).toBeNull();
  });

  test('saves an unsaved recording on another try', async () => {
    const app = await renderRecordings(async (app) => {
      await setReadOnly(app, true);
      await saveSketch(app);
    });
    expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
    await setReadOnly(app, false);

    await pressControl('retry-save-button');

    expect(screen.getByTestId('recording-row')).toHaveTextContent(/^Sketch 1/);
    expect(screen.queryByText(/^Not saved\./)).toBeNull();
  });

  test('exports separate tracks from the menu', async () => {
    const app = await renderRecordings();

    await selectMenuItem(/^Export separate tracks/);

    expect(parseMidi(app.exportedFiles[0].data).header.format).toBe(1);
  });
});

describe('renaming', () => {
  async function typeName(name: string) {
    await renderRecordings();
    fireEvent(screen.getByTestId('recording-row'), 'longPress');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  test('starts with a long press and shows the new name', async () => {
    await typeName('Rainy day');

    await pressByName('Save');

    expect(screen.getByTestId('recording-row')).toHaveTextContent(/^Rainy day/);
  });

  test('refuses only spaces, with the reason beside the field', async () => {
    await typeName('   ');

    await pressByName('Save');

    expect(screen.getByText('Type a name. It can’t be empty or only spaces.')).toBeOnTheScreen();
  });

  test('asks before the back button discards typed text', async () => {
    await typeName('Rainy day');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await pressByName('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rainy day');
  });
});

describe('deleting', () => {
  test('removes the row once confirmed', async () => {
    await renderRecordings();
    await selectMenuItem(/^Delete/);

    await pressByName('Delete');

    expect(screen.queryByTestId('recording-row')).toBeNull();
  });

  test('keeps the row when the question after a swipe is cancelled', async () => {
    await renderRecordings();
    fireEvent(screen.UNSAFE_getByType(SwipeToDelete), 'requestDelete');
    expect(screen.getByText('Delete “Sketch 1”?')).toBeOnTheScreen();

    await pressByName('Cancel');

    expect(screen.getByTestId('recording-row')).toBeOnTheScreen();
  });
});
