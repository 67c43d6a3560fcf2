import type { ProblemWording } from '../problems/wording';

export const accountProblems = {
  wrong_credentials: { status: 401, en: 'Wrong e-mail or password.', nb: 'Feil e-post eller passord.' },
  invalid_code: {
    en: 'This code is wrong, used or expired. Ask your training office for a new one.',
    nb: 'Koden er feil, brukt eller utløpt. Be opplæringskontoret om en ny.',
  },
  common_password: {
    en: 'This password is too easy to guess. Try a few unrelated words.',
    nb: 'Dette passordet er for lett å gjette. Prøv noen ord som ikke hører sammen.',
  },
  wrong_password: { en: 'This is not your current password.', nb: 'Dette er ikke passordet du har nå.' },
  invalid_setup_code: {
    en: 'This set-up link is used or expired. Restart the server to get a new one.',
    nb: 'Oppsettslenken er brukt eller utløpt. Start serveren på nytt for å få en ny.',
  },
} as const satisfies Record<string, ProblemWording>;
