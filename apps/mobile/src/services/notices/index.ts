import { noticesApi, type NoticeKind } from '@laeretid/domain';
import { listSource, send, usePagedList, useRead } from '../api';

export const useNotices = () => usePagedList(listSource(noticesApi.list));

/** Without an id, all of them. */
export const markNoticesRead = (id?: string) => send(noticesApi.markRead, { body: { id } });

export const useNoticeSettings = () => useRead(noticesApi.settings);

export const muteNotices = (muted: NoticeKind[]) => send(noticesApi.saveSettings, { body: { muted } });
