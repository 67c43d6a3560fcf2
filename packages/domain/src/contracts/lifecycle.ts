import { addDays, earlierOf, laterOf, type IsoDate } from '../dates';
import { refuse, refuseAny, refuseField } from '../problems';
import type { Contract } from './schemas';
import { hasEnded, type ContractStatus } from './status';
import { contractDateProblems, daysAway } from './terms';

const allowedFrom = {
  activate: ['draft'],
  suspend: ['active'],
  resume: ['suspended'],
  cancel: ['draft', 'active', 'suspended'],
  complete: ['active'],
  change_company: ['active', 'suspended'],
  discard: ['draft'],
} satisfies Record<string, ContractStatus[]>;

export type ContractAction = keyof typeof allowedFrom;

export const allowsContractAction = (status: ContractStatus, action: ContractAction): boolean =>
  allowedFrom[action].some((from) => from === status);

export function assertContractOpen(contract: { status: ContractStatus }): void {
  if (hasEnded(contract.status)) refuse('contract_read_only');
}

/** Notes and evaluation text need a contract that has not ended, and an apprentice who has not been erased. */
export const contractTakesText = ({ status, apprenticeDeleted }: Pick<Contract, 'status' | 'apprenticeDeleted'>) =>
  !hasEnded(status) && !apprenticeDeleted;

export function assertContractTakesText(contract: Pick<Contract, 'status' | 'apprenticeDeleted'>): void {
  assertContractOpen(contract);
  if (!contractTakesText(contract)) refuse('apprentice_deleted');
}

export function assertContractAllows(contract: Contract, action: ContractAction): void {
  assertContractOpen(contract);
  if (!allowsContractAction(contract.status, action)) refuse(`cannot_${action}`);
}

/** The day of an action on a contract or a grant: today unless given, and never in the future. */
export function dayOfAction(date: IsoDate | null | undefined, today: IsoDate): IsoDate {
  if (date && date > today) refuseField('date', 'date_in_future');
  return date ?? today;
}

/** An action's day, which is today unless given. */
export interface Dated {
  date?: IsoDate | null;
}

// Each function below gives the contract as the action leaves it, or refuses.

export function activated(contract: Contract, now: string): Contract {
  assertContractAllows(contract, 'activate');
  return { ...contract, status: 'active', activatedAt: now };
}

export function suspended(contract: Contract, { date }: Dated, today: IsoDate): Contract {
  assertContractAllows(contract, 'suspend');
  const firstDayAway = dayOfAction(date, today);
  const lastReturn = contract.breaks.at(-1)?.firstDayBack;
  if (lastReturn && firstDayAway < lastReturn) refuseField('date', 'before_last_return', { date: lastReturn });
  assertNotBeforeStart(contract, firstDayAway, today);
  return {
    ...contract,
    status: 'suspended',
    breaks: [...contract.breaks, { firstDayAway, firstDayBack: null, movesDueDates: false }],
  };
}

export interface Resumption extends Dated {
  extendEndDate?: boolean;
  moveDueDates?: boolean;
}

export function resumed(contract: Contract, resumption: Resumption, today: IsoDate): Contract {
  assertContractAllows(contract, 'resume');
  const { firstDayAway } = contract.breaks.at(-1) ?? refuse('cannot_resume');
  const firstDayBack = dayOfAction(resumption.date, today);
  if (firstDayBack < firstDayAway) refuseField('date', 'before_first_day_away', { date: firstDayAway });
  // Days before the start are not time away from this contract.
  const countsFrom = laterOf(firstDayAway, earlierOf(contract.startDate, firstDayBack));
  const ended = { firstDayAway: countsFrom, firstDayBack, movesDueDates: resumption.moveDueDates ?? false };
  const endDate = resumption.extendEndDate ? addDays(contract.endDate, daysAway(ended)) : contract.endDate;
  refuseAny(contractDateProblems({ ...contract, endDate }));
  return { ...contract, status: 'active', endDate, breaks: [...contract.breaks.slice(0, -1), ended] };
}

// A contract that has not begun can only be given a date before its start, since no date lies in the future.
function assertNotBeforeStart({ startDate }: Contract, day: IsoDate, today: IsoDate): void {
  if (day < startDate && startDate <= today) refuseField('date', 'before_contract_start', { date: startDate });
}

export function cancelled(contract: Contract, { date, reason }: Dated & { reason: string }, today: IsoDate): Contract {
  assertContractAllows(contract, 'cancel');
  const day = dayOfAction(date, today);
  // The eve of the start is allowed: the apprentice never turned up.
  assertNotBeforeStart(contract, addDays(day, 1), today);
  return { ...contract, status: 'cancelled', cancelReason: reason, lastDay: earlierOf(day, contract.endDate) };
}

export function completed(contract: Contract, { date }: Dated, today: IsoDate): Contract {
  assertContractAllows(contract, 'complete');
  const day = dayOfAction(date, today);
  assertNotBeforeStart(contract, day, today);
  return { ...contract, status: 'completed', lastDay: earlierOf(day, contract.endDate) };
}
