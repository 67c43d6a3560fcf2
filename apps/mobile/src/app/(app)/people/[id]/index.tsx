import { adminOnly, roleWords } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { PersonPanels } from '@/components/people/PersonPanels';
import { OnlyFor } from '@/components/shell';
import { ActionButton, PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useCompany } from '@/services/companies';
import { usePerson } from '@/services/people';

export default function PersonScreen() {
  const { t, say } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePerson(id);
  const person = query.data;
  const company = useCompany(person?.role === 'company_contact' ? person.orgId : null).data;

  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        width="form"
        title={person?.name ?? t('shell.people')}
        subtitle={person && say(roleWords[person.role])}
        back="/people"
        actions={
          person?.role === 'apprentice' ? (
            <ActionButton
              compact
              variant="outlined"
              icon="contract"
              label={t('people.openApprenticeship')}
              href={`/apprentices/${id}`}
            />
          ) : (
            company && (
              <ActionButton
                compact
                variant="outlined"
                icon="company"
                label={company.name}
                href={`/companies/${company.id}`}
              />
            )
          )
        }
      >
        <QueryGate query={query}>{(loaded) => <PersonPanels person={loaded} />}</QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
