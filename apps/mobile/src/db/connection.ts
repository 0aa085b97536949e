export type SqlValue = string | number | null;

/** The little that the store needs of SQLite. */
export type SqlConnection = {
  /** Runs several statements that take no values. */
  script(sql: string): Promise<void>;
  run(sql: string, values: SqlValue[]): Promise<void>;
  rows(sql: string, values: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};
