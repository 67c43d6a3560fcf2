import { setTimeout as sleep } from 'node:timers/promises';
import { contractsApi, fileIdOf, filesApi, followUpApi, peopleApi } from '@laeretid/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { uploadPdf } from '../deletion/support';
import { createOffice, freePort, newInstallation, noteOn, serve, servicesOf } from '../operations/support';
import { newEmail } from '../support';

const ROUNDS = 50;

test(`kill -9 during writes, ${ROUNDS} times, loses nothing acknowledged and half activates no contract`, async () => {
  const env = { ...(await newInstallation()), PORT: await freePort() };
  let server = await serve(env);
  const office = await createOffice(env, server);
  const { admin } = office;
  const { company, contract } = await office.addApprenticeship();
  const acknowledged = { drafts: [] as string[], active: [] as string[], notes: [] as string[], files: [] as string[] };

  async function activateContract() {
    const body = { role: 'apprentice' as const, name: 'Emma Solberg', email: newEmail() };
    const { id } = await office.addDraft(company, await admin.call(peopleApi.create, { body }));
    acknowledged.drafts.push(id);
    acknowledged.active.push((await admin.call(contractsApi.activate, { id })).id);
  }
  async function writeNote() {
    acknowledged.notes.push((await admin.call(followUpApi.create, noteOn(contract, 'Besøk'))).id);
  }
  async function upload() {
    acknowledged.files.push(fileIdOf(await uploadPdf(admin, 'referat', 'helt'))!);
  }
  const untilKilled = async (write: () => Promise<void>) => {
    try {
      for (;;) await write();
    } catch (error) {
      // fetch reports a lost connection as a TypeError. Anything else is a refusal.
      if (!(error instanceof TypeError)) throw error;
    }
  };

  for (let round = 0; round < ROUNDS; round++) {
    // An upload starts a worker thread, which takes longer than a round lasts.
    if (round % 10 === 0) await upload();
    await activateContract();
    const writers = [activateContract, activateContract, activateContract, writeNote, upload].map(untilKilled);
    await sleep(20 + ((round * 37) % 200));
    await server.stop('SIGKILL');
    await Promise.all(writers);
    server = await serve(env);
  }

  const { database } = await servicesOf(env);
  const { rows: contracts } = await sql<{ id: string; status: string; evaluations: number; periods: number }>`
    select id, status,
      (select count(*) from evaluations where "contractId" = contracts.id) as evaluations,
      (select count(*) from "grantPeriods" where "contractId" = contracts.id) as periods
    from contracts`.execute(database.reader);
  const shapes = contracts.map(({ status, evaluations, periods }) => `${status} ${evaluations} ${periods}`);
  expect(new Set(shapes)).toEqual(new Set(['active 4 25', 'draft 0 0']));

  const statuses = new Map(contracts.map(({ id, status }) => [id, status]));
  expect(acknowledged.drafts.filter((id) => !statuses.has(id))).toEqual([]);
  expect(acknowledged.active.filter((id) => statuses.get(id) !== 'active')).toEqual([]);
  expect(acknowledged.notes).not.toEqual([]);
  for (const id of acknowledged.notes) await admin.call(followUpApi.get, { id });
  for (const id of acknowledged.files) expect(String(await admin.call(filesApi.get, { id }))).toContain('helt');
});
