import type { Database } from '@/services/types';

export async function runInTransaction(database: Database, work: () => Promise<void>): Promise<void> {
  try {
    await database.execute('BEGIN IMMEDIATE');
    await work();
    await database.execute('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not replace `error`.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
