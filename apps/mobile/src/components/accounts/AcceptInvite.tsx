import { accountsApi, roleWords } from '@laeretid/domain';
import { openURL } from 'expo-linking';
import { Redirect } from 'expo-router';
import { Platform } from 'react-native';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { ActionButton, Callout, Panel, QueryGate, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { acceptInvite, useInvite } from '@/services/accounts';
import { ApiFailure, describeFailure, useSession } from '@/services/api';
import { EntryPage } from './EntryPage';
import { NewPasswordField } from './NewPasswordField';
import { useHasJustSignedIn } from './useHasJustSignedIn';

export function AcceptInvite({ code }: { code: string }) {
  const words = useWords();
  const { t } = words;
  const { server, token, person } = useSession();
  const accepted = useHasJustSignedIn();
  const invite = useInvite(code, !accepted);

  if (accepted) return <Redirect href="/" />;
  if (invite.error instanceof ApiFailure && !invite.error.isPassing) {
    return (
      <EntryPage title={t('accounts.invite.title')}>
        <Callout tone="wrong" message={describeFailure(invite.error, words)} />
        <ActionButton label={t('accounts.toSignIn')} href="/sign-in" />
        <ActionButton variant="text" label={t('accounts.invite.otherCode')} href="/invite" />
      </EntryPage>
    );
  }

  const appLink = `laeretid://invite/${encodeURIComponent(code)}?server=${encodeURIComponent(server ?? '')}`;
  return (
    <EntryPage title={t('accounts.invite.welcome')}>
      <QueryGate query={invite}>
        {({ name, email, officeName }) => (
          <>
            <Txt>{t('accounts.invite.from', { office: officeName, email })}</Txt>
            {!!token && person && (
              <Callout tone="attention" message={t('accounts.invite.replaces', { name: person.name })} />
            )}
            <AccountForm code={code} name={name} />
            {Platform.OS === 'web' && (
              <ActionButton
                variant="text"
                icon="open"
                label={t('accounts.invite.openApp')}
                onPress={() => openURL(appLink)}
              />
            )}
          </>
        )}
      </QueryGate>
    </EntryPage>
  );
}

function AccountForm({ code, name }: { code: string; name: string }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: accountsApi.acceptInvite.body,
    // An office made from the command line knows its first administrator only by the role.
    defaults: { code, name: name === roleWords.admin.en ? '' : name, password: '' },
    save: acceptInvite,
    guarded: false,
  });
  return (
    <Panel>
      <TextField form={form} name="name" kind="name" autoComplete="name" label={t('accounts.yourName')} />
      <NewPasswordField form={form} name="password" />
      <FormActions wide form={form} label={t('accounts.invite.accept')} />
    </Panel>
  );
}
