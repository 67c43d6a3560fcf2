import type { GrantStatus, PlannedGrant } from '@laeretid/domain';
import type { Json, Migrations } from '../database';

export interface GrantRateRow {
  id: string;
  officeId: string;
  scheme: string;
  validFrom: string;
  monthlyOre: number;
  updatedAt: string;
}

/** What the contract gives today. The planned columns say the same until the period is claimed, and then stand still. */
export interface DueColumns {
  dueRateOre: number | null;
  duePct: number;
  dueDays: number;
  dueOre: number | null;
}

interface CountyColumns {
  claimId: string | null;
  claimedAt: string | null;
  paidAt: string | null;
  receivedOre: number | null;
  rejectReason: string | null;
  /** `dueOre` as it was at the latest settlement. */
  settledOre: number | null;
  settledAt: string | null;
  settleNote: string | null;
}

export interface GrantPeriodRow extends PlannedGrant, DueColumns, CountyColumns {
  id: string;
  officeId: string;
  status: GrantStatus;
}

export interface GrantClaimRow {
  id: string;
  officeId: string;
  number: number;
  date: string;
  fromMonth: string;
  toMonth: string;
  county: string | null;
  scheme: string | null;
  companyId: string | null;
  fingerprint: string;
  createdBy: string;
  /** Its rows' sums by status. */
  sums: Json;
}

/** How many periods awaited a claim on that day. */
export interface GrantTallyRow {
  officeId: string;
  day: string;
  awaitingClaim: number;
}

export interface GrantShareRow {
  id: string;
  officeId: string;
  companyId: string | null;
  validFrom: string;
  sharePct: number | null;
  updatedAt: string;
}

export interface GrantTables {
  grantRates: GrantRateRow;
  grantPeriods: GrantPeriodRow;
  /** Copies of rejected periods that were set to expected again, so that their old claim still adds up. */
  grantRejections: GrantPeriodRow;
  grantClaims: GrantClaimRow;
  grantShares: GrantShareRow;
  grantTallies: GrantTallyRow;
}

/** Claimed or paid, and the contract now gives another amount. Queries repeat it word for word to use its index. */
export const UNSETTLED = `"grantPeriods".status in ('claimed', 'paid') and coalesce("dueOre", -1) <> coalesce("settledOre", "amountOre")`;

const periodColumns = `
  id plaintext primary key,
  "officeId" plaintext not null,
  "contractId" plaintext not null references contracts (id) on delete cascade,
  month plaintext not null,
  "periodStart" plaintext not null,
  "periodEnd" plaintext not null,
  status plaintext not null,
  uncovered plaintext,
  scheme plaintext not null,
  "rateOre" bigint,
  "positionPct" integer not null,
  "daysCovered" integer not null,
  "monthDays" integer not null,
  "amountOre" bigint,
  "dueRateOre" bigint,
  "duePct" integer not null,
  "dueDays" integer not null,
  "dueOre" bigint,
  "claimId" plaintext,
  "claimedAt" plaintext,
  "paidAt" plaintext,
  "receivedOre" bigint,
  "rejectReason" plaintext,
  "settledOre" bigint,
  "settledAt" plaintext,
  "settleNote" plaintext`;

// Every query names the office, so the narrower indexes hold it too: without statistics SQLite takes the index that
// matches the most columns.
export const grantMigrations: Migrations = {
  '0011-grants': `
    create table "grantRates" (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      scheme plaintext not null,
      "validFrom" plaintext not null,
      "monthlyOre" bigint not null,
      "updatedAt" plaintext not null
    );
    create unique index grant_rates_by_date on "grantRates" ("officeId", scheme, "validFrom");

    create table "grantClaims" (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      number integer not null,
      date plaintext not null,
      "fromMonth" plaintext not null,
      "toMonth" plaintext not null,
      county plaintext,
      scheme plaintext,
      "companyId" plaintext,
      fingerprint plaintext not null,
      "createdBy" plaintext not null,
      sums plaintext not null
    );
    create unique index grant_claims_by_number on "grantClaims" ("officeId", number);

    create table "grantPeriods" (${periodColumns});
    create unique index grant_periods_by_contract on "grantPeriods" ("contractId", "officeId", month);
    create index grant_periods_by_month on "grantPeriods" ("officeId", month, status, "amountOre", "receivedOre");
    create index grant_periods_by_claim on "grantPeriods" ("claimId", status, "officeId", "contractId", "amountOre", "receivedOre")
      where "claimId" is not null;
    create index grant_periods_expected on "grantPeriods" ("officeId", "periodEnd") where status = 'expected';
    create index grant_periods_unsettled on "grantPeriods" ("officeId", month) where ${UNSETTLED};

    create table "grantRejections" (${periodColumns});
    create index grant_rejections_by_claim on "grantRejections" ("claimId", "contractId");
    create index grant_rejections_by_contract on "grantRejections" ("contractId");

    create table "grantShares" (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "companyId" plaintext references organisations (id) on delete cascade,
      "validFrom" plaintext not null,
      "sharePct" integer,
      "updatedAt" plaintext not null
    );
    create unique index grant_shares_by_date on "grantShares" ("officeId", coalesce("companyId", ''), "validFrom");

    create table "grantTallies" (
      "officeId" plaintext primary key references offices (id),
      day plaintext not null,
      "awaitingClaim" integer not null
    );
  `,
};
