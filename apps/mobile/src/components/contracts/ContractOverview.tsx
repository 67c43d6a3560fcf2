import { daysAway, formatDate, hasEnded, monthsInText, type Contract, type ContractBreak } from '@laeretid/domain';
import { AttachmentView } from '@/components/files';
import { HistoryList } from '@/components/history/HistoryList';
import { ActionButton, Callout, Facts, Inline, PageSection, Panel } from '@/components/ui';
import { useWords, type Words } from '@/i18n';
import { useMe } from '@/services/api';
import { usePerson } from '@/services/people';
import { ContractActions } from './ContractActions';
import { ContractPill } from './ContractPill';
import { TradeTestReminder } from './TradeTestReminder';

type DateName =
  'startDate' | 'endDate' | 'lastDay' | 'evaluationsHandledUntil' | 'grantsClaimedUntil' | 'tradeTestRegisteredOn';

function describeBreak(away: ContractBreak, { t }: Words): string {
  const from = formatDate(away.firstDayAway);
  if (!away.firstDayBack) return t('contracts.awaySince', { from });
  return t('contracts.awayBetween', { from, to: formatDate(away.firstDayBack), count: daysAway(away) });
}

const describePercentages = ({ percentages }: Contract, { t, language }: Words) =>
  percentages
    .map(({ from, positionPct }) =>
      from
        ? t('contracts.percentFrom', { percent: positionPct, month: monthsInText({ from, to: from }, language) })
        : `${positionPct}\u00a0%`,
    )
    .join('\n');

function Terms({ contract, isAdmin }: { contract: Contract; isAdmin: boolean }) {
  const words = useWords();
  const { t } = words;
  const responsible = usePerson(isAdmin ? contract.responsibleId : null).data;
  const { startDate, trialEndDate, priorCreditMonths: credit, documentUrl } = contract;
  const dated = (name: DateName) => {
    const date = contract[name];
    return { label: t(`contracts.${name}`), value: date && formatDate(date) };
  };
  return (
    <Facts
      items={[
        dated('startDate'),
        dated('endDate'),
        dated('lastDay'),
        {
          label: t('contracts.trialEndDate'),
          value: trialEndDate === startDate ? t('contracts.noTrial') : formatDate(trialEndDate),
        },
        { label: t('contracts.positionPct'), value: describePercentages(contract, words) },
        credit > 0 && { label: t('contracts.credit'), value: t('contracts.months', { count: credit }) },
        dated('tradeTestRegisteredOn'),
        { label: t('contracts.responsible'), value: responsible?.name },
        { label: t('grants.scheme'), value: contract.scheme },
        { label: t('grants.county'), value: contract.county },
        isAdmin && dated('evaluationsHandledUntil'),
        dated('grantsClaimedUntil'),
        {
          label: t('contracts.breaks'),
          value: contract.breaks.map((away) => describeBreak(away, words)).join('\n'),
          wide: true,
        },
        { label: t('contracts.cancelReason'), value: contract.cancelReason, wide: true },
        !!documentUrl && {
          label: t('contracts.scan'),
          value: <AttachmentView url={documentUrl} label={t('contracts.scan')} />,
          wide: true,
        },
      ]}
    />
  );
}

/** A contract's terms, and for an administrator what can be done with it. */
export function ContractOverview({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const isAdmin = useMe().role === 'admin';
  const { id, status } = contract;
  const isOpen = !hasEnded(status);
  return (
    <Panel
      title={contract.companyName}
      subtitle={contract.trade}
      aside={
        <Inline>
          <ContractPill status={status} />
          {isAdmin && isOpen && (
            <ActionButton
              variant="text"
              icon="edit"
              label={t('common.edit')}
              spokenLabel={t('contracts.edit')}
              href={`/contracts/${id}/edit`}
            />
          )}
        </Inline>
      }
    >
      {status === 'draft' && <Callout message={t('contracts.draftNote')} />}
      {contract.apprenticeDeleted && isOpen && <Callout tone="attention" message={t('contracts.deletedNote')} />}
      {isAdmin && <TradeTestReminder contract={contract} />}
      <Terms contract={contract} isAdmin={isAdmin} />
      {isAdmin && <ContractActions key={id} contract={contract} />}
    </Panel>
  );
}

export function ContractHistory({ contract }: { contract: Contract }) {
  const { t } = useWords();
  if (useMe().role !== 'admin') return null;
  return (
    <PageSection title={t('history.title')}>
      <HistoryList contractId={contract.id} />
    </PageSection>
  );
}
