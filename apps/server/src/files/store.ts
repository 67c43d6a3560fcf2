import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface FileStore {
  /** Resolves once the bytes are on disk. */
  write(id: string, bytes: Uint8Array): Promise<void>;
  read(id: string): Promise<Uint8Array>;
  /** Succeeds also when the file is already gone. */
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}

export async function diskFileStore(dataDir: string): Promise<FileStore> {
  const folder = join(dataDir, 'files');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    write: (id, bytes) => writeFile(join(folder, id), bytes, { mode: 0o600, flush: true }),
    read: (id) => readFile(join(folder, id)),
    remove: (id) => rm(join(folder, id), { force: true }),
    ids: () => readdir(folder),
  };
}
