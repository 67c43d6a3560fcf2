import { filesApi, fileUrlOf } from '@laeretid/domain';
import { handles, newId, notFound, offThread, reads, writeAs, type Route } from '../core';
import { cleanUpload } from './clean';

const upload = handles(filesApi.upload, async (services, { actor }, { file }) => {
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
});

const download = reads(filesApi.get, async ({ see, files }, { id }) => {
  const file = await see('files')
    .select(['files.name', 'files.contentType'])
    .where('files.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...file, bytes: await files.read(id) };
});

export const fileRoutes: Route[] = [offThread(upload), download];
