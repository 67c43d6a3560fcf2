import type { Phrase } from '../language';

export const contractStatuses = ['draft', 'active', 'suspended', 'cancelled', 'completed'] as const;
export type ContractStatus = (typeof contractStatuses)[number];

/** A suspended contract is still running. An apprentice has at most one running contract. */
export const runningStatuses: readonly ContractStatus[] = ['active', 'suspended'];

export const isRunning = (status: ContractStatus): boolean => runningStatuses.includes(status);
export const hasEnded = (status: ContractStatus): boolean => status === 'cancelled' || status === 'completed';

export const contractStatusWords: Record<ContractStatus, Phrase> = {
  draft: { en: 'Draft', nb: 'Utkast' },
  active: { en: 'Active', nb: 'Aktiv' },
  suspended: { en: 'Suspended', nb: 'I avbrudd' },
  cancelled: { en: 'Cancelled', nb: 'Hevet' },
  completed: { en: 'Completed', nb: 'Fullført' },
};
