import { formatMonth, monthsAfter, todayInOslo, yearOf } from '@laeretid/domain';
import { router } from 'expo-router';
import { ActionButton, Blank, Callout, Inline, Panel, QueryGate } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useCompanyTotals, useGrantOverview, useYearSummary } from '@/services/grants';
import { hasAmounts, kroner, totalOf } from './amounts';
import { NoRateNote } from './NoRateNote';
import { TotalsTable } from './TotalsTable';
import { YearChart } from './YearChart';

function CompanyTotals({ year }: { year: number }) {
  const { t } = useWords();
  const companies = useCompanyTotals(year);
  if (companies.data?.length === 0) return null;
  const title = t('grants.year.byCompany', { year });
  return (
    <Panel title={title}>
      <QueryGate query={companies}>
        {(rows) => (
          <TotalsTable
            label={title}
            nameTitle={t('companies.one')}
            rows={rows.map((totals) => ({ key: totals.id, name: totals.companyName, totals }))}
          />
        )}
      </QueryGate>
      {companies.hasMore && (
        <ActionButton
          variant="text"
          label={t('common.showMore')}
          working={companies.isLoadingMore}
          onPress={companies.loadMore}
        />
      )}
    </Panel>
  );
}

function WhatWaits({ withoutRate }: { withoutRate: number }) {
  const { t } = useWords();
  const overview = useGrantOverview().data;
  if (!overview) return null;
  if (!overview.hasRates) return <NoRateNote message={t('grants.noRate.first')} />;
  const count = overview.awaiting.reduce((sum, waiting) => sum + waiting.periods - waiting.withoutRate, 0);
  const amount = kroner(totalOf(overview.awaiting.map(({ amountNok }) => amountNok)));
  return (
    <>
      {count > 0 && <Callout icon="clock" message={t('grants.year.awaiting', { count, amount })} />}
      {withoutRate > 0 && <NoRateNote message={t('grants.noRate.message', { count: withoutRate })} />}
    </>
  );
}

export function YearSummary() {
  const { t, language } = useWords();
  const [filters, setFilters] = useUrlFilters<{ year: string }>();
  const year = Number(filters.year) || yearOf(todayInOslo());
  const summary = useYearSummary(year);
  const title = t('grants.year.byMonth', { year });
  const monthOf = (month: number) => monthsAfter(`${year}-01`, month - 1);
  const stepper = (
    <Inline>
      <ActionButton
        compact
        variant="outlined"
        label={String(year - 1)}
        icon="back"
        spokenLabel={t('grants.rowAction', { action: t('grants.year.previous'), row: year - 1 })}
        onPress={() => setFilters({ year: String(year - 1) })}
      />
      <ActionButton
        compact
        variant="outlined"
        label={String(year + 1)}
        icon="forward"
        spokenLabel={t('grants.rowAction', { action: t('grants.year.next'), row: year + 1 })}
        onPress={() => setFilters({ year: String(year + 1) })}
      />
    </Inline>
  );

  return (
    <>
      <WhatWaits withoutRate={summary.data?.total.withoutRate ?? 0} />
      <Panel title={title} subtitle={t('grants.year.unit')} aside={stepper}>
        <QueryGate query={summary}>
          {({ months, total }) =>
            !hasAmounts(total) ? (
              <Blank icon="chart" title={t('grants.year.empty', { year })} />
            ) : (
              <>
                <YearChart
                  year={year}
                  months={months}
                  onPressMonth={(month) => router.push(`/grants/months/${monthOf(month)}`)}
                />
                <TotalsTable
                  label={title}
                  nameTitle={t('grants.month')}
                  rows={months.map((totals) => {
                    const key = monthOf(totals.month);
                    return { key, name: formatMonth(key, language), href: `/grants/months/${key}`, totals };
                  })}
                  total={total}
                />
              </>
            )
          }
        </QueryGate>
      </Panel>
      <CompanyTotals year={year} />
    </>
  );
}
