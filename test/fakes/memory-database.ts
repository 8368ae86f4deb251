import initSqlJs from 'sql.js';
import type { Database, SqlRow } from '../../src/storage/database';

export interface MemoryDatabase extends Database {
  /** Returns the database file, which `openMemoryDatabase` accepts. */
  exportFile: () => Uint8Array;
}

/** Opens a real SQLite database that lives in memory. */
export async function openMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = await initSqlJs();
  const connection = new sqlite.Database(file);
  return {
    async executeScript(sql) {
      connection.exec(sql);
    },
    async executeQuery(sql, parameters = []) {
      const rows: SqlRow[] = [];
      // The app stores no BLOB, which is the one value type that SqlRow lacks.
      connection.each(
        sql,
        parameters,
        (row) => rows.push(row as SqlRow),
        () => {},
      );
      return rows;
    },
    exportFile: () => connection.export(),
  };
}
