import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { accountsApi, contractsApi, evaluationsApi, filesApi, followUpApi, grantPeriodsApi } from '@laeretid/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { checkBackup } from '../../src/backup/check';
import { restore } from '../../src/backup/restore';
import { openServices, type Services } from '../../src/core/services';
import { readSettings } from '../../src/core/settings';
import { sqliteFile } from '../../src/database';
import { migrate } from '../../src/database/migrate';
import { rowCounts, type Expected } from '../fixtures/expected';
import { Client, serveForTest } from '../support';
import { newInstallation } from './support';

const fixtures = join(import.meta.dirname, '../fixtures');
const releases = readdirSync(fixtures).filter((name) => /^\d+\.\d+\.\d+$/.test(name));

describe.each(releases)('what release %s wrote', (release) => {
  const fixture = (name: string) => join(fixtures, release, name);
  const expected = JSON.parse(readFileSync(fixture('expected.json'), 'utf8')) as Expected;

  async function expectWhole(services: Services): Promise<Client> {
    expect(await rowCounts(services.database)).toMatchObject(expected.rows);
    const server = await serveForTest(services, { today: expected.madeAt });
    onTestFinished(server.close);
    const admin = new Client(
      server.url,
      (await server.nobody.call(accountsApi.login, { body: expected.signIn })).token,
    );
    const query = { limit: 500 };
    expect((await admin.call(contractsApi.list, { query })).items).toHaveLength(expected.rows.contracts);
    expect((await admin.call(evaluationsApi.list, { query })).items).toHaveLength(expected.rows.evaluations);
    expect((await admin.call(grantPeriodsApi.list, { query })).items).not.toEqual([]);
    expect((await admin.call(followUpApi.get, { id: expected.note.id })).text).toBe(expected.note.text);
    return admin;
  }

  test('its database opens whole', async () => {
    const settings = readSettings(await newInstallation(''));
    writeFileSync(sqliteFile(settings.dataDir), gunzipSync(readFileSync(fixture('laeretid.db.gz'))));
    const services = await openServices(settings);
    await migrate(services.database);
    await expectWhole(services);
  });

  test('its backup restores whole', async () => {
    const services = await openServices(readSettings(await newInstallation()));
    await migrate(services.database);
    await restore(services, await checkBackup(fixture('backup.tar.gz')), { replace: false });
    const admin = await expectWhole(services);
    expect(String(await admin.call(filesApi.get, { id: expected.note.fileId }))).toContain('fra besøket');
  });
});
