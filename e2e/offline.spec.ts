import type { Page } from '@playwright/test';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { evaluationsApi, followUpApi, todayInOslo } from '@laeretid/domain';
import { expect, expectAccessible, startTestServer, test, webRoot } from './support';

// `waitForFunction` evaluates its text inside the page, which the content security policy forbids.
const until = (page: Page, condition: string) => expect.poll(() => page.evaluate(`Boolean(${condition})`)).toBe(true);

test('a queue in the first stored format survives an offline reload, and a refused item does not block the rest', async ({
  office,
  openAs,
}) => {
  const { contact, contract } = await office.addApprenticeship();
  const [evaluation] = await office.evaluationsOf(contract);
  const page = await openAs(contact, '/', { width: 390 });
  await until(page, `navigator.serviceWorker.controller && localStorage['laeretid.cache']?.includes('/home')`);
  await page.context().setOffline(true);

  // As the first release stores them. A phone may hold these through any later release, so never edit their shape.
  const note = (order: number, contractId: string, text: string) => {
    const id = crypto.randomUUID();
    const body = { contractId, date: todayInOslo(new Date()), type: 'visit', text };
    return { format: 1, kind: 'note', id, order, label: 'Emma', apprenticeId: contract.apprenticeId, body };
  };
  const content = { ratings: { safety: 3 }, comments: {}, summary: 'Fra kjelleren', goals: '' };
  const items = [
    note(1, crypto.randomUUID(), 'Avvist'),
    note(2, contract.id, 'Levert'),
    {
      format: 1,
      kind: 'draft',
      id: evaluation.id,
      order: 3,
      label: 'Emma',
      updatedAt: evaluation.updatedAt,
      content,
      unanswered: [],
    },
  ].map((item) => ({ ...item, key: `laeretid.own.${contact.id}.queue.${item.kind}.${item.id}` }));
  await page.evaluate((all) => all.forEach((item) => localStorage.setItem(item.key, JSON.stringify(item))), items);

  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('navigation').first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect
    .poll(async () => (await contact.call(evaluationsApi.get, { id: evaluation.id })).summary)
    .toBe('Fra kjelleren');
  expect((await contact.call(followUpApi.list)).items.map(({ text }) => text)).toEqual(['Levert']);

  await page.goto('/');
  await expect(page.getByText('Not accepted')).toBeVisible();
  await expect(page.getByText('Avvist')).toBeVisible();

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => /own|cache/.test(key))))
    .toEqual([]);
});

test('a note with an attachment is written offline on a page never opened, and arrives once', async ({
  office,
  openAs,
}) => {
  const { contact, apprentice } = await office.addApprenticeship();
  const page = await openAs(contact, '/', { width: 390 });
  await until(
    page,
    `navigator.serviceWorker.controller && localStorage['laeretid.cache']?.includes('/follow-up-notes')`,
  );
  await page.context().setOffline(true);
  await page.goto(`/apprentices/${apprentice.id}/follow-up`);

  await page.getByRole('button', { name: 'New note' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Skrevet i kjelleren.');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await choosing
  ).setFiles({ name: 'skjema.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') });
  await expect(page.getByText('skjema.pdf')).toBeVisible();
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Open / }).filter({ hasText: 'skjema.pdf' })).toBeVisible();
  expect((await contact.call(followUpApi.list)).items).toMatchObject([{ text: 'Skrevet i kjelleren.' }]);
});

test('acceptance 10: offline draft', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const page = await openAs(contact, '/', { width: 390 });
  await until(
    page,
    `navigator.serviceWorker.controller && localStorage['laeretid.cache']?.includes('"/evaluations/:id",{"id":"${id}"')`,
  );
  await page.context().setOffline(true);
  await page.goto(`/evaluations/${id}`);
  // A trial click fails if the page lies over the banner.
  await page.getByText('Offline', { exact: true }).click({ trial: true });

  for (const summary of ['Første utkast', 'Andre utkast']) {
    await page.getByLabel('Summary').fill(summary);
    await page.getByRole('button', { name: 'Save draft' }).click();
    await until(
      page,
      `Object.entries(localStorage).some(([key, item]) => key.includes('.queue.') && item.includes('${summary}'))`,
    );
  }
  await page.context().setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  await expect
    .poll(() => contact.call(evaluationsApi.get, { id }))
    .toMatchObject({ status: 'draft', summary: 'Andre utkast' });

  await page.getByLabel('Summary').fill('Tredje utkast');
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect.poll(() => contact.call(evaluationsApi.get, { id })).toMatchObject({ summary: 'Tredje utkast' });
});

test('a save from a second tab that has not seen the first is a conflict', async ({ office, openAs }) => {
  const { contact, contract } = await office.addApprenticeship();
  const [{ id }] = await office.evaluationsOf(contract);
  const first = await openAs(contact, `/evaluations/${id}`);
  const second = await first.context().newPage();
  await second.goto(`/evaluations/${id}`);
  await second.getByLabel('Agreed goals').fill('Fra den andre');
  await first.getByLabel('Summary').fill('Fra den første');
  await first.getByRole('button', { name: 'Save draft' }).click();
  await expect(first.getByText('Saved', { exact: true }).first()).toBeVisible();

  await second.getByRole('button', { name: 'Save draft' }).click();
  await expect(second.getByText('Changed by someone else — reload').first()).toBeVisible();
  expect((await contact.call(evaluationsApi.get, { id })).summary).toBe('Fra den første');
});

test('an erasure drops what another device had stored of the person', async ({ office, openAs }) => {
  const { apprentice } = await office.addApprenticeship();
  const page = await openAs(office.admin, '/apprentices');
  const stored = () => page.evaluate(() => localStorage.getItem('laeretid.cache') ?? '');
  await expect.poll(stored).toContain('Emma Solberg');
  const { id } = await (await apprentice.send({ method: 'POST', path: '/deletion-requests' }, { body: {} })).json();
  expect(
    (await office.admin.send({ method: 'POST', path: '/deletion-requests/:id/approve' }, { id, body: {} })).ok,
  ).toBe(true);

  await page.goto('/companies');
  await expect.poll(stored).toContain('/organisations');
  expect(await stored()).not.toContain('Emma Solberg');
});

test('a repeat visit fetches none of the app, and a new release is picked up', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('web');
  await cp(webRoot, folder, { recursive: true, filter: (name) => !/\.(br|gz)$/.test(name) });
  const server = await startTestServer({ webRoot: folder });
  await page.goto(server.url);
  await until(page, 'navigator.serviceWorker.controller');

  const fetched: string[] = [];
  page.on('response', (response) => response.fromServiceWorker() || fetched.push(new URL(response.url()).pathname));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(fetched.filter((path) => !path.startsWith('/api/'))).toEqual([]);

  const edit = async (name: string, from: string, to: string) =>
    writeFile(`${folder}/${name}`, (await readFile(`${folder}/${name}`, 'utf8')).replace(from, to));
  await edit('index.html', '<html', '<html data-release="next"');
  await edit('service-worker.js', '"name":"', '"name":"next');
  await expect(async () => {
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next', { timeout: 3_000 });
  }).toPass();
  await page.close();
  await server.close();
});
