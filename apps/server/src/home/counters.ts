import { visibleCompanies } from '../companies/queries';
import type { Reading } from '../core';
import { countRows } from '../database';
import { filteredEvaluations } from '../evaluations/queries';
import { countAwaitingClaim } from '../grants/tallies';
import { countUnreadMessages } from '../messages/unread';
import { countUnreadNotices } from '../notices/inbox';

export async function unreadCounters(context: Reading) {
  const [unreadMessages, unreadNotices] = await Promise.all([
    countUnreadMessages(context),
    countUnreadNotices(context),
  ]);
  return { unreadMessages, unreadNotices };
}

export async function officeCounters(context: Reading) {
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
