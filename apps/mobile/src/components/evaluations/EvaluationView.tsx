import { evaluationsApi, isRunning, isSubmitted, selfAssessmentFor, type Evaluation } from '@laeretid/domain';
import { useState } from 'react';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { useKeptForm } from '@/components/offline';
import { ActionButton, confirmDiscard, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { toast } from '@/services/device';
import { acknowledgeEvaluation, useContractEvaluations } from '@/services/evaluations';
import { forgetText, keptText } from '@/services/offline';
import { AssessmentFacts } from './AssessmentFacts';
import { DraftForm } from './DraftForm';
import { EvaluationFrame } from './EvaluationFrame';
import { typedDraftKey, type TypedDraft } from './useDraft';
import { longText } from './wording';

function AcknowledgeForm({ evaluation: { id, updatedAt } }: { evaluation: Evaluation }) {
  const { t } = useWords();
  const key = `acknowledgement.${id}`;
  const form = useSchemaForm({
    schema: evaluationsApi.acknowledge.body,
    defaults: { comment: '', updatedAt },
    save: (body) => acknowledgeEvaluation(id, body),
    onSaved: () => {
      forgetText(key);
      toast.done(t('evaluations.acknowledged'));
    },
    guarded: false,
  });
  useKeptForm(form, key);
  return (
    <Panel subtitle={t('evaluations.meaning')} title={t('evaluations.acknowledge')}>
      <TextField {...longText} form={form} name="comment" label={t('evaluations.yourComment')} optional />
      <FormActions form={form} label={t('evaluations.acknowledge')} />
    </Panel>
  );
}

/** Text typed here before someone else submitted the evaluation or ended the contract. */
function StrandedText({ id }: { id: string }) {
  const { t } = useWords();
  const [typed, setTyped] = useState(() => keptText<TypedDraft>(typedDraftKey(id)));
  if (!typed) return null;
  const discard = async () => {
    if (!(await confirmDiscard())) return;
    forgetText(typedDraftKey(id));
    setTyped(undefined);
  };
  return (
    <Panel variant="caution" title={t('evaluations.unsaved')} subtitle={t('evaluations.unsavedHelp')}>
      <AssessmentFacts assessment={typed.content} />
      <ActionButton variant="outlined" label={t('common.discard.confirm')} onPress={discard} />
    </Panel>
  );
}

export function EvaluationView({ evaluation }: { evaluation: Evaluation }) {
  const { role } = useMe();
  const { id, status } = evaluation;
  const { data: contract } = useContractEvaluations(evaluation.contractId);
  const takesText = contract?.takesText ?? isRunning(evaluation.contractStatus);
  const shown = { evaluation, contract, takesText };

  if (takesText && !isSubmitted(status)) return <DraftForm {...shown} />;
  return (
    <EvaluationFrame {...shown}>
      <Panel>
        <AssessmentFacts assessment={evaluation} self={contract && selfAssessmentFor(contract, id)} />
      </Panel>
      <StrandedText id={id} />
      {role === 'apprentice' && status === 'submitted' && <AcknowledgeForm evaluation={evaluation} />}
    </EvaluationFrame>
  );
}
