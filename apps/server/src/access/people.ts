import { type Person } from '@laeretid/domain';
import { contractRuns } from '../contracts/conditions';
import { type Db } from '../database';
import { personHasAccess } from '../people/conditions';
import type { Actor } from './actor';
import { visibleContracts } from './contracts';

function visiblePersons(db: Db, actor: Actor) {
  const persons = db.selectFrom('persons');
  if (actor.role === 'admin') return persons.where('persons.officeId', '=', actor.officeId);

  const ids = persons.select('persons.id');
  const running = visibleContracts(db, actor).where(contractRuns);
  const administrators = ids.where('persons.orgId', '=', actor.officeId).where('persons.role', '=', 'admin');
  const known =
    actor.role === 'company_contact'
      ? administrators
          .unionAll(ids.where('persons.orgId', '=', actor.orgId))
          .unionAll(running.select('contracts.apprenticeId as id'))
      : administrators
          .unionAll(ids.where('persons.id', '=', actor.id))
          .unionAll(ids.where('persons.orgId', 'in', running.select('contracts.companyId')));
  return persons.where('persons.id', 'in', known).where(personHasAccess);
}

function visibleOrganisations(db: Db, actor: Actor) {
  const organisations = db
    .selectFrom('organisations')
    .where('organisations.officeId', '=', actor.officeId)
    .where('organisations.deletedAt', 'is', null);
  if (actor.role === 'admin') return organisations;
  const running = visibleContracts(db, actor).where(contractRuns);
  return organisations.where((eb) =>
    eb.or([
      eb('organisations.id', 'in', [actor.officeId, actor.orgId]),
      eb('organisations.id', 'in', running.select('contracts.companyId')),
    ]),
  );
}

export const peopleVisibility = {
  persons: visiblePersons,
  organisations: visibleOrganisations,
  /** For naming a company in old records: the hidden ones too. */
  all_organisations: (db: Db, actor: Actor) =>
    actor.role === 'admin'
      ? db.selectFrom('organisations').where('organisations.officeId', '=', actor.officeId)
      : visibleOrganisations(db, actor),
  offices: (db: Db, actor: Actor) => db.selectFrom('offices').where('offices.id', '=', actor.officeId),
  notices: (db: Db, actor: Actor) => db.selectFrom('notices').where('notices.personId', '=', actor.id),
};

/** A company needs its apprentices' age. Nobody else's birth date leaves the office. */
export function personAsSeenBy<T extends Person>(actor: Actor, person: T): T {
  return actor.role === 'admin' || actor.id === person.id || person.role === 'apprentice'
    ? person
    : { ...person, birthDate: null };
}
