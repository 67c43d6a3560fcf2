import {
  activated,
  assertContractAllows,
  cancelled,
  completed,
  refuse,
  resumed,
  successorTerms,
  suspended,
  type CompanyChange,
  type Contract,
  type ContractVersion,
  type Dated,
  type Resumption,
} from '@laeretid/domain';
import type { Writing } from '../core';
import { contractRuns } from './conditions';
import { contractToChange, namesOfParties, newDraft, takeReferences } from './drafting';
import { insertContracts, saveContract } from './store';

export async function activateContract(context: Writing, id: string, input: ContractVersion): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  const after = activated(before, context.now);
  await namesOfParties(context, before);
  const running = await context
    .see('contracts')
    .select('contracts.id')
    .where('contracts.apprenticeId', '=', before.apprenticeId)
    .where(contractRuns)
    .executeTakeFirst();
  if (running) refuse('already_has_active_contract');
  return saveContract(context, before, after, { action: 'contract_activated' });
}

export async function suspendContract(context: Writing, id: string, input: ContractVersion & Dated): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  const after = suspended(before, input, context.today);
  return saveContract(context, before, after, {
    action: 'contract_suspended',
    facts: { firstDayAway: after.breaks.at(-1)?.firstDayAway },
  });
}

export async function resumeContract(
  context: Writing,
  id: string,
  input: ContractVersion & Resumption,
): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  const after = resumed(before, input, context.today);
  return saveContract(context, before, after, {
    action: 'contract_resumed',
    facts: { firstDayBack: after.breaks.at(-1)?.firstDayBack },
  });
}

export async function cancelContract(
  context: Writing,
  id: string,
  input: ContractVersion & Dated & { reason: string },
): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  return saveContract(context, before, cancelled(before, input, context.today), {
    action: 'contract_cancelled',
    reason: input.reason,
  });
}

export async function completeContract(
  context: Writing,
  id: string,
  input: ContractVersion & Dated,
): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  return saveContract(context, before, completed(before, input, context.today), { action: 'contract_completed' });
}

/** Ends the contract and gives the next one, already active. */
export async function changeCompany(
  context: Writing,
  id: string,
  input: ContractVersion & CompanyChange,
): Promise<Contract> {
  const before = await contractToChange(context, id, input);
  assertContractAllows(before, 'change_company');
  const ended = cancelled(before, input, context.today);
  const { percentages, ...terms } = successorTerms(ended, input);
  const draft = newDraft(context, terms, await namesOfParties(context, terms));
  const next = activated({ ...draft, percentages }, context.now);
  await takeReferences(context, next, before);
  await saveContract(context, before, ended, {
    action: 'contract_company_changed',
    facts: { companyId: next.companyId },
    reason: input.reason,
  });
  await insertContracts(context, [next]);
  return next;
}
