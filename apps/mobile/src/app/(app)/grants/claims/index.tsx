import { formatDate, formatMonths } from '@laeretid/domain';
import { isZero, kroner, signed } from '@/components/grants/amounts';
import { claimPill, withNarrowing } from '@/components/grants/claimWords';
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
            title={t('grants.claim.row', { number: claim.number, months: formatMonths(claim, language) })}
            subtitle={withNarrowing(claim, formatDate(claim.date), t('grants.periodCount', { count: claim.periods }))}
            detail={kroner(claim.amountNok)}
            pills={[
              !isZero(claim.differenceNok) && { label: signed(claim.differenceNok), tone: 'wrong' },
              claimPill(claim, words),
            ]}
            href={`/grants/claims/${claim.id}`}
          />
        )}
      />
    </GrantsPage>
  );
}
