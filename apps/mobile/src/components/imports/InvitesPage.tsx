import { roleWords, type Invitee, type InviteeSelection } from '@laeretid/domain';
import { useState } from 'react';
import {
  ActionButton,
  ButtonGroup,
  CheckBox,
  confirm,
  Filters,
  ListPage,
  ListRow,
  SelectBox,
  Txt,
} from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { mailInvites, printInvites, useInviteeCount, useInvitees } from '@/services/imports';
import { useOffice } from '@/services/offices';

/** Everyone but `ids`, or only they. */
type Ticks = { all: boolean; ids: string[] };

const everyone: Ticks = { all: true, ids: [] };
const nobody: Ticks = { all: false, ids: [] };

export function InvitesPage() {
  const { t, say } = useWords();
  const [{ q, role, again }, setUrlFilters] = useUrlFilters<{ q: string; role: Invitee['role']; again: 'true' }>();
  const filter = { q, role, again: again === 'true' };
  const list = useInvitees(filter);
  const total = useInviteeCount(filter).data?.count ?? 0;
  const sendsMail = useOffice().data?.sendsMail;
  const [ticks, setTicks] = useState(everyone);
  const count = Math.max(0, ticks.all ? total - ticks.ids.length : ticks.ids.length);
  const selection: InviteeSelection = ticks.all ? { ...filter, except: ticks.ids } : { ...filter, only: ticks.ids };

  const setFilters: typeof setUrlFilters = (changes) => {
    setTicks(everyone);
    setUrlFilters(changes);
  };
  const toggle = (id: string) =>
    setTicks({
      ...ticks,
      ids: ticks.ids.includes(id) ? ticks.ids.filter((other) => other !== id) : [...ticks.ids, id],
    });

  async function invite(way: 'mail' | 'print') {
    const agreed = await confirm({
      title: t('imports.invites.question', { count }),
      message: t(`imports.invites.${way}Explained`),
      confirmLabel: t(`imports.invites.${way}`),
    });
    if (!agreed) return;
    await (way === 'mail' ? mailInvites(selection) : printInvites(selection));
    toast.done(t('imports.invites.done', { count }));
    setTicks(nobody);
  }

  return (
    <ListPage
      title={t('imports.invites.title')}
      subtitle={t('imports.invites.subtitle')}
      back="/import"
      list={list}
      filtered={!!(q || role)}
      empty={{ icon: 'invite', title: t('imports.invites.empty'), message: t('imports.invites.emptyHelp') }}
      renderRow={(person) => (
        <ListRow
          title={person.name}
          subtitle={[person.companyName, person.email].filter(Boolean).join(' · ')}
          pills={[
            { label: say(roleWords[person.role]), tone: 'neutral' },
            person.hasInvite && { label: t('imports.invites.has'), tone: 'info' },
          ]}
          leading={
            <CheckBox
              hideLabel
              label={person.name}
              value={ticks.all !== ticks.ids.includes(person.id)}
              onChange={() => toggle(person.id)}
            />
          }
        />
      )}
    >
      <Filters
        search={{ label: t('common.search'), value: q, onChange: (text) => setFilters({ q: text }) }}
        active={[role, again].filter(Boolean).length}
        onClear={() => setFilters({ role: '', again: '' })}
      >
        <SelectBox
          label={t('people.role')}
          emptyLabel={t('common.all')}
          options={(['apprentice', 'company_contact'] as const).map((value) => ({
            value,
            label: say(roleWords[value]),
          }))}
          value={role ?? ''}
          onChange={(value) => setFilters({ role: value })}
        />
        <SelectBox
          label={t('imports.invites.show')}
          emptyLabel={t('imports.invites.without')}
          options={[{ value: 'true', label: t('imports.invites.again') }]}
          value={again ?? ''}
          onChange={(value) => setFilters({ again: value })}
        />
      </Filters>
      {total > 0 && (
        <>
          <ButtonGroup>
            {sendsMail && (
              <ActionButton
                icon="mail"
                label={t('imports.invites.mail')}
                disabled={count === 0}
                onPress={() => invite('mail')}
              />
            )}
            <ActionButton
              icon="pdf"
              variant={sendsMail ? 'outlined' : 'filled'}
              label={t('imports.invites.print')}
              disabled={count === 0}
              onPress={() => invite('print')}
            />
          </ButtonGroup>
          {sendsMail === false && <Txt variant="supporting">{t('imports.invites.noMail')}</Txt>}
          <CheckBox
            label={t('imports.invites.all', { chosen: count, total })}
            value={count === total}
            onChange={(all) => setTicks(all ? everyone : nobody)}
          />
        </>
      )}
    </ListPage>
  );
}
