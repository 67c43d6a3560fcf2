import { ContractEvaluationsView } from '@/components/evaluations/ContractEvaluationsView';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { Blank } from '@/components/ui';
import { useWords } from '@/i18n';

export default function EvaluationsTab() {
  const { t } = useWords();
  const { contract, apprenticeId } = useApprenticeship();
  if (!contract?.activatedAt)
    return <Blank icon="evaluation" title={t('evaluations.none')} message={t('evaluations.none.all')} />;
  return <ContractEvaluationsView contractId={contract.id} apprenticeId={apprenticeId} />;
}
