import { isSubmitted, selfAssessmentFor } from '@laeretid/domain';
import { ActionButton, Blank, ButtonGroup, Panel, Pile, QueryGate, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { saveApprenticePdf, useContractEvaluations } from '@/services/evaluations';
import { AssessmentFacts } from './AssessmentFacts';
import { EarlierVersion } from './EarlierVersion';
import { EvaluationRow } from './EvaluationRow';
import { LevelChart } from './LevelChart';
import { AddExtraButton } from './OfficeActions';
import { SelfAssessmentPrompt } from './SelfAssessmentPrompt';

export function ContractEvaluationsView({ contractId, apprenticeId }: { contractId: string; apprenticeId: string }) {
  const { t } = useWords();
  const { role } = useMe();
  const query = useContractEvaluations(contractId);
  return (
    <QueryGate query={query}>
      {(contract) => {
        const { evaluations, versions, takesText, upcomingDueDate } = contract;
        const submitted = evaluations.filter(({ status }) => isSubmitted(status));
        // A self-assessment outlives the evaluation that it was written for.
        const leftOver = !upcomingDueDate && selfAssessmentFor(contract, null);
        return (
          <Pile>
            {role === 'apprentice' && <SelfAssessmentPrompt contractId={contractId} />}
            {evaluations.length === 0 ? (
              <Blank
                icon="evaluation"
                title={t('evaluations.none')}
                message={role === 'apprentice' ? t('evaluations.noneSubmitted') : undefined}
              />
            ) : (
              <RowGroup>
                {evaluations.map((evaluation) => (
                  <EvaluationRow key={evaluation.id} evaluation={evaluation} />
                ))}
              </RowGroup>
            )}
            <ButtonGroup>
              {submitted.length > 0 && (
                <ActionButton
                  variant="outlined"
                  icon="pdf"
                  label={t('evaluations.pdfAll')}
                  onPress={() => saveApprenticePdf(apprenticeId)}
                />
              )}
              {role === 'admin' && takesText && <AddExtraButton contractId={contractId} />}
            </ButtonGroup>
            {submitted.length > 0 && <LevelChart evaluations={submitted} />}
            {leftOver && (
              <Panel title={t('evaluations.self')}>
                <AssessmentFacts assessment={leftOver} />
              </Panel>
            )}
            {versions.length > 0 && (
              <RowGroup>
                {versions.map((version) => (
                  <EarlierVersion key={version.id} version={version} />
                ))}
              </RowGroup>
            )}
          </Pile>
        );
      }}
    </QueryGate>
  );
}
