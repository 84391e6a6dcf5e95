import { openRepository } from '@/db/repository';
import type { ChangeSet } from '@/lib/changeSet';
import type { Clock } from '@/services/types';

import { CREATED_AT } from './builders';
import { openSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { createFakeServices } from '../fakes/services';

/** Returns fake services whose real SQLite database is a fresh install plus `rows`. */
export async function createSeededServices(rows: ChangeSet, clock?: Clock) {
  const sqlJsDatabase = await openSqlJsDatabase();
  const repository = await openRepository(sqlJsDatabase, CREATED_AT);
  await repository.commitChangeSet(rows);
  return { services: createFakeServices(sqlJsDatabase, clock), repository, sqlJsDatabase };
}
