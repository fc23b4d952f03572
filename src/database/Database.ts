import { Mutex } from 'async-mutex';
import type { RowCipher } from '../encryption/rowCipher';
import type { SqlConnection } from '../services/sqlDriver';
import { RowReader } from './RowReader';
import { runInTransaction } from './runInTransaction';
import { Transaction, type RowChange } from './Transaction';

export type ChangeListener = (changes: RowChange[]) => void;

/**
 * The connection is shared, so a mutex keeps one caller's statements out of
 * another's transaction. It is not reentrant: inside `read` or `write`, use
 * only the reader or transaction that is passed in.
 */
export class Database {
  /** Locks per statement and decrypts outside the mutex. */
  readonly reader: RowReader;
  private readonly connection: SqlConnection;
  private readonly cipher: RowCipher;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();

  constructor(connection: SqlConnection, cipher: RowCipher) {
    this.connection = connection;
    this.cipher = cipher;
    this.reader = new RowReader(
      (sql, parameters) =>
        this.mutex.runExclusive(() => this.execute(sql, parameters)),
      cipher,
    );
  }

  /** All statements of `work` see the same state. */
  read<Result>(work: (reader: RowReader) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() =>
      work(new RowReader(this.execute, this.cipher)),
    );
  }

  async write<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const transaction = new Transaction(this.execute, this.cipher);
    const result = await this.mutex.runExclusive(() =>
      runInTransaction(this.connection, () => work(transaction)),
    );
    if (transaction.changes.length > 0) {
      this.listeners.forEach(listener => listener(transaction.changes));
    }
    for (const runTask of transaction.afterCommitTasks) {
      await runTask();
    }
    return result;
  }

  /** `listener` runs after each commit. Returns `unsubscribe`. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private readonly execute: SqlConnection['execute'] = (sql, parameters) =>
    this.connection.execute(sql, parameters);
}
