import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { onConnectionChange, reportFailure, useSession } from '../api';
import { dropStoredCache, restoreCache } from '../api/storedCache';
import { dropHeldFiles } from './heldFiles';
import { ownPrefix } from './items';
import { sendQueue, showQueue, useQueue } from './sending';
import { hasTypedText, loadTypedText } from './typedText';

async function clearOwnWork(personId: string) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ownPrefix(personId))));
  await dropHeldFiles(personId);
}

// An expired sign-in keeps the person's work for their return. Signing out or losing access clears it.
useSession.subscribe(({ token, ended }, before) => {
  // Signing out of an expired sign-in ends it twice: first by the 401, then as left.
  if (token === before.token ? ended === before.ended : !before.token) return;
  useQueue.setState({ items: [] });
  dropStoredCache().catch(reportFailure);
  if (before.person && !token && (ended === 'left' || ended === 'revoked'))
    clearOwnWork(before.person.id).catch(reportFailure);
});

export const hasUnsentWork = () => useQueue.getState().items.length > 0 || hasTypedText();

function sendWaiting() {
  if (useQueue.getState().items.some((item) => !item.refusal)) sendQueue().catch(reportFailure);
}

function followOtherTabs({ key }: StorageEvent) {
  if (key === 'laeretid.session') void useSession.persist.rehydrate();
  else if (key?.includes('.queue.')) void showQueue();
}

/** Loads what the device holds for the person and keeps sending their queue. True once it is loaded. */
export function useOwnDevice(personId: string) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([loadTypedText(personId), showQueue(), restoreCache(personId)])
      .catch(reportFailure)
      .then(() => setReady(true))
      .then(sendWaiting);
    const timer = setInterval(sendWaiting, 30_000);
    const stopWatching = onConnectionChange(sendWaiting);
    const foreground = AppState.addEventListener('change', sendWaiting);
    if (Platform.OS === 'web') addEventListener('storage', followOtherTabs);
    return () => {
      clearInterval(timer);
      stopWatching();
      foreground.remove();
      if (Platform.OS === 'web') removeEventListener('storage', followOtherTabs);
    };
  }, [personId]);
  return ready;
}
