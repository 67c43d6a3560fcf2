import { todayInOslo, type IsoDate } from '@laeretid/domain';
import type { Actor, See } from '../access';
import type { Db } from '../database';
import type { FileStore } from '../files/store';
import type { Services } from './services';
import type { Settings } from './settings';

/** Ids rise with time, so they also give the order of records made within one millisecond. */
export { v7 as newId } from 'uuid';

export interface Surroundings {
  now: string;
  today: IsoDate;
  settings: Settings;
  files: FileStore;
}

/** What a read gets. It has no way to the database but `see`. */
export interface Reading extends Surroundings {
  actor: Actor;
  see: See;
}

/** One transaction in one office, by a person, the daily job or a command. */
export interface Change extends Surroundings {
  db: Db;
  officeId: string;
  actorId: string | null;
  /** For what cannot be rolled back, such as removing a file. The reply waits for it. */
  afterCommit(work: () => Promise<void>): void;
}

/** What a write gets: find each record that the caller names through `see`, then change it through `db`. */
export type Writing = Reading & Change;

// Formatting a date takes longer than most queries, and the day can only turn on the hour.
let lastHour = { hour: '', today: '' };

export function surroundings({ clock, settings, files }: Services): Surroundings {
  const instant = clock();
  const now = instant.toISOString();
  if (lastHour.hour !== now.slice(0, 13)) lastHour = { hour: now.slice(0, 13), today: todayInOslo(instant) };
  return { now, today: lastHour.today, settings, files };
}

/** Runs `work` as one transaction. An office's changes run one at a time. */
export async function changeOffice<T>(
  services: Services,
  { officeId, actorId = null }: { officeId: string; actorId?: string | null },
  work: (change: Change) => Promise<T>,
): Promise<T> {
  const pending: (() => Promise<void>)[] = [];
  const result = await services.database.transaction(officeId, (db) =>
    work({ ...surroundings(services), db, officeId, actorId, afterCommit: (task) => pending.push(task) }),
  );
  for (const task of pending) await task();
  return result;
}
