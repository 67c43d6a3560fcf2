import { accountsApi } from '@laeretid/domain';
import { call, useSession } from '../api';

const address = /^(?:(https?):\/\/)?([a-z0-9æøå](?:[a-z0-9æøå.-]*[a-z0-9æøå])?(?::\d{1,5})?)(?:[/?#].*)?$/;

/** The origin of an address as typed, or of a pasted link. A release build takes HTTPS only. */
export function readServerAddress(
  typed: string,
  allowHttp = __DEV__,
): { origin: string } | { fault: 'invalid' | 'insecure' } {
  const [, scheme = 'https', host] = address.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return { fault: 'invalid' };
  return scheme === 'http' && !allowHttp ? { fault: 'insecure' } : { origin: `${scheme}://${host}` };
}

/** Remembers the server if Læretid answers there. A sign-in never moves to another server. */
export async function connectToServer(origin: string): Promise<boolean> {
  const health = await call(accountsApi.health, {}, { baseURL: origin, timeout: 10_000 }).catch(() => undefined);
  if (health?.app !== 'laeretid') return false;
  if (origin !== useSession.getState().server) useSession.setState({ server: origin, token: null, ended: null });
  return true;
}

export const hostOf = (origin: string) => origin.replace(/^https:\/\//, '');

export function isAddressOf(server: string | null, typed: string) {
  const read = readServerAddress(typed);
  return 'origin' in read && read.origin === server;
}
