import { validate, version } from 'uuid';
import type { Change, Services } from '../core';

const GRACE_MS = 2 * 24 * 60 * 60 * 1000;

/** A queued note whose upload is cleared here uploads it again, from its copy on the device. */
export async function clearUnattachedFiles({ db, officeId, now, files, afterCommit }: Change): Promise<void> {
  const cleared = await db
    .deleteFrom('files')
    .where('officeId', '=', officeId)
    .where('holderId', 'is', null)
    .where('createdAt', '<', new Date(Date.parse(now) - GRACE_MS).toISOString())
    .returning('id')
    .execute();
  for (const { id } of cleared) afterCommit(() => files.remove(id));
}

/** An upload's id begins with the time at which it was made. */
const timeOf = (id: string): number => parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** Removes bytes that a crash left with no row. Recent ones may belong to an upload that is under way. */
export async function clearStrayBytes({ database, files, clock }: Services): Promise<void> {
  const before = clock().getTime() - GRACE_MS;
  const old = (await files.ids()).filter((id) => validate(id) && version(id) === 7 && timeOf(id) < before);
  const known = new Set((await database.reader.selectFrom('files').select('id').execute()).map(({ id }) => id));
  // A database that knows no file at all is more likely the wrong database than a reason to empty the folder.
  if (known.size === 0) return;
  for (const id of old) if (!known.has(id)) await files.remove(id);
}
