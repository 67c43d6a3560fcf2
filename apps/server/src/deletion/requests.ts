import {
  noticeKinds,
  refuse,
  refuseField,
  rightToComplain,
  type deletionApi,
  type DeletionRequest,
} from '@laeretid/domain';
import { newId, type Input, type Writing } from '../core';
import { recordHistory } from '../history/record';
import { queueMail } from '../mail/outbox';
import { notify } from '../notices/notify';
import { loadRecipients } from '../notices/recipients';
import { getPerson } from '../people/queries';
import { getRequest } from './queries';

export async function requestDeletion(
  context: Writing,
  { personId, receivedOn }: Input<typeof deletionApi.create>['body'],
): Promise<DeletionRequest> {
  const { db, see, actor, officeId, now, today } = context;
  const onBehalf = !!personId && personId !== actor.id;
  if (onBehalf && actor.role !== 'admin') refuse('forbidden');
  const person = await getPerson(context, personId ?? actor.id);
  if (person.status === 'deleted') refuse('person_deleted');
  if (receivedOn && receivedOn > today) refuseField('receivedOn', 'date_in_future');
  const waiting = see('deletion_requests').where('personId', '=', person.id).where('status', '=', 'pending');
  if (await waiting.select('id').executeTakeFirst()) refuse('deletion_already_requested');

  const id = newId();
  const requestedAt = onBehalf && receivedOn && receivedOn < today ? `${receivedOn}T11:00:00.000Z` : now;
  await db
    .insertInto('deletion_requests')
    .values({
      id,
      officeId,
      personId: person.id,
      status: 'pending',
      requestedAt,
      enteredBy: onBehalf ? actor.id : null,
    })
    .execute();
  await recordHistory(context, [{ action: 'deletion_requested', personId: person.id, recordId: id }]);
  const { administrators } = await loadRecipients(context);
  await notify(context, [{ kind: 'deletion_requested', recordId: id, occasion: '', to: administrators }]);
  return getRequest(context, id);
}

export async function getPendingRequest(context: Writing, id: string): Promise<DeletionRequest> {
  const request = await getRequest(context, id);
  return request.status === 'pending' ? request : refuse('deletion_already_decided');
}

/** The office cannot make a person's own request vanish. It can take back one that it entered. */
export async function withdrawRequest(context: Writing, id: string): Promise<void> {
  const { personId, enteredBy } = await getPendingRequest(context, id);
  if (personId !== context.actor.id && !enteredBy) refuse('forbidden');
  await context.db.deleteFrom('notices').where('recordId', '=', id).execute();
  await context.db.deleteFrom('deletion_requests').where('id', '=', id).execute();
  await recordHistory(context, [{ action: 'deletion_withdrawn', personId }]);
}

export async function declineRequest(context: Writing, id: string, reason: string): Promise<DeletionRequest> {
  const { db, actor, now } = context;
  const person = await getPerson(context, (await getPendingRequest(context, id)).personId);
  await db
    .updateTable('deletion_requests')
    .set({ status: 'declined', decidedBy: actor.id, decidedAt: now, reason })
    .where('id', '=', id)
    .execute();
  await recordHistory(context, [{ action: 'deletion_declined', personId: person.id, recordId: id }]);
  await notify(context, [{ kind: 'deletion_declined', recordId: id, occasion: '', to: [person.id] }]);
  if (person.status !== 'active' || person.deactivatedAt) {
    // They cannot sign in to read the reason, so this e-mail carries it.
    const subject = noticeKinds.deletion_declined[person.language];
    const body = `${subject}:\n\n${reason}\n\n${rightToComplain[person.language]}\n`;
    await queueMail(context, [{ personId: person.id, subject, body }]);
  }
  return getRequest(context, id);
}
