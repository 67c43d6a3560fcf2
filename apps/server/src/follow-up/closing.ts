import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../database';

/**
 * True for a row of `notes` when its step's responsible person has since written one of `among`. It is worked out for
 * each reader and never stored, so a hidden note closes nothing in the eyes of those it is hidden from.
 */
export const isFollowedUp = (among: SelectQueryBuilder<Tables, 'notes', object>): RawBuilder<SqlBool> =>
  sql`(notes."stepArrival" is not null and exists (
    select 1 from ${among.selectAll('notes')} as later
    where later."contractId" = notes."contractId" and later."authorId" = notes."stepResponsibleId"
      and later.date >= notes.date and later.arrival > notes."stepArrival" and later."withdrawnAt" is null
  ))`;

export const hasOpenStep = (among: SelectQueryBuilder<Tables, 'notes', object>): RawBuilder<SqlBool> =>
  sql`(notes."stepResponsibleId" is not null and notes."stepDoneAt" is null and not ${isFollowedUp(among)})`;
