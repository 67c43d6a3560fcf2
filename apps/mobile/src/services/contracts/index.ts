import {
  attentionApi,
  contractsApi,
  evaluationsApi,
  type AttentionGroup,
  type Contract,
  type EndpointInput,
} from '@laeretid/domain';
import { listSource, readAhead, usePagedList, useRead } from '../api';

export type ContractQuery = EndpointInput<typeof contractsApi.list>['query'];

export const searchContracts = (query?: ContractQuery) => listSource(contractsApi.list, { query });
export const useContracts = (query?: ContractQuery) => usePagedList(searchContracts(query));
export const useContract = (id: string | undefined) => useRead(contractsApi.get, { id: id ?? '' }, { enabled: !!id });

export const useScheduleOf = ({ id }: Contract) =>
  useRead(evaluationsApi.list, { query: { contractId: id, limit: 500 } });

export const useAttention = () => useRead(attentionApi.overview);
export const useAttentionGroup = (group: AttentionGroup) =>
  usePagedList(listSource(attentionApi.list, { query: { group } }), { keepPrevious: false });

/** What a contact or an apprentice needs to open this contract's page without signal. */
export const fetchAhead = ({ id }: Contract) => readAhead(contractsApi.get, { id });

export * from './changes';
export * from './preview';
