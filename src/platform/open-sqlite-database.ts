import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlRow } from '../storage/database';

const DATABASE_FILE_NAME = 'music-instrument-theory.db';

export async function openSqliteDatabase(fileName = DATABASE_FILE_NAME): Promise<Database> {
  const connection = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeQuery: (sql, parameters = []) => connection.getAllAsync<SqlRow>(sql, parameters),
  };
}
