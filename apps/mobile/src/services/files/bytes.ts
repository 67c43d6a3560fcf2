import { File } from 'expo-file-system';
import type { Download } from '../device';
import type { PickedFile } from './picking';

export const sizeOf = ({ uri }: Pick<PickedFile, 'uri' | 'blob'>) => new File(uri).size;

export function asFormData({ uri, name, mimeType }: PickedFile): FormData {
  const data = new FormData();
  // React Native streams a part of this shape from the disk.
  data.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return data;
}

/** An address for showing an image that exists in memory only. */
export function imageAddress({ bytes, mimeType }: Download): string {
  const pieces: string[] = [];
  for (let start = 0; start < bytes.byteLength; start += 8192) {
    pieces.push(String.fromCharCode(...new Uint8Array(bytes.slice(start, start + 8192))));
  }
  return `data:${mimeType};base64,${btoa(pieces.join(''))}`;
}

export const releaseImageAddress = (_address: string) => {};
