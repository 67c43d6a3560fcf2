import { hasLostAccess } from '@laeretid/domain';
import { contractRuns } from '../contracts/conditions';
import type { Change } from '../core';
import { notify } from '../notices/notify';
import { loadRecipients } from '../notices/recipients';
import { hasOpenStep } from './closing';

/**
 * Tells each responsible person once of a step that is due: of every note, or of the one just saved.
 * The office is told in place of someone who has lost access.
 */
export async function remindOfNextSteps(change: Change, noteId?: string): Promise<void> {
  const { db, officeId, today } = change;
  // Only the responsible person's own notes close a step, and they see all of those.
  const officeNotes = db.selectFrom('notes').where('notes.officeId', '=', officeId);
  const due = await officeNotes
    .innerJoin('contracts', 'contracts.id', 'notes.contractId')
    .innerJoin('persons as responsible', 'responsible.id', 'notes.stepResponsibleId')
    .select(['contracts.companyId', 'contracts.apprenticeId', 'contracts.responsibleId'])
    .select(['responsible.id as personId', 'responsible.status', 'responsible.deactivatedAt'])
    .select((eb) => ['notes.id as recordId', 'notes.contractId', eb.ref('stepDate').$notNull().as('occasion')])
    .where('stepDate', '<=', today)
    .where(hasOpenStep(officeNotes))
    .where(contractRuns)
    .$if(noteId !== undefined, (notes) => notes.where('notes.id', '=', noteId ?? ''))
    .execute();
  const recipients = due.some(hasLostAccess) ? await loadRecipients(change) : undefined;
  await notify(
    change,
    due.map(({ recordId, contractId, occasion, personId, ...step }) => {
      const to = recipients && hasLostAccess(step) ? recipients.onContract(step, ['admin']) : [personId];
      return { kind: 'next_step_due', recordId, contractId, occasion, to };
    }),
  );
}
