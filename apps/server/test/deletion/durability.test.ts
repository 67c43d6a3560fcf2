import { appendFile, readFile } from 'node:fs/promises';
import { contractsApi, deletionApi, peopleApi } from '@laeretid/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { changeOffice } from '../../src/core';
import { openServices, type Services } from '../../src/core/services';
import { readSettings } from '../../src/core/settings';
import { erasableColumns, erasePerson } from '../../src/deletion/erase';
import { eraseAgain, finishErasures } from '../../src/deletion/finish';
import { ledgerFile, mergeIntoLedger, readLedger } from '../../src/deletion/ledger';
import { Tally } from '../../src/deletion/tally';
import { addPeople } from '../../src/people/changes';
import { emptyInstallation, openOffice, serveForTest, startStandIn, startTestServer } from '../support';
import { plantMarkers, tracesOf } from './marked-office';
import { dumpOf, erase, foundOnDisk } from './support';

const today = '2026-03-10';
const crash = () => Promise.reject(new Error('The process died here'));

const crashes: Record<string, (services: Services) => Services> = {
  'removing the files': (services) => ({ ...services, files: { ...services.files, remove: crash } }),
  'scrubbing the database': (services) => ({ ...services, database: { ...services.database, scrub: crash } }),
};

test.each(Object.keys(crashes))('an erasure that dies before %s is finished at the next start', async (step) => {
  const { env, remove } = await emptyInstallation();
  const open = () => openServices(readSettings(env));
  const first = await serveForTest(crashes[step]!(await open()), { today });
  const office = await openOffice(first);
  const { apprentice } = (await plantMarkers(office)).people;
  await expect(erase(office.admin, apprentice)).rejects.toThrow('500');
  expect(first.log.join().match(tracesOf('apprentice'))).toBeNull();
  await first.close();

  const second = await serveForTest(await open(), { today }, remove);
  onTestFinished(() => second.close());
  expect(await foundOnDisk(second, tracesOf('apprentice'))).toEqual([]);
  expect(await readFile(ledgerFile(env.DATA_DIR!), 'utf8')).toBe(`person ${apprentice.id}\n`);
  expect((await dumpOf(second)).filter((row) => row.startsWith('erasure_chores'))).toEqual([]);
});

test('everyone in the ledger is erased again, once', async () => {
  const server = await startTestServer({ today });
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  const { apprentice } = (await plantMarkers(office)).people;
  const { contract } = await office.addApprenticeship();
  const request = await apprentice.call(deletionApi.create, { body: {} });
  const ledger = ledgerFile(server.services.settings.dataDir);
  await appendFile(ledger, 'person 0192');
  const entries = [
    { kind: 'person', id: apprentice.id },
    { kind: 'person', id: crypto.randomUUID() },
    { kind: 'contract', id: contract.id },
  ] as const;
  await mergeIntoLedger(ledger, entries);

  expect(await eraseAgain(server.services)).toEqual({ persons: 1, contracts: 1 });
  expect(await foundOnDisk(server, tracesOf('apprentice'))).toEqual([]);
  expect((await office.admin.call(deletionApi.get, { id: request.id })).status).toBe('approved');
  expect((await office.admin.refusal(contractsApi.get, { id: contract.id })).status).toBe(404);
  const after = await dumpOf(server);
  expect(await eraseAgain(server.services)).toEqual({ persons: 0, contracts: 0 });
  expect(await dumpOf(server)).toEqual(after);
  expect(await readLedger(ledger)).toEqual(entries);
});

test('pages that were split, and the planner’s samples, keep nothing, and reads go on', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { services } = server;
  const { admin } = await openOffice(server);
  const inputs = Array.from({ length: 1500 }, (_, index) => {
    const word = `${(index * 7919) % 1500}${index % 10 ? 'stays' : 'qgoes'}`;
    return {
      role: 'apprentice' as const,
      name: `${word} ${'x'.repeat(index % 90)}`.trim(),
      email: `${word}@example.no`,
    };
  });
  await changeOffice(services, admin.person, async (change) => {
    await addPeople(change, inputs);
    await sql`analyze`.execute(change.db);
    const leaving = await change.db
      .selectFrom('persons')
      .select(erasableColumns)
      .where('email', 'like', '%qgoes%')
      .execute();
    for (const person of leaving) await erasePerson(change, person, new Tally());
  });
  const [page] = await Promise.all([admin.call(peopleApi.list), finishErasures(services)]);
  expect(page.items).toHaveLength(50);
  expect(await foundOnDisk(server, /qgoes/)).toEqual([]);
  if (services.database.engine === 'postgres') {
    const samples = await sql`select * from pg_stats where schemaname = 'public'`.execute(services.database.reader);
    expect(JSON.stringify(samples.rows)).not.toContain('qgoes');
  }
});

test('the stand-in erases in memory', async () => {
  const server = await startStandIn();
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  expect((await erase(office.admin, await office.addApprentice())).personName).toBe('Deleted user');
});
