import { fillIn, type Language, type Phrase, type PhraseParams } from '@laeretid/domain';
import { notFound, type Reading } from '../core';

const words = {
  claim: { en: 'Grant claim {number}', nb: 'Tilskuddskrav {number}' },
  statement: { en: 'Grant statement', nb: 'Avregning av tilskudd' },
  office: { en: 'Training office', nb: 'Opplæringskontor' },
  orgNumber: { en: 'org. no.', nb: 'org.nr.' },
  date: { en: 'Date claimed', nb: 'Dato for kravet' },
  county: { en: 'County', nb: 'Fylke' },
  scheme: { en: 'Grant scheme', nb: 'Tilskuddsordning' },
  company: { en: 'Company', nb: 'Lærebedrift' },
  apprentice: { en: 'Apprentice', nb: 'Lærling' },
  byApprentice: { en: 'By apprentice', nb: 'Per lærling' },
  periods: { en: 'Periods', nb: 'Perioder' },
  period: { en: 'Period', nb: 'Periode' },
  month: { en: 'Month', nb: 'Måned' },
  from: { en: 'From', nb: 'Fra' },
  to: { en: 'To', nb: 'Til' },
  rate: { en: 'Rate', nb: 'Sats' },
  positionPct: { en: 'Position (%)', nb: 'Stilling (%)' },
  daysCovered: { en: 'Days covered', nb: 'Dager dekket' },
  monthDays: { en: 'Days in month', nb: 'Dager i måneden' },
  working: { en: 'Rate × position × days', nb: 'Sats × stilling × dager' },
  claimed: { en: 'Claimed', nb: 'Krevd' },
  status: { en: 'Status', nb: 'Status' },
  received: { en: 'Received', nb: 'Mottatt' },
  paidAt: { en: 'Date paid', nb: 'Dato mottatt' },
  outstanding: { en: 'Outstanding', nb: 'Utestående' },
  difference: { en: 'Difference', nb: 'Differanse' },
  reason: { en: 'Reason', nb: 'Begrunnelse' },
  total: { en: 'Total', nb: 'Sum' },
  sharePct: { en: 'Share (%)', nb: 'Andel (%)' },
  companyPart: { en: "Company's part", nb: 'Bedriftens del' },
  officePart: { en: "Office's part", nb: 'Kontorets del' },
  inKroner: {
    en: 'Amounts are in kroner, and each period is rounded to the øre.',
    nb: 'Beløpene er i kroner, og hver periode er avrundet til hele øre.',
  },
  notYetPaid: {
    en: 'A further {amount} is claimed for these months and not yet paid. It is not in this statement.',
    nb: 'Ytterligere {amount} er krevd for disse månedene, men ikke mottatt. Det er ikke med i avregningen.',
  },
} satisfies Record<string, Phrase>;

export const wordsIn = (language: Language) => (name: keyof typeof words, params?: PhraseParams) =>
  fillIn(words[name][language], params);

/** An organisation's name, alone and with its number. */
export async function describeOrganisation({ see, actor }: Reading, id: string) {
  const { name, orgNumber } = await see('all_organisations')
    .select(['name', 'orgNumber'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { name, inFull: `${name}, ${wordsIn(actor.language)('orgNumber')} ${orgNumber}` };
}
