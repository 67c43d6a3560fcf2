import { formatDate, isRunning, type HomeContract } from '@laeretid/domain';
import { SelfAssessmentPrompt } from '@/components/evaluations/SelfAssessmentPrompt';
import { ActionButton, Blank, ButtonGroup, Columns, CounterTile, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { ContractCard } from './ContractCard';
import { UnreadTile } from './UnreadTile';

export function ApprenticeOverview({
  contracts,
  unreadMessages,
}: {
  contracts: HomeContract[];
  unreadMessages: number;
}) {
  const { t } = useWords();
  const contract = contracts.find(({ status }) => isRunning(status)) ?? contracts[0];
  const toAcknowledge = contracts.flatMap(({ awaitingAcknowledgement, companyName }) =>
    awaitingAcknowledgement.map((evaluation) => ({ ...evaluation, companyName })),
  );

  return (
    <>
      {toAcknowledge.map(({ id, periodNo, companyName }) => (
        <Panel key={id} variant="caution" title={t('home.acknowledge.title', { periodNo })}>
          <Txt>{t('home.acknowledge.message', { company: companyName })}</Txt>
          <ButtonGroup>
            <ActionButton icon="evaluation" label={t('home.acknowledge.open')} href={`/evaluations/${id}`} />
          </ButtonGroup>
        </Panel>
      ))}
      {contract ? (
        <ContractCard contract={contract} />
      ) : (
        <Panel>
          <Blank icon="contract" title={t('home.noContract.title')} message={t('home.noContract.message')} />
        </Panel>
      )}
      <Columns min={150} gap="md">
        {contract?.nextEvaluation && (
          <CounterTile
            label={t('home.nextEvaluation')}
            value={formatDate(contract.nextEvaluation.dueDate)}
            href="/evaluations"
          />
        )}
        <UnreadTile count={unreadMessages} />
      </Columns>
      {contract && isRunning(contract.status) && <SelfAssessmentPrompt contractId={contract.id} />}
    </>
  );
}
