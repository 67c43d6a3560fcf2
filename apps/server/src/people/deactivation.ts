import { hasLostAccess, nextUpdatedAt, refuse, type Person } from '@laeretid/domain';
import { revokeAccess } from '../accounts/sign-ins';
import type { Change, Writing } from '../core';
import { recordHistory } from '../history/record';
import { personCanSignIn } from './conditions';
import { getPerson } from './queries';

export async function assertNotLastAdministrator(
  { db, officeId }: Change,
  person: Pick<Person, 'id' | 'role'>,
): Promise<void> {
  if (person.role !== 'admin') return;
  const another = await db
    .selectFrom('persons')
    .select('id')
    .where('officeId', '=', officeId)
    .where('role', '=', 'admin')
    .where(personCanSignIn)
    .where('id', '!=', person.id)
    .executeTakeFirst();
  if (!another) refuse('last_administrator');
}

async function setDeactivatedAt(
  { db, now }: Change,
  person: Pick<Person, 'id' | 'updatedAt'>,
  deactivatedAt: string | null,
) {
  await db
    .updateTable('persons')
    .set({ deactivatedAt, updatedAt: nextUpdatedAt(person, now) })
    .where('id', '=', person.id)
    .execute();
}

export async function deactivatePeople(
  change: Change,
  people: Pick<Person, 'id' | 'status' | 'deactivatedAt' | 'updatedAt'>[],
): Promise<void> {
  const leaving = people.filter((person) => !hasLostAccess(person));
  for (const person of leaving) await setDeactivatedAt(change, person, change.now);
  await revokeAccess(
    change.db,
    leaving.map(({ id }) => id),
  );
  await recordHistory(
    change,
    leaving.map(({ id }) => ({ action: 'person_deactivated', personId: id })),
  );
}

export async function deactivatePerson(context: Writing, id: string): Promise<Person> {
  const person = await getPerson(context, id);
  if (person.status === 'deleted') refuse('person_deleted');
  await assertNotLastAdministrator(context, person);
  await deactivatePeople(context, [person]);
  return getPerson(context, id);
}

export async function reactivatePerson(context: Writing, id: string): Promise<Person> {
  const person = await getPerson(context, id);
  if (person.status === 'deleted') refuse('person_deleted');
  if (!person.deactivatedAt) return person;
  const organisation = await context
    .see('organisations')
    .select('id')
    .where('organisations.id', '=', person.orgId)
    .executeTakeFirst();
  if (!organisation) refuse('company_deleted');
  await setDeactivatedAt(context, person, null);
  await recordHistory(context, [{ action: 'person_reactivated', personId: id }]);
  return getPerson(context, id);
}
