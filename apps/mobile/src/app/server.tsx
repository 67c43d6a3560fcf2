import { Redirect } from 'expo-router';
import { Platform } from 'react-native';
import { ServerForm } from '@/components/accounts/ServerChoice';
import { goBack } from '@/components/ui';

export default function ServerScreen() {
  return Platform.OS === 'web' ? <Redirect href="/" /> : <ServerForm onConnected={() => goBack('/sign-in')} />;
}
