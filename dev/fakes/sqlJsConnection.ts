import type { Database, Statement } from 'sql.js';
import type {
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/services/sqlDriver';
import type { DeviceControlStore } from './deviceControls';
import { assertStorageAvailable } from './deviceFakes';

const MAX_PARAMETER_COUNT = 999;
const STATEMENT_CACHE_SIZE = 25;

/** Syntax that sql.js accepts and SQLite 3.9 or the phone's driver does not. */
const UNSUPPORTED_SYNTAX = {
  UPSERT: /\bON\s+CONFLICT\b[\s\S]*\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a window function': /\bOVER\s*\(/i,
  'RENAME COLUMN or DROP COLUMN': /\b(RENAME|DROP)\s+COLUMN\b/i,
  'NULLS FIRST or NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'a STRICT table': /\)\s*STRICT\b/i,
  'a boolean literal': /\b(TRUE|FALSE)\b/i,
  'a JSON function': /\bjson(_\w+)?\s*\(/i,
  'a trailing semicolon': /;\s*$/,
};

/** Returns `parameters` as Android binds them. */
function convertParameters(sql: string, parameters: SqlValue[]): SqlValue[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`Parameter count exceeds ${MAX_PARAMETER_COUNT}: ${sql}`);
  }
  if (!/^\s*(SELECT|WITH)\b/i.test(sql)) {
    return parameters;
  }
  if (parameters.includes(null)) {
    throw new Error(`A SELECT must not bind null: ${sql}`);
  }
  return parameters.map(String);
}

function compileStatement(database: Database, sql: string): Statement {
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sql)) {
      throw new Error(`Phones do not support ${feature}: ${sql}`);
    }
  }
  return database.prepare(sql);
}

/** Reuses compiled statements, as Android's SQLiteConnection does. */
function createStatementCache(database: Database): (sql: string) => Statement {
  const statements = new Map<string, Statement>();
  return sql => {
    const statement = statements.get(sql) ?? compileStatement(database, sql);
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > STATEMENT_CACHE_SIZE) {
      const [[oldestSql, oldestStatement]] = statements;
      statements.delete(oldestSql);
      oldestStatement.free();
    }
    return statement;
  };
}

function runStatement(statement: Statement, values: SqlValue[]): SqlRow[] {
  try {
    statement.bind(values);
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.reset();
  }
}

export interface ConnectionListener {
  /** Runs after each statement that leaves no transaction open and may have written. */
  onCommit?(): Promise<void>;
  onStatement?(sql: string): void;
  onClose?(): void;
}

export function createSqlJsConnection(
  database: Database,
  controls: DeviceControlStore,
  listener: ConnectionListener,
): SqlConnection {
  const getStatement = createStatementCache(database);
  let isOpen = true;
  let isInTransaction = false;

  return {
    async execute(sql, parameters = []) {
      if (!isOpen) {
        throw new Error(`Connection is closed: ${sql}`);
      }
      listener.onStatement?.(sql);
      if (/^\s*(INSERT|REPLACE|UPDATE)\b/i.test(sql)) {
        assertStorageAvailable(controls);
      }
      const rows = runStatement(
        getStatement(sql),
        convertParameters(sql, parameters),
      );
      if (/^\s*BEGIN\b/i.test(sql)) {
        isInTransaction = true;
      } else if (/^\s*(COMMIT|END|ROLLBACK(?!\s+TO\b))\b/i.test(sql)) {
        isInTransaction = false;
      }
      if (!isInTransaction && !/^\s*(SELECT|WITH)\b/i.test(sql)) {
        await listener.onCommit?.();
      }
      return rows;
    },
    async close() {
      if (isOpen) {
        isOpen = false;
        listener.onClose?.();
      }
    },
  };
}
