import type { Db } from '../database';
import type { Actor } from './actor';

const ownParticipation = (db: Db, actor: Actor) =>
  db.selectFrom('thread_participants').where('thread_participants.personId', '=', actor.id);

function visibleThreads(db: Db, actor: Actor) {
  const threads = db.selectFrom('threads');
  return actor.role === 'admin'
    ? threads.where('threads.officeId', '=', actor.officeId)
    : threads.where('threads.id', 'in', ownParticipation(db, actor).select('threadId'));
}

export function visibleMessages(db: Db, actor: Actor) {
  const messages = db.selectFrom('messages');
  return actor.role === 'admin'
    ? messages.where((eb) =>
        eb.exists(
          eb
            .selectFrom('threads')
            .select('threads.id')
            .whereRef('threads.id', '=', 'messages.threadId')
            .where('threads.officeId', '=', actor.officeId),
        ),
      )
    : messages.where('messages.threadId', 'in', ownParticipation(db, actor).select('threadId'));
}

export const messageVisibility = {
  threads: visibleThreads,
  messages: visibleMessages,
  own_participation: ownParticipation,
};
