import { historyApi } from '@laeretid/domain';
import { listSource, usePagedList } from '../api';

export type HistorySubject = { contractId: string } | { personId: string };

export const useHistory = (subject: HistorySubject) =>
  usePagedList(listSource(historyApi.list, { query: { ...subject, limit: 10 } }), { keepPrevious: false });
