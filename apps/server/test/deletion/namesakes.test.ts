import { companiesApi, followUpApi, messagesApi, peopleApi, threadsApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { newOrgNumber, type User } from '../support';
import { erase } from './support';

const open = useOffices('2026-03-10');

async function say(sender: User, to: User[], body: string) {
  const { id } = await sender.call(threadsApi.create, {
    body: { subject: 'Hei', participantIds: to.map((user) => user.id), body },
  });
  return async () => (await sender.call(messagesApi.list, { query: { threadId: id } })).items[0]?.body;
}

async function note(author: User, contract: { id: string }, text: string) {
  const { id } = await author.call(followUpApi.create, {
    body: { contractId: contract.id, date: '2026-03-01', type: 'call', text },
  });
  return async () => (await author.call(followUpApi.get, { id })).text;
}

test('an apprentice with the same name in the same company keeps hers', async () => {
  const office = await open();
  const { admin } = office;
  const { company, contact, apprentice } = await office.addApprenticeship();
  const namesake = await office.addApprentice('Emma Solberg');
  const contract = await office.addContract(company, namesake);
  await office.addContact(company, 'Emma Solberg-Lie');
  const texts = [
    await say(contact, [apprentice], 'Hei Emma Solberg, hils Emma Solberg-Lie'),
    await say(contact, [namesake], 'Hei Emma Solberg'),
    await note(contact, contract, 'Emma Solberg er flink'),
  ];
  const { receipt } = await erase(admin, apprentice);
  expect(receipt?.hasNamesake).toBe(true);
  expect(await Promise.all(texts.map((read) => read()))).toEqual([
    'Hei Deleted user, hils Emma Solberg-Lie',
    'Hei Emma Solberg',
    'Emma Solberg er flink',
  ]);
  expect(await admin.call(peopleApi.get, { id: namesake.id })).toEqual(namesake.person);
});

test("a contact's name stays where it may mean a namesake, and their address goes everywhere", async () => {
  const office = await open();
  const { admin } = office;
  const { company, contact, contract } = await office.addApprenticeship();
  const namesake = await office.addApprentice('Geir Haugen');
  const namesakesContract = await office.addContract(company, namesake);
  const elsewhere = await admin.call(companiesApi.create, {
    body: { name: 'Annen AS', orgNumber: newOrgNumber(), contactName: 'Geir Haugen', contactEmail: 'geir@annen.no' },
  });
  const text = `Geir Haugen, ${contact.email}`;
  const texts = [
    await note(admin, contract, text),
    await note(admin, namesakesContract, text),
    await say(admin, [contact, namesake], text),
  ];
  await erase(admin, contact);
  expect(await Promise.all(texts.map((read) => read()))).toEqual([
    'Deleted user, [deleted]',
    'Geir Haugen, [deleted]',
    'Geir Haugen, [deleted]',
  ]);
  expect(await admin.call(companiesApi.get, { id: elsewhere.id })).toMatchObject({
    contactName: 'Geir Haugen',
    contactEmail: 'geir@annen.no',
  });
  expect((await admin.call(followUpApi.list, { query: { q: 'haugen' } })).items).toHaveLength(1);
});
