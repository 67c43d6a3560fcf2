import type { Role } from '@laeretid/domain';
import { sql } from 'kysely';
import type { Db } from '../database';
import { officeAdminsOnly, type Actor } from './actor';

export function visibleContracts(db: Db, actor: Actor) {
  const contracts = db.selectFrom('contracts');
  if (actor.role === 'admin') return contracts.where('contracts.officeId', '=', actor.officeId);
  const activated = contracts.where('contracts.activatedAt', 'is not', null);
  return actor.role === 'company_contact'
    ? activated.where('contracts.companyId', '=', actor.orgId)
    : activated.where('contracts.apprenticeId', '=', actor.id);
}

export const visibleContractIds = (db: Db, actor: Actor) => visibleContracts(db, actor).select('contracts.id');

export const contractVisibility = {
  contracts: visibleContracts,
  history: (db: Db, actor: Actor) => db.selectFrom('history').where(officeAdminsOnly('history', actor)),
};

/** The columns of a visible contract, joined to its `apprentice`, that are not for every role. */
export function guardedContractColumns(role: Role) {
  const seenBy = (column: string, ...allowed: Role[]) => (allowed.includes(role) ? sql.ref(column) : sql`null`);
  return {
    scheme: seenBy('contracts.scheme', 'admin'),
    county: seenBy('contracts.county', 'admin'),
    grantsClaimedUntil: seenBy('contracts.grantsClaimedUntil', 'admin'),
    cancelReason: seenBy('contracts.cancelReason', 'admin', 'apprentice'),
    documentId:
      role === 'admin'
        ? sql.ref('contracts.documentId')
        : sql`case when apprentice.status <> 'deleted' then contracts."documentId" end`,
  };
}
