import { randomUUID } from 'node:crypto';
import { dataInventory } from '@laeretid/domain';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { routeKey } from '../../src/core/workers';
import type { Db } from '../../src/database';
import { routes } from '../../src/routes';
import { textOfPdf } from '../support';
import { admin, atCompany, casesIn, endpointOf, inOffice, parties, personal, staff, type Case } from './cases';
import { startRollbackServer, type RollbackServer } from './rollback';
import { buildScene, today, type CallerName, type Scene } from './scene';

const outsiders: CallerName[] = ['otherCompany', 'otherApprentice', 'otherOffice'];
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

let server: RollbackServer;
let scene: Scene;
let cases: Case[];
let startingRows: Set<string>;

async function rowsOf(db: Db): Promise<Set<string>> {
  const rows = new Set<string>();
  for (const table of Object.keys(dataInventory)) {
    const found = await sql`select * from ${sql.table(table)}`.execute(db);
    for (const row of found.rows) rows.add(`${table} ${JSON.stringify(row)}`);
  }
  return rows;
}

beforeAll(async () => {
  server = await startRollbackServer(today);
  scene = await buildScene(server);
  cases = casesIn(scene);
  startingRows = await rowsOf(server.services.database.reader);
});
afterAll(() => server.close());

/** The markers and ids that this caller must never meet. */
function secretsFrom(caller: CallerName): string[] {
  const { callers, company, contract, settings } = scene;
  const audiences: [CallerName[], string[]][] = [
    [inOffice, ['QOFFICE', settings.id, callers.admin.id]],
    [atCompany, ['QCOMPANY', company.id, callers.contact.id]],
    [parties, ['QPARTIES', contract.id, callers.apprentice.id, callers.apprentice.email, scene.message.threadId]],
    [staff, ['QSTAFF', scene.hiddenNote.id, scene.unsubmitted.id]],
    [personal, ['QPERSONAL', scene.complaint.id, scene.privateMessage.threadId, scene.ownRequest.id]],
    [admin, ['QADMINS', '7700.00', '7654.32', scene.draft.id, scene.invited.id, scene.rate.id]],
  ];
  return audiences.flatMap(([audience, secrets]) => (audience.includes(caller) ? [] : secrets));
}

/** All the text in a reply, also inside PDFs, spreadsheets and archives. */
async function textOf(bytes: Uint8Array): Promise<string> {
  const raw = Buffer.from(bytes).toString();
  if (raw.startsWith('%PDF') && raw.includes('xref')) return textOfPdf(bytes);
  if (!raw.startsWith('PK')) return raw;
  const entries = Object.entries(unzipSync(bytes)).map(async ([name, entry]) => `${name} ${await textOf(entry)}`);
  return (await Promise.all(entries)).join('\n');
}

/** The reply, and the rows that the call added, changed or removed. */
async function attempt(caller: CallerName, [route, , request]: Case) {
  const changed: string[] = [];
  server.beforeRollback = async (db) => {
    const rows = await rowsOf(db);
    changed.push(...[...rows, ...startingRows].filter((row) => rows.has(row) !== startingRows.has(row)));
  };
  const response = await scene.callers[caller].send(endpointOf(route), request);
  const text = await textOf(new Uint8Array(await response.arrayBuffer()));
  return { status: response.status, text, headers: [...response.headers].join(), changed };
}

function withMadeUpIds([route, admitted, request]: Case): Case {
  return [route, admitted, JSON.parse(JSON.stringify(request ?? {}).replace(UUID, () => randomUUID()))];
}

async function check(caller: CallerName, tried: Case, needsToken: boolean): Promise<void> {
  const [, admitted, request] = tried;
  const { status, text, headers, changed } = await attempt(caller, tried);
  const what = `${caller} with ${JSON.stringify(request)} got ${status} ${text.slice(0, 200)}`;

  if (admitted.includes(caller)) expect.soft(status, what).toBe(200);
  else if (needsToken && ['nobody', 'deactivated'].includes(caller)) expect.soft(status, what).toBe(401);
  else {
    expect.soft([403, 404, 409, 422], what).toContain(status);
    expect
      .soft(
        changed.filter((row) => !row.startsWith('failed_tries')),
        what,
      )
      .toEqual([]);
    if (outsiders.includes(caller) && admitted.some((name) => parties.includes(name))) {
      const guess = await attempt(caller, withMadeUpIds(tried));
      expect.soft(text, `${what}, which tells that the record exists`).toBe(guess.text);
    }
  }

  // On the other routes a password or a one-time code says who the caller is.
  if (!needsToken) return;
  const secrets = secretsFrom(caller);
  const foundIn = (content: string) => secrets.filter((secret) => content.includes(secret));
  expect.soft(foundIn(text + headers), what).toEqual([]);
  if (outsiders.includes(caller)) expect.soft(foundIn(changed.join()), `${what} and changed`).toEqual([]);
}

const needsNoToken = /^\w+ \/(health|auth\/(login|invite|setup|forgot|reset))/;

test.each(routes.map(routeKey))('%s lets in only those it should, and shows them only their own', async (route) => {
  const own = cases.filter(([name]) => name === route);
  expect(own.length, 'Give the route an access rule in cases.ts').toBeGreaterThan(0);
  // A list is also tried without its filter, except that messages always need their thread.
  const unfiltered = (route === 'GET /messages' ? [] : own)
    .filter(([, admitted, request]) => admitted.includes('otherOffice') && JSON.stringify(request?.query)?.match(UUID))
    .map(([, admitted, request]): Case => {
      const kept = Object.entries(request!.query!).filter(([, value]) => !String(value).match(UUID));
      return [route, admitted, { query: Object.fromEntries(kept) }];
    });
  for (const tried of [...own, ...unfiltered]) {
    for (const caller of Object.keys(scene.callers) as CallerName[])
      await check(caller, tried, !needsNoToken.test(route));
  }
});

test('every access rule is for a route that exists', () => {
  expect(routes.map(routeKey)).toEqual(expect.arrayContaining(cases.map(([route]) => route)));
});

test('the markers are found, in documents too, by someone who may see them', async () => {
  const read = async (route: string, id: string) => (await attempt('admin', [route, [], { id }])).text;
  expect(await read('GET /contracts/:id/follow-up-log', scene.contract.id)).toContain('QPERSONAL');
  expect(await read('GET /persons/:id/export', scene.callers.apprentice.id)).toContain('QSTAFF');
  expect(await read('GET /contracts/export', '')).toContain('QPARTIES');
  const { changed } = await attempt('admin', ['POST /contracts/:id/complete', [], { id: scene.contract.id }]);
  expect(changed.join()).toContain(scene.contract.id);
});
