import {
  evaluationsApi,
  formatTimestamp,
  isRunning,
  isSubmitted,
  previousEvaluation,
  type Evaluation,
} from '@laeretid/domain';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { WaitingPanel } from '@/components/offline';
import { ActionButton, ButtonGroup, confirm, Panel, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import {
  acknowledgeEvaluation,
  reopenEvaluation,
  saveEvaluationPdf,
  useContractEvaluations,
} from '@/services/evaluations';
import { AssessmentFacts } from './AssessmentFacts';
import { DraftForm } from './DraftForm';

function AcknowledgeForm({ evaluation: { id, updatedAt } }: { evaluation: Evaluation }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: evaluationsApi.acknowledge.body,
    defaults: { comment: '', updatedAt },
    save: (body) => acknowledgeEvaluation(id, body),
  });
  return (
    <Panel subtitle={t('evaluations.meaning')} title={t('evaluations.acknowledge')}>
      <TextField form={form} name="comment" label={t('evaluations.apprenticeComment')} multiline optional />
      <FormActions form={form} label={t('evaluations.acknowledge')} />
    </Panel>
  );
}

export function EvaluationView({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useWords();
  const { role } = useMe();
  const { id, status } = evaluation;
  const { data: contract } = useContractEvaluations(evaluation.contractId);
  const takesText = contract?.takesText ?? isRunning(evaluation.contractStatus);
  const reopen = async () => {
    const title = t('evaluations.reopen');
    if (await confirm({ title, message: t('evaluations.reopenMessage'), confirmLabel: title }))
      await reopenEvaluation(id);
  };
  return (
    <Pile>
      <WaitingPanel evaluationId={id} />
      {takesText && !isSubmitted(status) ? (
        <DraftForm key={id} evaluation={evaluation} previous={contract && previousEvaluation(contract, evaluation)} />
      ) : (
        <Panel>
          <AssessmentFacts assessment={evaluation} />
        </Panel>
      )}
      {role === 'apprentice' && status === 'submitted' && <AcknowledgeForm evaluation={evaluation} />}
      {isSubmitted(status) && (
        <ButtonGroup>
          <ActionButton
            variant="outlined"
            icon="pdf"
            label={t('evaluations.pdf')}
            onPress={() => saveEvaluationPdf(id)}
          />
          {role === 'admin' && takesText && (
            <ActionButton variant="outlined" label={t('evaluations.reopen')} onPress={reopen} />
          )}
        </ButtonGroup>
      )}
      {contract?.versions
        .filter(({ evaluationId }) => evaluationId === id)
        .map((version) => (
          <Panel key={version.id} title={t('evaluations.version', { time: formatTimestamp(version.reopenedAt) })}>
            <AssessmentFacts assessment={version} />
          </Panel>
        ))}
    </Pile>
  );
}
