import { adminOnly, contractStatuses, contractStatusWords, type ContractStatus } from '@laeretid/domain';
import { ContractRow } from '@/components/contracts/ContractRow';
import { TradeBox } from '@/components/offices/TradeField';
import { OnlyFor } from '@/components/shell';
import { ActionButton, Filters, ListPage, RecordBox, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { searchCompanies, useCompany } from '@/services/companies';
import { exportContracts, useContracts } from '@/services/contracts';

type Filter = { q: string; companyId: string; trade: string; status: ContractStatus; mine: 'true' };

function ContractsPage() {
  const { t, say } = useWords();
  const [{ q, companyId, trade, status, mine }, setFilters] = useUrlFilters<Filter>();
  const filter = { q, companyId, trade, status, mine };
  const list = useContracts(filter);
  const company = useCompany(companyId).data;
  const active = [companyId, trade, status, mine].filter(Boolean).length;
  const add = <ActionButton compact icon="add" label={t('contracts.new')} href="/contracts/new" />;

  return (
    <ListPage
      title={t('shell.contracts')}
      actions={
        <>
          {add}
          {!!list.data?.length && (
            <ActionButton
              compact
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
        action: <ActionButton variant="outlined" icon="upload" label={t('contracts.import')} href="/import" />,
      }}
      renderRow={(contract) => <ContractRow contract={contract} />}
    >
      <Filters
        search={{ label: t('contracts.search'), value: q, onChange: (q) => setFilters({ q }) }}
        active={active}
        onClear={() => setFilters({ companyId: '', trade: '', status: '', mine: '' })}
      >
        <RecordBox
          label={t('contracts.company')}
          emptyLabel={t('common.all')}
          search={searchCompanies}
          value={companyId ?? ''}
          valueName={company?.name}
          onChange={(companyId) => setFilters({ companyId })}
        />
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
          options={[{ value: 'true' as const, label: t('contracts.mine') }]}
          value={mine ?? ''}
          onChange={(mine) => setFilters({ mine })}
        />
      </Filters>
    </ListPage>
  );
}

export default function ContractsScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <ContractsPage />
    </OnlyFor>
  );
}
