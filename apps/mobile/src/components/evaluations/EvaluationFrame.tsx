import {
  evaluationName,
  evaluationStatusWords,
  formatDate,
  isSubmitted,
  type ContractEvaluations,
  type Evaluation,
} from '@laeretid/domain';
import type { ReactNode } from 'react';
import { WaitingPanel } from '@/components/offline';
import { ActionButton, ButtonGroup, Inline, PageFrame, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { saveEvaluationPdf } from '@/services/evaluations';
import { EarlierVersion } from './EarlierVersion';
import { statusTones } from './EvaluationRow';
import { OfficeActions } from './OfficeActions';

export type EvaluationInContract = {
  evaluation: Evaluation;
  /** Missing until it has been fetched. */
  contract: ContractEvaluations | undefined;
  takesText: boolean;
};

type Props = EvaluationInContract & { footer?: ReactNode; children: ReactNode };

/** What surrounds an evaluation, whether it is being written or read. */
export function EvaluationFrame({ evaluation, contract, takesText, footer, children }: Props) {
  const { t, say } = useWords();
  const { role } = useMe();
  const { id, status, dueDate, apprenticeId, apprenticeName, companyName, contractId } = evaluation;
  const isOwn = role === 'apprentice';
  const period = say(evaluationName(evaluation));
  const versions = contract?.versions.filter(({ evaluationId }) => evaluationId === id) ?? [];
  const manages = role === 'admin' && takesText;

  return (
    <PageFrame
      width="form"
      back="/evaluations"
      title={isOwn ? period : apprenticeName}
      subtitle={[
        !isOwn && period,
        role !== 'company_contact' && companyName,
        t('evaluations.due', { date: formatDate(dueDate) }),
      ]
        .filter(Boolean)
        .join(' · ')}
      pill={{ label: say(evaluationStatusWords[status]), tone: statusTones[status] }}
      footer={footer}
    >
      <WaitingPanel evaluationId={id} />
      {manages && (
        <Inline>
          <OfficeActions evaluation={evaluation} />
        </Inline>
      )}
      {children}
      {versions.length > 0 && (
        <RowGroup>
          {versions.map((version) => (
            <EarlierVersion key={version.id} version={version} />
          ))}
        </RowGroup>
      )}
      <ButtonGroup>
        {isSubmitted(status) && (
          <ActionButton
            variant="outlined"
            icon="pdf"
            label={t('evaluations.pdf')}
            onPress={() => saveEvaluationPdf(id)}
          />
        )}
        <ActionButton
          variant="text"
          label={t('evaluations.allPeriods')}
          href={{ pathname: '/apprentices/[id]/evaluations', params: { id: apprenticeId, contract: contractId } }}
        />
      </ButtonGroup>
    </PageFrame>
  );
}
