import { startOfMonth, type IsoDate } from '../dates';
import { refuseAny, refuseField } from '../problems';
import { assertContractOpen } from './lifecycle';
import type { Contract, ContractEdit } from './schemas';
import { contractDateProblems, percentageOn, type DatedPercentage } from './terms';

/** `record` with each field that `changes` sets. A field that is left out or undefined stays. */
export function withChanges<T extends object>(record: T, changes: Partial<T>): T {
  return { ...record, ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)) };
}

/** The first of the month from which an edit's new percentage applies. Null when it corrects the whole contract. */
export function percentageStart({ startDate, status }: Contract, chosen: IsoDate | null | undefined): IsoDate | null {
  const from = chosen && startOfMonth(chosen);
  return from && from > startDate && status !== 'draft' ? from : null;
}

function changedPercentages(before: Contract, after: Contract, chosen?: IsoDate | null): DatedPercentage[] {
  const { positionPct, endDate } = after;
  if (positionPct === before.positionPct) return before.percentages;
  const from = percentageStart(after, chosen);
  if (!from) return [{ from: null, positionPct }];
  if (from > endDate) refuseField('positionPctFrom', 'after_contract_end', { date: endDate });
  const earlier = before.percentages.filter((entry) => entry.from === null || entry.from < from);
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
  return { ...after, percentages: changedPercentages(contract, after, positionPctFrom) };
}
