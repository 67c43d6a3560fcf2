import { hasEnded, keepUntil, laterOf, type IsoDate } from '@laeretid/domain';
import type { Reading } from '../core';
import { countRows } from '../database';
import type { Erasable } from './erase';
import type { Tally } from './tally';

export async function retentionYearsOf({ see }: Reading): Promise<number> {
  return (await see('offices').select('retentionYears').executeTakeFirstOrThrow()).retentionYears;
}

export const contractsWithLastPayment = ({ see }: Reading) =>
  see('contracts').select((eb) =>
    eb
      .selectFrom('grantPeriods')
      .select((periods) => periods.fn.max('grantPeriods.paidAt').as('paidAt'))
      .whereRef('grantPeriods.contractId', '=', 'contracts.id')
      .as('lastPayment'),
  );

/** Counts what stays of an erased person, and returns the day until which their contracts are kept. */
export async function countKept(
  context: Reading,
  person: Erasable,
  years: number,
  tally: Tally,
): Promise<IsoDate | null> {
  const { see } = context;
  tally.add('kept', 'activity', 1);
  if (person.role !== 'apprentice') {
    tally.add('kept', 'authorship', await countRows(see('notes').where('notes.authorId', '=', person.id)));
    tally.add('kept', 'authorship', await countRows(see('evaluations').where('submittedBy', '=', person.id)));
    return null;
  }

  const contracts = await contractsWithLastPayment(context)
    .select(['contracts.id', 'contracts.status', 'lastDay', 'endDate'])
    .where('apprenticeId', '=', person.id)
    .execute();
  if (contracts.length === 0) return null;
  const ids = contracts.map(({ id }) => id);
  tally.add('kept', 'contracts', contracts.length);
  tally.add('kept', 'scans', await countRows(see('files').where('holderId', 'in', ids)));
  tally.add('kept', 'evaluation_dates', await countRows(see('evaluations').where('contractId', 'in', ids)));
  tally.add('kept', 'grants', await countRows(see('grantPeriods').where('contractId', 'in', ids)));
  if (!contracts.every(({ status }) => hasEnded(status))) return null;
  return contracts
    .map(({ lastDay, endDate, lastPayment }) => keepUntil(lastDay ?? endDate, lastPayment, years))
    .reduce(laterOf);
}
