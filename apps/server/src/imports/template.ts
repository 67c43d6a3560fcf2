import { importColumnWords, type ImportColumn, type Language, type Phrase } from '@laeretid/domain';
import type { FileReply } from '../core';
import { spreadsheetReply } from '../documents';

const needed: Phrase = { en: 'Required.', nb: 'Må fylles ut.' };
const optional: Phrase = { en: 'May be empty.', nb: 'Kan stå tom.' };
const date: Phrase = {
  en: 'Required. A date, such as 01.08.2026.',
  nb: 'Må fylles ut. En dato, for eksempel 01.08.2026.',
};

const guide = {
  name: { en: 'Required. First name and Last name work too.', nb: 'Må fylles ut. Fornavn og Etternavn går også.' },
  birthDate: optional,
  email: { en: "Required. The apprentice's own address.", nb: 'Må fylles ut. Lærlingens egen adresse.' },
  phone: optional,
  trade: needed,
  companyName: needed,
  orgNumber: { en: "Required. The company's nine digits.", nb: 'Må fylles ut. Bedriftens ni sifre.' },
  startDate: date,
  endDate: date,
  positionPct: { en: 'Required. From 50 to 100.', nb: 'Må fylles ut. Fra 50 til 100.' },
  trialEndDate: {
    en: 'Its last day, or a number of months; 0 for none. Empty means six months.',
    nb: 'Siste dag, eller antall måneder; 0 for ingen. Tom betyr seks måneder.',
  },
  priorCreditMonths: { en: 'Months. Empty means none.', nb: 'Antall måneder. Tom betyr ingen.' },
  scheme: { en: 'Empty means Basis I.', nb: 'Tom betyr Basis I.' },
  county: optional,
  contactName: { en: 'May be empty. One for each company.', nb: 'Kan stå tom. Én per bedrift.' },
  contactEmail: { en: 'Needed to invite the contact person.', nb: 'Trengs for å invitere kontaktpersonen.' },
} satisfies Partial<Record<ImportColumn, Phrase>>;

const words = {
  en: { file: 'Import template', list: 'Contracts', guide: 'Guide', column: 'Column', content: 'What to write' },
  nb: { file: 'Importmal', list: 'Lærekontrakter', guide: 'Veiledning', column: 'Kolonne', content: 'Hva du skriver' },
};

/** Holds no sample row, which could be imported by mistake. */
export function importTemplate(language: Language): Promise<FileReply> {
  const say = words[language];
  const columns = (Object.keys(guide) as (keyof typeof guide)[]).map((column) => ({
    heading: importColumnWords[column][language],
    help: guide[column][language],
  }));
  return spreadsheetReply(say.file, [
    { name: say.list, columns: columns.map(({ heading }) => ({ heading, width: 22 })), rows: [] },
    {
      name: say.guide,
      columns: [{ heading: say.column }, { heading: say.content, width: 80 }],
      rows: columns.map(({ heading, help }) => [heading, help]),
    },
  ]);
}
