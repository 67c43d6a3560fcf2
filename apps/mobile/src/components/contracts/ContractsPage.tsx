import { contractStatuses, contractStatusWords, type ContractStatus } from '@laeretid/domain';
import { CompanyFilter } from '@/components/companies/CompanyField';
import { TradeBox } from '@/components/offices/TradeField';
import { ActionButton, Filters, ListPage, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { exportContracts, useContracts } from '@/services/contracts';
import { ContractRow } from './ContractRow';

type Filter = { q: string; companyId: string; trade: string; status: ContractStatus; mine: 'true' };

export function ContractsPage() {
  const { t, say } = useWords();
  const [{ q, companyId, trade, status, mine }, setFilters] = useUrlFilters<Filter>();
  const filter = { q, companyId, trade, status, mine };
  const list = useContracts(filter);
  const active = [companyId, trade, status, mine].filter(Boolean).length;

  return (
    <ListPage
      title={t('shell.contracts')}
      actions={
        <>
          <ActionButton icon="add" label={t('contracts.new')} href="/contracts/new" />
          {!!list.data?.length && (
            <ActionButton
              variant="outlined"
              icon="download"
              label={t('contracts.export')}
              onPress={() => exportContracts(filter)}
            />
          )}
        </>
      }
      list={list}
      filtered={!!q || active > 0}
      empty={{
        icon: 'contract',
        title: t('contracts.empty'),
        message: t('contracts.empty.message'),
        action: <ActionButton variant="outlined" icon="upload" label={t('home.import')} href="/import" />,
      }}
      renderRow={(contract) => <ContractRow contract={contract} />}
    >
      <Filters
        search={{ label: t('contracts.search'), value: q, onChange: (q) => setFilters({ q }) }}
        active={active}
        onClear={() => setFilters({ companyId: '', trade: '', status: '', mine: '' })}
      >
        <CompanyFilter value={companyId} onChange={(companyId) => setFilters({ companyId })} />
        <TradeBox emptyLabel={t('common.all')} value={trade ?? ''} onChange={(trade) => setFilters({ trade })} />
        <SelectBox
          label={t('common.status')}
          emptyLabel={t('common.all')}
          options={contractStatuses.map((value) => ({ value, label: say(contractStatusWords[value]) }))}
          value={status ?? ''}
          onChange={(status) => setFilters({ status })}
        />
        <SelectBox
          label={t('contracts.responsible')}
          emptyLabel={t('common.all')}
          options={[{ value: 'true' as const, label: t('people.mine') }]}
          value={mine ?? ''}
          onChange={(mine) => setFilters({ mine })}
        />
      </Filters>
    </ListPage>
  );
}
