import { contractPreviewsApi, type Contract, type ContractPreview, type Endpoint } from '@laeretid/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestEndpoint } from '../api/call';

export type ContractChange = keyof typeof contractPreviewsApi;

/** What a change would do, once the typed values are valid. A preview is never cached: an old one would mislead. */
export function useContractPreview(
  change: ContractChange,
  { id, updatedAt }: Contract,
  typed: unknown,
  { paused }: { paused: boolean },
) {
  const endpoint: Endpoint = contractPreviewsApi[change];
  const parsed = endpoint.body?.safeParse(typed);
  const isValid = parsed?.success ?? true;
  const input = { id, body: parsed?.data };
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: [endpoint.path, input, updatedAt],
    queryFn: async ({ signal }) => (await requestEndpoint<ContractPreview>(endpoint, input, { signal })).data,
    enabled: isValid && !paused,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    gcTime: 0,
  });
  return { isValid, preview: data, error, isOutdated: isPlaceholderData, refetch };
}
