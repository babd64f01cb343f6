export type SqlValue = string | number | null;

/** One raw SQLite connection. `Database` serialises access to it and sets its pragmas. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
