import type { Person } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, ButtonGroup, Panel, QueryGate, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useRequestsOf } from '@/services/deletion';
import { DownloadButton } from './DownloadButton';
import { EnterRequestDialog } from './EnterRequestDialog';
import { RequestRow } from './RequestRow';

/** For an administrator: a person's export, and their deletion requests. */
export function PersonDataPanel({ person }: { person: Pick<Person, 'id' | 'status'> }) {
  const { t } = useWords();
  const requests = useRequestsOf(person.id);
  const [entering, setEntering] = useState(false);
  const erased = person.status === 'deleted';
  return (
    <Panel
      title={t('deletion.theirs.title')}
      subtitle={t(erased ? 'deletion.theirs.erased' : 'deletion.theirs.subtitle')}
    >
      <QueryGate query={requests}>
        {({ items }) => (
          <>
            {items.length > 0 && (
              <RowGroup bare>
                {items.map((request) => (
                  <RequestRow key={request.id} request={request} title={t('deletion.one')} />
                ))}
              </RowGroup>
            )}
            {!erased && (
              <ButtonGroup>
                <DownloadButton personId={person.id} />
                {!items.some(({ status }) => status === 'pending') && (
                  <ActionButton
                    variant="outlined"
                    icon="delete"
                    label={t('deletion.theirs.enter')}
                    onPress={() => setEntering(true)}
                  />
                )}
              </ButtonGroup>
            )}
          </>
        )}
      </QueryGate>
      {entering && <EnterRequestDialog person={person} onClose={() => setEntering(false)} />}
    </Panel>
  );
}
