import type { SqlConnection } from '../services/sqlDriver';

/** The driver's own transaction API commits at the first `await`. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already aborted, as it does on a full disk.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
