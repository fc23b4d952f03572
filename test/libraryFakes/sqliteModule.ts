import initSqlJs, { type Database, type SqlValue } from 'sql.js';

interface Statement {
  sql: string;
  params: SqlValue[];
}

interface Batch {
  dbargs: { dbname: string };
  executes: Statement[];
}

type Callback = (result?: unknown) => void;

/** As on Android, only these statements keep the types of their parameters. */
const TYPED_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\s/i;

function runStatement(database: Database, { sql, params }: Statement): object {
  try {
    const statement = database.prepare(
      sql,
      TYPED_STATEMENT.test(sql)
        ? params
        : params.map(value => String(value ?? '')),
    );
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: String(error) } };
  }
}

/** The native half of react-native-sqlite-storage, over sql.js. */
export async function createSqliteModule(): Promise<object> {
  const sqlJs = await initSqlJs();
  const databases: Record<string, Database> = {};
  return {
    open({ name }: { name: string }, onSuccess: Callback) {
      databases[name] ??= new sqlJs.Database();
      onSuccess();
    },
    close: (_options: object, onSuccess: Callback) => onSuccess(),
    backgroundExecuteSqlBatch(
      { dbargs, executes }: Batch,
      onSuccess: Callback,
    ) {
      const database = databases[dbargs.dbname];
      onSuccess(executes.map(statement => runStatement(database, statement)));
    },
  };
}
