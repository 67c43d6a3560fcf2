import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { accountsApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  builtFolder,
  newEmail,
  newOrgNumber,
  openOffice,
  password,
  startTestServer,
  type TestServer,
} from '../support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Runs the command beside the running server, and returns its last line. */
async function laeretid(...args: string[]): Promise<string> {
  const { dataDir, databaseUrl } = server.services.settings;
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, PUBLIC_URL: server.url };
  const cli = fileURLToPath(new URL('cli.js', builtFolder));
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], { env });
  return stdout.trimEnd().split('\n').at(-1) ?? '';
}

const createOffice = (email: string, orgNumber = newOrgNumber()) =>
  laeretid('create-office', '--name', 'Kontoret i Nord', '--org-number', orgNumber, '--admin-email', email);

test('create-office prints an invite, which reset-link replaces while it is unused', async () => {
  const email = newEmail();
  const first = await createOffice(email);
  expect(first.startsWith(`${server.url}/invite/`)).toBe(true);
  expect(await server.nobody.call(accountsApi.inspectInvite, { body: { code: first } })).toMatchObject({
    email,
    role: 'admin',
  });

  const code = await laeretid('reset-link', '--email', email);
  const { person } = await server.nobody.call(accountsApi.acceptInvite, { body: { code, name: 'Kari', password } });
  expect(person).toMatchObject({ email, role: 'admin' });
});

test('reset-link lets a locked-out administrator in', async () => {
  const { admin } = await openOffice(server);
  const code = await laeretid('reset-link', '--email', admin.email.toUpperCase());
  expect(code.startsWith(`${server.url}/reset/`)).toBe(true);
  const { person } = await server.nobody.call(accountsApi.resetPassword, {
    body: { code, password: 'fire helt andre ord' },
  });
  expect(person.id).toBe(admin.id);
});

test('the commands name what is wrong', async () => {
  await expect(createOffice(newEmail(), '123456789')).rejects.toThrow('--org-number: Invalid organisation number.');
  await expect(laeretid('reset-link', '--email', 'nobody@example.no')).rejects.toThrow('Nobody with access');
});
