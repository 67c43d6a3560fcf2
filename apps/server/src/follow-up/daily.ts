import { runningStatuses } from '@laeretid/domain';
import type { Change } from '../core';
import { isAnyOf } from '../database';
import { notify } from '../notices/notify';
import { hasOpenStep } from './closing';

/** Tells each responsible person once of a step that is due: of every note, or of the one just saved. */
export async function remindOfNextSteps(change: Change, noteId?: string): Promise<void> {
  const { db, officeId, today } = change;
  // Only the responsible person's own notes close a step, and they see all of those.
  const officeNotes = db.selectFrom('notes').where('notes.officeId', '=', officeId);
  const due = await officeNotes
    .innerJoin('contracts', 'contracts.id', 'notes.contractId')
    .select((eb) => [
      'notes.id as recordId',
      'notes.contractId',
      eb.ref('stepDate').$notNull().as('occasion'),
      eb.ref('stepResponsibleId').$notNull().as('responsibleId'),
    ])
    .where('stepDate', '<=', today)
    .where(hasOpenStep(officeNotes))
    .where(isAnyOf('contracts.status', runningStatuses))
    .$if(noteId !== undefined, (notes) => notes.where('notes.id', '=', noteId ?? ''))
    .execute();
  await notify(
    change,
    due.map(({ responsibleId, ...step }) => ({ kind: 'next_step_due', to: [responsibleId], ...step })),
  );
}
