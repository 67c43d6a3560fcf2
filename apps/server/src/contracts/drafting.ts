import {
  assertContractAllows,
  assertContractOpen,
  assertFresh,
  defaultScheme,
  edited,
  hasLostAccess,
  percentageStart,
  refuse,
  refuseField,
  type Contract,
  type ContractEdit,
  type ContractInput,
  type ContractVersion,
} from '@laeretid/domain';
import { visibleCompanies } from '../companies/queries';
import { newId, type Change, type Writing } from '../core';
import { hasStartedEvaluations } from '../evaluations/sync';
import { attachFile } from '../files/attach';
import { hasClaimedGrants } from '../grants/sync';
import { getContract } from './queries';
import { insertContracts, saveContract } from './store';

export function newDraft(
  { officeId, now }: Change,
  input: ContractInput,
  names: Pick<Contract, 'apprenticeName' | 'companyName'>,
): Contract {
  return {
    id: newId(),
    officeId,
    companyId: input.companyId,
    apprenticeId: input.apprenticeId,
    ...names,
    apprenticeDeleted: false,
    trade: input.trade,
    startDate: input.startDate,
    endDate: input.endDate,
    trialEndDate: input.trialEndDate,
    positionPct: input.positionPct,
    percentages: [{ from: null, positionPct: input.positionPct }],
    priorCreditMonths: input.priorCreditMonths ?? 0,
    status: 'draft',
    breaks: [],
    lastDay: null,
    cancelReason: null,
    documentUrl: input.documentUrl ?? null,
    responsibleId: input.responsibleId ?? null,
    scheme: input.scheme ?? defaultScheme,
    county: input.county ?? null,
    grantsClaimedUntil: input.grantsClaimedUntil ?? null,
    evaluationsHandledUntil: input.evaluationsHandledUntil ?? null,
    tradeTestRegisteredOn: input.tradeTestRegisteredOn ?? null,
    activatedAt: null,
    updatedAt: now,
  };
}

/** Refuses a company or an apprentice that is not the office's, or is deleted. */
export async function namesOfParties(
  context: Writing,
  { companyId, apprenticeId }: Pick<Contract, 'companyId' | 'apprenticeId'>,
) {
  const company = await visibleCompanies(context)
    .select('name')
    .where('organisations.id', '=', companyId)
    .executeTakeFirst();
  if (!company) refuseField('companyId', 'not_found');
  const apprentice = await context
    .see('persons')
    .select(['name', 'status'])
    .where('persons.id', '=', apprenticeId)
    .where('persons.role', '=', 'apprentice')
    .executeTakeFirst();
  if (!apprentice) refuseField('apprenticeId', 'not_found');
  if (apprentice.status === 'deleted') refuseField('apprenticeId', 'person_deleted');
  return { companyName: company.name, apprenticeName: apprentice.name };
}

export async function takeReferences(context: Writing, contract: Contract, before?: Contract): Promise<void> {
  const { id, responsibleId, documentUrl } = contract;
  if (responsibleId && responsibleId !== before?.responsibleId) {
    const person = await context
      .see('persons')
      .select(['role', 'status', 'deactivatedAt'])
      .where('persons.id', '=', responsibleId)
      .executeTakeFirst();
    if (person?.role !== 'admin' || hasLostAccess(person)) refuseField('responsibleId', 'not_found');
  }
  if (documentUrl) await attachFile(context, documentUrl, { kind: 'contract', id, field: 'documentUrl' });
}

export async function createContract(context: Writing, input: ContractInput): Promise<Contract> {
  const contract = newDraft(context, input, await namesOfParties(context, input));
  await takeReferences(context, contract);
  await insertContracts(context, [contract]);
  return contract;
}

export async function contractToChange(
  context: Writing,
  id: string,
  { updatedAt }: ContractVersion,
): Promise<Contract> {
  const contract = await getContract(context, id);
  // Reloading would not help, so an ended contract says so before a stale change does.
  assertContractOpen(contract);
  if (updatedAt) assertFresh(contract, updatedAt);
  return contract;
}

const hasNotes = async ({ see }: Writing, id: string): Promise<boolean> =>
  Boolean(await see('notes').select('notes.id').where('notes.contractId', '=', id).limit(1).executeTakeFirst());

export async function updateContract(context: Writing, id: string, edit: ContractEdit): Promise<Contract> {
  const before = await contractToChange(context, id, edit);
  let after = edited(before, edit);
  // The notes would be shown to the other apprentice, and outlast the first one's erasure.
  if (after.apprenticeId !== before.apprenticeId && (await hasNotes(context, id))) {
    refuseField('apprenticeId', 'apprentice_fixed_by_notes');
  }
  if (after.companyId !== before.companyId || after.apprenticeId !== before.apprenticeId) {
    after = { ...after, ...(await namesOfParties(context, after)), apprenticeDeleted: false };
  }
  if (
    after.startDate !== before.startDate &&
    ((await hasStartedEvaluations(context, id)) || (await hasClaimedGrants(context, id)))
  ) {
    refuseField('startDate', 'start_date_fixed');
  }
  await takeReferences(context, after, before);
  const hasNewPercentage = after.positionPct !== before.positionPct;
  return saveContract(context, before, after, {
    action: 'contract_edited',
    facts: { positionPctFrom: hasNewPercentage ? percentageStart(after, edit.positionPctFrom) : null },
  });
}

export async function discardDraft(context: Writing, id: string): Promise<void> {
  const { db } = context;
  assertContractAllows(await getContract(context, id), 'discard');
  if (await hasNotes(context, id)) refuse('draft_has_notes');
  // The daily job clears away files that no record holds.
  await db.updateTable('files').set({ holderKind: null, holderId: null }).where('holderId', '=', id).execute();
  await db.deleteFrom('history').where('contractId', '=', id).execute();
  await db.deleteFrom('contracts').where('id', '=', id).execute();
}
