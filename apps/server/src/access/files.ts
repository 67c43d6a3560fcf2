import type { Db } from '../database';
import type { Actor } from './actor';
import { visibleContracts } from './contracts';
import { visibleNotes } from './follow-up';
import { visibleMessages } from './messages';

/** A file is visible to those who see the record that holds it, and until then only to its uploader. */
function visibleFiles(db: Db, actor: Actor) {
  return db
    .selectFrom('files')
    .where('files.officeId', '=', actor.officeId)
    .where((eb) => {
      const unattached = eb.and([eb('files.holderId', 'is', null), eb('files.uploaderId', '=', actor.id)]);
      if (actor.role === 'admin') return eb.or([unattached, eb('files.holderId', 'is not', null)]);

      // Only the file that the record holds now: one that was replaced or hidden is the office's alone.
      const scans = visibleContracts(db, actor)
        .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
        .where('apprentice.status', '!=', 'deleted')
        .select('contracts.documentId');
      return eb.or([
        unattached,
        eb.and([eb('files.holderKind', '=', 'contract'), eb('files.id', 'in', scans)]),
        eb.and([
          eb('files.holderKind', '=', 'note'),
          eb('files.id', 'in', visibleNotes(db, actor).select('notes.attachmentId')),
        ]),
        eb.and([
          eb('files.holderKind', '=', 'message'),
          eb('files.id', 'in', visibleMessages(db, actor).select('messages.imageId')),
        ]),
      ]);
    });
}

export const fileVisibility = { files: visibleFiles };
