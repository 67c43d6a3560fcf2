import { adminOnly } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { CompanyActions } from '@/components/companies/CompanyActions';
import { CompanyContacts, CompanyContracts, CompanyFacts } from '@/components/companies/CompanySections';
import { OnlyFor } from '@/components/shell';
import { PageFrame, QueryGate, readableData } from '@/components/ui';
import { useWords } from '@/i18n';
import { useCompany } from '@/services/companies';

export default function CompanyScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCompany(id);
  const company = readableData(query);

  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        title={company?.name ?? t('companies.one')}
        back="/companies"
        actions={company && <CompanyActions company={company} />}
      >
        <QueryGate query={query}>
          {(loaded) => (
            <>
              <CompanyFacts company={loaded} />
              <CompanyContacts company={loaded} />
              <CompanyContracts companyId={id} />
            </>
          )}
        </QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
