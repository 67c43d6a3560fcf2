import { adminOnly } from '@laeretid/domain';
import type { ReactNode } from 'react';
import { OnlyFor } from '@/components/shell';
import { ActionButton, PageFrame, TabStrip } from '@/components/ui';
import { useWords } from '@/i18n';
import { useGrantOverview } from '@/services/grants';

/** The frame of the pages that are tabs under Grants. Its main button claims, unless the page has its own. */
export function GrantsPage({ action, children }: { action?: ReactNode; children: ReactNode }) {
  const { t } = useWords();
  const count = useGrantOverview().data?.toSettle;
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        title={t('grants.title')}
        actions={action ?? <ActionButton icon="grant" label={t('grants.run.title')} href="/grants/claim" />}
      >
        <TabStrip
          label={t('grants.sections')}
          tabs={[
            { label: t('grants.summary'), href: '/grants' },
            { label: t('grants.claims'), href: '/grants/claims' },
            { label: count ? t('grants.toSettleCount', { count }) : t('grants.toSettle'), href: '/grants/to-settle' },
            { label: t('grants.rates'), href: '/grants/rates' },
            { label: t('grants.shares'), href: '/grants/shares' },
            { label: t('grants.statements'), href: '/grants/statements' },
          ]}
        />
        {children}
      </PageFrame>
    </OnlyFor>
  );
}
