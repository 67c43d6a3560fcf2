import type { Db } from '../database';
import type { Actor } from './actor';

function visibleThreads(db: Db, actor: Actor) {
  const threads = db.selectFrom('threads');
  if (actor.role === 'admin') return threads.where('threads.officeId', '=', actor.officeId);
  const own = db.selectFrom('thread_participants').select('threadId').where('personId', '=', actor.id);
  return threads.where('threads.id', 'in', own);
}

export const visibleMessages = (db: Db, actor: Actor) =>
  db.selectFrom('messages').where('messages.threadId', 'in', visibleThreads(db, actor).select('threads.id'));

export const messageVisibility = { threads: visibleThreads, messages: visibleMessages };
