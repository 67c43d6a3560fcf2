// A rate reaches every period of its scheme, so it is applied in SQL to the days and percentages that the planner
// stored. A property test holds the result equal to the planner's.
import {
  changesBetween,
  nokToOre,
  oreToNok,
  sumOf,
  yearMonthOf,
  type DatedRate,
  type RateEffect,
} from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import type { Reading, Writing } from '../core';
import { recordHistory } from '../history/record';
import { nokOrNull } from './present';

export interface RateChange {
  /** The office's rates once the change is made. */
  rates: DatedRate[];
  /** The rate as it was and as it becomes. */
  touched: DatedRate[];
}

const followsContract = sql<SqlBool>`(status = 'expected' or uncovered is not null)`;

function pricing({ see, actor }: Reading, { rates, touched }: RateChange, scheme: string) {
  const latestFirst = rates
    .filter((rate) => rate.scheme === scheme)
    .sort((a, b) => (a.validFrom < b.validFrom ? 1 : -1));
  const steps = latestFirst.map(
    ({ validFrom, monthlyAmountNok }) =>
      sql`when "periodStart" >= ${validFrom} then ${sql.lit(nokToOre(monthlyAmountNok))}`,
  );
  const rate = sql<
    number | null
  >`cast(${steps.length > 0 ? sql`case ${sql.join(steps, sql` `)} end` : sql`null`} as bigint)`;
  const amount = sql<number | null>`case when "dueDays" = 0 then 0
    else (2 * ${rate} * "duePct" * "dueDays" + 100 * "monthDays") / (200 * "monthDays") end`;
  const [firstMonth = ''] = touched.map(({ validFrom }) => yearMonthOf(validFrom)).sort();
  const isStale = sql<SqlBool>`"officeId" = ${actor.officeId} and month >= ${firstMonth}
    and "contractId" in ${see('contracts').select('contracts.id').where('contracts.scheme', '=', scheme)}
    and coalesce("dueRateOre", -1) <> coalesce(${rate}, -1)`;
  return { rate, amount, isStale };
}

const schemesOf = ({ touched }: RateChange) => [...new Set(touched.map(({ scheme }) => scheme))];

async function effectsByContract(context: Reading, change: RateChange) {
  const effects = schemesOf(change).map((scheme) => {
    const { amount, isStale } = pricing(context, change, scheme);
    const expected = sql`filter (where status = 'expected')`;
    return context
      .see('grantPeriods')
      .where(isStale)
      .where(sql<SqlBool>`coalesce("dueOre", -1) <> coalesce(${amount}, -1)`)
      .groupBy('contractId')
      .select([
        'contractId',
        sql<string>`min("periodStart")`.as('from'),
        sql<string>`max("periodEnd")`.as('to'),
        sql<number>`count(*) ${expected}`.as('changed'),
        sql<number>`count(${amount}) ${expected}`.as('priced'),
        sql<number | null>`sum("amountOre") ${expected}`.as('beforeOre'),
        sql<number | null>`sum(${amount}) ${expected}`.as('afterOre'),
        sql<number>`count(*) filter (where status in ('claimed', 'paid')
          and coalesce(${amount}, -1) <> coalesce("settledOre", "amountOre"))`.as('toSettle'),
      ])
      .execute();
  });
  return (await Promise.all(effects)).flat();
}

export async function measureRateChange(context: Reading, change: RateChange): Promise<RateEffect> {
  const effects = await effectsByContract(context, change);
  const total = (name: 'changed' | 'priced' | 'beforeOre' | 'afterOre' | 'toSettle') =>
    sumOf(effects, (effect) => effect[name]);
  return {
    changed: total('changed'),
    beforeNok: oreToNok(total('beforeOre')),
    afterNok: oreToNok(total('afterOre')),
    differenceNok: oreToNok(total('afterOre') - total('beforeOre')),
    withoutRate: total('changed') - total('priced'),
    toSettle: total('toSettle'),
  };
}

export async function applyRateChange(context: Writing, change: RateChange): Promise<void> {
  const effects = await effectsByContract(context, change);
  for (const scheme of schemesOf(change)) {
    const { rate, amount, isStale } = pricing(context, change, scheme);
    const stale = context.db.updateTable('grantPeriods').where(isStale).set({ dueRateOre: rate, dueOre: amount });
    await stale.where(followsContract).set({ rateOre: rate, amountOre: amount }).execute();
    await stale.execute();
  }
  await recordHistory(
    context,
    effects.map(({ contractId, from, to, beforeOre, afterOre }) => ({
      action: 'grant_rate_changed',
      contractId,
      changes: changesBetween(
        { grantAmount: nokOrNull(beforeOre) },
        { grantFrom: from, grantTo: to, grantAmount: nokOrNull(afterOre) },
      ),
    })),
  );
}
