import {
  companiesApi,
  contractsApi,
  deletionApi,
  evaluationsApi,
  filesApi,
  followUpApi,
  grantPeriodsApi,
  grantRatesApi,
  messagesApi,
  threadsApi,
  type Role,
} from '@laeretid/domain';
import { allRatings, blankPicture, newOrgNumber, type TestOffice, type User } from '../support';
import { uploadPdf } from './support';

/** Marks text that must go when this role's person is erased. */
export const own: Record<Role, string> = { apprentice: 'QAPPRENTICE', company_contact: 'QCONTACT', admin: 'QADMIN' };

const details = {
  apprentice: { name: 'Emma Qappname', email: 'qappmail@example.no', phone: '+47 911 11 234', birthDate: '2007-03-19' },
  company_contact: { name: 'Geir Qconname', email: 'qconmail@example.no', phone: '92222345', birthDate: '1971-04-23' },
  admin: { name: 'Siv Qadmname', email: 'qadmmail@example.no', phone: '93 33 34 56', birthDate: '1982-05-27' },
};

/** Matches anything that an erasure of this role's person must leave nowhere. */
export function tracesOf(role: Role): RegExp {
  const { name, email, phone, birthDate } = details[role];
  const digits = phone.replace('+47', '').replaceAll(' ', '').split('').join(' ?');
  return new RegExp([own[role], name.split(' ')[1], email, digits, birthDate].join('|'), 'gi');
}

const everyone = 'EMMA QAPPNAME geir qconname Siv Qadmname 91111234 +47 922 22 345 933 33 456';
const addresses = 'QAPPMAIL@example.no qconmail@example.no qadmmail@example.no';

/** Text about the apprentice. It goes with her, and names all three. */
const aboutHer = (what: string) => `${own.apprentice} ${what} ${everyone} ${addresses}`;

async function writeEvaluations(
  office: TestOffice,
  { apprentice, company_contact: contact, admin }: Record<Role, User>,
  contract: { id: string },
) {
  const { id } = (await office.evaluationsOf(contract))[0]!;
  await apprentice.call(evaluationsApi.saveSelfAssessment, {
    id: contract.id,
    body: { comments: { skills: aboutHer('own view') } },
  });
  for (const version of ['first', 'second']) {
    const { updatedAt } = await contact.call(evaluationsApi.get, { id });
    const texts = {
      comments: { safety: aboutHer(`${version}\n"comment"`) },
      summary: aboutHer(`${version} summary`),
      goals: aboutHer('goals'),
    };
    const draft = await contact.call(evaluationsApi.saveDraft, {
      id,
      body: { updatedAt, ratings: allRatings, ...texts },
    });
    await contact.call(evaluationsApi.submit, { id, body: { updatedAt: draft.updatedAt } });
    await apprentice.call(evaluationsApi.acknowledge, { id, body: { comment: aboutHer('acknowledgement') } });
    if (version === 'first') await admin.call(evaluationsApi.reopen, { id, body: { reason: aboutHer('reopened') } });
  }
}

async function writeAsEach(people: Record<Role, User>, contractId: string, approver: User) {
  const thread = await people.admin.call(threadsApi.create, {
    body: { subject: `About ${everyone}`, participantIds: [people.apprentice.id, people.company_contact.id] },
  });
  const picture = await blankPicture().png().toBuffer();
  for (const [role, user] of Object.entries(people) as [Role, User][]) {
    const attach = (what: string) => uploadPdf(user, `${own.apprentice} ${everyone}`, `${own.apprentice} ${what}`);
    const nextStep = { text: aboutHer('step'), date: '2026-04-01', responsibleId: user.id };
    const note = await user.call(followUpApi.create, {
      body: {
        contractId,
        date: '2026-03-01',
        type: 'visit',
        text: aboutHer('first note'),
        attachmentUrl: await attach('old'),
        nextStep,
      },
    });
    await user.call(followUpApi.update, {
      id: note.id,
      body: {
        updatedAt: note.updatedAt,
        text: aboutHer(`note by ${role}`).padEnd(9000, ` ${own.apprentice}`),
        attachmentUrl: await attach('new'),
      },
    });

    const image = await user.call(filesApi.upload, { file: { name: `${own[role]} ${everyone}.png`, bytes: picture } });
    await user.call(messagesApi.send, {
      body: { threadId: thread.id, body: `${own[role]} says ${everyone} ${addresses}`, imageUrl: image.url },
    });
    await uploadPdf(user, own[role], `${own[role]} loose`);
    const { id } = await user.call(deletionApi.create, { body: {} });
    await approver.call(deletionApi.decline, { id, body: { reason: `${own[role]} ${everyone}` } });
  }
  return thread;
}

/** Three people, with a marker in every text field and file that concerns them. */
export async function plantMarkers(office: TestOffice) {
  const { name: contactName, email: contactEmail } = details.company_contact;
  const company = await office.admin.call(companiesApi.create, {
    body: { name: 'Merket AS', orgNumber: newOrgNumber(), contactName, contactEmail },
  });
  const people = {
    apprentice: await office.addUser({ role: 'apprentice', trade: own.apprentice, ...details.apprentice }),
    company_contact: await office.addUser({ role: 'company_contact', orgId: company.id, ...details.company_contact }),
    admin: await office.addUser({ role: 'admin', ...details.admin }),
  };
  const { admin, apprentice } = people;
  await admin.call(grantRatesApi.create, { body: { validFrom: '2025-01-01', monthlyAmountNok: '7000.00' } });
  const documentUrl = await uploadPdf(office.admin, 'Emma_Qappname geir-qconname SivQadmname', 'THE SCAN');
  const contract = await office.addContract(company, apprentice, {
    documentUrl,
    responsibleId: admin.id,
    trade: `Fag for ${everyone}`,
    county: everyone,
  });

  await writeEvaluations(office, people, contract);
  const thread = await writeAsEach(people, contract.id, office.admin);

  const periods = (await admin.call(grantPeriodsApi.list, { query: { contractId: contract.id } })).items;
  const [rejected, reopened, settled] = [periods[0]!.id, periods[1]!.id, periods[6]!.id];
  for (const id of [rejected, reopened, settled]) await admin.call(grantPeriodsApi.claim, { id, body: {} });
  for (const id of [rejected, reopened])
    await admin.call(grantPeriodsApi.reject, { id, body: { reason: aboutHer('rejected') } });
  await admin.call(grantPeriodsApi.reopen, { id: reopened });
  await admin.call(contractsApi.cancel, {
    id: contract.id,
    body: { reason: aboutHer('cancelled'), date: '2026-02-14' },
  });
  await admin.call(grantPeriodsApi.settle, { id: settled, body: { note: aboutHer('settled') } });
  return { people, company, contract, thread };
}
