import type { ProblemWording } from '../problems/wording';

export const messageProblems = {
  no_recipient: { en: 'Choose at least one person to write to.', nb: 'Velg minst én mottaker.' },
  unknown_recipient: {
    status: 404,
    en: 'One of these people does not exist, or you cannot write to them.',
    nb: 'En av mottakerne finnes ikke, eller du kan ikke skrive til vedkommende.',
  },
  one_apprentice_only: { en: 'A thread holds at most one apprentice.', nb: 'En samtale kan ha høyst én lærling.' },
  one_company_only: {
    en: 'A thread holds the contacts of at most one company.',
    nb: 'En samtale kan ha kontaktpersoner fra høyst én bedrift.',
  },
  not_at_company: {
    en: 'The apprentice has no running contract at this company, so they cannot share a thread.',
    nb: 'Lærlingen har ingen løpende lærekontrakt i denne bedriften, så de kan ikke være med i samme samtale.',
  },
  thread_closed: {
    en: 'You can no longer write to the people in this thread. Start a new one.',
    nb: 'Du kan ikke lenger skrive til deltakerne i denne samtalen. Start en ny.',
  },
  empty_message: { en: 'Write a message or add an image.', nb: 'Skriv en melding eller legg ved et bilde.' },
  image_only: { status: 415, en: 'A message can only hold an image.', nb: 'En melding kan bare ha bilde som vedlegg.' },
} as const satisfies Record<string, ProblemWording>;
