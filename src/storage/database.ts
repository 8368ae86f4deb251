export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. User text goes into `parameters`, never into `sql`. */
export interface Database {
  /** Runs any number of statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows, if any. */
  executeQuery: (sql: string, parameters?: SqlValue[]) => Promise<SqlRow[]>;
}
