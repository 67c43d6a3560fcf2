import { answerDueDate, answerReminder } from '@laeretid/domain';
import type { Change } from '../core';
import { notify, type NewNotice } from '../notices/notify';
import { loadRecipients } from '../notices/recipients';

export async function remindOfDeletionDeadlines(change: Change): Promise<void> {
  const pending = await change.db
    .selectFrom('deletion_requests')
    .select(['id', 'requestedAt'])
    .where('officeId', '=', change.officeId)
    .where('status', '=', 'pending')
    .execute();
  if (pending.length === 0) return;
  const { administrators } = await loadRecipients(change);
  await notify(
    change,
    pending.flatMap(({ id, requestedAt }): NewNotice[] => {
      const days = answerReminder(answerDueDate(requestedAt), change.today);
      return days ? [{ kind: 'deletion_due', recordId: id, occasion: String(days), to: administrators }] : [];
    }),
  );
}
