import { GrantsPage } from '@/components/grants/GrantsPage';
import { PeriodRow } from '@/components/grants/PeriodRow';
import { PagedRows, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useGrantPeriods } from '@/services/grants';

export default function ToSettleScreen() {
  const { t } = useWords();
  return (
    <GrantsPage>
      <Txt>{t('grants.settle.intro')}</Txt>
      <PagedRows
        list={useGrantPeriods({ toSettle: true })}
        empty={{ icon: 'done', title: t('grants.settle.empty'), message: t('grants.settle.emptyMessage') }}
        renderRow={(period) => <PeriodRow period={period} within="office" />}
      />
    </GrantsPage>
  );
}
