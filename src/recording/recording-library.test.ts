import { flushPromises } from '../../test/fakes/flush-promises';
import { createRecordingFixture } from '../../test/fakes/recording-fixture';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function createAppWithSketch() {
  const app = await createRecordingFixture();
  await app.recordSketch(() => app.playNotes([60, 62]));
  return { app, id: app.getLatestRecording().id };
}

describe('the list', () => {
  test('has the newest recording first', async () => {
    const { app } = await createAppWithSketch();

    await app.recordSketch(() => app.playNotes([64]));

    expect(app.getNames()).toEqual(['Sketch 2', 'Sketch 1']);
  });

  test('is the same after a relaunch', async () => {
    const { app } = await createAppWithSketch();
    await app.recordSketch(() => app.playNotes([64]));

    const relaunchedApp = await app.relaunchApp();

    expect(relaunchedApp.library.state.recordings).toEqual(app.library.state.recordings);
  });

  test('loads without the events table', async () => {
    const { app } = await createAppWithSketch();
    await app.database.executeScript('DROP TABLE recordedEvents');

    expect((await app.relaunchApp()).getNames()).toEqual(['Sketch 1']);
  });

  test('does not reuse the number of a deleted sketch', async () => {
    const { app, id } = await createAppWithSketch();
    await app.library.deleteRecording(id);

    await app.recordSketch(() => app.playNotes([64]));

    expect(app.getNames()).toEqual(['Sketch 2']);
  });

  test('deletes a recording’s events with it', async () => {
    const { app, id } = await createAppWithSketch();

    await app.library.deleteRecording(id);

    expect(await app.database.executeQuery('SELECT * FROM recordedEvents')).toEqual([]);
  });

  test('keeps a recording whose deletion fails, and says so', async () => {
    const { app, id } = await createAppWithSketch();
    app.disk.isFull = true;

    await app.library.deleteRecording(id);

    expect(app.getNames()).toEqual(['Sketch 1']);
    expect(app.getMessages()).toContain('Couldn’t delete the recording.');
  });

  test('stores and reads a recording of several batches whole', async () => {
    const app = await createRecordingFixture();
    const notes = Array.from({ length: 1700 }, (_, index) => index % 128);

    await app.recordSketch(() => app.playNotes(notes, 10));

    expect((await app.readNotes()).map(([note]) => note)).toEqual(notes);
  });
});

describe('renaming', () => {
  test.each(['a/b:c?', '..', 'CON', 'Étude ♭7 🎹', "'); DROP TABLE", '007', '👨‍👩‍👧'.repeat(60)])(
    'stores %s as typed',
    async (name) => {
      const { app, id } = await createAppWithSketch();

      await app.library.renameRecording(id, `  ${name} `);

      expect((await app.relaunchApp()).getNames()).toEqual([name]);
    },
  );

  test.each([
    ['   ', 'Type a name. It can’t be empty or only spaces.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses "%s" with the reason', async (name, expectedMessage) => {
    const { app, id } = await createAppWithSketch();

    expect(await app.library.renameRecording(id, name)).toBe(expectedMessage);
    expect(app.getNames()).toEqual(['Sketch 1']);
  });

  test('reports a failed write and keeps the old name', async () => {
    const { app, id } = await createAppWithSketch();
    app.disk.isFull = true;

    expect(await app.library.renameRecording(id, 'Chorus')).toMatch(/Couldn’t save the name/);
    expect(app.getNames()).toEqual(['Sketch 1']);
  });
});

describe('a full disk', () => {
  async function recordOnFullDisk() {
    const app = await createRecordingFixture();
    await app.recordSketch(async () => {
      for (const note of [60, 62, 64]) {
        app.playNotes([note], 1000);
        await flushPromises();
        app.disk.isFull = true;
      }
    });
    return app;
  }

  test('is reported once while recording and once at the end', async () => {
    const app = await recordOnFullDisk();

    expect(app.getMessages()).toEqual([
      'This recording isn’t being saved.',
      'Couldn’t save the recording.',
    ]);
  });

  test('leaves the whole recording in memory', async () => {
    const app = await recordOnFullDisk();

    expect(app.library.state.unsavedRecordings).toMatchObject([{ noteCount: 3 }]);
  });

  test('still allows export', async () => {
    const app = await recordOnFullDisk();

    expect((await app.exportLatestRecording()).fileName).toBe('Unsaved sketch.mid');
  });

  test('lists the recording as saved after a successful retry', async () => {
    const app = await recordOnFullDisk();
    app.disk.isFull = false;

    await app.library.retrySave(app.getLatestRecording().id);

    expect(app.library.state).toMatchObject({
      recordings: [{ name: 'Sketch 1' }],
      unsavedRecordings: [],
    });
  });

  test('stores the recording once when two retries overlap', async () => {
    const app = await recordOnFullDisk();
    const { id } = app.getLatestRecording();
    app.disk.isFull = false;

    await Promise.all([app.library.retrySave(id), app.library.retrySave(id)]);

    expect(app.library.state.unsavedRecordings).toEqual([]);
    expect((await app.relaunchApp()).library.state.recordings).toMatchObject([
      { name: 'Sketch 1', noteCount: 3 },
    ]);
  });

  test('leaves nothing of a recording that is deleted during a retry', async () => {
    const app = await recordOnFullDisk();
    const { id } = app.getLatestRecording();
    app.disk.isFull = false;

    await Promise.all([app.library.retrySave(id), app.library.deleteRecording(id)]);

    expect(app.getLatestRecording()).toBeUndefined();
  });

  test('loses nothing when SQLite reaches max_page_count and the limit is then raised', async () => {
    const app = await createRecordingFixture();
    await app.database.executeScript('PRAGMA max_page_count = 1');
    await app.recordSketch(() => app.playNotes(Array(600).fill(60), 1));
    expect(app.getNames()).toEqual([]);
    await app.database.executeScript('PRAGMA max_page_count = 10000');

    await app.library.retrySave(app.getLatestRecording().id);

    expect(await (await app.relaunchApp()).readNotes()).toHaveLength(600);
  });
});
