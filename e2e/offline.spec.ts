import { evaluationsApi, followUpApi, todayInOslo } from '@laeretid/domain';
import { expect, test } from './support';

test('a queue in the first stored format survives an offline reload, and a refused item does not block the rest', async ({
  office,
  openAs,
}) => {
  const { contact, contract } = await office.addApprenticeship();
  const [evaluation] = await office.evaluationsOf(contract);
  const page = await openAs(contact, '/', { width: 390 });
  await page.waitForFunction(`navigator.serviceWorker.controller && localStorage['laeretid.cache']?.includes('/home')`);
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
  await page.waitForFunction(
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
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^Open / }).filter({ hasText: 'skjema.pdf' })).toBeVisible();
  expect((await contact.call(followUpApi.list)).items).toMatchObject([{ text: 'Skrevet i kjelleren.' }]);
});
