import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { accountsApi, companiesApi, failedTries, fileIdOf, filesApi, peopleApi } from '@laeretid/domain';
import { expect, onTestFinished, test } from 'vitest';
import { uploadPdf } from '../deletion/support';
import { openOffice, password, startTestServer, type TestServer, type TestServerOptions } from '../support';
import { newInstallation, scratchFolder, serve } from './support';

const PUBLIC_URL = 'https://laeretid.example.no';

async function start(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

test('with a certificate the server speaks HTTPS alone, with HSTS', async () => {
  const folder = await scratchFolder();
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  const { url } = await serve({ ...(await newInstallation()), TLS_CERT, TLS_KEY, PUBLIC_URL });

  const call = get(`${url}/api/health`, { ca: await readFile(TLS_CERT) });
  const [response] = (await once(call, 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age=31536000');
  await expect(fetch(`${url.replace('https', 'http')}/api/health`)).rejects.toThrow();
});

test.each([
  ['127.0.0.1', 401],
  ['192.0.2.1', 429],
])('with TRUST_PROXY=%s, a try forwarded for a new address answers %i', async (TRUST_PROXY, status) => {
  const { url } = await start({ env: { TRUST_PROXY, PUBLIC_URL } });
  const tryFrom = (address: string) =>
    fetch(`${url}/api/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
      body: JSON.stringify({ email: 'ukjent@example.no', password }),
    });
  for (let tries = 0; tries < failedTries.allowed; tries++) await tryFrom('198.51.100.1');
  expect((await tryFrom('198.51.100.1')).status).toBe(429);
  expect((await tryFrom('198.51.100.2')).status).toBe(status);
});

test('a page runs only its own scripts, and an attachment runs nothing', async () => {
  const webRoot = await scratchFolder();
  await writeFile(join(webRoot, 'index.html'), '<!doctype html>');
  const server = await start({ webRoot });
  for (const path of ['/', '/contracts/new']) {
    const { headers } = await fetch(server.url + path);
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';script-src 'self';/);
    expect(headers.get('content-security-policy')).not.toMatch(/sandbox|upgrade-insecure/);
    expect(headers.has('strict-transport-security')).toBe(false);
  }

  const { admin } = await openOffice(server);
  const { headers } = await admin.send(filesApi.get, { id: fileIdOf(await uploadPdf(admin, 'side', '<script>')) });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'none'.*sandbox/),
    'content-disposition': expect.stringMatching(/^attachment/),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('the log holds changes and refusals by route and id, and no reads, names or secrets', async () => {
  const server = await start();
  const office = await openOffice(server);
  const apprentice = await office.addApprentice('Emma Solberg');
  server.log.length = 0;

  await office.admin.call(peopleApi.list, { query: { q: 'Solberg' } });
  await server.nobody.refusal(accountsApi.login, { body: { email: apprentice.email, password: 'feil passord her' } });
  await apprentice.refusal(companiesApi.create, { body: { name: 'Solberg AS' } });
  await office.admin.call(peopleApi.deactivate, { id: apprentice.id });

  await expect
    .poll(() => server.log.map((line) => JSON.parse(line)))
    .toMatchObject([
      { route: 'POST /api/auth/login', code: 'wrong_credentials' },
      { route: 'POST /api/organisations', code: 'forbidden', personId: apprentice.id },
      { route: 'POST /api/persons/:id/deactivate', personId: office.admin.id, recordId: apprentice.id },
    ]);
  expect(server.log.join()).not.toMatch(/Solberg|example\.no|passord|127\.0\.0\.1/);
});
