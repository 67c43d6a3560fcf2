import { duePeriods, formatDate, skippedGrants, type Contract } from '@laeretid/domain';
import { SkippedGrantsNote } from '@/components/grants/SkippedGrantsNote';
import { Callout } from '@/components/ui';
import { useWords } from '@/i18n';
import { useGrantRates } from '@/services/grants';

export type SkippingTerms = Pick<
  Contract,
  | 'id'
  | 'apprenticeId'
  | 'startDate'
  | 'endDate'
  | 'breaks'
  | 'percentages'
  | 'scheme'
  | 'evaluationsHandledUntil'
  | 'grantsClaimedUntil'
>;

/** The evaluations and the grants that a contract's two "until" dates leave out. */
export function SkippedWork({ terms }: { terms: SkippingTerms }) {
  const { t } = useWords();
  const rates = useGrantRates().data?.items;
  const { evaluationsHandledUntil, grantsClaimedUntil } = terms;
  const dates = duePeriods(terms)
    .filter(({ dueDate }) => dueDate <= (evaluationsHandledUntil ?? ''))
    .map(({ dueDate }) => formatDate(dueDate));
  const running = { ...terms, status: 'active', lastDay: null } as const;

  return (
    <>
      {evaluationsHandledUntil && (
        <Callout
          icon="evaluation"
          tone={dates.length > 0 ? 'attention' : 'info'}
          message={
            dates.length > 0
              ? t('contracts.skipped.some', { count: dates.length, dates: dates.join(', ') })
              : t('contracts.skipped.none')
          }
        />
      )}
      {grantsClaimedUntil && rates && <SkippedGrantsNote skipped={skippedGrants([running], rates)} />}
    </>
  );
}
