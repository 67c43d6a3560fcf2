import { adminOnly, formatOrgNumber, type Organisation } from '@laeretid/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EditCompanyDialog } from '@/components/companies/CompanyDialog';
import { CompanyContacts, CompanyContracts } from '@/components/companies/CompanySections';
import { ContactLink } from '@/components/people/ContactLink';
import { OnlyFor } from '@/components/shell';
import { ActionButton, confirm, Facts, PageFrame, Panel, QueryGate, readableData } from '@/components/ui';
import { useWords } from '@/i18n';
import { deleteCompany, useCompany } from '@/services/companies';
import { toast } from '@/services/device';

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
              <Panel>
                <Facts
                  items={[
                    { label: t('common.orgNumber'), value: formatOrgNumber(loaded.orgNumber) },
                    { label: t('companies.contactName'), value: loaded.contactName },
                    {
                      label: t('common.email'),
                      value: loaded.contactEmail && <ContactLink scheme="mailto" text={loaded.contactEmail} />,
                      long: true,
                    },
                  ]}
                />
              </Panel>
              <CompanyContacts company={loaded} />
              <CompanyContracts companyId={id} />
            </>
          )}
        </QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}

function CompanyActions({ company }: { company: Organisation }) {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  const { id, name } = company;

  const remove = async () => {
    const agreed = await confirm({
      title: t('companies.delete.title', { name }),
      message: t('companies.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await deleteCompany(id);
    toast.done(t('companies.deleted', { name }));
    router.replace('/companies');
  };

  return (
    <>
      <ActionButton compact variant="outlined" icon="edit" label={t('common.edit')} onPress={() => setEditing(true)} />
      <ActionButton variant="text" icon="delete" label={t('common.delete')} onPress={remove} />
      {editing && <EditCompanyDialog company={company} onClose={() => setEditing(false)} />}
    </>
  );
}
