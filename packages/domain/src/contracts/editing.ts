import { startOfMonth, type IsoDate } from '../dates';
import { refuseAny, refuseField } from '../problems';
import { assertContractOpen } from './lifecycle';
import type { Contract, ContractEdit } from './schemas';
import { contractDateProblems, percentageOn, type DatedPercentage } from './terms';

/** `record` with each field that `changes` sets. A field that is left out or undefined stays. */
export function withChanges<T extends object>(record: T, changes: Partial<T>): T {
  return { ...record, ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)) };
}

function changedPercentages(contract: Contract, positionPct: number, fromDate?: IsoDate | null): DatedPercentage[] {
  if (positionPct === contract.positionPct) return contract.percentages;
  const from = fromDate && startOfMonth(fromDate);
  if (!from || from <= contract.startDate || contract.status === 'draft') return [{ from: null, positionPct }];
  if (from > contract.endDate) refuseField('positionPctFrom', 'after_contract_end', { date: contract.endDate });
  const earlier = contract.percentages.filter((entry) => entry.from === null || entry.from < from);
  return percentageOn(earlier, from) === positionPct ? earlier : [...earlier, { from, positionPct }];
}

function assertAllowedAfterActivation(before: Contract, after: Contract): void {
  for (const field of ['companyId', 'apprenticeId'] as const) {
    if (after[field] !== before[field]) refuseField(field, 'parties_fixed');
  }
  // Moving one of these later would quietly drop evaluations or money.
  for (const field of ['evaluationsHandledUntil', 'grantsClaimedUntil'] as const) {
    if ((after[field] ?? '') > (before[field] ?? '')) refuseField(field, 'only_earlier');
  }
}

/** The contract as an edit leaves it. Whether the start date may still move depends on other records. */
export function edited(contract: Contract, { positionPctFrom, updatedAt: _, ...changes }: ContractEdit): Contract {
  assertContractOpen(contract);
  const after = withChanges(contract, changes);
  if (contract.status !== 'draft') assertAllowedAfterActivation(contract, after);
  refuseAny(contractDateProblems(after));
  return { ...after, percentages: changedPercentages(contract, after.positionPct, positionPctFrom) };
}
