import {
  deletionApi,
  retentionApi,
  type DeletionApproval,
  type EndpointBody,
  type EndpointInput,
  type PurgeInput,
} from '@laeretid/domain';
import { listSource, saveFile, send, SLOW_CALL_MS, usePagedList, useRead } from '../api';

type Filter = EndpointInput<typeof deletionApi.list>['query'];

const slow = { timeout: SLOW_CALL_MS };

export const useRequests = (query: Filter) => usePagedList(listSource(deletionApi.list, { query }));

export const useRequestsOf = (personId: string) => useRead(deletionApi.list, { query: { personId } });

export const useRequest = (id: string) => useRead(deletionApi.get, { id });

export const useErasurePreview = (id: string, body: DeletionApproval = {}) =>
  useRead(deletionApi.preview, { id, body });

export const requestDeletion = (body: EndpointBody<typeof deletionApi.create>) => send(deletionApi.create, { body });

export const withdrawRequest = (id: string, leaving = false) => send(deletionApi.withdraw, { id }, { leaving });

export const approveRequest = (id: string, body: DeletionApproval) => send(deletionApi.approve, { id, body }, slow);

export const declineRequest = (id: string, body: { reason: string }) => send(deletionApi.decline, { id, body });

export const downloadData = (personId: string) => saveFile(deletionApi.exportPerson, { id: personId });

export const useExpired = (kind: 'contracts' | 'persons') => usePagedList(listSource(retentionApi[kind]));

export const usePurgePreview = (body: PurgeInput) => useRead(retentionApi.preview, { body });

export const purge = (body: PurgeInput) => send(retentionApi.purge, { body }, { ...slow, leaving: true });
