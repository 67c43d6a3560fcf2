// Who may see what. A read has no other way to the database, and a write finds the caller's records here.
import type { Db } from '../database';
import type { Actor } from './actor';
import { contractVisibility } from './contracts';
import { deletionVisibility } from './deletion';
import { evaluationVisibility } from './evaluations';
import { fileVisibility } from './files';
import { followUpVisibility } from './follow-up';
import { grantVisibility } from './grants';
import { messageVisibility } from './messages';
import { peopleVisibility } from './people';

export type { Actor } from './actor';
export { contractAsSeenBy } from './contracts';
export { personAsSeenBy } from './people';

const visibility = {
  ...peopleVisibility,
  ...contractVisibility,
  ...evaluationVisibility,
  ...fileVisibility,
  ...grantVisibility,
  ...followUpVisibility,
  ...messageVisibility,
  ...deletionVisibility,
};

/** Starts a query on the rows of one table that the actor may see. */
export type See = <T extends keyof typeof visibility>(table: T) => ReturnType<(typeof visibility)[T]>;

export const scopeFor = (db: Db, actor: Actor): See => ((table) => visibility[table](db, actor)) as See;
