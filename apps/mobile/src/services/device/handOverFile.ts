import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Download = { name: string; mimeType: string; bytes: ArrayBuffer };

/** Offers the file in the share sheet, from which it can be opened or saved. */
export async function handOverFile({ name, mimeType, bytes }: Download) {
  const file = new File(downloads(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

/** Removes the copies that sharing left on the phone. */
export function forgetHandedFiles() {
  const folder = downloads();
  if (folder.exists) folder.delete();
}

const downloads = () => new Directory(Paths.cache, 'downloads');
