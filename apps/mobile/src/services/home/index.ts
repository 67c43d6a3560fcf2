import { homeApi } from '@laeretid/domain';
import { useRead } from '../api';

const POLL_MS = 60_000;

export const useHome = () => useRead(homeApi.get, {}, { refetchInterval: POLL_MS });

export const useUnread = () => useRead(homeApi.unread, {}, { refetchInterval: POLL_MS, staleTime: POLL_MS / 4 });
