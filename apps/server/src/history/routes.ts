import { historyApi } from '@laeretid/domain';
import { reads, type Route } from '../core';
import { listHistory } from './queries';

export const historyRoutes: Route[] = [reads(historyApi.list, (context, { query }) => listHistory(context, query))];
