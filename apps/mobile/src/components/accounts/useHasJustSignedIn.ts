import { useState } from 'react';
import { useSession } from '@/services/api';

/** Whether this page signed someone in. Its link is then used up, and asking about it would count as a failed try. */
export function useHasJustSignedIn() {
  const token = useSession((session) => session.token);
  const [tokenAtStart] = useState(token);
  return !!token && token !== tokenAtStart;
}
