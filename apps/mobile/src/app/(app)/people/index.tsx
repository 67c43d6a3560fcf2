import {
  adminOnly,
  personStatuses,
  personStatusWords,
  roles,
  roleWords,
  type PersonStatus,
  type Role,
} from '@laeretid/domain';
import { useState } from 'react';
import { InviteDialog } from '@/components/people/dialogs';
import { unusualAccessPill } from '@/components/people/pills';
import { OnlyFor } from '@/components/shell';
import { ActionButton, Filters, ListPage, ListRow, SelectBox } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { usePeople } from '@/services/people';

export default function PeopleScreen() {
  const words = useWords();
  const { t, say } = words;
  const [{ q, role, status }, setFilters] = useUrlFilters<{ q: string; role: Role; status: PersonStatus }>();
  const people = usePeople({ q, role, status });
  const [inviting, setInviting] = useState(false);
  const active = [role, status].filter(Boolean).length;

  return (
    <OnlyFor roles={adminOnly}>
      <ListPage
        title={t('shell.people')}
        actions={
          <>
            <ActionButton icon="invite" label={t('people.invite.admin')} onPress={() => setInviting(true)} />
            <ActionButton variant="outlined" label={t('imports.invites.title')} href="/import/invites" />
          </>
        }
        list={people}
        filtered={!!q || active > 0}
        empty={{ icon: 'people', title: t('common.noMatches.title') }}
        renderRow={(person) => (
          <ListRow
            title={person.name}
            subtitle={[say(roleWords[person.role]), person.companyName].filter(Boolean).join(' · ')}
            detail={person.email}
            pills={[unusualAccessPill(person, words)]}
            href={`/people/${person.id}`}
          />
        )}
      >
        <Filters
          search={{ label: t('people.search'), value: q, onChange: (q) => setFilters({ q }) }}
          active={active}
          onClear={() => setFilters({ role: '', status: '' })}
        >
          <SelectBox
            label={t('people.role')}
            emptyLabel={t('common.all')}
            options={roles.map((value) => ({ value, label: say(roleWords[value]) }))}
            value={role ?? ''}
            onChange={(role) => setFilters({ role })}
          />
          <SelectBox
            label={t('common.status')}
            emptyLabel={t('common.all')}
            options={personStatuses.map((value) => ({ value, label: say(personStatusWords[value]) }))}
            value={status ?? ''}
            onChange={(status) => setFilters({ status })}
          />
        </Filters>
      </ListPage>
      {inviting && (
        <InviteDialog
          title={t('people.invite.admin')}
          note={t('people.invite.adminNote')}
          known={{ role: 'admin' }}
          onClose={() => setInviting(false)}
        />
      )}
    </OnlyFor>
  );
}
