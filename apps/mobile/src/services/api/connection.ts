import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { useSession } from './session';

export const isOnline = () => onlineManager.isOnline();

export const onConnectionChange = (listener: (online: boolean) => void) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(onConnectionChange, isOnline);

export function recheckConnection() {
  if (useSession.getState().server) void NetInfo.refresh();
}

function report({ isConnected, isInternetReachable }: NetInfoState) {
  if (isConnected === false || isInternetReachable === false) onlineManager.setOnline(false);
  else if (isInternetReachable) onlineManager.setOnline(true);
}

/** Online means that the office's own server answers. netinfo would otherwise ask Google. */
export function useConnectionWatch() {
  const server = useSession((session) => session.server);

  useEffect(() => {
    if (!server) return;
    NetInfo.configure({
      reachabilityUrl: `${server}/api/health`,
      reachabilityTest: async (response) => response.ok,
      reachabilityShortTimeout: 3_000,
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(report);
  }, [server]);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const watch = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => watch.remove();
  }, []);
}
