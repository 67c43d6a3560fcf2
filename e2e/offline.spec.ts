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
