import { attentionApi, contractsApi, type AttentionGroup, type EndpointInput } from '@laeretid/domain';
import { listSource, usePagedList, useRead } from '../api';

export type ContractQuery = EndpointInput<typeof contractsApi.list>['query'];

export const searchContracts = (query?: ContractQuery) => listSource(contractsApi.list, { query });
export const useContracts = (query?: ContractQuery) => usePagedList(searchContracts(query));
export const useContract = (id: string | undefined) => useRead(contractsApi.get, { id: id ?? '' }, { enabled: !!id });

export const useAttention = () => useRead(attentionApi.overview);
export const useAttentionGroup = (group: AttentionGroup) =>
  usePagedList(listSource(attentionApi.list, { query: { group } }), { keepPrevious: false });
