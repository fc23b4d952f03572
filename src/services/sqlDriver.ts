/** The phone's driver cannot bind BLOB values. */
export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /**
   * Runs one SQLite 3.9 statement without a trailing semicolon. Android binds
   * every parameter of a SELECT as text, so a SELECT must not bind null.
   * Rejects with AppError `storageFull` when the disk is full.
   */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Creates the database when it is absent. Never deletes a corrupt one. */
  open(databaseName: string): Promise<SqlConnection>;
  /** Deletes a closed database and its journals. Resolves when it is absent. */
  remove(databaseName: string): Promise<void>;
}
