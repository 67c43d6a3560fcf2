// Who may see what. A read has no other way to the database, and a write finds the caller's records here.
import type { Role } from '@laeretid/domain';
import type { Compilable } from 'kysely';
import { precompiled, type Db } from '../database';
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

/** A `precompiled` query for one record, under the same rules. They branch on the role alone, so each role has its SQL. */
export function precompiledLookUp<Row>(build: (see: See, id: string, role: Role) => Compilable<Row>) {
  const run = precompiled(
    (db, { recordId, ...ids }: Record<'recordId' | 'id' | 'officeId' | 'orgId', string>, role: Role) =>
      build(scopeFor(db, { ...ids, role } as Actor), recordId, role),
  );
  return async (see: See, recordId: string): Promise<Row | undefined> => {
    const { id, officeId, orgId, role } = see[origin].actor;
    return (await run(see[origin].db, { recordId, id, officeId, orgId }, role))[0];
  };
}
