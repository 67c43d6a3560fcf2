import type { Person } from '@laeretid/domain';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { vault } from '../device/vault';

/** `left` is Sign out, `expired` any 401, and `revoked` a deactivated or deleted person. */
export type SessionEnd = 'left' | 'expired' | 'revoked';

type Session = {
  /** The server's origin. The web app always talks to the server that served it. */
  server: string | null;
  token: string | null;
  /** Stays in memory after the session ends, for the screens that are on their way out. */
  person: Person | null;
  ended: SessionEnd | null;
};

export const useSession = create<Session>()(
  persist(
    (): Session => ({ server: Platform.OS === 'web' ? location.origin : null, token: null, person: null, ended: null }),
    {
      name: 'laeretid.session',
      storage: createJSONStorage(() => vault),
      partialize: ({ server, token, person }) => ({ server, token, person: token ? person : null }),
    },
  ),
);

/** How many erasures the office had made at the last reply. */
export const useErasures = create<{ count?: string }>(() => ({}));

export const onErasure = (listener: () => void) =>
  useErasures.subscribe(({ count }, before) => {
    if (count !== undefined && before.count !== undefined && count !== before.count) listener();
  });

export const endSession = (ended: SessionEnd) => useSession.setState({ token: null, ended });

/** The signed-in person. For screens inside the guarded group. */
export function useMe(): Person {
  const person = useSession((session) => session.person);
  if (!person) throw new Error('useMe needs a signed-in person');
  return person;
}
