// Who may see what. A read has no other way to the database, and a write finds the caller's records here.
import type { Role } from '@laeretid/domain';
import type { Compilable } from 'kysely';
import { precompiled, type Db, type Values } from '../database';
import type { Actor } from './actor';
import { contractVisibility } from './contracts';
import { deletionVisibility } from './deletion';
import { evaluationVisibility } from './evaluations';
import { fileVisibility } from './files';
import { followUpVisibility } from './follow-up';
import { grantVisibility } from './grants';
import { messageVisibility } from './messages';
import { peopleVisibility } from './people';

export type { Actor } from './actor';
export { guardedContractColumns } from './contracts';
export { personAsSeenBy } from './people';

const visibility = {
  ...peopleVisibility,
  ...contractVisibility,
  ...evaluationVisibility,
  ...fileVisibility,
  ...grantVisibility,
  ...followUpVisibility,
  ...messageVisibility,
  ...deletionVisibility,
};

const origin = Symbol();

/** Starts a query on the rows of one table that the actor may see. */
export interface See {
  <T extends keyof typeof visibility>(table: T): ReturnType<(typeof visibility)[T]>;
  [origin]: { db: Db; actor: Actor };
}

export function scopeFor(db: Db, actor: Actor): See {
  const see = ((table) => visibility[table](db, actor)) as See;
  see[origin] = { db, actor };
  return see;
}

/** All that decides what a query may see. */
export interface Scope {
  see: See;
  actor: Pick<Actor, 'id' | 'role'>;
}

/** A `precompiled` query under the same rules. They branch on the role alone, so each role has its SQL. */
export function precompiledRead<Given extends Values, Row>(build: (scope: Scope, values: Given) => Compilable<Row>) {
  const forRole = (role: Role) =>
    precompiled((db, values: Given & Record<'actorId' | 'actorOfficeId' | 'actorOrgId', string>) => {
      const actor = { id: values.actorId, officeId: values.actorOfficeId, orgId: values.actorOrgId, role } as Actor;
      return build({ see: scopeFor(db, actor), actor }, values);
    });
  const byRole = {
    admin: forRole('admin'),
    company_contact: forRole('company_contact'),
    apprentice: forRole('apprentice'),
  };

  return ({ see }: Scope, values: Given): Promise<Row[]> => {
    const { db, actor } = see[origin];
    return byRole[actor.role](db, {
      actorId: actor.id,
      actorOfficeId: actor.officeId,
      actorOrgId: actor.orgId,
      ...values,
    });
  };
}
