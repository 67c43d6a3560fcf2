import { edited, handoverFields, refuseField, type HandoverDate, type HandoverMove } from '@laeretid/domain';
import { contractRuns } from '../contracts/conditions';
import { contractsWithNames, loadContracts } from '../contracts/queries';
import { saveContract } from '../contracts/store';
import type { Reading, Writing } from '../core';

export async function listHandoverDates({ see }: Reading): Promise<HandoverDate[]> {
  const dates: HandoverDate[] = [];
  for (const field of handoverFields) {
    const groups = await see('contracts')
      .select((eb) => [eb.ref(field).$notNull().as('date'), eb.fn.countAll<number>().as('contracts')])
      .where(contractRuns)
      .where(field, 'is not', null)
      .groupBy(field)
      .orderBy(field, 'desc')
      .execute();
    dates.push(...groups.map((group) => ({ field, ...group })));
  }
  return dates;
}

/** The same edit as the contract form's, on each contract. */
export async function moveHandoverDate(context: Writing, { field, from, to = null }: HandoverMove): Promise<number> {
  if (to !== null && to >= from) refuseField('to', 'only_earlier');
  const contracts = await loadContracts(
    context,
    contractsWithNames(context).where(contractRuns).where(`contracts.${field}`, '=', from),
  );
  for (const before of contracts) {
    const after = edited(before, { updatedAt: before.updatedAt, [field]: to });
    await saveContract(context, before, after, { action: 'contract_edited' });
  }
  return contracts.length;
}
