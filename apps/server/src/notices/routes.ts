import { noticesApi, type NoticeKind } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { fetchPage } from '../database';

export const noticeRoutes: Route[] = [
  reads(noticesApi.list, ({ see }, { query }) => {
    const notices = see('notices')
      .leftJoin('contracts', 'contracts.id', 'notices.contractId')
      .leftJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
      .select(['notices.id', 'kind', 'recordId', 'apprentice.name as apprenticeName', 'notices.createdAt', 'readAt']);
    return fetchPage(notices, { by: { 'notices.id': 'id' }, direction: 'desc' }, query, (notice) => notice);
  }),
  writes(noticesApi.markRead, async ({ db, see, now }, { body }) => {
    const unread = see('notices').select('notices.id').where('notices.readAt', 'is', null);
    await db
      .updateTable('notices')
      .set({ readAt: now })
      .where('id', 'in', body.id ? unread.where('notices.id', '=', body.id) : unread)
      .execute();
    return {};
  }),
  reads(noticesApi.settings, async ({ see, actor }) => {
    const { mutedNotices } = await see('persons')
      .select('mutedNotices')
      .where('persons.id', '=', actor.id)
      .executeTakeFirstOrThrow();
    return { muted: JSON.parse(mutedNotices) as NoticeKind[] };
  }),
  writes(noticesApi.saveSettings, async ({ db, actor }, { body }) => {
    const muted = [...new Set(body.muted)];
    await db
      .updateTable('persons')
      .set({ mutedNotices: JSON.stringify(muted) })
      .where('id', '=', actor.id)
      .execute();
    return { muted };
  }),
];
