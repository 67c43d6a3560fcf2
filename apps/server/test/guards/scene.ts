import {
  contractsApi,
  deletionApi,
  evaluationsApi,
  filesApi,
  followUpApi,
  grantClaimsApi,
  grantPeriodsApi,
  grantRatesApi,
  grantSharesApi,
  messagesApi,
  noticesApi,
  officesApi,
  peopleApi,
  threadsApi,
} from '@laeretid/domain';
import { uploadPdf } from '../deletion/support';
import {
  allRatings,
  blankPicture,
  fillAndSubmit,
  newEmail,
  openOffice,
  type TestOffice,
  type TestServer,
  type User,
} from '../support';

export const today = '2026-03-10';

const codeIn = (url: string) => url.split('/').pop()!;

async function addEvaluations(office: TestOffice, contact: User, apprentice: User, contractId: string) {
  const [first, second] = await office.evaluationsOf({ id: contractId });
  const selfAssessment = await apprentice.call(evaluationsApi.saveSelfAssessment, {
    id: contractId,
    body: { comments: { skills: 'QPARTIES' } },
  });
  const submitted = await fillAndSubmit(contact, first, 'QPARTIES');
  const unsubmitted = await contact.call(evaluationsApi.saveDraft, {
    id: second.id,
    body: { updatedAt: second.updatedAt, ratings: allRatings, summary: 'QSTAFF' },
  });
  const extra = await office.admin.call(evaluationsApi.addExtra, { body: { contractId, dueDate: '2027-05-01' } });
  return { selfAssessment, submitted, unsubmitted, extra };
}

async function addNotes(contact: User, apprentice: User, contractId: string) {
  const write = async (author: User, text: string, rest = {}) => {
    const attachmentUrl = await uploadPdf(author, text, text);
    const body = { contractId, date: today, type: 'visit' as const, text, attachmentUrl, ...rest };
    return author.call(followUpApi.create, { body });
  };
  const hiddenNote = await write(contact, 'QSTAFF');
  const nextStep = { text: 'QPARTIES', date: '2026-04-01', responsibleId: contact.id };
  const note = await write(contact, 'QPARTIES', { visibleToApprentice: true, nextStep });
  return { note, hiddenNote, complaint: await write(apprentice, 'QPERSONAL') };
}

async function addThreads(admin: User, contact: User, apprentice: User) {
  const bytes = await blankPicture().png().toBuffer();
  const start = async (other: User, text: string) => {
    const { id: threadId } = await apprentice.call(threadsApi.create, {
      body: { subject: text, participantIds: [other.id] },
    });
    const { url } = await apprentice.call(filesApi.upload, { file: { name: `${text}.png`, bytes } });
    return apprentice.call(messagesApi.send, { body: { threadId, body: text, imageUrl: url } });
  };
  return { message: await start(contact, 'QPARTIES'), privateMessage: await start(admin, 'QPERSONAL') };
}

async function addGrants(admin: User, companyId: string, contractId: string) {
  const validFrom = '2025-01-01';
  const rate = await admin.call(grantRatesApi.create, {
    body: { validFrom, monthlyAmountNok: '7654.32', scheme: 'QADMINS' },
  });
  const share = await admin.call(grantSharesApi.create, { body: { companyId, validFrom, sharePct: 60 } });
  const periods = (await admin.call(grantPeriodsApi.list, { query: { contractId } })).items;
  const [paid, claimed, rejected, expected] = periods;
  const claimOf = async (from: string, to: string) => {
    const { fingerprint } = await admin.call(grantClaimsApi.preview, { query: { from, to } });
    return { from, to, fingerprint };
  };
  const claim = await admin.call(grantClaimsApi.create, { body: await claimOf('2025-08', '2025-10') });
  await admin.call(grantPeriodsApi.pay, { id: paid.id, body: {} });
  await admin.call(grantPeriodsApi.reject, { id: rejected.id, body: { reason: 'QADMINS' } });
  const corrected = await admin.call(grantRatesApi.update, {
    id: rate.id,
    body: { updatedAt: rate.updatedAt, monthlyAmountNok: '7700.00' },
  });
  const nextClaim = await claimOf('2025-11', '2025-12');
  return { rate: corrected, share, claim, nextClaim, paid, claimed, rejected, expected };
}

/**
 * An office with a record of every kind in every state that a route needs, and the people around it.
 * Each marker, a word that begins with Q, has its audience in access.test.ts.
 */
export async function buildScene(server: TestServer) {
  const [office, otherOffice] = await Promise.all([openOffice(server, 'QOFFICE'), openOffice(server)]);
  const { admin } = office;
  const documentUrl = await uploadPdf(admin, 'QPARTIES', 'QPARTIES');
  const [{ company, contact, apprentice, contract }, neighbour, foreign] = await Promise.all([
    office.addApprenticeship(
      { documentUrl, scheme: 'QADMINS', county: 'QADMINS' },
      { company: 'QCOMPANY', contact: 'QCOMPANY', apprentice: 'QPARTIES' },
    ),
    office.addApprenticeship(),
    otherOffice.addApprenticeship(),
  ]);
  const [colleague, leaver] = await Promise.all([office.addApprentice(), office.addContact(company)]);
  await office.addContract(company, colleague);
  await admin.call(peopleApi.deactivate, { id: leaver.id });

  const invite = () =>
    admin.call(peopleApi.create, { body: { role: 'apprentice', name: 'QOFFICE', email: newEmail() } });
  const [invited, away, forgotten] = [await invite(), await invite(), await invite()];
  const emptyCompany = await office.addCompany('QADMINS');
  const leave = await office.addContract(neighbour.company, away, { evaluationsHandledUntil: '2026-02-01' });
  const old = await office.addContract(emptyCompany, forgotten, { startDate: '2015-08-01', endDate: '2017-08-01' });

  return {
    callers: {
      admin,
      contact,
      apprentice,
      otherCompany: neighbour.contact,
      // At the same company, which makes this the nearest outsider.
      otherApprentice: colleague,
      otherOffice: otherOffice.admin,
      deactivated: leaver,
      nobody: server.nobody,
    },
    company,
    emptyCompany,
    contract,
    neighbour,
    foreign,
    invited,
    draft: await office.addDraft(company, invited),
    suspended: await admin.call(contractsApi.suspend, { id: leave.id, body: { date: '2026-02-01' } }),
    expired: await admin.call(contractsApi.complete, { id: old.id, body: {} }),
    ...(await addEvaluations(office, contact, apprentice, contract.id)),
    ...(await addNotes(contact, apprentice, contract.id)),
    ...(await addThreads(admin, contact, apprentice)),
    ...(await addGrants(admin, company.id, contract.id)),
    looseFile: await uploadPdf(apprentice, 'QUPLOADER', 'QUPLOADER'),
    ownRequest: await apprentice.call(deletionApi.create, { body: {} }),
    enteredRequest: await admin.call(deletionApi.create, { body: { personId: away.id } }),
    resetCode: codeIn((await admin.call(peopleApi.makeResetLink, { id: neighbour.apprentice.id })).url),
    settings: await admin.call(officesApi.get),
    notice: (await apprentice.call(noticesApi.list)).items[0],
  };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;
export type CallerName = keyof Scene['callers'];
