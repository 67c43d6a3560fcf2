import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { sqliteFile } from '../../src/database';
import { appliedMigrations, migrate } from '../../src/database/migrate';
import { migrations } from '../../src/database/tables';
import { newInstallation, servicesOf } from './support';

const withLater = (script: string) => ({ ...migrations, '9999-later': script });

test('the embedded database is copied before a migration, and the copy goes once that has succeeded', async () => {
  const { database, settings } = await servicesOf(await newInstallation(''));
  const copy = `${sqliteFile(settings.dataDir)}.before-upgrade`;
  await migrate(database);

  await expect(migrate(database, withLater('drop table outbox; not sql;'))).rejects.toThrow('syntax error');
  expect(await appliedMigrations(database.reader)).toEqual(Object.keys(migrations).sort());
  const kept = new Sqlite(copy, { readonly: true });
  expect(kept.prepare('select count(*) from migrations').pluck().get()).toBe(Object.keys(migrations).length);
  kept.close();

  await migrate(database, withLater('drop table outbox;'));
  expect(existsSync(copy)).toBe(false);
});

test('a database from a newer release is refused', async () => {
  const { database } = await servicesOf(await newInstallation());
  await migrate(database, withLater('create table later (id plaintext);'));
  await expect(migrate(database)).rejects.toThrow('newer release');
});
