import { contractStatuses, contractStatusWords, type ContractStatus } from '@laeretid/domain';
import { CompanyFilter } from '@/components/companies/CompanyField';
import { contractPill } from '@/components/contracts/ContractPill';
import { ActionButton, Filters, ListPage, ListRow, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { usePeople } from '@/services/people';
import { unusualAccessPill } from './pills';

type ApprenticeFilters = { q: string; companyId: string; status: ContractStatus | 'none'; mine: 'true' };

export function OfficeApprentices() {
  const words = useWords();
  const { t, say } = words;
  const [{ q, companyId, status, mine }, setFilters] = useUrlFilters<ApprenticeFilters>();
  const apprentices = usePeople({ role: 'apprentice', q, companyId, contractStatus: status, mine });
  const active = [companyId, status, mine].filter(Boolean).length;

  return (
    <ListPage
      title={t('shell.apprentices')}
      actions={
        <>
          <ActionButton icon="add" label={t('people.addApprentice')} href="/apprentices/new" />
          <ActionButton variant="outlined" icon="upload" label={t('imports.title')} href="/import" />
        </>
      }
      list={apprentices}
      filtered={!!q || active > 0}
      empty={{
        icon: 'apprentice',
        title: t('home.empty.title'),
        message: t('people.noApprentices'),
        action: <ActionButton variant="outlined" icon="upload" label={t('home.import')} href="/import" />,
      }}
      renderRow={(person) => (
        <ListRow
          title={person.name}
          subtitle={[person.trade, person.companyName].filter(Boolean).join(' · ')}
          pills={[
            unusualAccessPill(person, words),
            person.contractStatus
              ? contractPill(person.contractStatus, words)
              : { label: t('people.noContract'), tone: 'attention' },
          ]}
          href={`/apprentices/${person.id}`}
        />
      )}
    >
      <Filters
        search={{ label: t('people.search'), value: q, onChange: (q) => setFilters({ q }) }}
        active={active}
        onClear={() => setFilters({ companyId: '', status: '', mine: '' })}
      >
        <CompanyFilter value={companyId} onChange={(companyId) => setFilters({ companyId })} />
        <SelectBox<ApprenticeFilters['status']>
          label={t('common.status')}
          emptyLabel={t('common.all')}
          options={[
            ...contractStatuses.map((value) => ({ value, label: say(contractStatusWords[value]) })),
            { value: 'none', label: t('people.noContract') },
          ]}
          value={status ?? ''}
          onChange={(status) => setFilters({ status })}
        />
        <SelectBox<'true'>
          label={t('contracts.responsible')}
          emptyLabel={t('common.all')}
          options={[{ value: 'true', label: t('people.mine') }]}
          value={mine ?? ''}
          onChange={(mine) => setFilters({ mine })}
        />
      </Filters>
    </ListPage>
  );
}
