import { formatDate, type Person } from '@laeretid/domain';
import { useState } from 'react';
import { PersonDataPanel } from '@/components/deletion/PersonDataPanel';
import { HistoryList } from '@/components/history/HistoryList';
import { ActionButton, Facts, PageSection, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { AccessPanel } from './AccessPanel';
import { ContactLink } from './ContactLink';
import { EditPersonDialog } from './dialogs';

/** Someone's details, and for an administrator their access, data and history. */
export function PersonPanels({ person }: { person: Person }) {
  const { t } = useWords();
  const isAdmin = useMe().role === 'admin';
  const [editing, setEditing] = useState(false);
  const { email, phone, birthDate, trade, status } = person;
  const edit = (
    <ActionButton compact variant="outlined" icon="edit" label={t('common.edit')} onPress={() => setEditing(true)} />
  );

  return (
    <>
      {status !== 'deleted' && (
        <Panel title={t('people.details')} aside={isAdmin && edit}>
          <Facts
            items={[
              { label: t('common.email'), value: email && <ContactLink scheme="mailto" text={email} />, wide: true },
              { label: t('common.phone'), value: phone && <ContactLink scheme="tel" text={phone} /> },
              { label: t('people.birthDate'), value: birthDate && formatDate(birthDate) },
              { label: t('offices.trade'), value: trade },
            ]}
          />
        </Panel>
      )}
      {isAdmin && (
        <>
          <AccessPanel person={person} />
          <PersonDataPanel person={person} />
          <PageSection title={t('history.title')}>
            <HistoryList personId={person.id} />
          </PageSection>
        </>
      )}
      {editing && <EditPersonDialog person={person} onClose={() => setEditing(false)} />}
    </>
  );
}
