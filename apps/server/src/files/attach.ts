import { fileIdOf, refuseField } from '@laeretid/domain';
import type { Writing } from '../core';
import type { HolderKind } from './tables';

/** Gives the caller's upload to a record and returns its id. A file that the record already holds is accepted again. */
export async function attachFile(
  { see, db }: Writing,
  url: string,
  holder: { kind: HolderKind; id: string; field: string },
): Promise<string> {
  const id = fileIdOf(url);
  const file = await see('files')
    .select(['files.holderId', 'files.holderKind'])
    .where('files.id', '=', id)
    .executeTakeFirst();
  const heldByAnother = file?.holderId && (file.holderId !== holder.id || file.holderKind !== holder.kind);
  if (!file || heldByAnother) refuseField(holder.field, 'unknown_file');
  await db.updateTable('files').set({ holderKind: holder.kind, holderId: holder.id }).where('id', '=', id).execute();
  return id;
}
