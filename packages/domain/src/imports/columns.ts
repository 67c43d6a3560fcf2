import type { Phrase } from '../language';

interface ColumnWording extends Phrase {
  /** Other headings that can only mean this column. */
  also: string;
}

export const importColumnWords = {
  name: {
    nb: 'Navn',
    en: 'Name',
    also: 'lærling, lærlingnavn, navn lærling, lærlingens navn, fullt navn, namn, full name, apprentice, apprentice name',
  },
  firstName: { nb: 'Fornavn', en: 'First name', also: 'førenamn, fornamn, for- og mellomnavn, given name' },
  lastName: { nb: 'Etternavn', en: 'Last name', also: 'etternamn, surname, family name' },
  birthDate: { nb: 'Fødselsdato', en: 'Birth date', also: 'født, fødd, f.dato, date of birth, dob, born' },
  email: { nb: 'E-post', en: 'E-mail', also: 'e-postadresse, e-post lærling, mail, e-mail address, apprentice e-mail' },
  phone: {
    nb: 'Telefon',
    en: 'Phone',
    also: 'tlf, tlf.nr, telefonnr, telefonnummer, mobil, mobilnr, mobilnummer, telephone, phone number, mobile',
  },
  trade: { nb: 'Lærefag', en: 'Trade', also: 'fag' },
  companyName: {
    nb: 'Bedrift',
    en: 'Company',
    also: 'lærebedrift, bedriftsnavn, medlemsbedrift, firma, company name, host company',
  },
  orgNumber: {
    nb: 'Organisasjonsnummer',
    en: 'Organisation number',
    also: 'org.nr, org.nummer, organisasjonsnr, organization number, org number, org no',
  },
  startDate: { nb: 'Startdato', en: 'Start date', also: 'start, oppstart, fra, fra dato, from' },
  endDate: { nb: 'Sluttdato', en: 'End date', also: 'slutt, til, til dato, end, to' },
  positionPct: {
    nb: 'Stillingsprosent',
    en: 'Percentage position',
    also: 'stilling, stillingsandel, prosent, percentage, percent, position, position percentage, position percent, position pct',
  },
  trialEndDate: {
    nb: 'Prøvetid',
    en: 'Trial period',
    also: 'prøvetid til, prøvetid slutt, prøvetid utløper, trial period end, trial end, trial end date, probation',
  },
  priorCreditMonths: {
    nb: 'Godskriving',
    en: 'Credit',
    also: 'godskrivning, godskriving mnd, godskriving måneder, credit months, prior credit, prior credit months, prior-education credit',
  },
  scheme: { nb: 'Tilskuddsordning', en: 'Grant scheme', also: 'ordning, tilskotsordning, scheme' },
  county: { nb: 'Fylke', en: 'County', also: 'fylkeskommune' },
  contactName: { nb: 'Kontaktperson', en: 'Contact person', also: 'kontakt, contact, contact name, company contact' },
  contactEmail: {
    nb: 'Kontakt e-post',
    en: 'Contact e-mail',
    also: 'kontaktperson e-post, e-post kontaktperson, e-post kontakt, contact person e-mail',
  },
} as const satisfies Record<string, ColumnWording>;

export type ImportColumn = keyof typeof importColumnWords;

export const importColumns = Object.keys(importColumnWords) as ImportColumn[];

const headingKey = (heading: string) =>
  heading
    .normalize('NFC')
    .toLowerCase()
    .replace(/æ|ae/g, 'a')
    .replace(/ø|oe/g, 'o')
    .replace(/å/g, 'a')
    .replace(/[\s\u200b\ufeff.,:*%()_–-]/g, '');

const columnsByHeading = new Map(
  importColumns.flatMap((column) => {
    const { nb, en, also } = importColumnWords[column];
    return [nb, en, ...also.split(',')].map((heading) => [headingKey(heading), column] as const);
  }),
);

/** Case, spaces and punctuation do not matter. Words in brackets do: "Godskriving (år)" is not in months. */
export const columnOfHeading = (heading: string): ImportColumn | null =>
  columnsByHeading.get(headingKey(heading)) ?? null;

/** A, B, … Z, AA, as a spreadsheet names its columns. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
