import type { Phrase } from '../language';

export const personHistoryActions = {
  person_invited: { en: 'Invite made', nb: 'Invitasjon laget' },
  person_deactivated: { en: 'Deactivated', nb: 'Deaktivert' },
  person_reactivated: { en: 'Reactivated', nb: 'Fikk tilgang igjen' },
  email_changed: { en: 'E-mail address changed', nb: 'E-postadresse endret' },
  reset_link_made: { en: 'Link for a new password made', nb: 'Lenke for nytt passord laget' },
  password_reset: { en: 'New password chosen with a link', nb: 'Nytt passord valgt med lenke' },
} as const satisfies Record<string, Phrase>;
