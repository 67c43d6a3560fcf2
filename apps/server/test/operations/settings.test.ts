import { chmod, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { uploadPdf } from '../deletion/support';
import { startMailSink } from '../support/mail';
import { createOffice, freePort, laeretid, newInstallation, scratchFolder, serve } from './support';

const PUBLIC_URL = 'https://laeretid.example.no';
const tls = { TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' };
const mail = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'post@example.no' };

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ RATE_LIMIT: '0' }, /^RATE_LIMIT must/],
  [{ DATABASE_URL: 'mysql://kari:hemmelig@db/x' }, /^DATABASE_URL must look like/],
  [{ HOST: '0.0.0.0' }, /^HOST .* TLS_CERT and TLS_KEY, or TRUST_PROXY/],
  [{ HOST: '::', PUBLIC_URL }, /^HOST /],
  [{ HOST: '127.0.0.1.example.no', PUBLIC_URL }, /^HOST /],
  [{ TLS_CERT: 'cert.pem', PUBLIC_URL }, /^TLS_KEY is required/],
  [tls, /^PUBLIC_URL is required with TLS_CERT/],
  [{ TRUST_PROXY: '10.0.0.1' }, /^PUBLIC_URL is required with TRUST_PROXY/],
  [mail, /^PUBLIC_URL is required with SMTP_URL/],
  [{ PUBLIC_URL: 'http://laeretid.example.no' }, /^PUBLIC_URL must begin with https/],
  [{ ...tls, PUBLIC_URL: 'http://localhost' }, /^PUBLIC_URL must begin with https/],
  [{ PUBLIC_URL: `${PUBLIC_URL}/app` }, /^PUBLIC_URL must hold a host and no path/],
  [{ TRUST_PROXY: 'true', PUBLIC_URL }, /^TRUST_PROXY must be/],
  [{ TRUST_PROXY: '0.0.0.0/0', PUBLIC_URL }, /^TRUST_PROXY must be/],
  [{ SMTP_URL: mail.SMTP_URL, PUBLIC_URL }, /^MAIL_FROM is required/],
])('%o is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('an address beyond loopback is allowed with TLS or a proxy', () => {
  expect(readSettings({ HOST: '0.0.0.0', ...tls, PUBLIC_URL: ` ${PUBLIC_URL}/ ` }).publicUrl).toBe(PUBLIC_URL);
  const { proxies } = readSettings({ HOST: '::', TRUST_PROXY: '10.0.0.0/24, ::1', PUBLIC_URL });
  expect(proxies).toEqual(['10.0.0.0/24', '::1']);
});

test('mail to another host is not sent without TLS, whatever SMTP_URL asks for', async () => {
  const sink = await startMailSink();
  onTestFinished(sink.close);
  const settings = readSettings({ ...sink.env, SMTP_URL: 'smtp://mail.example.no?ignoreTLS=true&requireTLS=false' });
  // The options that the other host would get, tried on a server on loopback that offers no TLS.
  const url = sink.env.SMTP_URL + new URL(settings.mail!.url).search;
  const letter = { from: 'a@example.no', to: 'b@example.no', text: 'Hei' };
  await expect(createTransport({ url }).sendMail(letter)).rejects.toMatchObject({ code: 'ETLS' });
});

test('what stops the server from starting is one line that names the setting', async () => {
  const env = await newInstallation('');
  const file = join(await scratchFolder(), 'text');
  await writeFile(file, 'no certificate');
  const cases = [
    [{ PORT: new URL((await serve(env)).url).port }, /^PORT \d+ is already in use/],
    [{ TLS_CERT: `${file}.missing`, TLS_KEY: file, PUBLIC_URL }, /^TLS_CERT: .* cannot be read/],
    [{ TLS_CERT: file, TLS_KEY: file, PUBLIC_URL }, /^TLS_CERT and TLS_KEY must be/],
    [{ DATABASE_URL: `postgres://kari:hemmelig@127.0.0.1:${await freePort()}/x` }, /^DATABASE_URL: /],
    [{ DATA_DIR: file }, /^DATA_DIR /],
  ] as const;
  for (const [settings, message] of cases) {
    const { failed, stderr } = await laeretid({ ...env, ...settings }, 'serve');
    expect({ failed, lines: stderr.trim().split('\n') }).toEqual({
      failed: true,
      lines: [expect.stringMatching(message)],
    });
    expect(stderr).not.toContain('hemmelig');
  }
});

test('the data folder and all in it are for the owner alone, and SIGTERM stops the server cleanly', async () => {
  const env = await newInstallation();
  const folder = env.DATA_DIR!;
  await chmod(folder, 0o755);
  const server = await serve(env);
  await uploadPdf((await createOffice(env, server)).admin, 'kontrakt', 'signert');
  for (const name of ['.', ...(await readdir(folder, { recursive: true }))])
    expect((await stat(join(folder, name))).mode & 0o077, name).toBe(0);
  expect(await server.stop()).toBe(0);
});
