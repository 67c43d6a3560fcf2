import { formatDate, monthsInText } from '@laeretid/domain';
import { kroner } from '@/components/grants/amounts';
import { claimPill, differencePill, withNarrowing } from '@/components/grants/claimWords';
import { GrantsPage } from '@/components/grants/GrantsPage';
import { ListRow, PagedRows } from '@/components/ui';
import { useWords } from '@/i18n';
import { useClaims } from '@/services/grants';

export default function ClaimsScreen() {
  const words = useWords();
  const { t, language } = words;
  return (
    <GrantsPage>
      <PagedRows
        list={useClaims()}
        empty={{ icon: 'grant', title: t('grants.claim.empty'), message: t('grants.claim.emptyMessage') }}
        renderRow={(claim) => (
          <ListRow
            title={t('grants.claim.row', { number: claim.number, months: monthsInText(claim, language) })}
            subtitle={withNarrowing(claim, formatDate(claim.date), t('grants.periodCount', { count: claim.periods }))}
            detail={kroner(claim.amountNok)}
            pills={[differencePill(claim, words), claimPill(claim, words)]}
            href={`/grants/claims/${claim.id}`}
          />
        )}
      />
    </GrantsPage>
  );
}
