import { adminOnly, formatOrgNumber, type Organisation } from '@laeretid/domain';
import { useState } from 'react';
import { AddCompanyDialog } from '@/components/companies/CompanyDialog';
import { OnlyFor } from '@/components/shell';
import { ActionButton, Callout, Filters, ListPage, ListRow } from '@/components/ui';
import { useUnsettledPage } from '@/hooks/useKeptPage';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useCompanies } from '@/services/companies';

export default function CompaniesScreen() {
  const { t } = useWords();
  const [{ q }, setFilters] = useUrlFilters<{ q: string }>();
  const companies = useCompanies(q);
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState<Organisation>();
  useUnsettledPage(!!added);

  return (
    <OnlyFor roles={adminOnly}>
      <ListPage
        title={t('shell.companies')}
        actions={<ActionButton icon="add" label={t('companies.add')} onPress={() => setAdding(true)} />}
        list={companies}
        filtered={!!q}
        empty={{
          icon: 'company',
          title: t('companies.empty.title'),
          message: t('companies.empty.message'),
          action: <ActionButton variant="outlined" icon="upload" label={t('home.import')} href="/import" />,
        }}
        renderRow={({ id, name, orgNumber, contactName, runningContracts: count }) => (
          <ListRow
            title={name}
            subtitle={[formatOrgNumber(orgNumber), contactName].filter(Boolean).join(' · ')}
            detail={count > 0 ? t('companies.apprentices', { count }) : null}
            href={`/companies/${id}`}
          />
        )}
      >
        {added && (
          <Callout
            tone="good"
            message={t('companies.added', { name: added.name })}
            action={
              <ActionButton compact variant="outlined" label={t('companies.open')} href={`/companies/${added.id}`} />
            }
          />
        )}
        <Filters search={{ label: t('companies.search'), value: q, onChange: (q) => setFilters({ q }) }} />
      </ListPage>
      {adding && <AddCompanyDialog onAdded={setAdded} onClose={() => setAdding(false)} />}
    </OnlyFor>
  );
}
