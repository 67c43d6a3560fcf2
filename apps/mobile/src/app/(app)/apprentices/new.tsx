import { adminOnly, peopleApi } from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { FormActions, useSchemaForm } from '@/components/form';
import { InviteHandOver, type Invited } from '@/components/people/OneTimeLink';
import { blankPerson, PersonFields } from '@/components/people/PersonFields';
import { OnlyFor } from '@/components/shell';
import { ActionButton, ButtonGroup, PageFrame, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { invitePerson } from '@/services/people';

type Added = Invited & { id: string };

export default function NewApprenticeScreen() {
  const [added, setAdded] = useState<Added>();
  return (
    <OnlyFor roles={adminOnly}>
      {added ? (
        <NextSteps added={added} onAnother={() => setAdded(undefined)} />
      ) : (
        <ApprenticeForm onAdded={setAdded} />
      )}
    </OnlyFor>
  );
}

function ApprenticeForm({ onAdded }: { onAdded: (added: Added) => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: peopleApi.create.body,
    defaults: { ...blankPerson, role: 'apprentice' },
    save: invitePerson,
    onSaved: onAdded,
  });
  return (
    <PageFrame width="form" title={t('people.addApprentice')} back="/apprentices">
      <Panel>
        <PersonFields form={form} role="apprentice" emailHelp={t('people.emailHelp.new')} />
        <FormActions form={form} label={t('people.saveAndInvite')} />
      </Panel>
    </PageFrame>
  );
}

function NextSteps({ added, onAnother }: { added: Added; onAnother: () => void }) {
  const { t } = useWords();
  const { id, name } = added;
  return (
    <PageFrame width="form" title={t('people.added', { name })} back="/apprentices">
      <Panel title={t('people.invite')}>
        <InviteHandOver invited={added} />
      </Panel>
      <ButtonGroup>
        <ActionButton
          icon="contract"
          label={t('people.makeContract')}
          onPress={() => router.replace({ pathname: '/contracts/new', params: { apprenticeId: id } })}
        />
        <ActionButton
          variant="outlined"
          label={t('people.openApprenticeship')}
          onPress={() => router.replace(`/apprentices/${id}`)}
        />
        <ActionButton variant="text" label={t('people.addAnother')} onPress={onAnother} />
      </ButtonGroup>
    </PageFrame>
  );
}
