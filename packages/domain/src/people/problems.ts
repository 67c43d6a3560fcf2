import type { ProblemWording } from '../problems/wording';

export const personProblems = {
  email_taken: { en: 'This e-mail address is already in use.', nb: 'Denne e-postadressen er allerede i bruk.' },
  person_deleted: { en: 'This person has been deleted.', nb: 'Denne personen er slettet.' },
  person_deactivated: {
    en: 'This person is deactivated. Reactivate them first.',
    nb: 'Personen er deaktivert. Gi tilgang igjen først.',
  },
  already_joined: {
    en: 'This person has already accepted an invite.',
    nb: 'Personen har allerede tatt i bruk en invitasjon.',
  },
  not_joined: {
    en: 'This person has no password yet. Make a new invite instead.',
    nb: 'Personen har ikke passord ennå. Lag en ny invitasjon i stedet.',
  },
  last_administrator: {
    en: "This is the office's last administrator who can sign in. Add another first.",
    nb: 'Dette er kontorets siste administrator som kan logge inn. Legg til en til først.',
  },
} as const satisfies Record<string, ProblemWording>;
