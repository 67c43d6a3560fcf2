import { formatOrgNumber, type Organisation } from '@laeretid/domain';
import { useState } from 'react';
import { ContractRow } from '@/components/contracts/ContractRow';
import { ContactLink } from '@/components/people/ContactLink';
import { InviteDialog } from '@/components/people/dialogs';
import { unusualAccessPill } from '@/components/people/pills';
import { ActionButton, Facts, ListRow, PagedRows, PageSection, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { useContracts } from '@/services/contracts';
import { usePeople } from '@/services/people';

export function CompanyFacts({ company }: { company: Organisation }) {
  const { t } = useWords();
  return (
    <Panel>
      <Facts
        items={[
          { label: t('common.orgNumber'), value: formatOrgNumber(company.orgNumber) },
          { label: t('companies.contactName'), value: company.contactName },
          {
            label: t('common.email'),
            value: company.contactEmail && <ContactLink scheme="mailto" text={company.contactEmail} />,
            long: true,
          },
        ]}
      />
    </Panel>
  );
}

export function CompanyContacts({ company }: { company: Organisation }) {
  const words = useWords();
  const { t } = words;
  const contacts = usePeople({ role: 'company_contact', companyId: company.id });
  const [suggested, setSuggested] = useState<{ name?: string; email?: string }>();

  // The contact person on the company's form is the natural first one to invite.
  const invite = () => {
    const { contactName, contactEmail } = company;
    const isKnown = contacts.data?.some(({ name, email }) => name === contactName || (email && email === contactEmail));
    setSuggested(isKnown ? {} : { name: contactName ?? '', email: contactEmail ?? '' });
  };

  return (
    <PageSection
      title={t('companies.contacts')}
      aside={<ActionButton compact icon="invite" label={t('companies.inviteContact')} onPress={invite} />}
    >
      <PagedRows
        list={contacts}
        empty={{ icon: 'people', title: t('companies.noContacts.title'), message: t('companies.noContacts.message') }}
        renderRow={(person) => (
          <ListRow
            title={person.name}
            subtitle={[person.email, person.phone].filter(Boolean).join(' · ')}
            pills={[unusualAccessPill(person, words)]}
            href={`/people/${person.id}`}
          />
        )}
      />
      {suggested && (
        <InviteDialog
          title={t('companies.inviteContact')}
          note={t('companies.inviteNote', { company: company.name })}
          known={{ role: 'company_contact', orgId: company.id, ...suggested }}
          onClose={() => setSuggested(undefined)}
        />
      )}
    </PageSection>
  );
}

export function CompanyContracts({ companyId }: { companyId: string }) {
  const { t } = useWords();
  const contracts = useContracts({ companyId });
  return (
    <PageSection
      title={t('shell.contracts')}
      aside={
        <ActionButton
          compact
          variant="outlined"
          icon="add"
          label={t('contracts.new')}
          href={{ pathname: '/contracts/new', params: { companyId } }}
        />
      }
    >
      <PagedRows
        list={contracts}
        empty={{ icon: 'contract', title: t('contracts.empty') }}
        renderRow={(contract) => <ContractRow contract={contract} omit="company" />}
      />
    </PageSection>
  );
}
