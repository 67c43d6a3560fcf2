import { accountsApi } from '@laeretid/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { EntryPage } from '@/components/accounts/EntryPage';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { useHasJustSignedIn } from '@/components/accounts/useHasJustSignedIn';
import { FormActions, useSchemaForm } from '@/components/form';
import { ActionButton, Callout, Panel, QueryGate, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { resetPassword, useResetLink } from '@/services/accounts';
import { ApiFailure, describeFailure } from '@/services/api';

export default function NewPasswordScreen() {
  const words = useWords();
  const { t } = words;
  const { code } = useLocalSearchParams<{ code: string }>();
  const used = useHasJustSignedIn();
  const link = useResetLink(code, !used);
  const form = useSchemaForm({
    schema: accountsApi.resetPassword.body,
    defaults: { code, password: '' },
    save: resetPassword,
    guarded: false,
  });

  if (used) return <Redirect href="/" />;
  return (
    <EntryPage title={t('accounts.reset.title')}>
      {link.error instanceof ApiFailure && !link.error.isPassing ? (
        <>
          <Callout tone="wrong" message={describeFailure(link.error, words)} />
          <ActionButton label={t('accounts.reset.askAgain')} href="/forgot" />
        </>
      ) : (
        <QueryGate query={link}>
          {({ email }) => (
            <Panel>
              <Txt>{`${t('accounts.reset.for', { email })} ${t('accounts.password.endsOthers')}`}</Txt>
              <NewPasswordField form={form} name="password" />
              <FormActions wide form={form} label={t('accounts.reset.submit')} />
            </Panel>
          )}
        </QueryGate>
      )}
    </EntryPage>
  );
}
