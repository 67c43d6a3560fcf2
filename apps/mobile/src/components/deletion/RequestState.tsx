import { dayInOslo, formatDate, rightToComplain, type DeletionRequest } from '@laeretid/domain';
import { ActionButton, Callout, confirm } from '@/components/ui';
import { useWords } from '@/i18n';
import { withdrawRequest } from '@/services/deletion';
import { toast } from '@/services/device';

export const dayOf = (timestamp: string) => formatDate(dayInOslo(timestamp));

export function WithdrawButton({ request, onWithdrawn }: { request: DeletionRequest; onWithdrawn?: () => void }) {
  const { t } = useWords();
  const withdraw = async () => {
    const question = { title: t('deletion.withdraw.title'), message: t('deletion.withdraw.message') };
    if (!(await confirm({ ...question, confirmLabel: t('deletion.withdraw.confirm') }))) return;
    await withdrawRequest(request.id, !!onWithdrawn);
    toast.done(t('deletion.withdraw.done'));
    onWithdrawn?.();
  };
  return <ActionButton variant="outlined" icon="undo" label={t('deletion.withdraw')} onPress={withdraw} />;
}

/** A pending or declined request, as the person who made it reads it. */
export function RequestState({ request }: { request: DeletionRequest }) {
  const { t, say } = useWords();
  const { requestedAt, dueDate, decidedAt, reason } = request;
  return decidedAt ? (
    <Callout
      tone="attention"
      title={t('deletion.mine.declined', { date: dayOf(decidedAt) })}
      message={`${reason}\n\n${say(rightToComplain)}`}
    />
  ) : (
    <Callout
      icon="clock"
      title={t('deletion.mine.pending')}
      message={t('deletion.mine.answerBy', { sent: dayOf(requestedAt), due: formatDate(dueDate) })}
    />
  );
}
