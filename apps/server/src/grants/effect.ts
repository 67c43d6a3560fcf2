import { oreToNok, sumOf, type GrantEffect } from '@laeretid/domain';
import type { Change } from '../core';
import { hasDifference } from './present';
import { loadPeriodsOf } from './sync';
import type { GrantPeriodRow } from './tables';

const expectedAmounts = (periods: GrantPeriodRow[]) =>
  new Map(periods.filter(({ status }) => status === 'expected').map(({ id, amountOre }) => [id, amountOre]));

/** Runs `work`, and says what it did to the apprentice's grant periods. */
export async function measureGrantEffect<T>(
  change: Change,
  apprenticeId: string,
  work: () => Promise<T>,
): Promise<{ result: T; effect: GrantEffect }> {
  const before = await loadPeriodsOf(change, [apprenticeId]);
  const result = await work();
  const after = await loadPeriodsOf(change, [apprenticeId]);

  const [was, is] = [expectedAmounts(before), expectedAmounts(after)];
  const beforeOre = sumOf(was.values(), (amount) => amount);
  const afterOre = sumOf(is.values(), (amount) => amount);
  const dueBefore = new Map(before.map(({ id, dueOre }) => [id, dueOre]));
  const effect = {
    added: [...is.keys()].filter((id) => !was.has(id)).length,
    removed: [...was.keys()].filter((id) => !is.has(id)).length,
    changed: [...is].filter(([id, amount]) => was.has(id) && was.get(id) !== amount).length,
    withoutRate: [...is].filter(([id, amount]) => amount === null && was.get(id) !== null).length,
    toSettle: after.filter((period) => hasDifference(period) && dueBefore.get(period.id) !== period.dueOre).length,
    beforeNok: oreToNok(beforeOre),
    afterNok: oreToNok(afterOre),
    differenceNok: oreToNok(afterOre - beforeOre),
  };
  return { result, effect };
}
