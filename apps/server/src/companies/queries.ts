import {
  normaliseOrgNumber,
  type CompanyListing,
  type Organisation,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { contractRuns } from '../contracts/conditions';
import { notFound, type Reading } from '../core';
import { containsText, fetchPage } from '../database';
import type { OrganisationRow } from './tables';

export function toOrganisation(row: OrganisationRow): Organisation {
  const { id, kind, name, orgNumber, contactName, contactEmail, createdAt, updatedAt } = row;
  return {
    id,
    kind,
    name,
    orgNumber,
    officeId: kind === 'office' ? null : row.officeId,
    contactName,
    contactEmail,
    createdAt,
    updatedAt,
  };
}

export const visibleCompanies = ({ see }: Reading) => see('organisations').where('organisations.kind', '=', 'company');

export async function getOrganisation({ see }: Reading, id: string): Promise<Organisation> {
  return toOrganisation(
    await see('organisations').selectAll().where('organisations.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export function listCompanies(
  context: Reading,
  { q, ...page }: PageQuery & { q?: string },
): Promise<Page<CompanyListing>> {
  let companies = visibleCompanies(context)
    .selectAll('organisations')
    .select((eb) =>
      eb
        .selectFrom('contracts')
        .select(sql<number>`count(*)`.as('count'))
        .whereRef('contracts.companyId', '=', 'organisations.id')
        .where(contractRuns)
        .as('runningContracts'),
    );
  if (q) {
    const byNumber = containsText(['organisations.orgNumber'], normaliseOrgNumber(q) || q);
    companies = companies.where((eb) => eb.or([containsText(['organisations.searchKey'], q), byNumber]));
  }
  return fetchPage(
    companies,
    { by: { 'organisations.sortKey': 'sortKey', 'organisations.id': 'id' } },
    page,
    (row) => ({
      ...toOrganisation(row),
      runningContracts: row.runningContracts ?? 0,
    }),
  );
}
