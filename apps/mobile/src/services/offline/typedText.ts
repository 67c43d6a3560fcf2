import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportFailure, useSession } from '../api';
import { ownPrefix } from './items';

const texts = new Map<string, string>();
const textPrefix = (personId: string) => `${ownPrefix(personId)}text.`;
const storedKey = (key: string) => textPrefix(useSession.getState().person?.id ?? '') + key;

export async function loadTypedText(personId: string) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(textPrefix(personId)));
  const stored = await AsyncStorage.multiGet(keys);
  texts.clear();
  for (const [key, value] of stored) if (value) texts.set(key, value);
}

export const hasTypedText = () => texts.size > 0;

export function keptText<T>(key: string): T | undefined {
  const text = texts.get(storedKey(key));
  return text === undefined ? undefined : (JSON.parse(text) as T);
}

/** Keeps what the signed-in person has typed through a crash, a reload or an expired sign-in. */
export function keepText(key: string, value: unknown) {
  if (!useSession.getState().token) return;
  const text = JSON.stringify(value);
  texts.set(storedKey(key), text);
  AsyncStorage.setItem(storedKey(key), text).catch(reportFailure);
}

export function forgetText(key: string) {
  if (texts.delete(storedKey(key))) AsyncStorage.removeItem(storedKey(key)).catch(reportFailure);
}
