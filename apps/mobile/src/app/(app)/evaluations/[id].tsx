import { useLocalSearchParams } from 'expo-router';
import { EvaluationView } from '@/components/evaluations/EvaluationView';
import { ActionButton, Blank, PageFrame, QueryGate, readableData } from '@/components/ui';
import { useWords } from '@/i18n';
import { ApiFailure, useMe } from '@/services/api';
import { useEvaluation } from '@/services/evaluations';

export default function EvaluationScreen() {
  const { t } = useWords();
  const { role } = useMe();
  const query = useEvaluation(useLocalSearchParams<{ id: string }>().id);
  const evaluation = readableData(query);
  if (evaluation) return <EvaluationView key={evaluation.id} evaluation={evaluation} />;

  // An apprentice's notice still points here while the evaluation is reopened.
  const withheld = role === 'apprentice' && query.error instanceof ApiFailure && query.error.kind === 'missing';
  return (
    <PageFrame width="form" back="/evaluations" title={t('evaluations.one')}>
      {withheld ? (
        <Blank
          icon="evaluation"
          title={t('evaluations.withheld')}
          message={t('evaluations.withheldHelp')}
          action={<ActionButton variant="outlined" label={t('evaluations.yours')} href="/evaluations" />}
        />
      ) : (
        <QueryGate query={query}>{() => null}</QueryGate>
      )}
    </PageFrame>
  );
}
