import { fileUrlOf, type Contract, type Role } from '@laeretid/domain';
import { sql } from 'kysely';
import { guardedContractColumns } from '../access';
import { jsonBoolean, jsonObject, nestedJson } from '../database';

function contractFor(role: Role) {
  const { documentId, ...guarded } = guardedContractColumns(role);
  return jsonObject<Contract>({
    id: 'contracts.id',
    officeId: 'contracts.officeId',
    companyId: 'contracts.companyId',
    companyName: 'company.name',
    apprenticeId: 'contracts.apprenticeId',
    apprenticeName: 'apprentice.name',
    apprenticeDeleted: jsonBoolean(sql`apprentice.status = 'deleted'`),
    trade: 'contracts.trade',
    startDate: 'contracts.startDate',
    endDate: 'contracts.endDate',
    trialEndDate: 'contracts.trialEndDate',
    positionPct: 'contracts.positionPct',
    percentages: nestedJson('contracts.percentages'),
    priorCreditMonths: 'contracts.priorCreditMonths',
    status: 'contracts.status',
    breaks: nestedJson('contracts.breaks'),
    lastDay: 'contracts.lastDay',
    documentUrl: sql`${sql.lit(fileUrlOf(''))} || ${documentId}`,
    responsibleId: 'contracts.responsibleId',
    evaluationsHandledUntil: 'contracts.evaluationsHandledUntil',
    tradeTestRegisteredOn: 'contracts.tradeTestRegisteredOn',
    activatedAt: 'contracts.activatedAt',
    updatedAt: 'contracts.updatedAt',
    ...guarded,
  }).as('contract');
}

/** For the select list of `contractsWithNames`: the contract as the API gives it to each role. */
export const presentedContract = {
  admin: contractFor('admin'),
  company_contact: contractFor('company_contact'),
  apprentice: contractFor('apprentice'),
};
