import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountsApi, filesApi, followUpApi, peopleApi } from '@laeretid/domain';
import { expect, onTestFinished, test } from 'vitest';
import { uploadPdf } from '../deletion/support';
import { createOffice, newInstallation, noteOn, serve } from '../operations/support';
import { newEmail, openOffice, startTestServer } from '../support';
import { startMailSink } from '../support/mail';
import { ownPostgres } from './postgres';

const patiently = { timeout: 30_000 };
const largePdf = { name: 'stor.pdf', bytes: `%PDF-1.4\n% ${'x'.repeat(1_000_000)}\n%%EOF\n` };

// A limit on the size of the process's files stands in for the disk, since mounting one needs privileges.
const limitFileSize = (pid: number, bytes: number | 'unlimited') =>
  execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]);

test('on a full disk writes are refused clearly, reads go on, and freed space is used with no restart', async () => {
  const env = await newInstallation('');
  const server = await serve(env);
  const office = await createOffice(env, server);
  const { admin } = office;
  const { contract } = await office.addApprenticeship();
  await admin.call(followUpApi.create, noteOn(contract, 'Før'));
  const texts = async () => (await admin.call(followUpApi.list)).items.map(({ text }) => text).sort();

  limitFileSize(server.pid, 1024);
  const full = { status: 507, code: 'storage_full' };
  expect(await admin.refusal(followUpApi.create, noteOn(contract, 'Under'))).toMatchObject(full);
  expect(await admin.refusal(filesApi.upload, { file: largePdf })).toMatchObject(full);
  expect(await texts()).toEqual(['Før']);
  expect(await readdir(join(env.DATA_DIR!, 'files'))).toEqual([]);
  expect(server.log()).toContain('storage_full');

  limitFileSize(server.pid, 'unlimited');
  await admin.call(followUpApi.create, noteOn(contract, 'Etter'));
  await admin.call(filesApi.upload, { file: largePdf });
  expect(await texts()).toEqual(['Etter', 'Før']);
});

test('while PostgreSQL restarts requests get 503, and afterwards all that was acknowledged is there', async () => {
  const postgres = await ownPostgres();
  const server = await serve(postgres.env);
  const office = await createOffice(postgres.env, server);
  const { admin } = office;
  const { contract } = await office.addApprenticeship();
  await uploadPdf(admin, 'før', 'før');

  for (const mode of ['fast', 'immediate'] as const) {
    const saved: string[] = [];
    const refusals = new Set<string>();
    let writing = true;
    const writers = Array.from({ length: 6 }, async () => {
      while (writing) {
        const response = await admin.send(followUpApi.create, noteOn(contract, mode));
        const { id, code } = await response.json();
        if (response.ok) saved.push(id);
        else await sleep(20, refusals.add(`${response.status} ${code}`));
      }
    });
    await expect.poll(() => saved.length, patiently).toBeGreaterThan(5);
    await postgres.stop(mode);
    expect((await server.nobody.refusal(accountsApi.health)).status).toBe(503);
    await postgres.start();
    const before = saved.length;
    await expect.poll(() => saved.length, patiently).toBeGreaterThan(before + 5);
    writing = false;
    await Promise.all(writers);

    expect([...refusals], server.log().match(/.*server_fault.*/)?.[0]).toEqual(['503 database_unavailable']);
    for (const id of saved) await admin.call(followUpApi.get, { id });
    await uploadPdf(admin, 'etter', 'etter');
  }
  expect(await server.stop()).toBe(0);
});

test('with the mail server down the change is saved, the failure logged and the mail sent later, once', async () => {
  const sink = await startMailSink();
  onTestFinished(sink.close);
  const server = await startTestServer({ env: sink.env });
  onTestFinished(server.close);
  const { admin } = await openOffice(server);
  const email = newEmail();

  sink.down = true;
  await admin.call(peopleApi.create, { body: { role: 'apprentice', name: 'Emma Solberg', email } });
  await expect.poll(() => server.log.join(), patiently).toContain('An e-mail could not be sent');
  expect(server.log.join()).not.toContain(email);

  sink.down = false;
  server.setClock(new Date(Date.now() + 60 * 60_000).toISOString());
  expect(await sink.mailTo(server, email)).toHaveLength(1);
});

test('an upload that is cut off leaves no file and no fault, and can be sent again', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin } = await openOffice(server);
  const start = `--cut\r\ncontent-disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n${'x'.repeat(99_000)}`;
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'multipart/form-data; boundary=cut' };

  for (const sent of [start.slice(0, 20), start]) {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    const lines = Object.entries({ ...headers, host: 'localhost', 'content-length': 500_000 });
    socket.write(`POST /api/files HTTP/1.1\r\n${lines.map((line) => line.join(': ')).join('\r\n')}\r\n\r\n${sent}`);
    await sleep(300);
    await once(socket.destroy(), 'close');
  }
  // A proxy may pass on what it got as if that were all.
  expect((await fetch(`${server.url}/api/files`, { method: 'POST', headers, body: start })).status).toBe(400);

  await admin.call(filesApi.upload, { file: largePdf });
  expect(await server.services.files.ids()).toHaveLength(1);
  expect(server.log.join()).not.toContain('A request failed');
});
