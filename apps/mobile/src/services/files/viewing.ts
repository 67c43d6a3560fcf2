import { fileIdOf, filesApi } from '@laeretid/domain';
import { useQuery } from '@tanstack/react-query';
import { downloadFile, queryClient, type Loadable } from '../api';
import type { Download } from '../device';
import { imageAddress, releaseImageAddress } from './bytes';

/** `image` is the address to draw it from, unless it is a PDF. */
export type Attachment = Download & { image?: string };

const KEY = 'attachment';

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const image = type === 'removed' && query.queryKey[0] === KEY && (query.state.data as Attachment | undefined)?.image;
  if (image) releaseImageAddress(image);
});

/** Held in memory only, so that no attachment stays on the device after signing out. */
export function useAttachment(url: string): Loadable<Attachment> {
  return useQuery({
    queryKey: [KEY, url],
    queryFn: async ({ signal }): Promise<Attachment> => {
      const file = await downloadFile(filesApi.get, { id: fileIdOf(url) }, signal);
      return { ...file, image: file.mimeType.startsWith('image/') ? imageAddress(file) : undefined };
    },
    staleTime: 'static',
    gcTime: 5 * 60_000,
  });
}
