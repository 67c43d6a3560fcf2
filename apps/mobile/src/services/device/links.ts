import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { currentWords } from '@/i18n';
import { toast } from './toast';

export async function copyText(text: string) {
  const { t } = currentWords();
  if (await setStringAsync(text)) toast.done(t('common.copied'));
  else toast.failed(t('common.copyFailed'));
}

/** Opens the share sheet on a phone, and copies the link on the web. */
export async function shareLink(url: string) {
  if (Platform.OS === 'web') await copyText(url);
  else await Share.share({ message: url });
}
