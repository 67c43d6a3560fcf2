import { formatDate, type Contract } from '@laeretid/domain';
import { Callout, PagedRows, Panel, Pile } from '@/components/ui';
import { useWords } from '@/i18n';
import { useContractGrantTotals, useGrantPeriods } from '@/services/grants';
import { hasAmounts } from './amounts';
import { NoRateNote } from './NoRateNote';
import { PeriodRow } from './PeriodRow';
import { Totals } from './Totals';

export function ContractGrants({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const periods = useGrantPeriods({ contractId: contract.id, limit: 150 });
  const totals = useContractGrantTotals(contract.id).data;
  return (
    <Pile>
      {totals && hasAmounts(totals) && (
        <Panel title={t('grants.title')} subtitle={[contract.scheme, contract.county].filter(Boolean).join(' · ')}>
          <Totals totals={totals} />
        </Panel>
      )}
      {!!totals?.withoutRate && <NoRateNote message={t('grants.noRate.message', { count: totals.withoutRate })} />}
      {!!contract.grantsClaimedUntil && (
        <Callout message={t('grants.tab.claimedElsewhere', { date: formatDate(contract.grantsClaimedUntil) })} />
      )}
      <PagedRows
        list={periods}
        empty={{ icon: 'grant', title: t('grants.tab.empty'), message: t('grants.tab.emptyMessage') }}
        renderRow={(period) => <PeriodRow period={period} within="contract" />}
      />
    </Pile>
  );
}
