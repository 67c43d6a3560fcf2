import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { dataInventory, deletionApi, filesApi, type DeletionApproval } from '@laeretid/domain';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { textOfPdf, type TestServer, type User } from '../support';

export async function erase(admin: User, person: { id: string }, body: DeletionApproval = {}) {
  const { id } = await admin.call(deletionApi.create, { body: { personId: person.id } });
  return admin.call(deletionApi.approve, { id, body });
}

export async function uploadPdf(user: User, name: string, content: string): Promise<string> {
  const file = { name: `${name}.pdf`, bytes: `%PDF-1.4\n% ${content}\n%%EOF\n` };
  return (await user.call(filesApi.upload, { file })).url;
}

/** Every row of every table, as JSON. */
export async function dumpOf({ services }: Pick<TestServer, 'services'>): Promise<string[]> {
  const rows: string[] = [];
  for (const table of Object.keys(dataInventory)) {
    const found = await sql`select * from ${sql.table(table)}`.execute(services.database.reader);
    rows.push(...found.rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return rows.sort();
}

const SEARCH = `
  const { readdirSync, readFileSync, statSync } = require('node:fs');
  const [folder, pattern] = process.argv.slice(1);
  const paths = readdirSync(folder, { recursive: true }).map((name) => folder + '/' + name);
  const text = paths.map((path) => path + (statSync(path).isFile() ? readFileSync(path, 'latin1') : '')).join();
  console.log(JSON.stringify([...new Set(text.match(new RegExp(pattern, 'gi')))]));
`;

/** What matches in any byte of the data folder. Another process reads it, since closing a file here would drop SQLite's locks. */
export async function foundOnDisk({ services }: Pick<TestServer, 'services'>, pattern: RegExp): Promise<string[]> {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '-e',
    SEARCH,
    services.settings.dataDir,
    pattern.source,
  ]);
  return JSON.parse(stdout) as string[];
}

export async function exportOf(caller: User, person: { id: string }) {
  const entries = unzipSync(await caller.call(deletionApi.exportPerson, { id: person.id }));
  const read = (name: string) => Buffer.from(entries[name] ?? []).toString();
  const files = Object.keys(entries).filter((name) => name.includes('/'));
  const pdf = await textOfPdf(entries['data.pdf']!);
  return {
    pdf,
    json: read('data.json'),
    files,
    all: [pdf, read('data.json'), ...files, ...files.map(read)].join('\n'),
  };
}
