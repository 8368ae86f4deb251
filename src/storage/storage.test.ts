import { openMemoryDatabase } from '../../test/fakes/memory-database';
import type { Database } from './database';
import { createStorage } from './storage';

const readTempo = async (database: Database) =>
  (await database.executeQuery('SELECT tempo FROM settings'))[0].tempo;

test('a failed task writes nothing', async () => {
  const storage = createStorage(openMemoryDatabase);

  await expect(
    storage.runTransaction(async (database) => {
      await database.executeQuery('UPDATE settings SET tempo = 99');
      throw new Error('task failed');
    }),
  ).rejects.toThrow('task failed');

  expect(await storage.runTransaction(readTempo)).toBeNull();
});

test('concurrent tasks run in call order', async () => {
  const storage = createStorage(openMemoryDatabase);

  const [, tempo] = await Promise.all([
    storage.runTransaction((database) => database.executeQuery('UPDATE settings SET tempo = 99')),
    storage.runTransaction(readTempo),
  ]);

  expect(tempo).toBe(99);
});

test('a database that failed to open is opened by the next task', async () => {
  const openDatabase = jest
    .fn(() => openMemoryDatabase())
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  const storage = createStorage(openDatabase);
  await expect(storage.runTransaction(readTempo)).rejects.toThrow('SQLITE_CANTOPEN');

  await expect(storage.runTransaction(readTempo)).resolves.toBeNull();
});

test('a database of a newer format is rejected and left unchanged', async () => {
  const database = await openMemoryDatabase();
  await database.executeScript('PRAGMA user_version = 999');
  const fileBefore = database.exportFile();

  await expect(createStorage(async () => database).runTransaction(readTempo)).rejects.toThrow(
    'received 999',
  );

  expect(database.exportFile()).toEqual(fileBefore);
});
