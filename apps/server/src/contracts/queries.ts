import { defaultPageSize, type Contract, type ContractFilter, type Page, type PageQuery } from '@laeretid/domain';
import { precompiledRead, type Scope } from '../access';
import { notFound, type Reading } from '../core';
import { containsText, parseJson, selectPage, toPage, type JsonOf } from '../database';
import { presentedContract } from './present';

export const contractsWithNames = ({ see }: Scope) =>
  see('contracts')
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId');

const lookUp = precompiledRead((scope, { id }: { id: string }) =>
  contractsWithNames(scope).select(presentedContract[scope.actor.role]).where('contracts.id', '=', id),
);

export async function getContractJson(context: Reading, id: string): Promise<JsonOf<Contract>> {
  const [row] = await lookUp(context, { id });
  return row?.contract ?? notFound();
}

export const getContract = (context: Reading, id: string): Promise<Contract> =>
  getContractJson(context, id).then(parseJson);

export async function loadContracts({ actor }: Reading, contracts: ReturnType<typeof contractsWithNames>) {
  const rows = await contracts.select(presentedContract[actor.role]).execute();
  return rows.map(({ contract }) => parseJson(contract));
}

export function filteredContracts(context: Scope, { companyId, apprenticeId, status, trade, mine, q }: ContractFilter) {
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

function selectContracts(scope: Scope, query: ContractFilter & PageQuery) {
  const contracts = filteredContracts(scope, query)
    .select(['contracts.sortKey', 'contracts.startDate', 'contracts.id'])
    .select(presentedContract[scope.actor.role]);
  return selectPage(contracts, { by: contractOrder }, query);
}

const usualPage = precompiledRead((scope, filter: Omit<ContractFilter, 'q' | 'mine'>) =>
  selectContracts(scope, { ...filter, limit: defaultPageSize }),
);

export async function listContracts(
  context: Reading,
  query: ContractFilter & PageQuery,
): Promise<Page<JsonOf<Contract>>> {
  const { q, mine, cursor, limit, ...filter } = query;
  const isUsual = !q && !mine && !cursor && limit === defaultPageSize;
  const rows = await (isUsual ? usualPage(context, filter) : selectContracts(context, query).execute());
  return toPage(rows, { by: contractOrder }, query, ({ contract }) => contract);
}
