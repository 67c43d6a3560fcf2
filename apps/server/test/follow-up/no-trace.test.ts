import { contractsApi, fileIdOf, filesApi, followUpApi, historyApi, homeApi, noticesApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { textOfPdf, type User } from '../support';
import { noticesOf, writeNote } from './support';

const open = useOffices('2026-03-10');

const upload = async (user: User) =>
  (await user.call(filesApi.upload, { file: { name: 'a.pdf', bytes: '%PDF-1.4\n text' } })).url;

async function everythingSeenBy(reader: User, contractId: string) {
  const replies = await Promise.all([
    reader.send(followUpApi.list, { query: { limit: 1 } }),
    reader.send(followUpApi.list, { query: { q: 'hemmelig' } }),
    reader.send(followUpApi.nextSteps),
    reader.send(followUpApi.standings),
    reader.send(noticesApi.list),
    reader.send(homeApi.get),
    reader.send(contractsApi.get, { id: contractId }),
    reader.send(historyApi.list, { query: { contractId } }),
  ]);
  const pdf = await textOfPdf(await reader.call(followUpApi.pdf, { id: contractId }));
  return [pdf, ...(await Promise.all(replies.map((reply) => reply.text())))];
}

test.each([
  { role: 'contact', sharing: { officeOnly: true, visibleToApprentice: true } },
  { role: 'apprentice', sharing: { officeOnly: false, visibleToApprentice: false } },
] as const)('a note hidden from the $role changes nothing that they can ask for', async ({ role, sharing }) => {
  const office = await open();
  const { admin } = office;
  const { contract, ...people } = await office.addApprenticeship();
  const reader = people[role];
  const step = { text: 'Ringe', date: '2026-03-20', responsibleId: admin.id };
  const shared = await writeNote(admin, contract, { visibleToApprentice: true, nextStep: step });
  await office.server.runDailyJob();
  const before = await everythingSeenBy(reader, contract.id);

  const attachmentUrl = await upload(admin);
  const nextStep = { text: 'Hemmelig steg', date: '2026-03-10', responsibleId: admin.id };
  const hidden = await writeNote(admin, contract, {
    ...sharing,
    date: '2026-03-09',
    text: 'Hemmelig',
    attachmentUrl,
    nextStep,
  });
  const { id, updatedAt } = hidden;
  await admin.call(followUpApi.update, { id, body: { text: 'Hemmelig, rettet', updatedAt } });
  await office.server.runDailyJob();

  expect((await admin.call(followUpApi.get, { id: shared.id })).nextStep?.status).toBe('followed_up');
  expect(await everythingSeenBy(reader, contract.id)).toEqual(before);
  for (const endpoint of [followUpApi.get, followUpApi.update, followUpApi.withdraw, followUpApi.tickOff]) {
    const body = endpoint.method === 'GET' ? undefined : { updatedAt };
    expect((await reader.refusal(endpoint, { id, body })).status).toBe(404);
  }
  expect((await reader.refusal(filesApi.get, { id: fileIdOf(attachmentUrl) })).status).toBe(404);
  await expect(writeNote(reader, contract, { attachmentUrl })).rejects.toThrow('unknown_file');
});

test.each(['hidden', 'withdrawn'])('a note that is %s afterwards takes its notice and file with it', async (fate) => {
  const office = await open();
  const { admin } = office;
  const { contract, contact } = await office.addApprenticeship();
  const before = await everythingSeenBy(contact, contract.id);

  const attachmentUrl = await upload(admin);
  const file = { id: fileIdOf(attachmentUrl) };
  const nextStep = { text: 'Sende timelister', date: '2026-03-10', responsibleId: contact.id };
  const { id, updatedAt } = await writeNote(admin, contract, { text: 'Hemmelig', attachmentUrl, nextStep });
  expect(await noticesOf(contact, 'next_step_due')).toHaveLength(1);
  expect((await contact.send(filesApi.get, file)).status).toBe(200);

  if (fate === 'withdrawn') await admin.call(followUpApi.withdraw, { id });
  else await admin.call(followUpApi.update, { id, body: { officeOnly: true, nextStep: null, updatedAt } });
  expect(await everythingSeenBy(contact, contract.id)).toEqual(before);
  expect((await contact.send(filesApi.get, file)).status).toBe(404);
  expect((await admin.send(filesApi.get, file)).status).toBe(200);
});
