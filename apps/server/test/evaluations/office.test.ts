import { contractsApi, evaluationsApi, type EvaluationFilter } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { fillAndSubmit, openOffice, startTestServer } from '../support';
import { linkIn, startMailSink } from '../support/mail';

test('an e-mail about an evaluation holds a link, and no name or assessment', async ({ onTestFinished }) => {
  const sink = await startMailSink();
  const server = await startTestServer({ today: '2026-01-10', env: sink.env });
  onTestFinished(() => server.close().then(sink.close));
  const office = await openOffice(server);
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const [first] = await office.evaluationsOf(contract);

  await fillAndSubmit(contact, first, 'Kommer ofte for sent.');

  const [mail, ...others] = (await sink.mailTo(server, apprentice.email)).filter(
    (sent) => !linkIn(sent).includes('/invite/'),
  );
  expect(others).toEqual([]);
  expect(linkIn(mail)).toBe(`https://laeretid.example.no/evaluations/${first.id}`);
  expect(mail.subject + mail.text).not.toMatch(/for sent|Emma|Geir|Fjord/);
});

test('an extra evaluation survives an extension, and only an unstarted extra can be removed', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ today: '2026-01-10' });
  onTestFinished(server.close);
  const office = await openOffice(server);
  const { admin } = office;
  const { contract } = await office.addApprenticeship();
  const add = (dueDate: string) => admin.call(evaluationsApi.addExtra, { body: { contractId: contract.id, dueDate } });
  const [unstarted, started] = [await add('2027-06-15'), await add('2027-07-15')];
  await admin.call(evaluationsApi.saveDraft, {
    id: started.id,
    body: { updatedAt: started.updatedAt, goals: 'Fagprøve' },
  });

  await admin.call(contractsApi.update, {
    id: contract.id,
    body: { updatedAt: contract.updatedAt, endDate: '2028-02-01' },
  });
  const schedule = await office.evaluationsOf(contract);
  expect(schedule.filter(({ extra }) => !extra).map(({ periodNo }) => periodNo)).toEqual([1, 2, 3, 4, 5]);

  for (const { id } of [schedule[0], started])
    expect((await admin.refusal(evaluationsApi.removeExtra, { id })).status).toBe(422);
  await admin.call(evaluationsApi.removeExtra, { id: unstarted.id });
  expect((await office.evaluationsOf(contract)).filter(({ extra }) => extra)).toMatchObject([
    { id: started.id, goals: 'Fagprøve' },
  ]);
});

test('the list narrows to a company, to "mine" and to what is due within 30 days', async ({ onTestFinished }) => {
  const server = await startTestServer({ today: '2026-01-02' });
  onTestFinished(server.close);
  const office = await openOffice(server);
  await office.addApprenticeship({ responsibleId: office.admin.id }, { apprentice: 'Emma Solberg' });
  const { company } = await office.addApprenticeship({ startDate: '2025-08-02' }, { apprentice: 'Jonas Vik' });
  const names = async (query: EvaluationFilter) => [
    ...new Set(
      (await office.admin.call(evaluationsApi.list, { query })).items.map(({ apprenticeName }) => apprenticeName),
    ),
  ];

  expect(await names({ companyId: company.id })).toEqual(['Jonas Vik']);
  expect(await names({ mine: true })).toEqual(['Emma Solberg']);
  expect(await names({ due: 'soon' })).toEqual(['Emma Solberg']);
});
