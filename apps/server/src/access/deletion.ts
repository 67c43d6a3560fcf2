import type { Db } from '../database';
import type { Actor } from './actor';

export const deletionVisibility = {
  deletion_requests: (db: Db, actor: Actor) =>
    actor.role === 'admin'
      ? db.selectFrom('deletion_requests').where('deletion_requests.officeId', '=', actor.officeId)
      : db.selectFrom('deletion_requests').where('deletion_requests.personId', '=', actor.id),
};
