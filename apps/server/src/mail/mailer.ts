import { setTimeout as sleep } from 'node:timers/promises';
import type { Transporter } from 'nodemailer';
import { issueCode } from '../accounts/codes';
import { changeOffice, type Services, type Settings } from '../core';

const POLL_MS = 1_000;
const MOST_ATTEMPTS = 80;

/** From 2 minutes, which outlasts an attempt's timeouts, to an hour: about three days in all. */
const retryDelayMs = (attempts: number) => Math.min(60, 2 ** attempts) * 60_000;

/** Takes a mail by putting off its next attempt, so that no other process sends it meanwhile. */
function takeMail(services: Services, { id, officeId }: { id: string; officeId: string }) {
  return changeOffice(services, { officeId }, async (change) => {
    const { db, now } = change;
    const mail = await db
      .selectFrom('outbox')
      .innerJoin('persons', 'persons.id', 'outbox.personId')
      .select(['personId', 'email', 'subject', 'body', 'codePurpose', 'attempts'])
      .where('outbox.id', '=', id)
      .where('nextAttemptAt', '<=', now)
      .executeTakeFirst();
    if (!mail) return null;
    if (!mail.email || mail.attempts >= MOST_ATTEMPTS) {
      await db.deleteFrom('outbox').where('id', '=', id).execute();
      return null;
    }
    const attempts = mail.attempts + 1;
    const nextAttemptAt = new Date(Date.parse(now) + retryDelayMs(attempts)).toISOString();
    await db.updateTable('outbox').set({ attempts, nextAttemptAt }).where('id', '=', id).execute();
    const link = mail.codePurpose && (await issueCode(change, mail.codePurpose, mail.personId)).url;
    return {
      to: { name: '', address: mail.email },
      subject: mail.subject,
      text: link ? `${mail.body}\n\n${link}\n` : mail.body,
    };
  });
}

/** Returns whether a mail was due. */
async function sendNext(services: Services, transport: Transporter): Promise<boolean> {
  const due = await services.database.reader
    .selectFrom('outbox')
    .select(['id', 'officeId'])
    .where('nextAttemptAt', '<=', services.clock().toISOString())
    .orderBy('nextAttemptAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  const mail = await takeMail(services, due);
  if (mail) {
    await transport.sendMail(mail);
    await changeOffice(services, due, ({ db }) => db.deleteFrom('outbox').where('id', '=', due.id).execute());
  }
  return true;
}

async function openTransport(mail: NonNullable<Settings['mail']>): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
  return createTransport({ url: mail.url, ...timeouts }, { from: mail.from });
}

/** Tries once to send a mail whose address must not be stored, and returns whether the mail server took it. */
export async function sendUnstored(
  { mail }: Settings,
  address: string,
  content: { subject: string; text: string },
): Promise<boolean> {
  if (!mail) return false;
  const transport = await openTransport(mail);
  try {
    await transport.sendMail({ to: { name: '', address }, ...content });
    return true;
  } catch {
    return false;
  } finally {
    transport.close();
  }
}

/** Sends the outbox until stopped. Does nothing where no mail server is set. */
export async function startMailer(services: Services, onFault: (error: unknown) => void) {
  const { mail } = services.settings;
  if (!mail) return undefined;
  const transport = await openTransport(mail);
  const stopping = new AbortController();

  async function keepSending() {
    while (!stopping.signal.aborted) {
      const busy = await sendNext(services, transport).catch(onFault);
      if (!busy) await sleep(POLL_MS, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }
  const sending = keepSending();

  return {
    async stop() {
      stopping.abort();
      await sending;
      transport.close();
    },
  };
}
