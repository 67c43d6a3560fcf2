import type { NoticeKind } from '@laeretid/domain';
import type { Reading, Writing } from '../core';

/** The kinds of notice that a person does not get by e-mail. */
export async function mutedNoticesOf({ see }: Reading, personId: string): Promise<NoticeKind[]> {
  const person = await see('persons').select('mutedNotices').where('id', '=', personId).executeTakeFirstOrThrow();
  return JSON.parse(person.mutedNotices) as NoticeKind[];
}

export async function muteNotices({ db, actor }: Writing, kinds: NoticeKind[]): Promise<NoticeKind[]> {
  const muted = [...new Set(kinds)];
  await db
    .updateTable('persons')
    .set({ mutedNotices: JSON.stringify(muted) })
    .where('id', '=', actor.id)
    .execute();
  return muted;
}
