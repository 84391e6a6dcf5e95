import type { Database, SqlValue } from '@/services/types';

interface LoggedStatement {
  sql: string;
  parameters: SqlValue[];
}

/** Wraps a real database to log statements and inject failures. */
export interface FakeDatabase extends Database {
  statements: LoggedStatement[];
  /** The next `count` transactions fail at COMMIT. */
  failNextWrites: (count: number) => void;
  /** The next `count` queries fail. */
  failNextReads: (count: number) => void;
  /** Every transaction fails at its statement `index`, where BEGIN is 0. Null ends that. */
  failAtStatement: (index: number | null) => void;
}

export function createFakeDatabase(database: Database): FakeDatabase {
  const statements: LoggedStatement[] = [];
  let writeFailureCount = 0;
  let readFailureCount = 0;
  let failingIndex: number | null = null;
  let transactionIndex: number | null = null;

  function checkStatement(sql: string, parameters: SqlValue[] = []): void {
    statements.push({ sql, parameters });
    if (sql.startsWith('BEGIN')) transactionIndex = 0;
    const index = transactionIndex;
    transactionIndex = index === null || sql === 'COMMIT' || sql === 'ROLLBACK' ? null : index + 1;
    if (sql === 'ROLLBACK') return;
    if (index !== null && index === failingIndex)
      throw new Error(`Injected failure at statement index=${index}`);
    if (sql === 'COMMIT' && writeFailureCount > 0) {
      writeFailureCount -= 1;
      throw new Error('Injected failure: database or disk is full');
    }
  }

  return {
    statements,
    failNextWrites: (count) => (writeFailureCount = count),
    failNextReads: (count) => (readFailureCount = count),
    failAtStatement: (index) => (failingIndex = index),
    async execute(sql) {
      checkStatement(sql);
      await database.execute(sql);
    },
    async run(sql, parameters) {
      checkStatement(sql, parameters);
      await database.run(sql, parameters);
    },
    async getAll<Row>(sql: string, parameters?: SqlValue[]) {
      checkStatement(sql, parameters);
      if (readFailureCount > 0) {
        readFailureCount -= 1;
        throw new Error('Injected failure: disk I/O error');
      }
      return database.getAll<Row>(sql, parameters);
    },
    // The content must outlive the connection, as a file does.
    close: async () => undefined,
  };
}
