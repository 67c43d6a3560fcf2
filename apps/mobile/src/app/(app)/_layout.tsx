import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState } from 'react';
import { SignedInShell } from '@/components/shell';
import { useMe, useSession } from '@/services/api';
import { useOwnDevice } from '@/services/offline';
import { useFetchingAhead } from '@/services/offline/fetchingAhead';

/** Every route in this group needs a sign-in, and is returned to after one. */
export default function GuardedLayout() {
  const token = useSession((session) => session.token);
  return token ? <SignedIn key={token} /> : <ToSignIn />;
}

function SignedIn() {
  const ready = useOwnDevice(useMe().id);
  useFetchingAhead();
  return ready ? <SignedInShell /> : null;
}

function ToSignIn() {
  const [wanted] = useState(useUnstableGlobalHref());
  // After Sign out the next person starts at Home, not on the last one's page.
  const left = useSession((session) => session.ended === 'left');
  return <Redirect href={{ pathname: '/sign-in', params: left || wanted === '/' ? {} : { next: wanted } }} />;
}
