import { accountsApi, evaluationsApi, historyApi, homeApi, noticesApi, peopleApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { fillAndSubmit, openOffice, startStandIn, startTestServer } from './support';

test.for([
  ['the server', startTestServer],
  ['the stand-in', startStandIn],
] as const)('%s goes from an empty office to an acknowledged evaluation', async ([, start], { onTestFinished }) => {
  const server = await start({ today: '2026-01-20' });
  onTestFinished(server.close);
  const office = await openOffice(server);
  const { contact, apprentice, contract } = await office.addApprenticeship();

  const [first] = await office.evaluationsOf(contract);
  expect(await office.admin.call(homeApi.get)).toMatchObject({ activeContracts: 1, evaluationsDueSoon: 1 });
  expect(await contact.call(homeApi.get)).toMatchObject({
    contracts: [{ nextEvaluation: { id: first.id, dueDate: '2026-02-01' } }],
  });
  expect((await contact.call(peopleApi.list, { query: { role: 'apprentice' } })).items).toMatchObject([
    { name: 'Emma Solberg', companyName: 'Fjord Bygg AS', contractStatus: 'active' },
  ]);

  const { id, updatedAt } = await fillAndSubmit(contact, first);
  expect((await apprentice.call(noticesApi.list)).items).toMatchObject([
    { kind: 'evaluation_submitted', recordId: id },
  ]);
  await apprentice.call(evaluationsApi.acknowledge, { id, body: { updatedAt, comment: 'Enig.' } });

  expect(await office.admin.call(evaluationsApi.get, { id })).toMatchObject({
    status: 'acknowledged',
    apprenticeComment: 'Enig.',
  });
  const history = await office.admin.call(historyApi.list, { query: { contractId: contract.id } });
  expect(history.items.map(({ action, actorName }) => [action, actorName])).toEqual([
    ['evaluation_acknowledged', 'Emma Solberg'],
    ['evaluation_submitted', 'Geir Haugen'],
    ['contract_activated', 'Kari Nordvik'],
    ['contract_created', 'Kari Nordvik'],
  ]);
});

test('the stand-in signs in any seeded user, with the same token each time', async ({ onTestFinished }) => {
  const server = await startStandIn();
  onTestFinished(server.close);
  const { admin } = await openOffice(server);

  const { token } = await server.nobody.call(accountsApi.login, { body: { email: admin.email, password: 'anything' } });
  expect(token).toBe(admin.token);
  expect(
    await server.nobody.refusal(accountsApi.login, { body: { email: 'nobody@example.no', password: 'x' } }),
  ).toMatchObject({ status: 401 });
});
