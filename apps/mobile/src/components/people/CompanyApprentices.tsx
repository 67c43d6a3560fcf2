import { contractStatuses, contractStatusWords, type ContractStatus } from '@laeretid/domain';
import { contractPill } from '@/components/contracts/ContractPill';
import { contractSpan } from '@/components/contracts/ContractRow';
import { Filters, ListPage, ListRow, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useContracts } from '@/services/contracts';

const visibleStatuses = contractStatuses.filter((status) => status !== 'draft');

/** Listed by contract, since that is all a company keeps of a former apprentice. */
export function CompanyApprentices() {
  const words = useWords();
  const { t, say } = words;
  const [{ q, status }, setFilters] = useUrlFilters<{ q: string; status: ContractStatus }>();
  return (
    <ListPage
      title={t('shell.apprentices')}
      list={useContracts({ q, status })}
      filtered={!!(q || status)}
      empty={{ icon: 'apprentice', title: t('home.empty.title'), message: t('home.empty.company_contact') }}
      renderRow={(contract) => (
        <ListRow
          title={contract.apprenticeName}
          subtitle={contract.trade}
          detail={contractSpan(contract)}
          pills={[contractPill(contract.status, words)]}
          href={{ pathname: '/apprentices/[id]', params: { id: contract.apprenticeId, contract: contract.id } }}
        />
      )}
    >
      <Filters
        search={{ label: t('common.search'), value: q, onChange: (q) => setFilters({ q }) }}
        active={status ? 1 : 0}
        onClear={() => setFilters({ status: '' })}
      >
        <SelectBox
          label={t('common.status')}
          emptyLabel={t('common.all')}
          options={visibleStatuses.map((value) => ({ value, label: say(contractStatusWords[value]) }))}
          value={status ?? ''}
          onChange={(status) => setFilters({ status })}
        />
      </Filters>
    </ListPage>
  );
}
