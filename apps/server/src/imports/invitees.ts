import {
  refuse,
  type Invitee,
  type InviteeFilter,
  type InviteeSelection,
  type Language,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { invitePeople } from '../accounts/invites';
import { visibleCompanies } from '../companies/queries';
import { contractRuns } from '../contracts/conditions';
import type { Reading, Writing } from '../core';
import { containsText, countRows, fetchPage } from '../database';
import { addPeople } from '../people/changes';

/** Those with an account that they have never signed in to. */
function waitingPersons({ see, now }: Reading) {
  return see('persons')
    .leftJoin('contracts', (join) => join.onRef('contracts.apprenticeId', '=', 'persons.id').on(contractRuns))
    .leftJoin('organisations as company', (join) =>
      join
        .on((eb) => eb('company.id', '=', eb.fn.coalesce('contracts.companyId', 'persons.orgId')))
        .on('company.kind', '=', 'company'),
    )
    .where('persons.status', '=', 'invited')
    .where('persons.role', '!=', 'admin')
    .where('persons.deactivatedAt', 'is', null)
    .select((eb) => [
      'persons.id',
      'persons.role',
      'persons.name',
      'persons.email',
      'persons.language',
      'persons.sortKey',
      'persons.searchKey',
      'company.name as companyName',
      'company.searchKey as companyKey',
      sql<number>`1`.as('hasAccount'),
      eb
        .case()
        .when(
          eb.exists(
            eb
              .selectFrom('codes')
              .select('codes.id')
              .whereRef('codes.personId', '=', 'persons.id')
              .where('codes.expiresAt', '>', now),
          ),
        )
        .then(sql.lit(1))
        .else(sql.lit(0))
        .end()
        .as('hasInvite'),
    ]);
}

/** Contact persons who are only named on a company, sorted by it. An account belongs to one company, so an address counts once. */
function namedContacts(context: Reading) {
  const firstOfEachAddress = visibleCompanies(context)
    .select((eb) => eb.fn.min<string>('organisations.id').as('id'))
    .where('organisations.contactEmail', 'is not', null)
    .groupBy('organisations.contactEmail');
  return visibleCompanies(context)
    .where('organisations.id', 'in', firstOfEachAddress)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('persons').select('persons.id').whereRef('persons.email', '=', 'organisations.contactEmail'),
        ),
      ),
    )
    .select((eb) => [
      'organisations.id',
      sql.lit('company_contact' as const).as('role'),
      eb.fn.coalesce('organisations.contactName', 'organisations.name').as('name'),
      'organisations.contactEmail as email',
      sql.lit<Language>('nb').as('language'),
      'organisations.sortKey',
      'organisations.searchKey',
      'organisations.name as companyName',
      'organisations.searchKey as companyKey',
      sql<number>`0`.as('hasAccount'),
      sql<number>`0`.as('hasInvite'),
    ]);
}

function invitees(context: Reading, { role, q, again }: InviteeFilter) {
  // `see` offers no bare query to select from a union with, so the office's one row carries it.
  return context
    .see('offices')
    .crossJoin(waitingPersons(context).unionAll(namedContacts(context)).as('invitee'))
    .$if(role !== undefined, (query) => query.where('invitee.role', '=', role ?? 'apprentice'))
    .$if(!!q, (query) =>
      query.where(containsText(['invitee.searchKey', 'invitee.companyKey', 'invitee.email'], q ?? '')),
    )
    .$if(!again, (query) => query.where('invitee.hasInvite', '=', 0));
}

export const countInvitees = (context: Reading, filter: InviteeFilter): Promise<number> =>
  countRows(invitees(context, filter));

export const listInvitees = (context: Reading, query: InviteeFilter & PageQuery): Promise<Page<Invitee>> =>
  fetchPage(
    invitees(context, query).selectAll('invitee'),
    { by: { 'invitee.sortKey': 'sortKey', 'invitee.id': 'id' } },
    query,
    ({ id, role, name, email, companyName, hasInvite }) => ({
      id,
      role: role as Invitee['role'],
      name,
      email: email ?? '',
      companyName,
      hasInvite: hasInvite === 1,
    }),
  );

/** Invites the selection, and first gives an account to each contact person who has none. */
export async function inviteSelected(context: Writing, selection: InviteeSelection, options: { byMail: boolean }) {
  const [only, except] = [selection.only && new Set(selection.only), new Set(selection.except)];
  const waiting = await invitees(context, selection).selectAll('invitee').execute();
  const chosen = waiting.filter(({ id }) => (!only || only.has(id)) && !except.has(id));
  if (chosen.length === 0) refuse('nobody_to_invite');

  const contacts = await addPeople(
    context,
    chosen
      .filter(({ hasAccount }) => !hasAccount)
      .map(({ id, name, email }) => ({ role: 'company_contact' as const, orgId: id, name, email: email ?? '' })),
  );
  const accountIds = new Map(contacts.map(({ orgId, id }) => [orgId, id]));
  const people = chosen.map((person) => ({ ...person, id: accountIds.get(person.id) ?? person.id }));
  const invites = await invitePeople(context, people, options);
  return invites.flatMap((invite, index) => (people[index] ? [{ ...people[index], invite }] : []));
}

export type InvitedPerson = Awaited<ReturnType<typeof inviteSelected>>[number];
