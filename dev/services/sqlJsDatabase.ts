import type { Database, SqlValue } from '@/services/types';
import type { Database as SqlJsConnection, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export interface SqlJsDatabase extends Database {
  exportBytes: () => Uint8Array;
}

const CONNECTION_PRAGMA_NAMES = ['foreign_keys', 'secure_delete'];

let sqlJs: Promise<SqlJsStatic> | undefined;

function selectRows<Row>(connection: SqlJsConnection, sql: string, parameters: SqlValue[]): Row[] {
  const statement = connection.prepare(sql, parameters);
  try {
    const columns = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columns.forEach((column, index) => (row[column] = values[index]));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** `export` reopens the connection, which resets its pragmas. */
function exportBytes(connection: SqlJsConnection): Uint8Array {
  const pragmas = CONNECTION_PRAGMA_NAMES.map(
    (name) => `PRAGMA ${name} = ${connection.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
  );
  const bytes = connection.export();
  connection.exec(pragmas.join(';'));
  return bytes;
}

/** Opens real SQLite in memory, from the file content `bytes` if given. Serves the preview, tests and benchmarks. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  sqlJs ??= initSqlJs();
  const connection = new (await sqlJs).Database(bytes?.slice());
  return {
    execute: async (sql) => void connection.exec(sql),
    run: async (sql, parameters) => void connection.run(sql, parameters),
    getAll: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      selectRows<Row>(connection, sql, parameters),
    close: async () => connection.close(),
    exportBytes: () => exportBytes(connection),
  };
}
