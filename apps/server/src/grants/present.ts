import { describeRejection, oreToNok, type GrantPeriod, type Nok, type Ore } from '@laeretid/domain';
import type { See } from '../access';
import type { GrantPeriodRow } from './tables';

export const nokOrNull = (ore: Ore | null): Nok | null => (ore === null ? null : oreToNok(ore));

/** The amount that stands between the office and the county: the claimed one, until a difference is settled. */
const agreedOre = ({ settledOre, amountOre }: GrantPeriodRow) => settledOre ?? amountOre ?? 0;

export const hasDifference = (row: GrantPeriodRow): boolean =>
  (row.status === 'claimed' || row.status === 'paid') && row.dueOre !== agreedOre(row);

export const withNames = (periods: ReturnType<typeof periodsOf>) =>
  periods
    .innerJoin('contracts', 'contracts.id', 'grantPeriods.contractId')
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .selectAll('grantPeriods')
    .select(['contracts.apprenticeId', 'contracts.sortKey', 'company.name as companyName'])
    .select(['apprentice.name as apprenticeName', 'apprentice.status as apprenticeStatus']);

export const periodsOf = ({ see }: { see: See }) => see('grantPeriods');

export type NamedPeriodRow = Awaited<ReturnType<ReturnType<typeof withNames>['execute']>>[number];

export function toPeriod(row: NamedPeriodRow, reopened = false): GrantPeriod {
  const { monthDays, dueOre, settledOre, settledAt } = row;
  return {
    id: row.id,
    contractId: row.contractId,
    apprenticeId: row.apprenticeId,
    apprenticeName: row.apprenticeName,
    apprenticeDeleted: row.apprenticeStatus === 'deleted',
    companyName: row.companyName,
    month: row.month,
    periodStart: row.periodStart,
    periodEnd: row.periodEnd,
    scheme: row.scheme,
    amountNok: nokOrNull(row.amountOre),
    working: { rateNok: nokOrNull(row.rateOre), positionPct: row.positionPct, daysCovered: row.daysCovered, monthDays },
    status: row.status,
    uncovered: row.uncovered,
    rejectReason: describeRejection(row, 'en'),
    claimId: row.claimId,
    claimedAt: row.claimedAt,
    paidAt: row.paidAt,
    receivedNok: nokOrNull(row.receivedOre),
    reopened,
    toSettle: hasDifference(row)
      ? {
          dueNok: nokOrNull(dueOre),
          working: { rateNok: nokOrNull(row.dueRateOre), positionPct: row.duePct, daysCovered: row.dueDays, monthDays },
          differenceNok: dueOre === null ? null : oreToNok(dueOre - agreedOre(row)),
        }
      : null,
    settled:
      settledAt && settledOre !== null
        ? { date: settledAt, amountNok: oreToNok(settledOre), note: row.settleNote }
        : null,
  };
}
