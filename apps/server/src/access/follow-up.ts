import { sql } from 'kysely';
import { contractRuns } from '../contracts/conditions';
import type { Db } from '../database';
import { lastContactAmong } from '../follow-up/last-contact';
import { officeAdminsOnly, type Actor } from './actor';
import { visibleContractIds, visibleContracts } from './contracts';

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

/** Each running contract's last contact, counting only the notes that the actor sees, up to the given day. */
function silences(db: Db, actor: Actor, today: string) {
  const lastContact =
    actor.role === 'admin'
      ? sql<string | null>`contracts."lastContact"`
      : sql<string | null>`${lastContactAmong(visibleNotes(db, actor), today)}`;
  const since = sql<string>`coalesce(${lastContact}, contracts."startDate")`;
  return visibleContracts(db, actor)
    .where(contractRuns)
    .select(['contracts.id', 'contracts.companyId', lastContact.as('lastContact'), since.as('since')]);
}

export const followUpVisibility = {
  notes: visibleNotes,
  note_versions: (db: Db, actor: Actor) =>
    db.selectFrom('note_versions').where(officeAdminsOnly('note_versions', actor)),
  /** `narrow` comes before each company's longest silence is found. */
  silences:
    (db: Db, actor: Actor) =>
    (today: string, narrow: (all: ReturnType<typeof silences>) => ReturnType<typeof silences>, byCompany: boolean) =>
      db.selectFrom(
        db
          .selectFrom(narrow(silences(db, actor, today)).as('narrowed'))
          .selectAll()
          .select(
            (byCompany ? sql<string>`min(since) over (partition by "companyId")` : sql<string>`since`).as(
              'companySince',
            ),
          )
          .as('silences'),
      ),
};
