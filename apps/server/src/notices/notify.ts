import { hasLostAccess, noticeKinds, noticePath, type NoticeKind, type Phrase } from '@laeretid/domain';
import { newId, type Change } from '../core';
import { inBatches } from '../database';
import { queueMail, type Mail } from '../mail/outbox';

export interface NewNotice {
  kind: NoticeKind;
  recordId: string;
  /** A notice goes out once for each record and occasion, such as a due date or the time of a submission. */
  occasion: string;
  contractId?: string;
  /** Each of them must be able to see the record. */
  to: readonly string[];
}

const footer: Phrase = {
  en: 'You can turn these e-mails off under Profile in Læretid.',
  nb: 'Du kan slå av disse e-postene under Profil i Læretid.',
};

const distinct = (ids: (string | undefined)[]) => [...new Set(ids.filter((id) => id !== undefined))];

/** Tells people in the app, and by e-mail unless they have turned that off. Nobody is told of their own action. */
export async function notify(change: Change, notices: readonly NewNotice[]): Promise<void> {
  const { db, now, actorId, settings } = change;
  const people = await inBatches(distinct(notices.flatMap(({ to }) => to)), (ids) =>
    db
      .selectFrom('persons')
      .select(['id', 'status', 'deactivatedAt', 'language', 'mutedNotices'])
      .where('id', 'in', ids)
      .execute(),
  );
  const recipients = new Map(
    people.filter((person) => person.id !== actorId && !hasLostAccess(person)).map((person) => [person.id, person]),
  );
  const erased = await inBatches(distinct(notices.map(({ contractId }) => contractId)), (ids) =>
    db
      .selectFrom('contracts')
      .innerJoin('persons', 'persons.id', 'contracts.apprenticeId')
      .select('contracts.id')
      .where('contracts.id', 'in', ids)
      .where('persons.status', '=', 'deleted')
      .execute(),
  );
  const silentContracts = new Set<string | undefined>(erased.map(({ id }) => id));

  const rows = notices
    .filter(({ contractId }) => !silentContracts.has(contractId))
    .flatMap(({ to, contractId = null, ...notice }) =>
      to
        .filter((id) => recipients.has(id))
        .map((personId) => ({ id: newId(), personId, contractId, createdAt: now, ...notice })),
    );
  const added = await inBatches(rows, (batch) =>
    db
      .insertInto('notices')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .returning(['personId', 'kind', 'recordId'])
      .execute(),
  );

  const mails = added.flatMap((notice): Mail[] => {
    const person = recipients.get(notice.personId);
    if (person?.status !== 'active' || (JSON.parse(person.mutedNotices) as string[]).includes(notice.kind)) return [];
    const subject = noticeKinds[notice.kind][person.language];
    return [
      {
        personId: person.id,
        subject,
        body: `${subject}:\n\n${settings.publicUrl}${noticePath(notice)}\n\n${footer[person.language]}\n`,
      },
    ];
  });
  await queueMail(change, mails);
}
