import type { IsoDate } from '@laeretid/domain';
import { sql } from 'kysely';
import type { Db } from '../database';
import { lastContactAmong } from '../follow-up/last-contact';
import { officeAdminsOnly, type Actor } from './actor';
import { visibleContractIds } from './contracts';

export function visibleNotes(db: Db, actor: Actor) {
  const notes = db.selectFrom('notes');
  if (actor.role === 'admin') return notes.where('notes.officeId', '=', actor.officeId);
  return notes
    .where('notes.contractId', 'in', visibleContractIds(db, actor))
    .where((eb) =>
      eb.or([
        eb('notes.authorId', '=', actor.id),
        eb.and([
          eb('notes.withdrawnAt', 'is', null),
          actor.role === 'company_contact' ? eb('notes.officeOnly', '=', 0) : eb('notes.visibleToApprentice', '=', 1),
        ]),
      ]),
    );
}

export const followUpVisibility = {
  notes: visibleNotes,
  note_versions: (db: Db, actor: Actor) =>
    db.selectFrom('note_versions').where(officeAdminsOnly('note_versions', actor)),
  /** For a query on `contracts`: the last contact up to a day, counting only the notes that the actor sees. */
  last_contact: (db: Db, actor: Actor) => (today: IsoDate) =>
    sql<IsoDate | null>`${
      actor.role === 'admin' ? sql.ref('contracts.lastContact') : lastContactAmong(visibleNotes(db, actor), today)
    }`,
};
