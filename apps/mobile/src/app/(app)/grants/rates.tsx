import { formatDate, inForceOn, todayInOslo, type GrantRate } from '@laeretid/domain';
import { useState } from 'react';
import { kroner } from '@/components/grants/amounts';
import { EditButtons } from '@/components/grants/EditButtons';
import { GrantsPage } from '@/components/grants/GrantsPage';
import { RateDialog, RemoveRateDialog } from '@/components/grants/RateDialogs';
import { ActionButton, ListRow, PageSection, QueryGate, RowGroup, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useGrantRates } from '@/services/grants';

export default function RatesScreen() {
  const { t } = useWords();
  const rates = useGrantRates();
  const [editing, setEditing] = useState<{ id?: string }>();
  const [removing, setRemoving] = useState<GrantRate>();

  const section = (scheme: string, own: GrantRate[]) => (
    <PageSection key={scheme} title={scheme}>
      <RowGroup>
        {[...own].reverse().map((rate) => {
          const from = t('grants.fromDate', { date: formatDate(rate.validFrom) });
          return (
            <ListRow
              key={rate.id}
              title={t('grants.rate.perMonth', { amount: kroner(rate.monthlyAmountNok) })}
              subtitle={from}
              pills={[rate === inForceOn(own, todayInOslo()) && { label: t('grants.rate.inForce'), tone: 'good' }]}
              trailing={
                <EditButtons
                  kind="rate"
                  row={`${scheme}, ${from}`}
                  onCorrect={() => setEditing(rate)}
                  onRemove={() => setRemoving(rate)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </PageSection>
  );

  return (
    <GrantsPage action={<ActionButton icon="add" label={t('grants.rate.add')} onPress={() => setEditing({})} />}>
      <Txt>{t('grants.rate.intro')}</Txt>
      <QueryGate
        query={rates}
        empty={{ icon: 'grant', title: t('grants.rate.empty'), message: t('grants.rate.emptyMessage') }}
      >
        {({ items }) =>
          [...new Set(items.map(({ scheme }) => scheme))].map((scheme) =>
            section(
              scheme,
              items.filter((rate) => rate.scheme === scheme),
            ),
          )
        }
      </QueryGate>
      {editing && (
        <RateDialog
          rate={rates.data?.items.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {removing && <RemoveRateDialog rate={removing} onClose={() => setRemoving(undefined)} />}
    </GrantsPage>
  );
}
