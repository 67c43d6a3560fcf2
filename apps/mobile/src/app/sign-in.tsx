import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import { Platform } from 'react-native';
import { EntryPage } from '@/components/accounts/EntryPage';
import { ServerForm } from '@/components/accounts/ServerChoice';
import { SignInForm } from '@/components/accounts/SignInForm';
import { ActionButton, Callout } from '@/components/ui';
import { useWords } from '@/i18n';
import { hostOf } from '@/services/accounts';
import { useSession } from '@/services/api';

const isOwnPath = (path: unknown): path is Href => typeof path === 'string' && /^\/[a-z]/.test(path);

export default function SignInScreen() {
  const { t, explain } = useWords();
  const { next } = useLocalSearchParams();
  const { server, token, ended } = useSession();

  if (token) return <Redirect href={isOwnPath(next) ? next : '/'} />;
  if (!server) return <ServerForm />;
  return (
    <EntryPage title={t('accounts.signIn')} subtitle={t('accounts.tagline')}>
      {ended === 'expired' && <Callout message={t('accounts.expired')} />}
      {ended === 'revoked' && <Callout message={explain({ code: 'access_ended' })} />}
      <SignInForm />
      <ActionButton variant="text" label={t('accounts.forgot.title')} href="/forgot" />
      <ActionButton variant="text" label={t('accounts.invite.have')} href="/invite" />
      {Platform.OS !== 'web' && (
        <ActionButton variant="text" label={t('accounts.server.change', { host: hostOf(server) })} href="/server" />
      )}
    </EntryPage>
  );
}
