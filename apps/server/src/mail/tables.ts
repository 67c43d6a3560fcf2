import type { Migrations } from '../database';

/** An e-mail waiting to be sent. The row is removed once it has been. */
export interface OutboxRow {
  id: string;
  officeId: string;
  personId: string;
  subject: string;
  body: string;
  /** The mail ends with a one-time link. Its code is made at sending, so that no code is ever stored readable. */
  codePurpose: 'invite' | 'reset' | null;
  attempts: number;
  nextAttemptAt: string;
}

export interface MailTables {
  outbox: OutboxRow;
}

export const mailMigrations: Migrations = {
  '0009-mail': `
    create table outbox (
      id plaintext primary key,
      "officeId" plaintext not null,
      "personId" plaintext not null references persons (id),
      subject plaintext not null,
      body plaintext not null,
      "codePurpose" plaintext,
      attempts integer not null,
      "nextAttemptAt" plaintext not null
    );
    create index outbox_by_time on outbox ("nextAttemptAt");
    create index outbox_by_person on outbox ("personId");
  `,
};
