import { noticesApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { listNotices, markNoticesRead } from './inbox';
import { mutedNoticesOf, muteNotices } from './muting';

export const noticeRoutes: Route[] = [
  reads(noticesApi.list, (context, { query }) => listNotices(context, query)),
  writes(noticesApi.markRead, (context, { body }) => markNoticesRead(context, body.id).then(() => ({}))),
  reads(noticesApi.settings, async (context) => ({ muted: await mutedNoticesOf(context, context.actor.id) })),
  writes(noticesApi.saveSettings, async (context, { body }) => ({ muted: await muteNotices(context, body.muted) })),
];
