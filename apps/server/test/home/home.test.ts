import { homeApi } from '@laeretid/domain';
import { beforeEach, expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { fillAndSubmit, type TestOffice } from '../support';

const open = useOffices('2026-01-20');
let office: TestOffice;

beforeEach(async () => {
  office = await open();
});

test("an administrator's counters cover this office's active contracts", async () => {
  await (await open()).addApprenticeship();
  expect(await office.admin.call(homeApi.get)).toMatchObject({
    hasCompanies: false,
    hasApprentices: false,
    activeContracts: 0,
  });

  const { company } = await office.addApprenticeship();
  await office.addContract(company, await office.addApprentice(), { startDate: '2025-07-01' });
  await office.addDraft(company, await office.addApprentice());
  await office.server.runDailyJob();
  expect(await office.admin.call(homeApi.get)).toMatchObject({
    hasApprentices: true,
    activeContracts: 2,
    evaluationsDueSoon: 1,
    overdueEvaluations: 1,
    unreadMessages: 0,
  });
});

test('a contact gets the next evaluation, and the apprentice only its date until it is submitted', async () => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  const [first] = await office.evaluationsOf(contract);
  expect(await contact.call(homeApi.get)).toMatchObject({
    contracts: [{ nextEvaluation: { dueDate: '2026-02-01', id: first.id } }],
  });
  expect(await apprentice.call(homeApi.get)).toMatchObject({
    contracts: [{ nextEvaluation: { dueDate: '2026-02-01', id: null, status: null }, awaitingAcknowledgement: [] }],
  });

  await fillAndSubmit(contact, first);
  expect(await apprentice.call(homeApi.get)).toMatchObject({
    contracts: [{ nextEvaluation: { dueDate: '2026-08-01' }, awaitingAcknowledgement: [{ id: first.id }] }],
  });
});
