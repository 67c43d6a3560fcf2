import { newId, type Change } from '../core';
import { insertAll } from '../database';
import type { OutboxRow } from './tables';

export type Mail = Pick<OutboxRow, 'personId' | 'subject' | 'body'> & Partial<Pick<OutboxRow, 'codePurpose'>>;

/** Stores mail with the change that causes it. Returns false, and stores nothing, where no mail server is set. */
export async function queueMail({ db, officeId, now, settings }: Change, mails: readonly Mail[]): Promise<boolean> {
  if (!settings.mail) return false;
  const rows = mails.map((mail) => ({
    id: newId(),
    officeId,
    codePurpose: null,
    attempts: 0,
    nextAttemptAt: now,
    ...mail,
  }));
  await insertAll(db, 'outbox', rows);
  return true;
}
