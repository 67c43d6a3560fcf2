import { accountsApi, type EndpointInput, type Language, type SignedIn } from '@laeretid/domain';
import { useEffect } from 'react';
import { currentWords, setLanguage } from '@/i18n';
import { call, endSession, send, useRead, useSession } from '../api';

export { connectToServer, hostOf, isAddressOf, readServerAddress } from './server';

type BodyOf<Name extends 'login' | 'acceptInvite' | 'setUp' | 'updateMe'> = EndpointInput<
  (typeof accountsApi)[Name]
>['body'];

const begin = ({ token, person }: SignedIn) => useSession.setState({ token, person, ended: null });

export const signIn = async (body: BodyOf<'login'>) => begin(await call(accountsApi.login, { body }));

export const acceptInvite = async (body: BodyOf<'acceptInvite'>) =>
  begin(await call(accountsApi.acceptInvite, { body: { ...body, language: currentWords().language } }));

export const setUpOffice = async (body: BodyOf<'setUp'>) =>
  begin(await call(accountsApi.setUp, { body: { ...body, language: currentWords().language } }));

export const inspectInvite = (code: string) => call(accountsApi.inspectInvite, { body: { code } });

export const useInvite = (code: string, enabled: boolean) =>
  useRead(accountsApi.inspectInvite, { body: { code } }, { enabled, staleTime: Infinity });

/** Signs out on this device also when the server cannot be told. */
export async function signOut() {
  await call(accountsApi.logout, {}, { timeout: 4_000 }).catch(() => {});
  endSession('left');
}

export async function updateProfile(body: BodyOf<'updateMe'>) {
  useSession.setState({ person: await send(accountsApi.updateMe, { body }) });
}

/** Changes the app's language at once, and for someone signed in also that of their e-mail. */
export async function chooseLanguage(language: Language) {
  setLanguage(language);
  if (useSession.getState().token) await send(accountsApi.setLanguage, { body: { language } });
}

/** Keeps the remembered person in step with the server. */
export function useFreshPerson() {
  const { data: person } = useRead(accountsApi.me);
  useEffect(() => {
    if (person) useSession.setState({ person });
  }, [person]);
}
