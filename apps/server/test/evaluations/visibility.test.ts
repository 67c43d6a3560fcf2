import { evaluationsApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { fillAndSubmit, openOffice, startTestServer, textOfPdf } from '../support';

test('a self-assessment, a draft, a PDF and an earlier version reach only those who may see them', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({ today: '2026-01-20' });
  onTestFinished(server.close);
  const office = await openOffice(server);
  const { contact, apprentice, contract } = await office.addApprenticeship({}, { apprentice: 'Áile Čuoŋŋá' });
  const [{ id, updatedAt }] = await office.evaluationsOf(contract);
  const seenByApprentice = () => apprentice.call(evaluationsApi.ofContract, { id: contract.id });

  await apprentice.call(evaluationsApi.saveSelfAssessment, { id: contract.id, body: { ratings: { skills: 2 } } });
  const before = await seenByApprentice();
  const draft = await contact.call(evaluationsApi.saveDraft, {
    id,
    body: { updatedAt, ratings: { skills: 4, safety: null } },
  });
  expect(draft.ratings).toEqual({ skills: 4 });
  expect(await seenByApprentice()).toEqual(before);
  expect(await apprentice.refusal(evaluationsApi.pdf, { id })).toMatchObject({ status: 404 });

  await fillAndSubmit(contact, draft);
  const text = await textOfPdf(await apprentice.call(evaluationsApi.apprenticePdf, { id: apprentice.id }));
  expect(text).toContain('Áile Čuoŋŋá');
  expect(text).toContain('God framgang.');

  await office.admin.call(evaluationsApi.reopen, { id, body: {} });
  expect(await seenByApprentice()).toMatchObject({
    evaluations: [],
    versions: [{ summary: 'God framgang.' }],
    selfAssessments: [{ evaluationId: id, ratings: { skills: 2 } }],
  });
  const extra = await office.admin.call(evaluationsApi.addExtra, {
    body: { contractId: contract.id, dueDate: '2026-05-01' },
  });
  expect(extra).toMatchObject({ extra: true, periodNo: 2 });
});
