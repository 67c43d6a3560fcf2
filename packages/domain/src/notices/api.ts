import { z } from 'zod';
import { defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import { noticeKindNames } from './catalogue';

const noticeKind = z.enum(noticeKindNames);

const noticeSchema = z.object({
  id: z.string(),
  kind: noticeKind,
  recordId: z.string(),
  /** The apprentice on the contract that the notice is about, if it is about one. */
  apprenticeName: z.string().nullable(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});

const noticeSettings = z.object({ /** The kinds that are not sent by e-mail. */ muted: z.array(noticeKind).max(100) });

export const noticesApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/notices',
    summary: "The caller's notices, newest first",
    roles,
    query: pageQuery,
    response: pageOf(noticeSchema),
  },
  markRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark one notice as read, or all of them',
    roles,
    body: z.object({ id: fields.id.optional() }),
    response: fields.nothing,
  },
  settings: {
    method: 'GET',
    path: '/me/notice-settings',
    summary: "The caller's e-mail settings",
    roles,
    response: noticeSettings,
  },
  saveSettings: {
    method: 'POST',
    path: '/me/notice-settings',
    summary: 'Choose which notices also come by e-mail',
    roles,
    body: noticeSettings,
    response: noticeSettings,
  },
});
