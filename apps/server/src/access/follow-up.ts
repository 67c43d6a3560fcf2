import type { Db } from '../database';
import type { Actor } from './actor';
import { visibleContractIds } from './contracts';

export function visibleNotes(db: Db, actor: Actor) {
  const notes = db.selectFrom('notes');
  if (actor.role === 'admin') return notes.where('notes.officeId', '=', actor.officeId);
  const onOwnContracts = notes.where('notes.contractId', 'in', visibleContractIds(db, actor));
  return actor.role === 'company_contact'
    ? onOwnContracts.where('notes.officeOnly', '=', 0)
    : onOwnContracts.where((eb) =>
        eb.or([eb('notes.visibleToApprentice', '=', 1), eb('notes.authorId', '=', actor.id)]),
      );
}

export const followUpVisibility = { notes: visibleNotes };
