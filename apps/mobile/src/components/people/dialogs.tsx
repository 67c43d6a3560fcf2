import { peopleApi, type Person, type PersonInput } from '@laeretid/domain';
import { useState, type ReactNode } from 'react';
import { FormDialog, useSchemaForm } from '@/components/form';
import { ActionButton, Dialog, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { toast } from '@/services/device';
import { invitePerson, updatePerson } from '@/services/people';
import { InviteHandOver, type Invited } from './OneTimeLink';
import { blankPerson, PersonFields } from './PersonFields';

type Closable = { onClose: () => void };

export function HandOverDialog({ title, children, onClose }: Closable & { title: string; children: ReactNode }) {
  const { t } = useWords();
  return (
    <Dialog title={title} onClose={onClose} actions={<ActionButton label={t('common.done')} onPress={onClose} />}>
      {children}
    </Dialog>
  );
}

type InviteProps = Closable & {
  title: string;
  /** What the invited person will be able to see. */
  note: string;
  known: Pick<PersonInput, 'role'> & Partial<Record<'orgId' | 'name' | 'email', string>>;
  onInvited?: (person: Person) => void;
};

/** Adds a person, and then shows their invite. */
export function InviteDialog({ title, note, known, onInvited, onClose }: InviteProps) {
  const { t } = useWords();
  const [invited, setInvited] = useState<Invited>();
  const form = useSchemaForm({
    schema: peopleApi.create.body,
    defaults: { ...blankPerson, ...known },
    save: invitePerson,
    onSaved(person) {
      setInvited(person);
      onInvited?.(person);
    },
  });

  if (invited) {
    return (
      <HandOverDialog title={t('people.invite.for', { name: invited.name })} onClose={onClose}>
        <InviteHandOver invited={invited} />
      </HandOverDialog>
    );
  }
  return (
    <FormDialog form={form} title={title} label={t('people.invite.submit')} onClose={onClose}>
      <Txt>{note}</Txt>
      <PersonFields form={form} role={known.role} />
    </FormDialog>
  );
}

export function EditPersonDialog({ person, onClose }: Closable & { person: Person }) {
  const { t } = useWords();
  const { id, name, email, phone, birthDate, trade, updatedAt } = person;
  const form = useSchemaForm({
    schema: peopleApi.update.body,
    defaults: {
      name,
      email: email ?? '',
      phone: phone ?? '',
      birthDate: birthDate ?? '',
      trade: trade ?? '',
      updatedAt,
    },
    save: (body) => updatePerson(id, body),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });
  const emailHelp = t(person.status === 'invited' ? 'people.emailHelp.invited' : 'people.emailHelp.active');
  return (
    <FormDialog form={form} title={t('people.edit', { name })} onClose={onClose}>
      <PersonFields form={form} role={person.role} emailHelp={emailHelp} />
    </FormDialog>
  );
}
