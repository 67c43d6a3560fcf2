import { fileUrlOf } from '@laeretid/domain';
import type { Actor } from '../access';
import { newId, notFound, writeAs, type FileReply, type NamedBytes, type Reading, type Services } from '../core';
import { cleanUpload } from './clean';

export async function uploadFile(services: Services, actor: Actor, file: NamedBytes): Promise<{ url: string }> {
  const { name, contentType, bytes } = await cleanUpload(file);
  const id = newId({ msecs: services.clock().getTime() });
  try {
    // The bytes come first, so that no row ever names a file that is not there.
    await services.files.write(id, bytes);
    await writeAs(services, actor, ({ db, officeId, now }) =>
      db
        .insertInto('files')
        .values({ id, officeId, uploaderId: actor.id, name, contentType, size: bytes.length, createdAt: now })
        .execute(),
    );
  } catch (error) {
    await services.files.remove(id);
    throw error;
  }
  return { url: fileUrlOf(id) };
}

export async function downloadFile({ see, files }: Reading, id: string): Promise<FileReply> {
  const file = await see('files')
    .select(['files.name', 'files.contentType'])
    .where('files.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...file, bytes: await files.read(id) };
}
