import {
  assertFresh,
  distinctTrades,
  nextUpdatedAt,
  starterTrades,
  withChanges,
  type Office,
  type officesApi,
} from '@laeretid/domain';
import type { Input, Reading, Writing } from '../core';
import { nameColumns } from '../database';

export async function getOffice({ see, settings }: Reading): Promise<Office> {
  const office = await see('offices')
    .innerJoin('organisations', 'organisations.id', 'offices.id')
    .select(['offices.id', 'name', 'orgNumber', 'ownTrades', 'followUpIntervalDays', 'retentionYears', 'updatedAt'])
    .executeTakeFirstOrThrow();
  const ownTrades = JSON.parse(office.ownTrades) as string[];
  return {
    ...office,
    ownTrades,
    trades: distinctTrades([...starterTrades, ...ownTrades]),
    sendsMail: Boolean(settings.mail),
  };
}

export async function updateOffice(
  context: Writing,
  changes: Input<typeof officesApi.update>['body'],
): Promise<Office> {
  const { db, now } = context;
  const office = await getOffice(context);
  assertFresh(office, changes.updatedAt);
  const { name, ownTrades, followUpIntervalDays, retentionYears } = withChanges(office, changes);
  await db
    .updateTable('organisations')
    .set({ ...nameColumns(name), updatedAt: nextUpdatedAt(office, now) })
    .where('id', '=', office.id)
    .execute();
  await db
    .updateTable('offices')
    .set({ ownTrades: JSON.stringify(distinctTrades(ownTrades)), followUpIntervalDays, retentionYears })
    .where('id', '=', office.id)
    .execute();
  return getOffice(context);
}
