import { evaluationName, evaluationStatusWords, formatDate } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { statusTones } from '@/components/evaluations/EvaluationRow';
import { EvaluationView } from '@/components/evaluations/EvaluationView';
import { PageFrame, QueryGate, readableData } from '@/components/ui';
import { useWords } from '@/i18n';
import { useEvaluation } from '@/services/evaluations';

export default function EvaluationScreen() {
  const { t, say } = useWords();
  const query = useEvaluation(useLocalSearchParams<{ id: string }>().id);
  const shown = readableData(query);
  return (
    <PageFrame
      width="form"
      back="/evaluations"
      title={shown?.apprenticeName ?? t('shell.evaluations')}
      subtitle={shown && `${say(evaluationName(shown))} · ${t('evaluations.due', { date: formatDate(shown.dueDate) })}`}
      pill={shown && { label: say(evaluationStatusWords[shown.status]), tone: statusTones[shown.status] }}
    >
      <QueryGate query={query}>
        {(evaluation) => <EvaluationView key={evaluation.id} evaluation={evaluation} />}
      </QueryGate>
    </PageFrame>
  );
}
