import type { Migrations } from '../database';

export interface OrganisationRow {
  id: string;
  /** An office's own id, so that every row names its office. */
  officeId: string;
  kind: 'office' | 'company';
  name: string;
  searchKey: string;
  sortKey: string;
  orgNumber: string;
  contactName: string | null;
  contactEmail: string | null;
  deletedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface CompanyTables {
  organisations: OrganisationRow;
}

export const companyMigrations: Migrations = {
  '0001-companies': `
    create table organisations (
      id plaintext primary key,
      "officeId" plaintext not null,
      kind plaintext not null,
      name plaintext not null,
      "searchKey" plaintext not null,
      "sortKey" plaintext not null,
      "orgNumber" plaintext not null,
      "contactName" plaintext,
      "contactEmail" plaintext,
      "deletedAt" plaintext,
      "createdAt" plaintext not null,
      "updatedAt" plaintext not null
    );
    create index organisations_by_name on organisations ("officeId", "sortKey", id, kind, "deletedAt");
    create unique index organisations_number on organisations ("officeId", kind, "orgNumber") where "deletedAt" is null;
  `,
};
