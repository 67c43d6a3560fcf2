import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '../files';

// The path is worked out anew each time, because iOS moves the document directory when the app is updated.
const folderOf = (personId: string) => new Directory(Paths.document, 'queue', personId);
const fileOf = (personId: string, id: string) => new File(folderOf(personId), id);

export async function holdFile(personId: string, id: string, { uri }: PickedFile) {
  folderOf(personId).create({ intermediates: true, idempotent: true });
  await dropHeldFile(personId, id);
  await new File(uri).copy(fileOf(personId, id));
}

export async function heldFile(personId: string, id: string): Promise<Pick<PickedFile, 'uri' | 'blob'> | undefined> {
  const file = fileOf(personId, id);
  return file.exists ? { uri: file.uri } : undefined;
}

export async function dropHeldFile(personId: string, id: string) {
  const file = fileOf(personId, id);
  if (file.exists) file.delete();
}

export async function dropHeldFiles(personId: string) {
  const folder = folderOf(personId);
  if (folder.exists) folder.delete();
}
