import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { accountsApi, filesApi, importsApi } from '@laeretid/domain';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { csvOf, newRow } from '../imports/files';
import { blankPicture, builtFolder, Client, emptyInstallation, newEmail, newOrgNumber, password } from '../support';

const MIB = 2 ** 20;
const HEAP_CAP_MIB = 192;
const PEAK_MEMORY_MIB = 600;

let installation: Awaited<ReturnType<typeof emptyInstallation>>;
let child: ChildProcess;
let admin: Client;

beforeAll(async () => {
  installation = await emptyInstallation();
  const cli = fileURLToPath(new URL('cli.js', builtFolder));
  child = spawn(process.execPath, [`--max-old-space-size=${HEAP_CAP_MIB}`, cli, 'serve'], {
    env: installation.env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  for await (const line of createInterface(child.stdout!)) {
    const [code, url] = /(http\S+)\/setup\/\S+/.exec(line) ?? [];
    if (!code) continue;
    const body = { code, officeName: 'Kontoret', orgNumber: newOrgNumber(), name: 'Kari', email: newEmail(), password };
    admin = new Client(url, (await new Client(url).call(accountsApi.setUp, { body })).token);
    break;
  }
});
afterAll(async () => {
  child.kill();
  await once(child, 'exit');
  await installation.remove();
});

/** Sends the start of a body that never ends, so an answer shows that the server did not wait for the rest. */
function answerToUnfinished(path: string, headers: Record<string, string>, start: string): Promise<number | undefined> {
  return new Promise((resolve, reject) => {
    const sending = request(`${admin.url}/api${path}`, { method: 'POST', headers }, ({ statusCode }) => {
      resolve(statusCode);
      sending.destroy();
    });
    sending.on('error', reject).write(start);
  });
}

const json = { 'content-type': 'application/json' };
const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
const fileStart = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n';

test('a large JSON body is refused before it has arrived', async () => {
  expect(await answerToUnfinished('/auth/login', { ...json, 'content-length': String(1024 * MIB) }, '{')).toBe(413);
  expect(await answerToUnfinished('/auth/login', json, '"'.padEnd(300 * 1024, 'x'))).toBe(413);
});

test.each(['/files', '/imports'])('a large upload to %s is refused before it has arrived', async (path) => {
  expect(await answerToUnfinished(path, multipart, fileStart)).toBe(401);
  const signedIn = { ...multipart, authorization: `Bearer ${admin.token}` };
  expect(await answerToUnfinished(path, signedIn, fileStart.padEnd(11 * MIB))).toBe(413);
});

test('a small file that unpacks past a limit is refused', async () => {
  const picture = await blankPicture().jpeg().toBuffer();
  const frame = picture.indexOf(Buffer.from([0xff, 0xc0]));
  for (const side of [5, 7]) picture.writeUInt16BE(60_000, frame + side);
  expect(await admin.refusal(filesApi.upload, { file: { name: 'a.jpg', bytes: picture } })).toMatchObject({
    code: 'image_too_large',
  });

  const workbook = (sheet: Uint8Array) =>
    zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>'), 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
  const lists = [
    ['import_too_large', workbook(new Uint8Array(100 * MIB))],
    ['import_too_large', workbook(Buffer.from('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'))],
    ['import_too_many_rows', csvOf([newRow()]) + 'a;b\n'.repeat(2 * MIB)],
    ['import_too_many_rows', Buffer.from(csvOf([newRow()]) + 'å;b\r\n'.repeat(2_000_000), 'latin1')],
    ['import_too_large', `${'a;'.repeat(4 * MIB)}\n`],
  ] as const;
  for (const [code, bytes] of lists) {
    expect(await admin.refusal(importsApi.run, { file: { name: 'liste', bytes } })).toMatchObject({ code });
  }
});

test.runIf(process.platform === 'linux')('the server still answers, and its memory stayed small', async () => {
  await admin.call(accountsApi.me);
  const peakKib = Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${child.pid}/status`, 'utf8'))![1]);
  expect(peakKib / 1024).toBeLessThan(PEAK_MEMORY_MIB);
});
