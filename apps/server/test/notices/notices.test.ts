import { homeApi, noticesApi } from '@laeretid/domain';
import { beforeEach, expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { fillAndSubmit, type TestOffice } from '../support';

const open = useOffices('2026-01-20');
let office: TestOffice;

beforeEach(async () => {
  office = await open();
});

test("notices are one's own, newest first, and are marked read singly or all at once", async () => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const [first, second] = await office.evaluationsOf(contract);
  for (const evaluation of [first, second]) await fillAndSubmit(contact, evaluation);
  const unread = async (user = apprentice) => (await user.call(homeApi.unread)).unreadNotices;

  const { items } = await apprentice.call(noticesApi.list);
  expect(items).toMatchObject([{ recordId: second.id, apprenticeName: 'Emma Solberg' }, { recordId: first.id }]);
  await contact.call(noticesApi.markRead, { body: { id: items[0].id } });
  expect(await unread()).toBe(2);
  await apprentice.call(noticesApi.markRead, { body: { id: items[0].id } });
  expect(await unread()).toBe(1);
  await apprentice.call(noticesApi.markRead, { body: {} });
  expect([await unread(), await unread(office.admin)]).toEqual([0, 2]);
});

test('e-mail settings are kept for each person, and take only known kinds', async () => {
  const apprentice = await office.addApprentice();
  await apprentice.call(noticesApi.saveSettings, { body: { muted: ['evaluation_submitted', 'evaluation_submitted'] } });
  await apprentice.refusal(noticesApi.saveSettings, { body: { muted: ['weather'] } });
  expect(await apprentice.call(noticesApi.settings)).toEqual({ muted: ['evaluation_submitted'] });
  expect(await office.admin.call(noticesApi.settings)).toEqual({ muted: [] });
});
