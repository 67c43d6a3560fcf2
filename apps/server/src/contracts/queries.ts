import {
  fileUrlOf,
  type Contract,
  type ContractBreak,
  type ContractFilter,
  type DatedPercentage,
  type Page,
  type PageQuery,
  type PersonStatus,
} from '@laeretid/domain';
import { contractAsSeenBy, precompiledLookUp } from '../access';
import { notFound, type Reading } from '../core';
import { containsText, fetchPage } from '../database';
import type { ContractRow } from './tables';

export const contractsWithNames = ({ see }: Pick<Reading, 'see'>) =>
  see('contracts')
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .selectAll('contracts')
    .select([
      'apprentice.name as apprenticeName',
      'apprentice.status as apprenticeStatus',
      'company.name as companyName',
    ]);

type NamedRow = ContractRow & { apprenticeName: string; apprenticeStatus: PersonStatus; companyName: string };

export function toContract(row: NamedRow): Contract {
  return {
    id: row.id,
    officeId: row.officeId,
    companyId: row.companyId,
    companyName: row.companyName,
    apprenticeId: row.apprenticeId,
    apprenticeName: row.apprenticeName,
    apprenticeDeleted: row.apprenticeStatus === 'deleted',
    trade: row.trade,
    startDate: row.startDate,
    endDate: row.endDate,
    trialEndDate: row.trialEndDate,
    positionPct: row.positionPct,
    percentages: JSON.parse(row.percentages) as DatedPercentage[],
    priorCreditMonths: row.priorCreditMonths,
    status: row.status,
    breaks: JSON.parse(row.breaks) as ContractBreak[],
    lastDay: row.lastDay,
    cancelReason: row.cancelReason,
    documentUrl: row.documentId && fileUrlOf(row.documentId),
    responsibleId: row.responsibleId,
    scheme: row.scheme,
    county: row.county,
    grantsClaimedUntil: row.grantsClaimedUntil,
    evaluationsHandledUntil: row.evaluationsHandledUntil,
    tradeTestRegisteredOn: row.tradeTestRegisteredOn,
    activatedAt: row.activatedAt,
    updatedAt: row.updatedAt,
  };
}

export const presentContract = ({ actor }: Reading, row: NamedRow): Contract =>
  contractAsSeenBy(actor, toContract(row));

const lookUpContract = precompiledLookUp((see, id) => contractsWithNames({ see }).where('contracts.id', '=', id));

export async function getContract(context: Reading, id: string): Promise<Contract> {
  return presentContract(context, (await lookUpContract(context.see, id)) ?? notFound());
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

const contractOrder = {
  'contracts.sortKey': 'sortKey',
  'contracts.startDate': 'startDate',
  'contracts.id': 'id',
} as const;

export function listContracts(context: Reading, query: ContractFilter & PageQuery): Promise<Page<Contract>> {
  return fetchPage(filteredContracts(context, query), { by: contractOrder }, query, (row) =>
    presentContract(context, row),
  );
}
