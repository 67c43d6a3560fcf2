import type { Catalogue } from '../catalogue';

export const contracts = {
  'contracts.attention.title': 'Needs attention',
  'contracts.attention.nothing': 'Nothing needs attention now.',
  'contracts.attention.showAll': 'Show all {count}',
  'contracts.attention.overdueEvaluations': 'Companies with overdue evaluations',
  'contracts.attention.overdueEvaluations.row': {
    one: '1 evaluation, due {date}',
    other: '{count} evaluations, the oldest due {date}',
  },
  'contracts.attention.endPassed': 'End date passed, still active',
  'contracts.attention.endPassed.row': 'End date {date}',
  'contracts.attention.apprenticeDeleted': 'Running contracts of deleted apprentices',
  'contracts.attention.apprenticeDeleted.row': 'Runs until {date}',
  'contracts.attention.noContact': 'Companies with no contact who can sign in',
  'contracts.attention.noContact.row': { one: '1 apprentice', other: '{count} apprentices' },
  'contracts.attention.unacknowledged': 'Not acknowledged after {unacknowledgedDays} days',
  'contracts.attention.unacknowledged.row': 'Submitted {date}',
  'contracts.attention.trialEnding': 'Trial period ends within {trialEndingDays} days',
  'contracts.attention.trialEnding.row': 'Ends {date}',
  'contracts.attention.tradeTest': 'Registration for the trade test is coming up',
  'contracts.attention.tradeTest.row': 'Register by {date}',
} satisfies Catalogue<'contracts'>;
