import type { Database } from './database';
import { migrateDatabase } from './migrations';

export interface Storage {
  /**
   * Runs `task` in a transaction once every earlier task has finished. It rejects, with nothing
   * written, if `task` fails or the database cannot be opened; the next call tries to open it again.
   */
  runTransaction: <Result>(task: (database: Database) => Promise<Result>) => Promise<Result>;
}

export function createStorage(openDatabase: () => Promise<Database>): Storage {
  let database: Database | null = null;
  let isMigrated = false;
  let previousTask: Promise<void> = Promise.resolve();

  async function getMigratedDatabase(): Promise<Database> {
    database ??= await openDatabase();
    if (!isMigrated) {
      await database.executeScript('PRAGMA foreign_keys = ON');
      await runAtomically(database, migrateDatabase);
      isMigrated = true;
    }
    return database;
  }

  return {
    runTransaction(task) {
      const result = previousTask.then(async () =>
        runAtomically(await getMigratedDatabase(), task),
      );
      // The caller handles a rejection. The queue retains neither it nor the result.
      previousTask = Promise.allSettled([result]).then(() => undefined);
      return result;
    },
  };
}

async function runAtomically<Result>(
  database: Database,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  await database.executeScript('BEGIN');
  try {
    const result = await task(database);
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails; `error` is the cause.
    await Promise.allSettled([database.executeScript('ROLLBACK')]);
    throw error;
  }
}
