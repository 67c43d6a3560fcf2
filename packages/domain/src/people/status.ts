import type { Phrase } from '../language';

export const personStatuses = ['invited', 'active', 'deleted'] as const;
export type PersonStatus = (typeof personStatuses)[number];

export const personStatusWords: Record<PersonStatus | 'deactivated', Phrase> = {
  invited: { en: 'Invited', nb: 'Invitert' },
  active: { en: 'Active', nb: 'Aktiv' },
  deactivated: { en: 'Deactivated', nb: 'Deaktivert' },
  deleted: { en: 'Deleted', nb: 'Slettet' },
};

/** The name that is stored in place of an erased person's. */
export const deletedUserName = 'Deleted user';

export const hasLostAccess = (person: { status: PersonStatus; deactivatedAt: string | null }): boolean =>
  person.status === 'deleted' || person.deactivatedAt !== null;
