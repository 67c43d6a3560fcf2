import {
  limits,
  Refusal,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  type ProblemCode,
} from '@laeretid/domain';
import { ApiFailure, requestEndpoint } from '../api';
import { asFormData } from './bytes';
import type { PickedFile } from './picking';

// Ten megabytes take this long on a poor signal.
const UPLOAD_MS = 10 * 60_000;

type Options = { onProgress?: (share: number) => void; signal?: AbortSignal };

/** Sends a picked file to an endpoint that takes one. */
export async function uploadTo<E extends Endpoint & { upload: true }>(
  endpoint: E,
  input: EndpointInput<E>,
  file: PickedFile,
  { onProgress, signal }: Options = {},
): Promise<EndpointReply<E>> {
  if (file.size > limits.fileBytes) throw new ApiFailure('refused', new Refusal('file_too_large').toReply());
  const { data } = await requestEndpoint<EndpointReply<E>>(endpoint, input, {
    data: asFormData(file),
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data;
}

/** What can be told before uploading. The server judges the content, so a file of unknown type is let through. */
export function attachmentProblem({ size, mimeType }: PickedFile): ProblemCode | undefined {
  if (size > limits.fileBytes) return 'file_too_large';
  if (size === 0 || !/^(image\/(?!svg)|application\/(pdf|octet-stream)$)/.test(mimeType)) return 'file_type_refused';
}
