import { grantStatuses, grantStatusWords, type GrantTotals } from '@laeretid/domain';
import { Facts } from '@/components/ui';
import { useWords } from '@/i18n';
import { kroner } from './amounts';

export function Totals({ totals }: { totals: GrantTotals }) {
  const { t, say } = useWords();
  const byStatus = grantStatuses.map((status) => ({
    label: say(grantStatusWords[status]),
    value: kroner(totals[status]),
  }));
  return <Facts items={[...byStatus, { label: t('grants.received'), value: kroner(totals.received) }]} />;
}
