import type { OfficeHome } from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { AddCompanyDialog } from '@/components/companies/CompanyDialog';
import { AttentionPanel } from '@/components/contracts/AttentionPanel';
import { ActionButton, Blank, Columns, CounterTile, ListRow, Panel, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { PendingDeletions } from './PendingDeletions';
import { UnreadTile } from './UnreadTile';

export function OfficeOverview({ home }: { home: OfficeHome }) {
  const { t } = useWords();
  if (!home.hasApprentices) {
    return (
      <>
        <PendingDeletions />
        <EmptyOffice hasCompanies={home.hasCompanies} />
      </>
    );
  }
  return (
    <>
      <Columns min={150} gap="md">
        <CounterTile
          icon="contract"
          label={t('home.activeContracts')}
          value={home.activeContracts}
          href="/contracts?status=active"
        />
        <CounterTile
          icon="calendar"
          tone="info"
          label={t('home.dueSoon')}
          value={home.evaluationsDueSoon}
          href="/evaluations?due=soon"
        />
        <CounterTile
          icon="warning"
          tone="wrong"
          label={t('home.overdue')}
          value={home.overdueEvaluations}
          href="/evaluations?due=overdue"
        />
        <CounterTile
          icon="grant"
          tone="attention"
          label={t('home.awaitingClaim')}
          value={home.grantPeriodsAwaitingClaim}
          href="/grants/claim"
        />
        <UnreadTile count={home.unreadMessages} />
      </Columns>
      <PendingDeletions />
      <AttentionPanel />
    </>
  );
}

function EmptyOffice({ hasCompanies }: { hasCompanies: boolean }) {
  const { t } = useWords();
  const [adding, setAdding] = useState(false);
  return (
    <Panel>
      <Blank
        icon="apprentice"
        title={t('home.empty.title')}
        message={t(hasCompanies ? 'home.empty.next' : 'home.empty.admin')}
        action={
          <>
            <ActionButton
              variant={hasCompanies ? 'outlined' : 'filled'}
              icon="company"
              label={t('companies.add')}
              onPress={() => setAdding(true)}
            />
            <ActionButton
              variant={hasCompanies ? 'filled' : 'outlined'}
              icon="apprentice"
              label={t('people.addApprentice')}
              href="/apprentices/new"
            />
          </>
        }
      />
      <RowGroup bare>
        <ListRow icon="upload" title={t('home.import')} subtitle={t('home.import.help')} href="/import" />
        <ListRow icon="grant" title={t('home.rates')} subtitle={t('home.rates.help')} href="/grants/rates" />
        <ListRow icon="invite" title={t('home.colleagues')} subtitle={t('home.colleagues.help')} href="/people" />
      </RowGroup>
      {adding && (
        <AddCompanyDialog onAdded={({ id }) => router.push(`/companies/${id}`)} onClose={() => setAdding(false)} />
      )}
    </Panel>
  );
}
