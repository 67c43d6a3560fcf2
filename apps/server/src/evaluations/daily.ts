import { addDays, onTimeStatuses, reminderDays } from '@laeretid/domain';
import type { Change } from '../core';
import { inBatches, isAnyOf } from '../database';
import { notifyOfEvaluations } from './notices';

/** Marks what is late and reminds of what is near. Leaves `updatedAt` alone, so that it never makes a draft conflict. */
export async function watchDueDates(change: Change): Promise<void> {
  const { db, officeId, today } = change;
  const pressing = await db
    .selectFrom('evaluations')
    .innerJoin('contracts', 'contracts.id', 'evaluations.contractId')
    .select(['evaluations.id', 'contractId', 'dueDate as occasion', 'companyId', 'apprenticeId', 'responsibleId'])
    .where('evaluations.officeId', '=', officeId)
    .where(isAnyOf('evaluations.status', onTimeStatuses))
    .where('dueDate', '<=', addDays(today, reminderDays))
    .where('contracts.status', '=', 'active')
    .execute();
  const late = pressing.filter(({ occasion }) => occasion < today);
  await inBatches(late, (batch) =>
    db
      .updateTable('evaluations')
      .set({ status: 'overdue' })
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute(),
  );
  await notifyOfEvaluations(change, 'evaluation_overdue', late);
  await notifyOfEvaluations(
    change,
    'evaluation_due',
    pressing.filter(({ occasion }) => occasion >= today),
  );
}
