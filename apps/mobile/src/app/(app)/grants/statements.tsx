import { formatMonths, halfYearOf, yearMonthField, type GrantStatement } from '@laeretid/domain';
import { isZero, kroner } from '@/components/grants/amounts';
import { DownloadButtons } from '@/components/grants/DownloadButtons';
import { GrantsPage } from '@/components/grants/GrantsPage';
import { halfYearsAgo, halfYearsWith } from '@/components/grants/halfYears';
import { ActionButton, ListRow, PagedRows, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { saveStatement, useStatements } from '@/services/grants';

export default function StatementsScreen() {
  const { t, language } = useWords();
  const [{ from }, setFilters] = useUrlFilters<{ from: string }>();
  const months = halfYearOf(yearMonthField.safeParse(from).data ?? halfYearsAgo(1).from);

  const row = ({ id, companyName, receivedNok, companyNok, officeNok, outstandingNok }: GrantStatement) => (
    <ListRow
      title={companyName}
      subtitle={
        companyNok && officeNok
          ? t('grants.statement.parts', { company: kroner(companyNok), office: kroner(officeNok) })
          : t('grants.share.empty')
      }
      detail={t('grants.statement.received', { amount: kroner(receivedNok) })}
      pills={[
        !isZero(outstandingNok) && {
          label: t('grants.statement.outstanding', { amount: kroner(outstandingNok) }),
          tone: 'info',
        },
      ]}
      trailing={
        companyNok ? (
          <DownloadButtons compact of={companyName} save={(format) => saveStatement(id, months, format)} />
        ) : (
          <ActionButton compact variant="outlined" label={t('grants.share.add')} href="/grants/shares" />
        )
      }
    />
  );

  return (
    <GrantsPage>
      <SelectBox
        label={t('grants.halfYear')}
        help={t('grants.statement.intro')}
        options={halfYearsWith([months]).map((halfYear) => ({
          value: halfYear.from,
          label: formatMonths(halfYear, language),
        }))}
        value={months.from}
        onChange={(value) => setFilters({ from: value })}
      />
      <PagedRows
        list={useStatements(months)}
        empty={{ icon: 'company', title: t('grants.statement.empty'), message: t('grants.statement.emptyMessage') }}
        renderRow={row}
      />
    </GrantsPage>
  );
}
