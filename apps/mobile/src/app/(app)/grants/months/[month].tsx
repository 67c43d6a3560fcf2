import {
  adminOnly,
  formatMonth,
  grantStatuses,
  grantStatusWords,
  yearMonthField,
  type GrantStatus,
} from '@laeretid/domain';
import { PeriodRow } from '@/components/grants/PeriodRow';
import { DeadEnd, OnlyFor } from '@/components/shell';
import { Filters, PagedRows, PageFrame, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useGrantPeriods } from '@/services/grants';

export default function GrantMonthScreen() {
  const { t, say, language } = useWords();
  const [{ month = '', status }, setFilters] = useUrlFilters<{ month: string; status: GrantStatus }>();
  const periods = useGrantPeriods({ month, status });
  if (!yearMonthField.safeParse(month).success) return <DeadEnd reason="notFound" />;
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        title={formatMonth(month, language)}
        subtitle={t('grants.title')}
        back={`/grants?year=${month.slice(0, 4)}`}
      >
        <Filters active={status ? 1 : 0} onClear={() => setFilters({ status: '' })}>
          <SelectBox
            label={t('common.status')}
            emptyLabel={t('common.all')}
            options={grantStatuses.map((value) => ({ value, label: say(grantStatusWords[value]) }))}
            value={status ?? ''}
            onChange={(value) => setFilters({ status: value })}
          />
        </Filters>
        <PagedRows
          list={periods}
          empty={{ icon: 'grant', title: t(status ? 'common.noMatches.title' : 'grants.month.empty') }}
          renderRow={(period) => <PeriodRow period={period} within="office" />}
        />
      </PageFrame>
    </OnlyFor>
  );
}
