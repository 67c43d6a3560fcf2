import type { Contract, ContractFilter, Page, PageQuery } from '@laeretid/domain';
import { precompiledLookUp } from '../access';
import { notFound, type Reading } from '../core';
import { containsText, fetchPage, parseJson, type JsonOf } from '../database';
import { presentedContract } from './present';

export const contractsWithNames = ({ see }: Pick<Reading, 'see'>) =>
  see('contracts')
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId');

const lookUpContract = precompiledLookUp((see, id, role) =>
  contractsWithNames({ see }).select(presentedContract[role]).where('contracts.id', '=', id),
);

export async function getContract(context: Reading, id: string): Promise<Contract> {
  return parseJson(((await lookUpContract(context.see, id)) ?? notFound()).contract);
}

export async function loadContracts({ actor }: Reading, contracts: ReturnType<typeof contractsWithNames>) {
  const rows = await contracts.select(presentedContract[actor.role]).execute();
  return rows.map(({ contract }) => parseJson(contract));
}

export function filteredContracts(
  context: Reading,
  { companyId, apprenticeId, status, trade, mine, q }: ContractFilter,
) {
  let contracts = contractsWithNames(context);
  if (companyId) contracts = contracts.where('contracts.companyId', '=', companyId);
  if (apprenticeId) contracts = contracts.where('contracts.apprenticeId', '=', apprenticeId);
  if (status) contracts = contracts.where('contracts.status', '=', status);
  if (trade) contracts = contracts.where('contracts.trade', '=', trade);
  if (mine) contracts = contracts.where('contracts.responsibleId', '=', context.actor.id);
  if (q) contracts = contracts.where(containsText(['apprentice.searchKey', 'company.searchKey'], q));
  return contracts;
}

export const contractOrder = {
  'contracts.sortKey': 'sortKey',
  'contracts.startDate': 'startDate',
  'contracts.id': 'id',
} as const;

export function listContracts(context: Reading, query: ContractFilter & PageQuery): Promise<Page<JsonOf<Contract>>> {
  const contracts = filteredContracts(context, query)
    .select(['contracts.sortKey', 'contracts.startDate', 'contracts.id'])
    .select(presentedContract[context.actor.role]);
  return fetchPage(contracts, { by: contractOrder }, query, ({ contract }) => contract);
}
