import { readdirSync } from 'node:fs';
import {
  accountsApi,
  deletionApi,
  evaluationsApi,
  followUpApi,
  grantClaimsApi,
  threadsApi,
  todayInOslo,
  yearMonthOf,
  type Person,
  type Role,
} from '@laeretid/domain';
import { expect, type Page } from '@playwright/test';
import { makeSampleOffice } from '../../apps/server/src/demo/office';
import { Client, password, type TestServer } from '../../apps/server/test/support';

const SIGNED_IN = '(app)/';

const files = readdirSync(new URL('../../apps/mobile/src/app', import.meta.url), { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .sort();

const routeOf = (file: string) => `/${file.replace(SIGNED_IN, '').replace(/(\/?index)?\.tsx$/, '')}`;

/** The screens outside the sign-in. A link's code is an unknown one, and `+not-found` is no route, so it finds itself. */
export const publicPaths = files
  .filter((file) => !file.startsWith(SIGNED_IN))
  .map((file) => routeOf(file).replace('[code]', 'AAAA-BBBB-CCCC-DDDD'));

async function clientOf(server: TestServer, { email }: Person): Promise<Client> {
  const { token } = await server.nobody.call(accountsApi.login, { body: { email: email ?? '', password } });
  return new Client(server.url, token);
}

/** Fills the server with the sample office, and gives every route file a path with a record that the role may see. */
export async function screensOf(server: TestServer, role: Role): Promise<{ user: { email: string }; paths: string[] }> {
  const [shown] = await makeSampleOffice(server.services, { apprentices: 12, seed: 1, password });
  const { administrator, contact, apprentice, company, contract } = shown;
  const person = { admin: administrator, company_contact: contact, apprentice }[role];
  const [admin, user] = await Promise.all([clientOf(server, administrator), clientOf(server, person)]);
  const ids = async (list: Promise<{ items: { id: string }[] }>, most = 1) =>
    (await list).items.slice(0, most).map(({ id }) => id);
  const query = { contractId: contract.id };

  const records: Record<string, string[]> = {
    '/apprentices': [apprentice.id],
    '/companies': [company.id],
    '/contracts': [contract.id],
    '/deletion-requests': [(await admin.call(deletionApi.create, { body: { personId: apprentice.id } })).id],
    '/evaluations': await ids(user.call(evaluationsApi.list, { query }), 4),
    '/follow-up': await ids(user.call(followUpApi.list, { query })),
    '/grants/claims': await ids(admin.call(grantClaimsApi.list)),
    '/grants/months': [yearMonthOf(todayInOslo())],
    '/messages': await ids(user.call(threadsApi.list)),
    '/people': [contact.id],
  };
  const paths = files
    .filter((file) => file.startsWith(SIGNED_IN))
    .map(routeOf)
    .flatMap((route) => {
      const [parent, rest] = route.split(/\/\[\w+\]/);
      if (route === '/contracts/attention') return `${route}?group=unacknowledged`;
      if (parent === route) return route;
      if (!records[parent]?.length) throw new Error(`No sample record for ${route}`);
      return records[parent].map((id) => `${parent}/${id}${rest}`);
    });
  return { user: { email: person.email ?? '' }, paths };
}

export async function expectLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Laster)/ })).toHaveCount(0);
}

/** Moves to a path as the browser's Forward does, which spares loading the app again. */
export async function visit(page: Page, path: string): Promise<void> {
  await page.evaluate(async (next) => {
    history.pushState(null, '', next);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, path);
  await expectLoaded(page);
}
