import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '../types';

const DATABASE_NAME = 'leeway.db';

export async function openDeviceDatabase(): Promise<Database> {
  // A cached connection could still be inside a transaction of a store that a render error replaced.
  const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => connection.execAsync(sql),
    run: async (sql, parameters) => {
      await connection.runAsync(sql, parameters);
    },
    getAll: <Row>(sql: string, parameters: SqlValue[] = []) => connection.getAllAsync<Row>(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
