import {
  evaluationsApi,
  isRunning,
  isSubmitted,
  limits,
  previousEvaluation,
  selfAssessmentFor,
  type Evaluation,
} from '@laeretid/domain';
import { useState } from 'react';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { useKeptForm, WaitingPanel } from '@/components/offline';
import { ActionButton, confirmDiscard, Inline, Panel, Pile, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { acknowledgeEvaluation, saveEvaluationPdf, useContractEvaluations } from '@/services/evaluations';
import { forgetText, keptText } from '@/services/offline';
import { AssessmentFacts } from './AssessmentFacts';
import { DraftForm } from './DraftForm';
import { EarlierVersion } from './EarlierVersion';
import { OfficeActions } from './OfficeActions';
import { typedDraftKey, type TypedDraft } from './useDraft';

function AcknowledgeForm({ evaluation: { id, updatedAt } }: { evaluation: Evaluation }) {
  const { t } = useWords();
  const key = `acknowledgement.${id}`;
  const form = useSchemaForm({
    schema: evaluationsApi.acknowledge.body,
    defaults: { comment: '', updatedAt },
    save: (body) => acknowledgeEvaluation(id, body),
    onSaved: () => forgetText(key),
    guarded: false,
  });
  useKeptForm(form, key);
  return (
    <Panel subtitle={t('evaluations.meaning')} title={t('evaluations.acknowledge')}>
      <TextField
        form={form}
        name="comment"
        label={t('evaluations.apprenticeComment')}
        limit={limits.evaluationText}
        multiline
        optional
      />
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
  const { t } = useWords();
  const { role } = useMe();
  const { id, status } = evaluation;
  const { data: contract } = useContractEvaluations(evaluation.contractId);
  const takesText = contract?.takesText ?? isRunning(evaluation.contractStatus);
  const self = contract && selfAssessmentFor(contract, id);
  const versions = contract?.versions.filter(({ evaluationId }) => evaluationId === id) ?? [];
  const manages = role === 'admin' && takesText;
  return (
    <Pile>
      <WaitingPanel evaluationId={id} />
      {(manages || isSubmitted(status)) && (
        <Inline>
          {isSubmitted(status) && (
            <ActionButton
              compact
              variant="outlined"
              icon="pdf"
              label={t('evaluations.pdf')}
              onPress={() => saveEvaluationPdf(id)}
            />
          )}
          {manages && <OfficeActions evaluation={evaluation} />}
        </Inline>
      )}
      {takesText && !isSubmitted(status) ? (
        <DraftForm
          evaluation={evaluation}
          self={self}
          previous={contract && previousEvaluation(contract, evaluation)}
        />
      ) : (
        <>
          <Panel>
            <AssessmentFacts assessment={evaluation} self={self} />
          </Panel>
          <StrandedText id={id} />
        </>
      )}
      {role === 'apprentice' && status === 'submitted' && <AcknowledgeForm evaluation={evaluation} />}
      {versions.length > 0 && (
        <RowGroup>
          {versions.map((version) => (
            <EarlierVersion key={version.id} version={version} />
          ))}
        </RowGroup>
      )}
    </Pile>
  );
}
