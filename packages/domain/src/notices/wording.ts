import type { Role } from '../api/roles';
import type { Phrase } from '../language';

/** A notice's whole text, which names nobody, so that it is safe in an e-mail. */
export type NoticeWording = Phrase & {
  /** The app's page for the record, with `{id}` for the record's id. */
  opens: string;
  /** Who can get it, and so who is offered its e-mail setting. */
  roles: readonly Role[];
};
