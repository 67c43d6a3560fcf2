import { del, delMany, get, keys, set } from 'idb-keyval';
import type { PickedFile } from '../files';

/** Stores the bytes themselves, since a picked file is only a reference to one that may be moved. */
export const holdFile = async (personId: string, id: string, { blob }: PickedFile) =>
  set(`${personId}/${id}`, await blob?.arrayBuffer());

export async function heldFile(personId: string, id: string): Promise<Pick<PickedFile, 'uri' | 'blob'> | undefined> {
  const bytes = await get<ArrayBuffer>(`${personId}/${id}`);
  return bytes && { uri: '', blob: new Blob([bytes]) };
}

export const dropHeldFile = (personId: string, id: string) => del(`${personId}/${id}`);

export const dropHeldFiles = async (personId: string) =>
  delMany((await keys<string>()).filter((key) => key.startsWith(`${personId}/`)));
