import { existsSync } from 'node:fs';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { accountsApi, fileIdOf, filesApi, followUpApi, peopleApi } from '@laeretid/domain';
import { list } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { checkBackup } from '../../src/backup/check';
import { tablesOf } from '../../src/backup/contents';
import { restore } from '../../src/backup/restore';
import type { Services } from '../../src/core';
import { migrate } from '../../src/database/migrate';
import { migrations } from '../../src/database/tables';
import { dumpOf, erase, foundOnDisk, uploadPdf } from '../deletion/support';
import { Client, openOffice, password, startTestServer } from '../support';
import { laeretid, newInstallation, noteOn, scratchFolder, serve, servicesOf } from './support';

async function runningOffice() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const office = await openOffice(server);
  const { contract, apprentice } = await office.addApprenticeship({}, { apprentice: 'Máret Glemselsdatter' });
  const attachment = await uploadPdf(office.admin, 'referat', 'fra besøket');
  await office.admin.call(followUpApi.create, noteOn(contract, '007 «på plass»', attachment));
  const { dataDir, databaseUrl } = server.services.settings;
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const archive = join(await scratchFolder(), 'backup.tar.gz');
  return { server, office, admin: office.admin, contract, apprentice, attachment, env, archive };
}

const recordsOf = async (services: Services) =>
  (await dumpOf({ services })).filter((row) => !/^(sign_ins|codes) /.test(row));

async function restoredFrom(archive: string, postgresUrl?: string): Promise<Services> {
  const services = await servicesOf(await newInstallation(postgresUrl));
  await migrate(services.database);
  await restore(services, await checkBackup(archive), { replace: false });
  return services;
}

test('a backup taken while serving restores every record and file, and ends all sign-ins', async () => {
  const { server, admin, attachment, env, archive } = await runningOffice();
  expect(await laeretid(env, 'backup', archive)).toMatchObject({ failed: false, stderr: '' });
  const paths: string[] = [];
  await list({ file: archive, strict: true, onReadEntry: ({ path }) => paths.push(path) });
  expect(paths).toContain(`files/${fileIdOf(attachment)}`);

  const target = await newInstallation();
  expect((await laeretid(target, 'restore', archive)).stdout).toMatch(/Erasures are known up to \d{4}-\d\d-\d\d/);
  expect(await recordsOf(await servicesOf(target))).toEqual(await recordsOf(server.services));

  const { url, nobody } = await serve(target);
  expect((await new Client(url, admin.token).refusal(accountsApi.me)).status).toBe(401);
  const { token } = await nobody.call(accountsApi.login, { body: { email: admin.email, password } });
  expect(String(await new Client(url, token).call(filesApi.get, { id: fileIdOf(attachment) }))).toContain('besøket');
});

test.runIf(process.env.TEST_DATABASE_URL)('an archive moves an office between the two databases', async () => {
  const { server, archive } = await runningOffice();
  await backUp(server.services, archive);
  await backUp(await restoredFrom(archive, ''), archive);
  expect(await recordsOf(await restoredFrom(archive))).toEqual(await recordsOf(server.services));
});

test('a backup covers every table that the database has', async () => {
  const { database } = await servicesOf(await newInstallation());
  await migrate(database);
  const tables = (await database.reader.introspection.getTables()).map(({ name }) => name);
  expect([...tablesOf(migrations), 'migrations'].sort()).toEqual(tables.sort());
});

test('a backup starts over when a file is erased under it', async () => {
  const { server, admin, apprentice, archive } = await runningOffice();
  await uploadPdf(apprentice, 'eget', 'bilde');
  let erasing: Promise<unknown> | undefined;
  const read = async (id: string) => (await (erasing ??= erase(admin, apprentice)), server.services.files.read(id));
  const report = await backUp({ ...server.services, files: { ...server.services.files, read } }, archive);
  expect(report.lostFiles).toEqual([]);
  const { database, files } = await restoredFrom(archive);
  const rows = await database.reader.selectFrom('files').select('id').orderBy('id').execute();
  expect((await files.ids()).sort()).toEqual(rows.map(({ id }) => id));
});

test('--replace is needed over data, and brings back nobody who was erased since', async () => {
  const { server, office, admin, apprentice, env, archive } = await runningOffice();
  await backUp(server.services, archive);
  const later = await office.addApprentice();
  const laterFile = fileIdOf(await uploadPdf(admin, 'senere', 'senere'));
  await erase(admin, apprentice);

  expect((await laeretid(env, 'restore', archive)).stderr).toContain('--replace');
  expect((await laeretid(env, 'restore', archive, '--replace')).stdout).toContain('People erased again: 1');
  const { token } = await server.nobody.call(accountsApi.login, { body: { email: admin.email, password } });
  const signedIn = new Client(server.url, token);
  expect((await signedIn.call(peopleApi.get, { id: apprentice.id })).status).toBe('deleted');
  expect((await signedIn.refusal(peopleApi.get, { id: later.id })).status).toBe(404);
  expect(await server.services.files.ids()).not.toContain(laterFile);
  expect(await foundOnDisk(server, /Glemselsdatter/)).toEqual([]);
});

test('an old archive is restored with the ledger of a later backup, beside it or named', async () => {
  const { server, admin, apprentice, archive } = await runningOffice();
  await backUp(server.services, archive);
  await erase(admin, apprentice);
  server.setClock('2099-03-01');
  await backUp(server.services, `${archive}.later`);
  const alone = join(await scratchFolder(), 'old.tar.gz');
  await copyFile(archive, alone);

  for (const args of [[archive], [alone, '--ledger', join(archive, '../erasures.ledger')]]) {
    const { stdout } = await laeretid(await newInstallation(), 'restore', ...args);
    expect(stdout).toMatch(/People erased again: 1[^]*known up to 2099-03-01/);
  }
  await expect(checkBackup(alone, `${alone}.missing`)).rejects.toThrow('cannot be read');
  await expect(checkBackup(alone, join(import.meta.dirname, 'support.ts'))).rejects.toThrow('not a ledger');
});

test('a damaged archive is refused before anything is touched', async () => {
  const { server, archive } = await runningOffice();
  await backUp(server.services, archive);
  const whole = await readFile(archive);
  const tar = gunzipSync(whole);
  const edited = Buffer.from(tar.toString('latin1').replace('Glemsel', 'Glomsel'), 'latin1');
  const damaged = [whole.subarray(0, -9), gzipSync(edited), gzipSync(tar.subarray(0, 4096)), 'tekst', ''];
  const DATA_DIR = join(await scratchFolder(), 'data');
  for (const bytes of damaged) {
    await writeFile(archive, bytes);
    await expect(checkBackup(archive)).rejects.toThrow('is not a whole Læretid backup');
  }
  expect(await laeretid({ DATA_DIR }, 'restore', archive, '--replace')).toMatchObject({ failed: true });
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a restore that fails half way leaves the installation as it was', async () => {
  const { server, office, archive } = await runningOffice();
  await backUp(server.services, archive);
  await office.addCompany('Senere AS');
  const before = await dumpOf(server);
  const files = { ...server.services.files, write: () => Promise.reject(new Error('disk')) };
  const restoring = restore({ ...server.services, files }, await checkBackup(archive), { replace: true });
  await expect(restoring).rejects.toThrow('disk');
  expect(await dumpOf(server)).toEqual(before);
});

test('an archive from a newer release is refused, and an empty installation is not backed up', async () => {
  const { server, archive } = await runningOffice();
  await migrate(server.services.database, { ...migrations, '9999-later': 'create table later (id plaintext);' });
  await backUp(server.services, archive);
  await expect(checkBackup(archive)).rejects.toThrow('newer release');

  const folder = await scratchFolder();
  expect((await laeretid(await newInstallation(), 'backup', join(folder, 'b'))).stderr).toContain('no office');
  expect(await readdir(folder)).toEqual([]);
});
