import {
  assertFresh,
  nextUpdatedAt,
  refuse,
  refuseField,
  type Person,
  type PersonEdit,
  type PersonInput,
} from '@laeretid/domain';
import { withdrawCodes } from '../accounts/codes';
import { invitePerson } from '../accounts/invites';
import { issueResetLink } from '../accounts/passwords';
import { visibleCompanies } from '../companies/queries';
import { newId, type Change, type Writing } from '../core';
import { inBatches, nameColumns } from '../database';
import { recordHistory } from '../history/record';
import { getPerson } from './queries';
import { renamePerson } from './rename';

/** Adds people without inviting them, and returns them in the order given. The caller vouches for each `orgId`. */
export async function addPeople<const T extends readonly PersonInput[]>(change: Change, inputs: T) {
  const { db, officeId, now, today } = change;
  if (inputs.some(({ birthDate }) => birthDate && birthDate > today)) refuseField('birthDate', 'date_in_future');
  const people = inputs.map(({ role, name, email, orgId, phone = null, birthDate = null, trade = null }): Person => ({
    id: newId(),
    officeId,
    orgId: role === 'company_contact' ? (orgId ?? refuseField('orgId', 'required')) : officeId,
    role,
    name,
    email,
    phone,
    birthDate,
    trade,
    status: 'invited',
    language: 'nb',
    deactivatedAt: null,
    createdAt: now,
    updatedAt: now,
  }));
  // An address is unique across offices, whose changes do not wait for each other, so the index decides.
  const added = await inBatches(people, (batch) =>
    db
      .insertInto('persons')
      .values(batch.map((person) => ({ ...person, ...nameColumns(person.name), mutedNotices: '[]' })))
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .execute(),
  );
  if (added.length < people.length) refuseField('email', 'email_taken');
  return people as { [K in keyof T]: Person };
}

export async function addAndInvite(context: Writing, input: PersonInput) {
  if (input.role === 'company_contact' && input.orgId) {
    const company = await visibleCompanies(context)
      .select('id')
      .where('organisations.id', '=', input.orgId)
      .executeTakeFirst();
    if (!company) refuseField('orgId', 'not_found');
  }
  const [person] = await addPeople(context, [input]);
  return { ...person, invite: await invitePerson(context, person) };
}

function assertHasAccess(person: Pick<Person, 'status' | 'deactivatedAt'>): void {
  if (person.status === 'deleted') refuse('person_deleted');
  if (person.deactivatedAt) refuse('person_deactivated');
}

export async function renewInvite(context: Writing, id: string) {
  const person = await getPerson(context, id);
  assertHasAccess(person);
  if (person.status !== 'invited') refuse('already_joined');
  return { ...person, invite: await invitePerson(context, person) };
}

export async function makeResetLink(context: Writing, id: string) {
  const person = await getPerson(context, id);
  assertHasAccess(person);
  if (person.status === 'invited') refuse('not_joined');
  return issueResetLink(context, id);
}

export async function updatePerson(context: Writing, id: string, edit: PersonEdit): Promise<Person> {
  const { db, actor, now, today } = context;
  const person = await getPerson(context, id);
  if (actor.role !== 'admin' && actor.id !== id) refuse('forbidden');
  if (person.status === 'deleted') refuse('person_deleted');
  assertFresh(person, edit.updatedAt);

  const { email, birthDate, trade } = actor.role === 'admin' ? edit : ({} as Partial<PersonEdit>);
  if (birthDate && birthDate > today) refuseField('birthDate', 'date_in_future');
  if (email && email !== person.email) {
    if (await db.selectFrom('persons').select('id').where('email', '=', email).executeTakeFirst())
      refuseField('email', 'email_taken');
    // A code that went to the wrong address must not let anyone in.
    await withdrawCodes(db, id);
    await recordHistory(context, [{ action: 'email_changed', personId: id }]);
  }
  if (edit.name) await renamePerson(db, id, edit.name);
  await db
    .updateTable('persons')
    .set({ phone: edit.phone, email, birthDate, trade, updatedAt: nextUpdatedAt(person, now) })
    .where('id', '=', id)
    .execute();
  return getPerson(context, id);
}
