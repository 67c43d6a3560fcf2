import type { PageQuery } from '@laeretid/domain';
import type { Reading, Writing } from '../core';
import { countRows, fetchPage } from '../database';

const unreadNotices = ({ see }: Reading) => see('notices').where('notices.readAt', 'is', null);

export const countUnreadNotices = (context: Reading): Promise<number> => countRows(unreadNotices(context));

export function listNotices({ see }: Reading, query: PageQuery) {
  const notices = see('notices')
    .leftJoin('contracts', 'contracts.id', 'notices.contractId')
    .leftJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .select(['notices.id', 'kind', 'recordId', 'apprentice.name as apprenticeName', 'notices.createdAt', 'readAt']);
  return fetchPage(notices, { by: { 'notices.id': 'id' }, direction: 'desc' }, query, (notice) => notice);
}

/** Without an id, all of the caller's. */
export async function markNoticesRead(context: Writing, id?: string): Promise<void> {
  const unread = unreadNotices(context).select('notices.id');
  await context.db
    .updateTable('notices')
    .set({ readAt: context.now })
    .where('id', 'in', id ? unread.where('notices.id', '=', id) : unread)
    .execute();
}
