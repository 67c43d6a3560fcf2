import { homeApi } from '@laeretid/domain';
import { visibleCompanies } from '../companies/queries';
import { reads, type Reading, type Route } from '../core';
import { countRows } from '../database';
import { filteredEvaluations } from '../evaluations/queries';
import { countAwaitingClaim } from '../grants/tallies';
import { countUnreadMessages } from '../messages/unread';
import { ownContracts } from './own-contracts';

async function unread(context: Reading) {
  const [unreadMessages, unreadNotices] = await Promise.all([
    countUnreadMessages(context),
    countRows(context.see('notices').where('notices.readAt', 'is', null)),
  ]);
  return { unreadMessages, unreadNotices };
}

async function officeCounters(context: Reading) {
  const { see } = context;
  const [company, apprentice, activeContracts, evaluationsDueSoon, overdueEvaluations, grantPeriodsAwaitingClaim] =
    await Promise.all([
      visibleCompanies(context).select('id').limit(1).executeTakeFirst(),
      see('persons').select('id').where('persons.role', '=', 'apprentice').limit(1).executeTakeFirst(),
      countRows(see('contracts').where('contracts.status', '=', 'active')),
      countRows(filteredEvaluations(context, { due: 'soon' })),
      countRows(filteredEvaluations(context, { due: 'overdue' })),
      countAwaitingClaim(context),
    ]);
  return {
    hasCompanies: Boolean(company),
    hasApprentices: Boolean(apprentice),
    activeContracts,
    evaluationsDueSoon,
    overdueEvaluations,
    grantPeriodsAwaitingClaim,
  };
}

export const homeRoutes: Route[] = [
  reads(homeApi.get, async (context) =>
    context.actor.role === 'admin'
      ? { view: 'office' as const, ...(await officeCounters(context)), ...(await unread(context)) }
      : { view: 'own' as const, contracts: await ownContracts(context), ...(await unread(context)) },
  ),
  reads(homeApi.unread, unread),
];
