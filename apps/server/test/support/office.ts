import {
  accountsApi,
  areas,
  companiesApi,
  contractsApi,
  evaluationsApi,
  orgNumberCheckDigit,
  peopleApi,
  type Contract,
  type ContractInput,
  type Evaluation,
  type Organisation,
  type Person,
  type PersonInput,
} from '@laeretid/domain';
import { invitePerson } from '../../src/accounts/invites';
import { changeOffice, newId } from '../../src/core';
import { createOffice } from '../../src/offices/create';
import { Client } from './client';
import type { TestServer } from './server';

export const password = 'three long words here';

/** Someone who has accepted their invite and is signed in. */
export type User = Client & { person: Person; id: string; email: string };

let serial = 0;

export const newEmail = (): string => `person${++serial}@example.no`;

export function newOrgNumber(): string {
  const digits = String(91_000_000 + ++serial);
  const check = orgNumberCheckDigit(digits);
  return check === 10 ? newOrgNumber() : digits + check;
}

export const allRatings = Object.fromEntries(areas.map((area) => [area, 3 as const]));

async function acceptInvite(server: TestServer, code: string, name: string): Promise<User> {
  const { token, person } = await server.nobody.call(accountsApi.acceptInvite, { body: { code, name, password } });
  return Object.assign(new Client(server.url, token), { person, id: person.id, email: person.email ?? '' });
}

export interface Apprenticeship {
  company: Organisation;
  contact: User;
  apprentice: User;
  contract: Contract;
}

/** Builds an office's records through the API, as its administrator. */
export class TestOffice {
  constructor(
    readonly server: TestServer,
    readonly admin: User,
  ) {}

  addCompany(name = 'Fjord Bygg AS'): Promise<Organisation> {
    return this.admin.call(companiesApi.create, { body: { name, orgNumber: newOrgNumber() } });
  }

  async addUser(input: Pick<PersonInput, 'role' | 'name'> & Partial<PersonInput>): Promise<User> {
    const { invite } = await this.admin.call(peopleApi.create, { body: { email: newEmail(), ...input } });
    return acceptInvite(this.server, invite.code, input.name);
  }

  addContact(company: { id: string }, name = 'Geir Haugen'): Promise<User> {
    return this.addUser({ role: 'company_contact', name, orgId: company.id });
  }

  addApprentice(name = 'Emma Solberg', details: Partial<PersonInput> = {}): Promise<User> {
    return this.addUser({ role: 'apprentice', name, trade: 'Tømrerfaget', birthDate: '2007-04-12', ...details });
  }

  /** From 01.08.2025 to 01.08.2027, unless `terms` says otherwise. */
  addDraft(company: { id: string }, apprentice: { id: string }, terms: Partial<ContractInput> = {}): Promise<Contract> {
    const startDate = terms.startDate ?? '2025-08-01';
    const usual = { trade: 'Tømrerfaget', startDate, endDate: '2027-08-01', trialEndDate: startDate, positionPct: 100 };
    return this.admin.call(contractsApi.create, {
      body: { companyId: company.id, apprenticeId: apprentice.id, ...usual, ...terms },
    });
  }

  async addContract(
    company: { id: string },
    apprentice: { id: string },
    terms: Partial<ContractInput> = {},
  ): Promise<Contract> {
    return this.admin.call(contractsApi.activate, { id: (await this.addDraft(company, apprentice, terms)).id });
  }

  /** A new company with a contact, and an apprentice on an active contract there. */
  async addApprenticeship(
    terms: Partial<ContractInput> = {},
    names: { company?: string; contact?: string; apprentice?: string } = {},
  ): Promise<Apprenticeship> {
    const company = await this.addCompany(names.company);
    const [contact, apprentice] = await Promise.all([
      this.addContact(company, names.contact),
      this.addApprentice(names.apprentice),
    ]);
    return { company, contact, apprentice, contract: await this.addContract(company, apprentice, terms) };
  }

  async evaluationsOf(contract: { id: string }): Promise<Evaluation[]> {
    return (await this.admin.call(evaluationsApi.list, { query: { contractId: contract.id } })).items;
  }
}

/** A new, empty office. Tests that share a server each open their own. */
export async function openOffice(server: TestServer, name = 'Opplæringskontoret i Vest'): Promise<TestOffice> {
  const admin = { name: 'Kari Nordvik', email: newEmail() };
  const invite = await changeOffice(server.services, { officeId: newId() }, async (change) =>
    invitePerson(change, await createOffice(change, { name, orgNumber: newOrgNumber() }, admin), { byMail: false }),
  );
  return new TestOffice(server, await acceptInvite(server, invite.code, admin.name));
}

export async function fillAndSubmit(
  contact: User,
  { id, updatedAt }: Evaluation,
  summary = 'God framgang.',
): Promise<Evaluation> {
  const draft = await contact.call(evaluationsApi.saveDraft, { id, body: { updatedAt, ratings: allRatings, summary } });
  return contact.call(evaluationsApi.submit, { id, body: { updatedAt: draft.updatedAt } });
}
