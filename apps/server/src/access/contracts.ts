import type { Contract } from '@laeretid/domain';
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

/** Blanks the fields of a visible contract that are not for this actor. */
export function contractAsSeenBy(actor: Actor, contract: Contract): Contract {
  if (actor.role === 'admin') return contract;
  return {
    ...contract,
    scheme: null,
    county: null,
    grantsClaimedUntil: null,
    cancelReason: actor.role === 'apprentice' ? contract.cancelReason : null,
    documentUrl: contract.apprenticeDeleted ? null : contract.documentUrl,
  };
}
