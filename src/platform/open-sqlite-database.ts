import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlRow } from '../storage/database';

const DATABASE_FILE_NAME = 'music-instrument-theory.db';

export async function openSqliteDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeQuery: (sql, parameters = []) => connection.getAllAsync<SqlRow>(sql, parameters),
  };
}
