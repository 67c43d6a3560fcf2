import { noticeKinds, type Contract, type NoticeKind } from '@laeretid/domain';
import type { Change } from '../core';
import { notify } from '../notices/notify';
import { loadRecipients } from '../notices/recipients';

type Subject = Pick<Contract, 'companyId' | 'apprenticeId' | 'responsibleId'> & {
  id: string;
  contractId: string;
  occasion: string;
};

export async function notifyOfEvaluations(
  change: Change,
  kind: NoticeKind,
  evaluations: readonly Subject[],
): Promise<void> {
  if (evaluations.length === 0) return;
  const recipients = await loadRecipients(change);
  await notify(
    change,
    evaluations.map(({ id, contractId, occasion, ...parties }) => ({
      kind,
      recordId: id,
      contractId,
      occasion,
      to: recipients.onContract(parties, noticeKinds[kind].roles),
    })),
  );
}
