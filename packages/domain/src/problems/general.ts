import type { ProblemWording } from './wording';

export const generalProblems = {
  required: { en: 'Fill in this field.', nb: 'Fyll ut dette feltet.' },
  invalid: { en: 'This value is not valid.', nb: 'Denne verdien er ikke gyldig.' },
  too_long: { en: 'Use at most {max} characters.', nb: 'Bruk høyst {max} tegn.' },
  too_short: { en: 'Use at least {min} characters.', nb: 'Bruk minst {min} tegn.' },
  too_many: { en: 'Choose at most {max}.', nb: 'Velg høyst {max}.' },
  too_high: { en: 'Enter at most {max}.', nb: 'Oppgi høyst {max}.' },
  too_low: { en: 'Enter at least {min}.', nb: 'Oppgi minst {min}.' },
  out_of_range: { en: 'Enter a whole number from {min} to {max}.', nb: 'Oppgi et helt tall fra {min} til {max}.' },
  unreadable_text: {
    en: 'The text holds a character that cannot be stored.',
    nb: 'Teksten har et tegn som ikke kan lagres.',
  },
  invalid_date: {
    en: 'Enter a date that exists, such as 01.08.2026.',
    nb: 'Oppgi en dato som finnes, for eksempel 01.08.2026.',
  },
  date_in_future: { en: 'The date cannot be in the future.', nb: 'Datoen kan ikke være fram i tid.' },
  invalid_email: {
    en: 'Enter an e-mail address, such as name@example.no.',
    nb: 'Oppgi en e-postadresse, for eksempel navn@eksempel.no.',
  },
  invalid_phone: {
    en: 'Enter a phone number, such as 912 34 567.',
    nb: 'Oppgi et telefonnummer, for eksempel 912 34 567.',
  },
  invalid_amount: {
    en: 'Enter an amount in kroner, such as 7 628,88.',
    nb: 'Oppgi et beløp i kroner, for eksempel 7 628,88.',
  },
  invalid_cursor: {
    status: 400,
    en: 'The cursor is not one that this list gave out.',
    nb: 'Listen må lastes på nytt.',
  },
  malformed_request: {
    status: 400,
    en: 'The request could not be read: {cause}',
    nb: 'Forespørselen kunne ikke leses: {cause}',
  },
  not_signed_in: { status: 401, en: 'Sign in to continue.', nb: 'Logg inn for å fortsette.' },
  access_ended: { status: 401, en: 'Your access has ended.', nb: 'Tilgangen din er avsluttet.' },
  forbidden: {
    status: 403,
    en: 'You do not have permission to do this.',
    nb: 'Du har ikke tilgang til å gjøre dette.',
  },
  not_found: {
    status: 404,
    en: 'This does not exist, or you cannot see it.',
    nb: 'Dette finnes ikke, eller du har ikke tilgang til det.',
  },
  stale: { status: 409, en: 'Changed by someone else — reload', nb: 'Endret av noen andre — last inn på nytt' },
  request_too_large: { status: 413, en: 'The request is too large.', nb: 'Forespørselen er for stor.' },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a while and try again.',
    nb: 'For mange forsøk. Vent litt og prøv igjen.',
  },
  server_fault: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    nb: 'Noe gikk galt på serveren. Prøv igjen.',
  },
  server_busy: {
    status: 503,
    en: 'The server is busy. Try again in a moment.',
    nb: 'Serveren er opptatt. Prøv igjen om litt.',
  },
  database_unavailable: {
    status: 503,
    en: 'The server cannot reach its database. Try again in a moment.',
    nb: 'Serveren får ikke kontakt med databasen. Prøv igjen om litt.',
  },
  storage_full: {
    status: 507,
    en: 'The server cannot save, most likely because its disk is full. Tell whoever runs it.',
    nb: 'Serveren får ikke lagret, trolig fordi disken er full. Si fra til den som drifter den.',
  },
} as const satisfies Record<string, ProblemWording>;
