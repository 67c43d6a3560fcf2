import type { Download } from '../device';
import type { PickedFile } from './picking';

export const sizeOf = ({ blob }: Pick<PickedFile, 'uri' | 'blob'>) => blob?.size ?? 0;

export function asFormData({ blob, name }: PickedFile): FormData {
  const data = new FormData();
  if (blob) data.append('file', blob, name);
  return data;
}

export const imageAddress = ({ bytes, mimeType }: Download) =>
  URL.createObjectURL(new Blob([bytes], { type: mimeType }));

export const releaseImageAddress = (address: string) => URL.revokeObjectURL(address);
