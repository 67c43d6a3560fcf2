import { ContractHistory, ContractOverview } from '@/components/contracts/ContractOverview';
import { ContractRow } from '@/components/contracts/ContractRow';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { ActionButton, Blank, Inline, PageSection, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export default function ContractTab() {
  const { t } = useWords();
  const { apprenticeId, person, contracts, contract } = useApprenticeship();
  const mayAdd = useMe().role === 'admin' && person?.status !== 'deleted';
  const add = mayAdd && (
    <ActionButton
      variant={contract ? 'text' : 'filled'}
      icon="add"
      label={t('contracts.new')}
      href={`/contracts/new?apprenticeId=${apprenticeId}`}
    />
  );

  if (!contract) {
    const message = t(mayAdd ? 'contracts.none.add' : 'contracts.none.wait');
    return <Blank icon="contract" title={t('contracts.none')} message={message} action={add} />;
  }
  return (
    <>
      <ContractOverview contract={contract} />
      {contracts.length > 1 ? (
        <PageSection title={t('contracts.all')} aside={add}>
          <RowGroup>
            {contracts.map((each) => (
              <ContractRow key={each.id} contract={each} omit="apprentice" />
            ))}
          </RowGroup>
        </PageSection>
      ) : (
        add && <Inline>{add}</Inline>
      )}
      <ContractHistory contract={contract} />
    </>
  );
}
