import { useLocalSearchParams } from 'expo-router';
import { Platform } from 'react-native';
import { AcceptInvite } from '@/components/accounts/AcceptInvite';
import { ServerConfirmation, ServerForm } from '@/components/accounts/ServerChoice';
import { isAddressOf } from '@/services/accounts';
import { useSession } from '@/services/api';

export default function InviteScreen() {
  const { code, server: offered } = useLocalSearchParams<{ code: string; server?: string }>();
  const server = useSession((session) => session.server);

  if (Platform.OS !== 'web' && offered && !isAddressOf(server, String(offered)))
    return <ServerConfirmation offered={String(offered)} />;
  return server ? <AcceptInvite code={code} /> : <ServerForm />;
}
