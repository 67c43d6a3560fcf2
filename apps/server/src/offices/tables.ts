import type { Json, Migrations } from '../database';

export interface OfficeTables {
  /** An office's settings. Its name and number are in `organisations`, under the same id. */
  offices: { id: string; ownTrades: Json; followUpIntervalDays: number; retentionYears: number; erasureCount: number };
}

export const officeMigrations: Migrations = {
  '0002-offices': `
    create table offices (
      id plaintext primary key references organisations (id),
      "ownTrades" plaintext not null,
      "followUpIntervalDays" integer not null,
      "retentionYears" integer not null,
      "erasureCount" integer not null
    );
  `,
};
