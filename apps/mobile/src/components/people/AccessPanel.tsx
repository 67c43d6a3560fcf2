import type { Person } from '@laeretid/domain';
import { useState } from 'react';
import { ActionButton, ButtonGroup, confirm, Panel, Pill, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { deactivatePerson, makeResetLink, reactivatePerson, renewInvite } from '@/services/people';
import { HandOverDialog } from './dialogs';
import { InviteHandOver, OneTimeLink, type Invited } from './OneTimeLink';
import { accessOf, accessPill } from './pills';

/** What an administrator can do about someone's way in. */
export function AccessPanel({ person }: { person: Person }) {
  const words = useWords();
  const { t } = words;
  const isMe = useMe().id === person.id;
  const [invited, setInvited] = useState<Invited>();
  const [reset, setReset] = useState<{ url: string; expiresAt: string }>();
  const { id, name } = person;
  const access = accessOf(person);

  const deactivate = async () => {
    const agreed = await confirm({
      title: t('people.deactivate.title', { name }),
      message: t(isMe ? 'people.deactivate.self' : 'people.deactivate.message'),
      confirmLabel: t('people.deactivate'),
      destructive: true,
    });
    if (agreed) await deactivatePerson(id);
  };

  return (
    <Panel title={t('people.access')} aside={<Pill {...accessPill(person, words)} />}>
      <Txt>{t(`people.access.${access}`)}</Txt>
      {access !== 'deleted' && (
        <ButtonGroup>
          {access === 'invited' && (
            <ActionButton
              variant="outlined"
              icon="invite"
              label={t('people.invite.renew')}
              onPress={() => renewInvite(id).then(setInvited)}
            />
          )}
          {access === 'active' && !isMe && (
            <ActionButton
              variant="outlined"
              icon="key"
              label={t('people.reset')}
              onPress={() => makeResetLink(id).then(setReset)}
            />
          )}
          {access === 'deactivated' ? (
            <ActionButton
              variant="outlined"
              icon="undo"
              label={t('people.reactivate')}
              onPress={() => reactivatePerson(id)}
            />
          ) : (
            <ActionButton variant="text" icon="deactivate" label={t('people.deactivate')} onPress={deactivate} />
          )}
        </ButtonGroup>
      )}
      {invited && (
        <HandOverDialog title={t('people.invite.for', { name })} onClose={() => setInvited(undefined)}>
          <InviteHandOver invited={invited} />
        </HandOverDialog>
      )}
      {reset && (
        <HandOverDialog title={t('people.reset')} onClose={() => setReset(undefined)}>
          <Txt>{t('people.reset.handOver', { name })}</Txt>
          <OneTimeLink url={reset.url} expiresAt={reset.expiresAt} />
        </HandOverDialog>
      )}
    </Panel>
  );
}
