import type { Contract } from '@laeretid/domain';
import type { Json, Migrations } from '../database';

type Joined = 'companyName' | 'apprenticeName' | 'apprenticeDeleted';

export interface ContractRow extends Omit<Contract, Joined | 'breaks' | 'percentages' | 'documentUrl'> {
  breaks: Json;
  percentages: Json;
  documentId: string | null;
  /** The apprentice's, copied here so that one index gives the list its order. */
  sortKey: string;
  /** Kept by `refreshLastContacts`. */
  lastContact: string | null;
}

export interface ContractTables {
  contracts: ContractRow;
}

export const contractMigrations: Migrations = {
  '0005-contracts': `
    create table contracts (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "companyId" plaintext not null references organisations (id),
      "apprenticeId" plaintext not null references persons (id),
      "sortKey" plaintext not null,
      trade plaintext not null,
      "startDate" plaintext not null,
      "endDate" plaintext not null,
      "trialEndDate" plaintext not null,
      "positionPct" integer not null,
      percentages plaintext not null,
      "priorCreditMonths" integer not null,
      status plaintext not null,
      breaks plaintext not null,
      "lastDay" plaintext,
      "cancelReason" plaintext,
      "documentId" plaintext,
      "responsibleId" plaintext references persons (id),
      scheme plaintext not null,
      county plaintext,
      "grantsClaimedUntil" plaintext,
      "evaluationsHandledUntil" plaintext,
      "tradeTestRegisteredOn" plaintext,
      "lastContact" plaintext,
      "activatedAt" plaintext,
      "updatedAt" plaintext not null
    );
    create unique index contracts_one_running on contracts ("apprenticeId") where status in ('active', 'suspended');
    create index contracts_by_name on contracts ("officeId", "sortKey", "startDate", id);
    create index contracts_by_status on contracts ("officeId", status, "sortKey", "startDate", id);
    create index contracts_by_company on contracts ("companyId", "sortKey", "startDate", id);
    create index contracts_by_apprentice on contracts ("apprenticeId", "startDate");
    create index contracts_by_trade on contracts ("officeId", trade, "sortKey", "startDate", id);
    create index contracts_by_responsible on contracts ("responsibleId", "sortKey", "startDate", id);
    create index contracts_by_end on contracts ("officeId", "endDate", id, status) where status in ('active', 'suspended');
    create index contracts_by_trial_end on contracts ("officeId", "trialEndDate", id, "startDate", status)
      where status in ('active', 'suspended');
    create index contracts_by_silence on contracts ("officeId", coalesce("lastContact", "startDate"), "companyId", id)
      where status in ('active', 'suspended');
    create index contracts_by_last_day on contracts ("officeId", "lastDay", id) where "lastDay" is not null;
    create index persons_deleted on persons ("officeId", id) where status in ('deleted');
  `,
};
