import { homeApi } from '@laeretid/domain';
import { reads, type Route } from '../core';
import { officeCounters, unreadCounters } from './counters';
import { ownContracts } from './own-contracts';

export const homeRoutes: Route[] = [
  reads(homeApi.get, async (context) =>
    context.actor.role === 'admin'
      ? { view: 'office' as const, ...(await officeCounters(context)), ...(await unreadCounters(context)) }
      : { view: 'own' as const, contracts: await ownContracts(context), ...(await unreadCounters(context)) },
  ),
  reads(homeApi.unread, unreadCounters),
];
