import { evaluationName, evaluationStatusWords, formatDate, type Evaluation } from '@laeretid/domain';
import { ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export const statusTones = {
  scheduled: 'neutral',
  draft: 'attention',
  submitted: 'info',
  acknowledged: 'good',
  overdue: 'wrong',
} as const;

export function EvaluationRow({ evaluation, named }: { evaluation: Evaluation; named?: boolean }) {
  const { t, say } = useWords();
  const { id, status, dueDate, apprenticeName, companyName } = evaluation;
  const isAdmin = useMe().role === 'admin';
  const period = say(evaluationName(evaluation));
  return (
    <ListRow
      title={named ? apprenticeName : period}
      subtitle={named ? [period, isAdmin && companyName].filter(Boolean).join(' · ') : null}
      detail={t('evaluations.due', { date: formatDate(dueDate) })}
      pills={[{ label: say(evaluationStatusWords[status]), tone: statusTones[status] }]}
      href={`/evaluations/${id}`}
    />
  );
}
