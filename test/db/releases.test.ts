import { readdirSync } from 'node:fs';

import { openRepository } from '@/db/repository';

import { openSqlJsDatabase } from '../../dev/services/sqlJsDatabase';
import { CREATED_AT } from '../support/builders';
import { FIXTURE_DIRECTORY, readFixture, readJsonFixture } from '../support/fixtures';
import { createTestPhone } from '../support/testPhone';

describe.each(readdirSync(`${FIXTURE_DIRECTORY}/releases`))('release %s', (version) => {
  const { snapshot, settings } = readJsonFixture(`releases/${version}/expected.json`);

  test('its database opens whole', async () => {
    const repository = await openRepository(
      await openSqlJsDatabase(readFixture(`releases/${version}/leeway.db`)),
      CREATED_AT,
    );

    expect(await repository.readSnapshot()).toMatchObject(snapshot);
    expect(await repository.readSettings()).toMatchObject(settings);
  });

  test('its backup imports whole', async () => {
    const phone = await createTestPhone();
    phone.services.scheduler.permission = 'denied';

    await phone.importFile(readFixture(`releases/${version}/backup.json`), 'replace');

    expect(await phone.repository.readSnapshot()).toMatchObject(snapshot);
  });
});
