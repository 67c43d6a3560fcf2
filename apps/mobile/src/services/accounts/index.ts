import { accountsApi, type EndpointBody, type SignedIn } from '@laeretid/domain';
import { useEffect } from 'react';
import { confirm } from '@/components/ui/question';
import { currentWords, useWords } from '@/i18n';
import { call, endSession, queryClient, readKey, send, useIsOnline, useRead, useSession } from '../api';
import { hasUnsentWork } from '../offline';

export { connectToServer, hostOf, isAddressOf, readServerAddress } from './server';

const begin = ({ token, person }: SignedIn) => useSession.setState({ token, person, ended: null });

export const signIn = async (body: EndpointBody<typeof accountsApi.login>) =>
  begin(await call(accountsApi.login, { body }));

export const acceptInvite = async (body: EndpointBody<typeof accountsApi.acceptInvite>) =>
  begin(await call(accountsApi.acceptInvite, { body: { ...body, language: currentWords().language } }));

export const setUpOffice = async (body: EndpointBody<typeof accountsApi.setUp>) =>
  begin(await call(accountsApi.setUp, { body: { ...body, language: currentWords().language } }));

export const inspectInvite = (code: string) => call(accountsApi.inspectInvite, { body: { code } });

export const useInvite = (code: string, enabled: boolean) =>
  useRead(accountsApi.inspectInvite, { body: { code } }, { enabled, staleTime: Infinity });

export const useRecovery = () => useRead(accountsApi.recovery);

export const askForResetLink = (body: EndpointBody<typeof accountsApi.forgotPassword>) =>
  call(accountsApi.forgotPassword, { body });

export const useResetLink = (code: string, enabled: boolean) =>
  useRead(accountsApi.inspectReset, { body: { code } }, { enabled, staleTime: Infinity });

export const resetPassword = async (body: EndpointBody<typeof accountsApi.resetPassword>) =>
  begin(await call(accountsApi.resetPassword, { body }));

export const changePassword = (body: EndpointBody<typeof accountsApi.changePassword>) =>
  call(accountsApi.changePassword, { body });

/** Signs out on this device also when the server cannot be told. */
export async function signOut() {
  const { t } = currentWords();
  const warning = { title: t('offline.signOut.title'), message: t('offline.signOut.message'), destructive: true };
  if (hasUnsentWork() && !(await confirm({ ...warning, confirmLabel: t('offline.signOut.confirm') }))) return;
  await call(accountsApi.logout, {}, { timeout: 4_000 }).catch(() => {});
  endSession('left');
}

export async function updateProfile(body: EndpointBody<typeof accountsApi.updateMe>) {
  useSession.setState({ person: await send(accountsApi.updateMe, { body }) });
}

/** Keeps the remembered person in step with the server, and the server's e-mail and documents in the app's language. */
export function useFreshPerson() {
  const { data: person } = useRead(accountsApi.me);
  const { language } = useWords();
  const online = useIsOnline();
  useEffect(() => {
    if (person) useSession.setState({ person });
  }, [person]);
  useEffect(() => {
    if (!online || !person || person.language === language) return;
    call(accountsApi.setLanguage, { body: { language } }).then(
      (changed) => queryClient.setQueryData(readKey(accountsApi.me, {}), changed),
      // Tried again at the next start or reconnection.
      () => {},
    );
  }, [online, person, language]);
}
