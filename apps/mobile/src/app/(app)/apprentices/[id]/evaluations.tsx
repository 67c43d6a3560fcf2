import { isSubmitted } from '@laeretid/domain';
import { EvaluationRow } from '@/components/evaluations/EvaluationRow';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { ActionButton, Blank, Pile, QueryGate, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { saveApprenticePdf, useContractEvaluations } from '@/services/evaluations';

function ContractEvaluations({ contractId, apprenticeId }: { contractId: string; apprenticeId: string }) {
  const { t } = useWords();
  const query = useContractEvaluations(contractId);
  return (
    <QueryGate
      query={query}
      empty={{ title: t('evaluations.none') }}
      isEmpty={({ evaluations }) => evaluations.length === 0}
    >
      {({ evaluations }) => (
        <Pile>
          <RowGroup>
            {evaluations.map((evaluation) => (
              <EvaluationRow key={evaluation.id} evaluation={evaluation} />
            ))}
          </RowGroup>
          {evaluations.some(({ status }) => isSubmitted(status)) && (
            <ActionButton
              variant="outlined"
              icon="pdf"
              label={t('evaluations.pdf')}
              onPress={() => saveApprenticePdf(apprenticeId)}
            />
          )}
        </Pile>
      )}
    </QueryGate>
  );
}

export default function EvaluationsTab() {
  const { t } = useWords();
  const { contract, apprenticeId } = useApprenticeship();
  return contract ? (
    <ContractEvaluations contractId={contract.id} apprenticeId={apprenticeId} />
  ) : (
    <Blank title={t('evaluations.none')} />
  );
}
